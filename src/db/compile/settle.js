import { COLUMNS } from "../../domain/columns.js";
import { groupBy } from "../../utils/groupBy.js";
import { firstJson, firstRow, foldSql } from "../core/sql.js";
import { countsSql } from "./counted.js";
import { importsOf } from "./places.js";
import { standingsOf } from "./versions.js";
import { HOUSEHOLDS_AT_A_TIME, settleNextHouseholds } from "./visits.js";

const ROWS_AT_A_TIME = 2500;

const NOT_ANSWERS = ["child_id", "surveyed_at", "surveyor_name", "device_tag"];
const COMPARED_AS = {
  district: foldSql("district"),
  block: foldSql("block"),
  household_no: "ltrim(household_no, '0')",
};
const ANSWERS = COLUMNS.map(({ column }) => column)
  .filter((column) => !NOT_ANSWERS.includes(column))
  .map((column) => COMPARED_AS[column] ?? column);

const NEXT = `SELECT seq FROM unsettled_rows ORDER BY seq LIMIT ${ROWS_AT_A_TIME}`;

// Joining '' makes the answers one text, which is quicker to compare than an array.
const VERSIONS = `
  SELECT json_group_array(json_array(
    seq, child_id, verdict, verdict_order, json_array(${ANSWERS.join(", ")}) || '', unixepoch(surveyed_at),
    ${importsOf("own")}, unixepoch(visited_at), visit.imports))
  FROM imported_rows own LEFT JOIN latest_visits visit ON id = household_id
  WHERE seq IN (SELECT seq FROM imported_rows WHERE child_id IN (
    SELECT child_id FROM imported_rows WHERE seq IN (${NEXT})))`;

const versionOf = (values) => ({
  seq: values[0],
  childId: values[1],
  verdict: values[2],
  verdictOrder: values[3],
  answers: values[4],
  time: values[5],
  imports: values[6],
  latestVisit: { time: values[7], imports: values[8] },
});

const STANDING = "(arrival, question, is_held, is_gone, is_counted)";
const JUDGED = `($arrival, $question, $isHeld, $isGone, ${countsSql("$isHeld", "$isGone")})`;
const LISTED = "(SELECT value FROM json_each($keys))";
const SET_STANDING = `UPDATE imported_rows SET ${STANDING} = ${JUDGED} WHERE seq IN ${LISTED} AND ${STANDING} IS NOT ${JUDGED}`;

// These depend on another child, which may just have been settled.
const RECOUNT_PAIRS = `
  UPDATE imported_rows SET is_counted = NOT is_counted
  WHERE child_id IN (SELECT dropped_child FROM pair_verdicts) AND is_counted <> ${countsSql("is_held", "is_gone")}`;

const keysOf = (rows) => JSON.stringify(rows.map(({ seq }) => seq));

/** Gives whether there were any. */
async function settleNextRows(sql) {
  const versions = (await firstJson(sql, VERSIONS)).map(versionOf).sort((a, b) => a.seq - b.seq);
  const standings = [...groupBy(versions, ({ childId }) => childId).values()].flatMap(standingsOf);
  const alike = groupBy(
    standings,
    (one) => `${one.arrival} ${one.question} ${one.isHeld} ${one.isGone}`,
  );
  for (const group of alike.values()) {
    const [{ arrival, question, isHeld, isGone }] = group;
    await sql.run(SET_STANDING, {
      $arrival: arrival,
      $question: question,
      $isHeld: Number(isHeld),
      $isGone: Number(isGone),
      $keys: keysOf(group),
    });
  }
  const { changes } = await sql.run(
    `DELETE FROM unsettled_rows WHERE seq IN (SELECT * FROM (${NEXT}) UNION ALL SELECT * FROM ${LISTED})`,
    { $keys: keysOf(versions) },
  );
  return changes > 0;
}

/** Marks the children of the rows that match, for `settle` to judge again. */
export const unsettleRows = (sql, condition, params) =>
  sql.run(
    `INSERT OR IGNORE INTO unsettled_rows SELECT seq FROM imported_rows WHERE ${condition}`,
    params,
  );

/** For all that is unsettled: which versions stand, what the officer is asked, and who counts. */
export async function settle(sql, betweenPages) {
  const { households, children } = await firstRow(
    sql,
    "SELECT count(*) AS households, EXISTS (SELECT 1 FROM unsettled_rows) AS children FROM unsettled_households",
  );
  if (!households && !children) return;
  for (let done = 0; done < households; done += HOUSEHOLDS_AT_A_TIME) {
    await settleNextHouseholds(sql);
    await betweenPages();
  }
  while (await settleNextRows(sql)) await betweenPages();
  await sql.exec(RECOUNT_PAIRS);
}
