import { NUMBER_ORDER } from "./migrations/002-survey.js";
import { ROW_FIELDS } from "./rowSource.js";
import { selectedSql } from "./selection.js";
import { fieldsSql, firstColumn, firstRow, firstValue, foldSql, pageSql } from "./sql.js";

const FIELDS = `${ROW_FIELDS}, ${fieldsSql(["memberCount", "motherName", "fatherName", "schoolType"])}`;

/** The order in which someone would walk from door to door. */
export const WALKING_ORDER = `block_key, ${foldSql("village")}, ${foldSql("habitation")}, ${NUMBER_ORDER}, household_id, dob`;

export const listRows = (sql, page, { order = "row_key", ...selection }) =>
  sql.all(
    `SELECT ${FIELDS} FROM ${selectedSql(selection)} ORDER BY ${order} ${pageSql(page)}`,
    selection.params,
  );

export const countRows = (sql, selection) =>
  firstValue(sql, `SELECT count(*) FROM ${selectedSql(selection)}`, selection.params);

export const findRow = (sql, source, childId) =>
  firstRow(sql, `SELECT ${FIELDS} FROM (${source.rows}) WHERE child_id = ?`, [childId]);

/** The different names in `column`, apart from case and spacing. */
export const listNames = (sql, selection, column) =>
  firstColumn(
    sql,
    `SELECT min(name) FROM (SELECT DISTINCT ${column} AS name FROM ${selectedSql(selection)}) GROUP BY ${foldSql("name")}`,
    selection.params,
  );
