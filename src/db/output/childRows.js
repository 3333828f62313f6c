import { fieldsSql, firstColumn, firstRow, firstValue, foldSql, pageSql } from "../core/sql.js";
import { NUMBER_ORDER } from "../survey/numberOrder.js";
import { ROW_FIELDS } from "./rowSource.js";
import { selectedSql } from "./selection.js";

const FIELDS = `${ROW_FIELDS}, ${fieldsSql(["memberCount", "motherName", "fatherName", "schoolType"])}`;

/** The order in which someone would walk from door to door. */
export const DOOR_ORDER = `block_key, ${foldSql("village")}, ${foldSql("habitation")}, ${NUMBER_ORDER}, household_id`;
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

/** The different names in `column`, apart from case and spacing. */
export function listNames(sql, selection, column) {
  const spellings = `SELECT DISTINCT ${column} AS spelling FROM ${selectedSql(selection)}`;
  return firstColumn(
    sql,
    `SELECT min(spelling) AS name FROM (${spellings}) WHERE spelling <> '' GROUP BY ${foldSql("spelling")}`,
    selection.params,
  );
}
