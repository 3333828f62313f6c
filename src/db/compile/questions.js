import { ROW_FIELDS } from "../rowSource.js";
import { firstRow, pageSql } from "../sql.js";
import { unsettle } from "./settle.js";

const CHANGED = "is_change";
const GONE =
  "is_gone AND is_counted AND child_id NOT IN (SELECT id FROM decisions WHERE kind = 'gone_kept')";

/** Everything open, or with `seq` that one question. */
const thisOrAll = (condition, seq) => [`${condition} AND ifnull($seq, seq) = seq`, { $seq: seq }];

export const findHeld = (sql, childId) =>
  firstRow(sql, `SELECT ${ROW_FIELDS} FROM imported_rows WHERE child_id = ? AND is_held`, [
    childId,
  ]);

export const countQuestions = (sql) =>
  firstRow(
    sql,
    `SELECT (SELECT count(*) FROM imported_rows WHERE ${CHANGED}) AS changed,
      (SELECT count(*) FROM imported_rows WHERE ${GONE}) AS gone`,
  );

export async function listChanges(sql, page) {
  const offers = await sql.all(
    `SELECT seq, (SELECT file_name FROM imports WHERE imports.seq = import_seq) AS fileName, ${ROW_FIELDS}
    FROM imported_rows WHERE ${CHANGED} ORDER BY import_seq + 0, line ${pageSql(page)}`,
  );
  const changes = [];
  for (const { seq, fileName, ...offered } of offers) {
    changes.push({ seq, fileName, offered, held: await findHeld(sql, offered.ChildID) });
  }
  return changes;
}

export const listGone = (sql, page) =>
  sql.all(
    `SELECT seq, ${ROW_FIELDS}, (
      SELECT surveyed_at FROM imported_rows WHERE household_id = gone.household_id
      ORDER BY unixepoch(surveyed_at) DESC) AS revisitedAt
    FROM imported_rows gone WHERE ${GONE} ORDER BY import_seq + 0, line ${pageSql(page)}`,
  );

/** `verdict` is "keep" or "replace". Gives how many it decided. */
export async function decideChanges(sql, verdict, seq) {
  const [condition, params] = thisOrAll(CHANGED, seq);
  await unsettle(sql, condition, params);
  const { changes } = await sql.run(
    `UPDATE imported_rows AS decided SET verdict = $verdict, verdict_order = (
      SELECT ifnull(max(verdict_order), 0) + 1 FROM imported_rows WHERE child_id = decided.child_id)
    WHERE ${condition}`,
    { ...params, $verdict: verdict },
  );
  return changes;
}

export async function decideGone(sql, isKept, seq) {
  const [condition, params] = thisOrAll(GONE, seq);
  await unsettle(sql, condition, params);
  await sql.run(
    `INSERT INTO decisions SELECT $kind, child_id FROM imported_rows WHERE ${condition}`,
    {
      ...params,
      $kind: isKept ? "gone_kept" : "gone",
    },
  );
}
