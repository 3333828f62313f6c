import { groupBy } from "../../utils/groupBy.js";
import { jsonRows } from "../core/sql.js";

export function insertRejections(sql, seq, rejections) {
  const byReason = [...groupBy(rejections, ({ reason }) => reason)].map(([reason, group]) => [
    reason,
    group.length,
    group.map(({ line, child, detail, village, householdNo }) => [
      line,
      child,
      detail,
      village,
      householdNo,
    ]),
  ]);
  return sql.run(
    `INSERT INTO import_rejections SELECT ?, * FROM (${jsonRows("?", ["reason", "n", "entries"])})`,
    [seq, JSON.stringify(byReason)],
  );
}

export const listReasons = (sql, seq) =>
  sql.all(
    "SELECT reason, sum(n) AS count FROM import_rejections WHERE import_seq = ? GROUP BY reason ORDER BY count DESC, reason",
    [seq],
  );

/** Each is `[line, child, detail, village, householdNo]`. Only the batches that reach into the page are read. */
export async function listRejections(sql, { offset, limit }, { seq, reason }) {
  const batches = await sql.all(
    `SELECT start, (SELECT entries FROM import_rejections WHERE rowid = batch) AS entries FROM (
      SELECT rowid AS batch, n, sum(n) OVER (ORDER BY rowid) - n AS start
      FROM import_rejections WHERE import_seq = ? AND reason = ?)
    WHERE start + n > ? AND start < ? ORDER BY start`,
    [seq, reason, offset, offset + limit],
  );
  const skipped = offset - (batches[0]?.start ?? 0);
  return batches.flatMap(({ entries }) => JSON.parse(entries)).slice(skipped, skipped + limit);
}
