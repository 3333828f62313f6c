import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { countAndCheck, firstRow, firstValue } from "../core/sql.js";

// What this phone has exported, so that a workbook can say what it no longer counts.

export const markSent = (sql, role, keys) =>
  sql.run("INSERT OR IGNORE INTO sent_rows SELECT ?, value FROM json_each(?)", [
    role,
    JSON.stringify(keys),
  ]);

const wasSent = (role, key) =>
  `EXISTS (SELECT 1 FROM sent_rows WHERE role = '${role}' AND row_key = ${key})`;

const SENT_CHILDREN = `children WHERE ${IN_OPEN_SURVEY} AND ${wasSent("surveyor", "seq")}`;

export const countSentChildren = (sql) =>
  firstRow(sql, `SELECT ${countAndCheck("id")} FROM ${SENT_CHILDREN}`);

/** Whether an export has held this child, or a child of this household. */
export const hasBeenSent = async (sql, $id) =>
  Boolean(
    await firstValue(sql, `SELECT 1 FROM ${SENT_CHILDREN} AND (id = $id OR household_id = $id)`, {
      $id,
    }),
  );

const deletedBy = (role) =>
  `SELECT id FROM sent_then_deleted WHERE ${IN_OPEN_SURVEY} AND role = '${role}'`;

/** For each role, the `id` of each child or household that was exported and no longer counts. */
export const REMOVED = {
  surveyor: `
    SELECT id FROM (${deletedBy("surveyor")}) gone
    WHERE NOT EXISTS (SELECT 1 FROM children WHERE id = gone.id AND ${IN_OPEN_SURVEY})
    UNION SELECT household_id FROM export_logs JOIN export_households sent ON export_seq = seq
    WHERE ${IN_OPEN_SURVEY} AND NOT EXISTS (SELECT 1 FROM children WHERE household_id = sent.household_id AND ${IN_OPEN_SURVEY})`,
  officer: `
    SELECT id FROM (
      ${deletedBy("officer")}
      UNION SELECT child_id FROM versions WHERE is_counted = 0 AND ${IN_OPEN_SURVEY} AND ${wasSent("officer", "seq")}) gone
    WHERE NOT EXISTS (SELECT 1 FROM versions WHERE child_id = gone.id AND ${IN_OPEN_SURVEY} AND is_counted)`,
};

export const hasRemoved = async (sql, role) =>
  Boolean(await firstValue(sql, `SELECT EXISTS (${REMOVED[role]})`));
