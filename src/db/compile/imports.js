import { groupBy } from "../../utils/groupBy.js";
import { fieldsSql, firstRow, insertRecord, pageSql } from "../core/sql.js";
import { inImport } from "./places.js";

const OWN = inImport("imports.seq");
const LATER_VERSIONS = `SELECT count(*) FROM imported_rows INDEXED BY later_versions WHERE ${OWN} AND arrival <> 'new'`;
const DUPLICATES = `((SELECT count(*) FROM repeated_rows WHERE ${OWN}) + (${LATER_VERSIONS}))`;

// Counted from the rows, since undoing one file changes what the others have added.
const FILES = `
  SELECT ${fieldsSql(["seq", "fileName", "importedAt", "senders", "rejected", "cutShort", "refusal"])},
    row_count - ${DUPLICATES} AS accepted, ${DUPLICATES} AS duplicates,
    (${LATER_VERSIONS} AND arrival <> 'same') AS changed
  FROM imports`;

export const findImport = (sql, seq) => firstRow(sql, `${FILES} WHERE seq = ?`, [seq]);

export const listImports = (sql, page, fromSeq) =>
  sql.all(`${FILES} WHERE seq >= ? ORDER BY seq DESC ${pageSql(page)}`, [fromSeq]);

/** A cut file stops counting once a whole one of its name has come. */
export const countImports = (sql) =>
  firstRow(
    sql,
    `SELECT count(*) AS files, count(*) FILTER (WHERE cut_short AND file_name NOT IN (
      SELECT file_name FROM imports WHERE NOT cut_short AND refusal IS NULL)) AS cutShort
    FROM imports`,
  );

export const insertImport = async (sql, file) =>
  (await insertRecord(sql, "imports", file)).lastInsertRowId;

export const finishImport = (sql, seq, { senders, rowCount, rejected, cutShort }) =>
  sql.run(
    "UPDATE imports SET senders = ?, row_count = ?, rejected = ?, cut_short = ? WHERE seq = ?",
    [senders, rowCount, rejected, Number(cutShort), seq],
  );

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
