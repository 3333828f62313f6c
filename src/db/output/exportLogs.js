import { EVERY_ROW } from "../../config/limits.js";
import { COMPILED_ROWS } from "../compile/compiledRows.js";
import { IN_OPEN_SURVEY, insertInSurvey } from "../core/openSurvey.js";
import { allOf, fieldsSql, firstValue, pageSql, updateRecord } from "../core/sql.js";
import { BLOCK_KEY, SURVEYED_ROWS } from "../survey/surveyedRows.js";
import { selectionOf } from "./childFilter.js";
import { blockSelection, selectedSql, totalsByBlock } from "./selection.js";

const FIELDS = fieldsSql([
  "seq",
  "id",
  "role",
  "format",
  "scope",
  "fromDate",
  "toDate",
  "blockKey",
  "blockName",
  "village",
  "surveyor",
  "repeatOf",
  "lockedCount",
  "handedOver",
  "fileName",
  "householdCount",
  "childCount",
  "finalised",
  "createdAt",
]);

const IN_EXPORT = "(SELECT household_id FROM export_households WHERE export_seq = $export)";

function surveyorScope({ repeatOf, scope, fromDate, toDate }) {
  if (repeatOf) return [`household_id IN ${IN_EXPORT}`, { $export: repeatOf }];
  if (scope === "new") return ["state = 'completed'"];
  // Not date(), which would move the early morning in India to the day before.
  const completedInRange = "substr(surveyed_at, 1, 10) BETWEEN $from AND $to";
  return scope === "range" && [completedInRange, { $from: fromDate, $to: toDate }];
}

function officerScope({ blockKey, village, surveyor }) {
  if (village == null && surveyor == null) return blockSelection(blockKey);
  return selectionOf(COMPILED_ROWS, { block: blockKey, village, surveyor });
}

/** The children that an export of this scope holds. */
export const exportSelection = (request) =>
  request.role === "officer"
    ? officerScope(request)
    : { source: SURVEYED_ROWS, ...allOf([surveyorScope(request)]) };

/** The condition for the households of a surveyor's selection. By `seq`, they are read in the table's own order. */
const isHeldBy = (selection) => `seq IN (SELECT entry_order FROM ${selectedSql(selection)})`;

export const listBlocksOfExport = (sql, selection) =>
  selection.source.role === "officer"
    ? totalsByBlock(sql, selection)
    : sql.all(
        `SELECT ${BLOCK_KEY} AS blockKey, block_name AS block FROM households h WHERE ${isHeldBy(selection)} GROUP BY blockKey`,
        selection.params,
      );

const UNCHANGED = `SELECT 1 FROM households WHERE id = household_id AND ${IN_OPEN_SURVEY} AND +save_order = sent.save_order`;
const countOfIts = (condition) =>
  `(SELECT count(*) FROM export_households sent WHERE export_seq = log.seq AND ${condition})`;

async function logsWhere(sql, condition, params, page) {
  const logs = await sql.all(
    `SELECT *, ${countOfIts(`NOT EXISTS (${UNCHANGED})`)} AS changedSince,
      ${countOfIts(`EXISTS (${UNCHANGED} AND +state = 'completed')`)} AS canBeLocked
    FROM (
      SELECT ${FIELDS} FROM export_logs WHERE ${condition} AND ${IN_OPEN_SURVEY} ORDER BY seq DESC ${pageSql(page)}) log`,
    params,
  );
  return logs.map((log) => ({ ...log, finalised: Boolean(log.finalised) }));
}

export const findExport = async (sql, id) =>
  (await logsWhere(sql, "id = ?", [id], EVERY_ROW))[0] ?? null;

/** `changedSince` counts an export's households that have since been changed or deleted. */
export const listExports = (sql, page, role) => logsWhere(sql, "role = ?", [role], page);

export const nextExportNumber = (sql) =>
  firstValue(sql, "SELECT ifnull(max(seq), 0) + 1 FROM export_logs");

export const insertExport = (sql, log) => insertInSurvey(sql, "export_logs", log);

export const updateExport = (sql, id, changes) => updateRecord(sql, "export_logs", id, changes);

/** Notes which households an export held, and as of which save. OR FAIL spares a journal in memory. */
export async function markExported(sql, $newExport, selection, checkpoint) {
  await checkpoint(0);
  await sql.run(
    `INSERT OR FAIL INTO export_households
     SELECT $newExport, id, save_order FROM households WHERE ${isHeldBy(selection)} ORDER BY +id`,
    { ...selection.params, $newExport },
  );
  await checkpoint(0);
  await sql.run(
    `UPDATE OR FAIL households SET exported_since_completion = (state = 'completed'), unsent_since = NULL
     WHERE state <> 'exported' AND NOT exported_since_completion AND ${isHeldBy(selection)}`,
    selection.params,
  );
}

/** Locks the completed households that still stand as that export had them, and gives their number. */
export async function lockUnchanged(sql, $export) {
  const { changes } = await sql.run(
    `UPDATE households SET state = 'exported' WHERE ${IN_OPEN_SURVEY} AND state = 'completed'
      AND save_order = (SELECT save_order FROM export_households WHERE export_seq = $export AND household_id = id)`,
    { $export },
  );
  return changes;
}

/** How many of a selection's households were exported before, and have not changed since. */
export const countSentBefore = (sql, selection) =>
  firstValue(
    sql,
    `SELECT count(*) FROM households WHERE (exported_since_completion OR state = 'exported') AND ${isHeldBy(selection)}`,
    selection.params,
  );
