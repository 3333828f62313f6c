import { COLUMNS } from "../../formats/columns.js";
import { groupBy } from "../../utils/groupBy.js";
import { firstColumn, foldSql } from "../sql.js";
import { createGoneTest, judgeVersions } from "./versions.js";

const HOUSEHOLDS_AT_A_TIME = 1000;

const NOT_ANSWERS = ["child_id", "surveyed_at", "surveyor_name", "device_tag"];
const COMPARED_AS = {
  district: foldSql("district"),
  block: foldSql("block"),
  household_no: "ltrim(household_no, '0')",
};
const ANSWERS = COLUMNS.map(({ column }) => column)
  .filter((column) => !NOT_ANSWERS.includes(column))
  .map((column) => COMPARED_AS[column] ?? column);

const OF_HOUSEHOLDS =
  "child_id IN (SELECT child_id FROM imported_rows WHERE household_id IN (SELECT value FROM json_each($ids)))";

const VERSIONS = `
  SELECT seq, child_id AS childId, household_id AS householdId, verdict, verdict_order AS verdictOrder,
    is_gone AS wasGone, json_array(${ANSWERS.join(", ")}) AS answers, unixepoch(surveyed_at) AS time,
    unixepoch(surveyed_at) + iif(substr(surveyed_at, 18, 2) = '00', 59, 0) AS timeAtMost,
    concat_ws(',', import_seq, (SELECT group_concat(import_seq) FROM repeated_rows WHERE row_seq = seq)) AS imports
  FROM imported_rows WHERE ${OF_HOUSEHOLDS} ORDER BY +import_seq, line`;

const STANDING = "(arrival, is_held, is_change, is_gone)";
const JUDGED = "(value ->> 1, value ->> 2, value ->> 3, value ->> 4)";
const SET_STANDINGS = `
  UPDATE imported_rows SET ${STANDING} = ${JUDGED} FROM json_each(?)
  WHERE seq = value ->> 0 AND ${STANDING} <> ${JUDGED}`;

// A decision on a child who has gone ends when the child is back, or that later file is undone.
const DROP_SPENT_DECISIONS = `
  DELETE FROM decisions WHERE kind IN ('gone', 'gone_kept')
  AND NOT EXISTS (SELECT 1 FROM imported_rows WHERE child_id = id AND is_gone)`;

export const IS_LEFT_OUT = `(
  EXISTS (SELECT 1 FROM decisions WHERE kind IN ('child', 'gone') AND id = child_id)
  OR EXISTS (SELECT 1 FROM decisions WHERE kind = 'household' AND id = household_id))`;

const COUNTS = `(is_held AND NOT ${IS_LEFT_OUT}
  AND NOT EXISTS (SELECT 1 FROM pair_verdicts WHERE dropped_child = child_id))`;
const RECOUNT = `UPDATE imported_rows SET is_counted = NOT is_counted WHERE ${OF_HOUSEHOLDS} AND is_counted <> ${COUNTS}`;

function standingsOf(householdIds, versions) {
  for (const version of versions) version.imports = version.imports.split(",").map(Number);
  const byHousehold = groupBy(versions, ({ householdId }) => householdId);
  const goneTests = new Map(
    householdIds
      .filter((id) => byHousehold.has(id))
      .map((id) => [id, createGoneTest(byHousehold.get(id))]),
  );

  return [...groupBy(versions, ({ childId }) => childId).values()].flatMap((own) => {
    const { held, asked, changes } = judgeVersions(own);
    const isGone = goneTests.get(held.householdId)?.(own) ?? held.wasGone;
    return own.map((version, place) => {
      const arrival = place === 0 ? "new" : changes.has(version) ? "change" : "same";
      return [
        version.seq,
        arrival,
        version === held,
        version === asked,
        version === held && isGone,
      ];
    });
  });
}

/** Marks the households of the rows that match, for `settle` to work out again. */
export const unsettle = (sql, condition, params) =>
  sql.run(
    `INSERT OR IGNORE INTO unsettled_households SELECT household_id FROM imported_rows WHERE ${condition}`,
    params,
  );

/** For each unsettled household: which versions stand, what the officer is asked, and who counts. */
export async function settle(sql, betweenPages) {
  for (;;) {
    const ids = await firstColumn(
      sql,
      `DELETE FROM unsettled_households WHERE household_id IN (
        SELECT household_id FROM unsettled_households LIMIT ${HOUSEHOLDS_AT_A_TIME}) RETURNING household_id`,
    );
    if (ids.length === 0) return;
    const params = { $ids: JSON.stringify(ids) };
    await sql.run(SET_STANDINGS, [
      JSON.stringify(standingsOf(ids, await sql.all(VERSIONS, params))),
    ]);
    await sql.exec(DROP_SPENT_DECISIONS);
    await sql.run(RECOUNT, params);
    await betweenPages?.();
  }
}

/** Marks the households of a file in which there is anything to judge. Most have nothing. */
export const unsettleImport = (sql, seq) =>
  sql.run(
    `INSERT OR IGNORE INTO unsettled_households
    SELECT household_id FROM imported_rows WHERE household_id IN (
      SELECT household_id FROM imported_rows WHERE import_seq = $import
      UNION ALL
      SELECT household_id FROM repeated_rows r JOIN imported_rows ON seq = row_seq WHERE r.import_seq = $import)
    GROUP BY household_id
    HAVING min(surveyed_at) <> max(surveyed_at)
      OR household_id IN (SELECT id FROM decisions WHERE kind = 'household')`,
    { $import: seq },
  );
