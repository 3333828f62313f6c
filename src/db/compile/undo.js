import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { forEachPage, listed, literal } from "../core/sql.js";
import { removeExtras } from "./extras.js";
import { loadReceived } from "./files.js";
import { IS_IN_ANOTHER, markBeforeUndo } from "./marks.js";

const MOST_DELETED_WITH_INDEXES = 50_000;

// A child that this file brought first now counts as accepted from the next file that has it.
const HAND_ON_ACCEPTED = `
  UPDATE imports SET accepted = accepted + n FROM (
    SELECT heir, count(*) AS n FROM (
      SELECT min(import_seq) AS first, min(import_seq) FILTER (WHERE import_seq <> $import) AS heir
      FROM to_recount CROSS JOIN versions USING (child_id) CROSS JOIN copies ON version_seq = versions.seq
      WHERE ${IN_OPEN_SURVEY} GROUP BY child_id)
    WHERE first = $import GROUP BY heir)
  WHERE seq = heir`;

const lacks = (condition) =>
  `NOT EXISTS (SELECT 1 FROM versions WHERE ${condition} AND ${IN_OPEN_SURVEY})`;

const DELETE_SPENT_DECISIONS = `
  DELETE FROM decisions WHERE ${IN_OPEN_SURVEY} AND CASE
    WHEN kind = 'merge' THEN 0
    WHEN kind = 'leave_out_household' THEN ${lacks("household_id = subject")}
    WHEN version_seq IS NOT NULL THEN ${lacks("seq = version_seq")}
    ELSE import_seq IS $import OR ${lacks("child_id = subject")} OR ${lacks("child_id = ifnull(other, subject)")} END`;

/** A delete that overfills the page cache writes the same index pages out over and over. */
async function withoutIdIndexes(sql, work, pause) {
  const indexes = await sql.all(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE name IN ('versions_by_child', 'versions_by_household')",
  );
  for (const { name } of indexes) await sql.exec(`DROP INDEX ${name}`);
  await work();
  for (const { definition } of indexes) await sql.exec(definition).then(pause);
}

/** Deletes the file's copies, and the versions that no other file holds. */
function deleteRows(sql, { seq: $import, rowCount }, checkpoint) {
  let done = 0;
  return forEachPage(
    sql,
    `SELECT version_seq AS seq FROM copies WHERE import_seq = ${literal($import)}`,
    async (page) => {
      const params = { $import, $page: JSON.stringify(page.map(({ seq }) => seq)) };
      await sql.run(
        `DELETE FROM versions WHERE seq IN ${listed("$page")} AND NOT ${IS_IN_ANOTHER}`,
        params,
      );
      await sql.run(
        `DELETE FROM copies WHERE import_seq = $import AND version_seq IN ${listed("$page")}`,
        params,
      );
      await checkpoint((done += page.length), rowCount);
    },
  );
}

/** Removes a file, and the decisions on what only that file said. The caller then recounts. */
export async function removeImport(sql, $import, checkpoint) {
  const received = await loadReceived(sql);
  const file = received.filesBySeq.get($import);
  if (file) {
    await markBeforeUndo(sql, file, received);
    await checkpoint(0);
    await sql.run(HAND_ON_ACCEPTED, { $import });
    await checkpoint(0);
    const work = () => deleteRows(sql, file, checkpoint);
    await (file.accepted > MOST_DELETED_WITH_INDEXES
      ? withoutIdIndexes(sql, work, () => checkpoint(1, 1))
      : work());
    await removeExtras(sql, $import);
    await sql.run(DELETE_SPENT_DECISIONS, { $import });
    for (const table of ["questions", "withdrawals"])
      await sql.exec(
        `DELETE FROM ${table} WHERE ${IN_OPEN_SURVEY} AND ${lacks(`child_id = ${table}.child_id`)}`,
      );
  }
  await sql.run(`DELETE FROM imports WHERE seq = $import AND ${IN_OPEN_SURVEY}`, { $import });
}
