import { firstValue } from "../core/sql.js";
import { firstKeyOf, importOf, inHousehold, inImport, keyAfter } from "./places.js";
import { unsettleRows } from "./settle.js";
import { hasLatestVisit, unsettleHouseholds } from "./visits.js";

const LINES_AT_A_TIME = 2000;
const MOST_DELETED_WITH_INDEXES = 50_000;

const BEFORE = `seq >= ${firstKeyOf("$import")} AND seq < ifnull($before, ${keyAfter("$import")})`;
const LAST_KEY = `SELECT max(seq) FROM (
  SELECT max(seq) AS seq FROM imported_rows WHERE ${BEFORE}
  UNION ALL SELECT max(seq) FROM repeated_rows WHERE ${BEFORE})`;

// No file has lines enough for this to reach into the one before.
const IN_PAGE = `BETWEEN $last - ${LINES_AT_A_TIME - 1} AND $last`;
const HEIRS = `SELECT row_seq AS version, min(seq) AS heir FROM repeated_rows WHERE row_seq ${IN_PAGE} GROUP BY row_seq`;

const JUDGED_HOUSEHOLDS = `
  SELECT household_id FROM imported_rows
  WHERE seq ${IN_PAGE} AND (arrival <> 'new' OR NOT is_held OR ${hasLatestVisit("household_id")})
  UNION ALL
  SELECT household_id FROM repeated_rows again CROSS JOIN imported_rows stored ON stored.seq = row_seq
  WHERE again.seq ${IN_PAGE} AND ${hasLatestVisit("household_id")}`;

const versionAt = (keys) =>
  `(SELECT seq FROM imported_rows WHERE child_id = own.child_id AND seq ${keys})`;
const VERSION_IN_OTHER_FILE = `ifnull(
  ${versionAt(`< ${firstKeyOf(importOf("$last"))}`)}, ${versionAt(`>= ${keyAfter(importOf("$last"))}`)})`;

// A version that a later file repeated moves to that file's line, with its verdict.
const RELEASE_PAGE = [
  `INSERT OR IGNORE INTO unsettled_rows
  SELECT ${VERSION_IN_OTHER_FILE} AS other
  FROM imported_rows own WHERE seq ${IN_PAGE} AND other IS NOT NULL`,
  `DELETE FROM repeated_rows WHERE seq ${IN_PAGE}`,
  `UPDATE imported_rows SET seq = heir FROM (${HEIRS}) WHERE seq = version`,
  `UPDATE repeated_rows SET row_seq = heir FROM (${HEIRS}) WHERE row_seq = version AND seq <> heir`,
  `DELETE FROM repeated_rows WHERE row_seq ${IN_PAGE}`,
];

const lacks = (rows) => `NOT EXISTS (SELECT 1 FROM imported_rows WHERE ${rows})`;
const BROKEN_PAIRS = `pair_verdicts WHERE ${lacks("child_id = child_a")} OR ${lacks("child_id = child_b")}`;

/** From the file's end, so that it never hands a version on to itself. */
async function forEachPage(sql, $import, work) {
  let $last = await firstValue(sql, LAST_KEY, { $import, $before: null });
  while ($last !== null) {
    await work({ $last });
    $last = await firstValue(sql, LAST_KEY, { $import, $before: $last - LINES_AT_A_TIME + 1 });
  }
}

/** A delete that overfills the page cache writes the same index pages out over and over. */
async function withoutIdIndexes(sql, work) {
  const indexes = await sql.all(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE name IN ('rows_by_child', 'rows_by_household')",
  );
  for (const { name } of indexes) await sql.exec(`DROP INDEX ${name}`);
  await work();
  for (const { definition } of indexes) await sql.exec(definition);
}

/** Removes a file, and the verdicts on pairs that it leaves broken. The caller then settles. */
export async function removeImport(sql, seq, checkpoint) {
  const rowCount = await firstValue(sql, "DELETE FROM imports WHERE seq = ? RETURNING row_count", [
    seq,
  ]);
  // Each page is gone through twice.
  let done = 0;
  const pageDone = () => checkpoint(Math.min((done += LINES_AT_A_TIME / 2), rowCount), rowCount);

  await forEachPage(sql, seq, async (page) => {
    await unsettleHouseholds(sql, JUDGED_HOUSEHOLDS, page);
    for (const statement of RELEASE_PAGE) await sql.run(statement, page);
    await pageDone();
  });

  const deleteRows = () =>
    forEachPage(sql, seq, async (page) => {
      await sql.run(`DELETE FROM imported_rows WHERE seq ${IN_PAGE}`, page);
      await pageDone();
    });
  const hasMany = await firstValue(
    sql,
    `SELECT 1 FROM imported_rows WHERE ${inImport("$import")} LIMIT 1 OFFSET ${MOST_DELETED_WITH_INDEXES}`,
    { $import: seq },
  );
  await (hasMany ? withoutIdIndexes(sql, deleteRows) : deleteRows());

  await unsettleRows(sql, `child_id IN (SELECT dropped_child FROM ${BROKEN_PAIRS})`);
  await sql.exec(`DELETE FROM ${BROKEN_PAIRS}`);
}

/** Once settled: drops decisions on what only that file brought, or on a child that it showed as gone. */
export const dropSpentDecisions = (sql, seq) =>
  sql.run(
    `DELETE FROM decisions WHERE CASE kind
      WHEN 'household' THEN ${lacks(inHousehold("id"))}
      WHEN 'child' THEN ${lacks("child_id = id")}
      ELSE ${lacks("child_id = id AND (is_gone OR after_import < ?)")} END`,
    [seq],
  );
