import { groupBy } from "../../utils/groupBy.js";
import { fieldsSql, firstValue, foldSql, pageSql } from "../sql.js";
import { importedRowsWhere } from "./compiledRows.js";
import { findHeld } from "./questions.js";
import { IS_LEFT_OUT, unsettle } from "./settle.js";

const counts = (id) => `EXISTS (SELECT 1 FROM imported_rows WHERE child_id = ${id} AND is_counted)`;

const OPEN = `likely_pairs WHERE ${counts("child_a")} AND ${counts("child_b")}
  AND (child_a, child_b) NOT IN (SELECT child_a, child_b FROM pair_verdicts)`;

export const forgetPairSearch = (sql) =>
  sql.exec("DELETE FROM likely_pairs; DELETE FROM pair_search");

export const markPairsSearched = (sql) => sql.exec("INSERT INTO pair_search VALUES (1)");

/** Null until the rows as they now stand have been searched. */
export const countOpenPairs = (sql) =>
  firstValue(sql, `SELECT (SELECT count(*) FROM ${OPEN}) FROM pair_search`);

/** The row keys of each set of children with one place, birth date and gender. */
export const listLookalikeKeys = async (sql) =>
  JSON.parse(
    await firstValue(
      sql,
      `SELECT json_group_array(json(keys)) FROM (
        SELECT json_group_array(row_key) AS keys FROM (${importedRowsWhere("is_held")})
        GROUP BY dob, gender, ${foldSql("village")}, block_key HAVING count(*) > 1)`,
    ),
  );

export async function loadLookalikes(sql, keyGroups) {
  const children = await sql.all(
    `SELECT groups.key AS place, ${fieldsSql(["childId", "householdId", "childName", "headName", "householdNo", "habitation", "deviceTag"])}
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
  const pairs = [];
  for (const { child_a: a, child_b: b, dropped_child: droppedId = null } of ids) {
    pairs.push({
      first: await findHeld(sql, a),
      second: await findHeld(sql, b),
      isDecided,
      droppedId,
    });
  }
  return pairs;
}

export async function insertVerdict(sql, ids, droppedId) {
  await unsettle(sql, "child_id IN (?, ?)", ids);
  await sql.run("INSERT OR REPLACE INTO pair_verdicts VALUES (?, ?, ?)", [...ids, droppedId]);
}

export async function deleteVerdict(sql, ids) {
  await unsettle(sql, "child_id IN (?, ?)", ids);
  await sql.run("DELETE FROM pair_verdicts WHERE child_a = ? AND child_b = ?", ids);
}

/** When the record that was counted is left out too, the other counts again, or the child would be lost. */
export async function releaseOrphanedVerdicts(sql) {
  const orphaned = `pair_verdicts WHERE dropped_child IS NOT NULL AND EXISTS (
    SELECT 1 FROM imported_rows WHERE child_id = iif(dropped_child = child_a, child_b, child_a) AND is_held AND ${IS_LEFT_OUT})`;
  await unsettle(sql, `child_id IN (SELECT dropped_child FROM ${orphaned})`);
  await sql.exec(`DELETE FROM ${orphaned}`);
}
