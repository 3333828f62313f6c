import { VISIT_OUTCOMES } from "../../config/answers.js";
import { COLUMNS } from "../../domain/columns.js";
import { placeOfExport } from "../../domain/exports.js";
import { foldName } from "../../domain/names.js";
import { blockKeyOf } from "../../domain/places.js";
import { SHEETS } from "../../domain/sheets.js";
import { listReceivedDoors } from "../compile/doors.js";
import { loadReceived } from "../compile/files.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { firstJson, jsonRows, labelSql } from "../core/sql.js";
import { followUpSheetRows, ofRole } from "../followUps/entries.js";
import { surveyedCellsSql } from "../survey/surveyedRows.js";
import { REMOVED } from "./sent.js";

const SURVEYED_DOORS = `
  SELECT ${surveyedCellsSql(SHEETS.doors.columns.filter((column) => COLUMNS.includes(column)))},
    ${labelSql("visit_outcome", VISIT_OUTCOMES)} AS outcome, updated_at AS visited_at
  FROM households h WHERE ${IN_OPEN_SURVEY} AND state = 'draft' AND visit_outcome IS NOT NULL ORDER BY seq`;

async function receivedDoors(sql, { blockKey, village, surveyor }) {
  const isNamed = (name, wanted) => wanted == null || foldName(name) === foldName(wanted);
  const doors = (await listReceivedDoors(sql, await loadReceived(sql))).filter(
    (door) =>
      (!blockKey || blockKeyOf(door) === blockKey) &&
      isNamed(door.village, village) &&
      isNamed(door.surveyor_name, surveyor),
  );
  const names = SHEETS.doors.columns.map(({ column }) => column);
  return [
    jsonRows("?", names),
    [JSON.stringify(doors.map((door) => names.map((name) => door[name])))],
  ];
}

/** Numbers the rows of `select` from 1, in a table that lasts until `closeExtraSheets`. */
async function numbered(sql, kind, [select, params]) {
  await sql.run(`CREATE TEMP TABLE sheet_${kind} AS ${select}`, params);
  return {
    ...SHEETS[kind],
    rows: `SELECT rowid AS row_key, * FROM sheet_${kind}`,
    keys: await firstJson(sql, `SELECT json_group_array(rowid) FROM sheet_${kind}`),
  };
}

/** The Doors, Follow-up and Removed sheets of an export, each with its `rows` and their `keys`. */
export const prepareExtraSheets = async (sql, plan, selection) => [
  await numbered(
    sql,
    "doors",
    plan.role === "officer" ? await receivedDoors(sql, plan) : [SURVEYED_DOORS],
  ),
  await numbered(sql, "followUps", followUpSheetRows(plan.role, placeOfExport(plan) && selection)),
  await numbered(sql, "removed", [REMOVED[plan.role]]),
];

/** Once the workbook is whole. */
export const closeExtraSheets = (sql, role) =>
  sql.exec(`
    UPDATE follow_ups SET is_unsent = 0 WHERE is_unsent AND ${ofRole(role)} AND +id IN (SELECT id FROM sheet_followUps);
    DROP TABLE sheet_doors; DROP TABLE sheet_followUps; DROP TABLE sheet_removed`);
