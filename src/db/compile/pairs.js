import { groupBy } from "../../utils/groupBy.js";
import { fieldsSql, firstJson, firstValue, foldSql, pageSql } from "../core/sql.js";
import { importedRowsWhere } from "./compiledRows.js";
import { findHeld } from "./questions.js";
import { unsettleRows } from "./settle.js";

const counts = (id) => `EXISTS (SELECT 1 FROM imported_rows WHERE child_id = ${id} AND is_counted)`;

const OPEN = `likely_pairs p WHERE ${counts("child_a")} AND ${counts("child_b")}
  AND NOT EXISTS (SELECT 1 FROM pair_verdicts WHERE child_a = p.child_a AND child_b = p.child_b)`;

export const forgetPairSearch = (sql) =>
  sql.exec("DELETE FROM likely_pairs; DELETE FROM pair_search");

export const markPairsSearched = (sql) => sql.exec("INSERT INTO pair_search VALUES (1)");

/** Null until the rows as they now stand have been searched. */
export const countOpenPairs = (sql) =>
  firstValue(sql, `SELECT (SELECT count(*) FROM ${OPEN}) FROM pair_search`);

/**
 * The row keys of each set of children with one place, birth date and gender. The sets are in order
 * of arrival, so that loading them goes through the table once.
 */
export const listLookalikeKeys = (sql) =>
  firstJson(
    sql,
    `SELECT json_group_array(json(keys)) FROM (
      SELECT json_group_array(row_key) AS keys FROM (${importedRowsWhere("is_held")})
      GROUP BY dob || gender || ${foldSql("village")} || block_key HAVING count(*) > 1 ORDER BY min(row_key))`,
  );

export async function loadLookalikes(sql, keyGroups) {
  const children = await sql.all(
    `SELECT groups.key AS place, ${fieldsSql(["childId", "householdId", "childName", "headName", "householdNo", "habitation"])}
    FROM json_each(?) groups, json_each(groups.value) keys CROSS JOIN imported_rows ON seq = keys.value`,
    [JSON.stringify(keyGroups)],
  );
  return [...groupBy(children, ({ place }) => place).values()];
}

export const insertPairs = (sql, idPairs) =>
  sql.run(
    "INSERT INTO likely_pairs SELECT min(value ->> 0, value ->> 1), max(value ->> 0, value ->> 1) FROM json_each(?)",
    [JSON.stringify(idPairs)],
  );

export async function listPairs(sql, page, isDecided) {
  const ids = await sql.all(
    isDecided
      ? `SELECT * FROM pair_verdicts ORDER BY rowid DESC ${pageSql(page)}`
      : `SELECT * FROM ${OPEN} ORDER BY child_a, child_b ${pageSql(page)}`,
  );
  const held = await findHeld(
    sql,
    ids.flatMap((pair) => [pair.child_a, pair.child_b]),
  );
  return ids.map(({ child_a: a, child_b: b, dropped_child: droppedId = null }) => ({
    first: held.get(a),
    second: held.get(b),
    isDecided,
    droppedId,
  }));
}

const THIS_PAIR = "min($a, $b), max($a, $b)";

export async function insertVerdict(sql, [$a, $b], droppedId) {
  await unsettleRows(sql, "child_id IN (?, ?)", [$a, $b]);
  // The record that is kept gives way to no other, or three could each give way to the next.
  if (droppedId)
    await sql.run("DELETE FROM pair_verdicts WHERE dropped_child = ?", [
      droppedId === $a ? $b : $a,
    ]);
  await sql.run(`INSERT OR REPLACE INTO pair_verdicts VALUES (${THIS_PAIR}, $dropped)`, {
    $a,
    $b,
    $dropped: droppedId,
  });
}

export async function deleteVerdict(sql, [$a, $b]) {
  await unsettleRows(sql, "child_id IN (?, ?)", [$a, $b]);
  await sql.run(`DELETE FROM pair_verdicts WHERE (child_a, child_b) = (${THIS_PAIR})`, { $a, $b });
}
