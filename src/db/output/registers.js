import { HOUSEHOLD_COLUMNS } from "../../domain/columns.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { fieldsSql } from "../core/sql.js";
import { BLOCK_KEY, surveyedCellsSql } from "../survey/surveyedRows.js";
import { DOOR_ORDER } from "./childRows.js";

// A row is a child, so a surveyor's register reads the households themselves to miss none.
const HOUSEHOLDS = `(
  SELECT ${surveyedCellsSql(HOUSEHOLD_COLUMNS)},
    ${BLOCK_KEY} AS block_key, village_key, door_key, member_count, visit_outcome, visit_note
  FROM households h WHERE ${IN_OPEN_SURVEY})`;

const FIELDS = `${HOUSEHOLD_COLUMNS.map(({ column, name }) => `${column} AS ${name}`).join(", ")},
  ${fieldsSql(["memberCount", "visitOutcome", "visitNote"])}`;

/** For a selection that chooses by place alone. */
export const listSurveyedHouseholds = (sql, { where, params }) =>
  sql.all(`SELECT ${FIELDS} FROM ${HOUSEHOLDS} WHERE ${where} ORDER BY ${DOOR_ORDER}`, params);

export const listSurveyedVillages = (sql) =>
  sql.all(`
    SELECT min(village) AS name, block_key AS within, min(block) AS block
    FROM ${HOUSEHOLDS} GROUP BY village_key, block_key`);
