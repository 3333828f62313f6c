import { DETAIL_FIELDS, ROW_FIELDS } from "../core/rowFields.js";
import { firstColumn, firstRow, firstValue, pageSql } from "../core/sql.js";
import { selectedSql } from "./selection.js";

const FIELDS = `${ROW_FIELDS}, ${DETAIL_FIELDS}`;

/** The order in which someone would walk from door to door. */
export const DOOR_ORDER = "block_key, village_key, door_key, household_id";
export const WALKING_ORDER = `${DOOR_ORDER}, dob, row_key`;

export const listRows = (sql, page, { order = "row_key", ...selection }) =>
  sql.all(
    `SELECT ${FIELDS} FROM ${selectedSql(selection)} ORDER BY ${order} ${pageSql(page)}`,
    selection.params,
  );

/** A selection that says `fitsTallies` chooses by nothing that its source's tallies lack. */
export function countRows(sql, { source, where, params, fitsTallies }) {
  const from = fitsTallies ? source.tallies : source.rows;
  return firstValue(sql, `SELECT ifnull(sum(n), 0) FROM (${from}) WHERE ${where}`, params);
}

export const findRow = (sql, source, childId) =>
  firstRow(sql, `SELECT ${FIELDS} FROM (${source.rows}) WHERE child_id = ?`, [childId]);

/** The names in `column` that differ by their `key`. */
export const listNames = (sql, selection, column, key) =>
  firstColumn(
    sql,
    `SELECT min(name) FROM (SELECT DISTINCT ${column} AS name, ${key} AS key FROM ${selectedSql(selection)})
    WHERE name <> '' GROUP BY key`,
    selection.params,
  );
