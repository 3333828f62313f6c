import { allOf, fieldsSql, firstRow, insertRecord, pageSql } from "../core/sql.js";
import { SURVEYED_ROWS } from "../survey/surveyedRows.js";
import { blockSelection, selectedSql } from "./selection.js";

const FIELDS = fieldsSql([
  "seq",
  "id",
  "role",
  "format",
  "scope",
  "fromDate",
  "toDate",
  "blockKey",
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

/** The children that an export of this scope holds. */
export const exportSelection = (request) =>
  request.role === "officer"
    ? blockSelection(request.blockKey)
    : { source: SURVEYED_ROWS, ...allOf([surveyorScope(request)]) };

export const findExport = (sql, id) =>
  firstRow(sql, `SELECT ${FIELDS} FROM export_logs WHERE id = ?`, [id]);

export async function listExports(sql, page, role) {
  const logs = await sql.all(
    `SELECT ${FIELDS} FROM export_logs WHERE role = ? ORDER BY seq DESC ${pageSql(page)}`,
    [role],
  );
  return logs.map((log) => ({ ...log, finalised: Boolean(log.finalised) }));
}

export const insertExport = async (sql, log) =>
  (await insertRecord(sql, "export_logs", log)).lastInsertRowId;

/** Notes which households an export held, and locks the completed ones if it finalises. */
export async function markExported(sql, exportSeq, selection, finalised) {
  await sql.run(
    `INSERT OR IGNORE INTO export_households SELECT $newExport, household_id FROM ${selectedSql(selection)}`,
    { ...selection.params, $newExport: exportSeq },
  );
  // The + has SQLite go in table order. By id it would decrypt each page many times over.
  await sql.run(
    `UPDATE households SET exported_since_completion = 1${finalised ? ", state = 'exported'" : ""}
    WHERE state = 'completed' ${finalised ? "" : "AND NOT exported_since_completion"} AND +id IN ${IN_EXPORT}`,
    { $export: exportSeq },
  );
}
