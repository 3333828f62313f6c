import { COLUMNS } from "../../formats/columns.js";
import { groupBy } from "../../utils/groupBy.js";
import { fieldsSql, firstRow, insertRecord, pageSql } from "../sql.js";

const arrived = (how) =>
  `(SELECT count(*) FROM imported_rows WHERE import_seq = imports.seq AND arrival = '${how}')`;

// Counted from the rows, since undoing one file changes what the others have added.
const FILES = `
  SELECT ${fieldsSql(["seq", "fileName", "importedAt", "senders", "rejected", "cutShort", "refusal"])},
    ${arrived("new")} AS accepted, row_count - ${arrived("new")} AS duplicates, ${arrived("change")} AS changed
  FROM imports`;

export const findImport = (sql, seq) => firstRow(sql, `${FILES} WHERE seq = ?`, [seq]);

export const listImports = (sql, page, fromSeq) =>
  sql.all(`${FILES} WHERE seq >= ? ORDER BY seq DESC ${pageSql(page)}`, [fromSeq]);

export const countImports = (sql) =>
  firstRow(sql, "SELECT count(*) AS files, ifnull(sum(cut_short), 0) AS cutShort FROM imports");

export const insertImport = async (sql, file) =>
  (await insertRecord(sql, "imports", file)).lastInsertRowId;

export const finishImport = (sql, seq, { senders, rowCount, rejected, cutShort }) =>
  sql.run(
    "UPDATE imports SET senders = ?, row_count = ?, rejected = ?, cut_short = ? WHERE seq = ?",
    [senders, rowCount, rejected, Number(cutShort), seq],
  );

const ROW_COLUMNS = [...COLUMNS.map(({ column }) => column), "line"];

// The OFFSET keeps the inner query whole, so that each row is parsed once and not once a cell.
const INSERT_ROWS = `
  INSERT INTO imported_rows (import_seq, ${ROW_COLUMNS.join(", ")})
  SELECT ?, ${ROW_COLUMNS.map((_, place) => `cells ->> '$[${place}]'`).join(", ")}
  FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0)`;

/** The trigger known_child takes care of those whose ChildID has come before. */
export const insertRows = (sql, seq, rows) => sql.run(INSERT_ROWS, [seq, JSON.stringify(rows)]);

export function insertRejections(sql, seq, rejections) {
  const byReason = [...groupBy(rejections, ({ reason }) => reason)].map(([reason, group]) => [
    reason,
    group.length,
    group.map(({ line, child, detail }) => [line, child, detail]),
  ]);
  return sql.run(
    "INSERT INTO import_rejections SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)",
    [seq, JSON.stringify(byReason)],
  );
}

export const listReasons = (sql, seq) =>
  sql.all(
    "SELECT reason, sum(n) AS count FROM import_rejections WHERE import_seq = ? GROUP BY reason ORDER BY count DESC, reason",
    [seq],
  );

/** Each is `[line, child, detail]`. Only the batches that reach into the page are read. */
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
