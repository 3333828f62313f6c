import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { firstJson, firstValue, jsonRows, listed, pageSql } from "../core/sql.js";
import { findCurrent, versionRowsWhere } from "./compiledRows.js";

const counts = (id) =>
  `EXISTS (SELECT 1 FROM versions WHERE child_id = ${id} AND ${IN_OPEN_SURVEY} AND is_counted)`;

const OPEN = `possible_duplicates WHERE (SELECT ${IN_OPEN_SURVEY} FROM duplicate_search)
  AND ${counts("child_a")} AND ${counts("child_b")} AND NOT EXISTS (
    SELECT 1 FROM decisions WHERE subject IN (child_a, child_b) AND other IN (child_a, child_b) AND ${IN_OPEN_SURVEY})`;

export const forgetDuplicateSearch = (sql) =>
  sql.exec("DELETE FROM possible_duplicates; DELETE FROM duplicate_search");

export const markSearched = (sql) =>
  sql.exec(`INSERT INTO duplicate_search VALUES (${OPEN_SURVEY})`);

/** Null until the rows as they now stand have been searched. */
export const countOpenPairs = (sql) =>
  firstValue(
    sql,
    `SELECT (SELECT count(*) FROM ${OPEN}) FROM duplicate_search WHERE ${IN_OPEN_SURVEY}`,
  );

/** Each village, with the `keys` of its children's current rows as JSON. */
export const listVillageRowKeys = (sql) =>
  sql.all(`
    SELECT block_key AS blockKey, shown_village AS village, children, keys FROM (
      SELECT place, count(*) AS children, json_group_array(seq) AS keys FROM versions
      WHERE state IS NOT NULL AND ${IN_OPEN_SURVEY} GROUP BY place)
    JOIN places ON seq = place`);

const COMPARED = {
  childId: "child_id",
  householdId: "household_id",
  childName: "child_name",
  gender: "gender",
  dob: "dob",
  headName: "head_name",
  householdNo: "household_no",
  habitation: "habitation",
  motherName: "mother_name",
  fatherName: "father_name",
};

export const loadForMatching = (sql, keys) =>
  firstJson(
    sql,
    `SELECT json_group_array(json_object(${Object.entries(COMPARED).map(([field, column]) => `'${field}', ${column}`)}))
    FROM (${versionRowsWhere(`seq IN ${listed("?")}`)})`,
    [JSON.stringify(keys)],
  );

export const insertPairs = (sql, idPairs) =>
  sql.run(`INSERT INTO possible_duplicates ${jsonRows("?", ["a", "b"])}`, [
    JSON.stringify(idPairs),
  ]);

export async function listPairs(sql, page) {
  const pairs = await sql.all(
    `SELECT child_a AS a, child_b AS b FROM ${OPEN} ORDER BY a, b ${pageSql(page)}`,
  );
  const current = await findCurrent(sql, pairs.flatMap(Object.values));
  return pairs.map(({ a, b }) => ({ first: current.get(a), second: current.get(b) }));
}
