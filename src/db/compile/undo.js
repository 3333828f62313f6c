import { firstValue } from "../sql.js";
import { inHousehold, inImport } from "./places.js";
import { unsettleRows } from "./settle.js";
import { hasLatestVisit, unsettleHouseholds } from "./visits.js";

const LINES_AT_A_TIME = 2000;

const LAST_KEY = `SELECT max(seq) FROM (
  SELECT max(seq) AS seq FROM imported_rows WHERE ${inImport("$import")}
  UNION ALL SELECT max(seq) FROM repeated_rows WHERE ${inImport("$import")})`;

// No file has lines enough for this to reach into the one before.
const IN_PAGE = `BETWEEN $last - ${LINES_AT_A_TIME - 1} AND $last`;
const HEIRS = `SELECT row_seq AS version, min(seq) AS heir FROM repeated_rows WHERE row_seq ${IN_PAGE} GROUP BY row_seq`;

const JUDGED_HOUSEHOLDS = `
  SELECT household_id FROM imported_rows
  WHERE seq ${IN_PAGE} AND (arrival <> 'new' OR ${hasLatestVisit("household_id")})
  UNION ALL
  SELECT household_id FROM repeated_rows again CROSS JOIN imported_rows stored ON stored.seq = row_seq
  WHERE again.seq ${IN_PAGE} AND ${hasLatestVisit("household_id")}`;

const otherVersion = (where) =>
  `(SELECT seq FROM imported_rows WHERE child_id = own.child_id AND seq ${where})`;

// A version that a later file repeated moves to that file's line, with its verdict.
const REMOVE_PAGE = [
  `DELETE FROM repeated_rows WHERE seq ${IN_PAGE}`,
  `UPDATE imported_rows SET seq = heir FROM (${HEIRS}) WHERE seq = version`,
  `UPDATE repeated_rows SET row_seq = heir FROM (${HEIRS}) WHERE row_seq = version AND seq <> heir`,
  `DELETE FROM repeated_rows WHERE row_seq ${IN_PAGE}`,
  `INSERT OR IGNORE INTO unsettled_rows
  SELECT ifnull(${otherVersion("> $last")}, ${otherVersion("< own.seq")}) AS other
  FROM imported_rows own WHERE seq ${IN_PAGE} AND other IS NOT NULL`,
  `DELETE FROM imported_rows WHERE seq ${IN_PAGE}`,
];

const lacks = (rows) => `NOT EXISTS (SELECT 1 FROM imported_rows WHERE ${rows})`;
const BROKEN_PAIRS = `pair_verdicts WHERE ${lacks("child_id = child_a")} OR ${lacks("child_id = child_b")}`;

/** Removes a file from its end, so that it never hands a version on to itself. The caller then settles. */
export async function removeImport(sql, seq, checkpoint) {
  const file = { $import: seq };
  const total = await firstValue(
    sql,
    "DELETE FROM imports WHERE seq = $import RETURNING row_count",
    file,
  );
  for (let done = 0; ; done += LINES_AT_A_TIME) {
    const $last = await firstValue(sql, LAST_KEY, file);
    if ($last === null) break;
    await checkpoint(Math.min(done, total), total);
    await unsettleHouseholds(sql, JUDGED_HOUSEHOLDS, { $last });
    for (const statement of REMOVE_PAGE) await sql.run(statement, { $last });
  }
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
