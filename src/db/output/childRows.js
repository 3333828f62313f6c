import { SURVEY_BEFORE } from "../core/openSurvey.js";
import { DETAIL_FIELDS, ROW_FIELDS } from "../core/rowFields.js";
import { firstRow, firstValue, pageSql } from "../core/sql.js";
import { withLatestOutcome } from "../followUps/states.js";
import { OUT_OF_SCHOOL } from "./rowSource.js";
import { selectedSql } from "./selection.js";

const FIELDS = `${ROW_FIELDS}, ${DETAIL_FIELDS}, ${OUT_OF_SCHOOL} AS isOutOfSchool, outcome, outcome_date AS outcomeDate`;

/** The order in which someone would walk from door to door. */
export const DOOR_ORDER = "block_key, village_key, door_key, household_id";
export const WALKING_ORDER = `${DOOR_ORDER}, dob, row_key`;

/** Only keys are sorted, so that a district's rows are not all held to give one page. */
export const listRows = (sql, page, { order = "row_key", ...selection }) =>
  sql.all(
    `SELECT ${FIELDS} FROM (SELECT row_key AS wanted FROM ${selectedSql(selection)} ORDER BY ${order} ${pageSql(page)})
    CROSS JOIN (${withLatestOutcome(selection.source).rows}) ON row_key = wanted ORDER BY ${order}`,
    selection.params,
  );

/** A selection that says `fitsTallies` chooses by nothing that its source's tallies lack. */
export function countRows(sql, { source, where, params, fitsTallies }) {
  return firstValue(
    sql,
    `SELECT ifnull(sum(n), 0) FROM (${fitsTallies ? source.tallies : source.rows}) child WHERE ${where}`,
    params,
  );
}

export const findRow = (sql, source, childId) =>
  firstRow(sql, `SELECT ${FIELDS} FROM (${withLatestOutcome(source).rows}) WHERE child_id = ?`, [
    childId,
  ]);

/** The child as the survey before had it, or null. */
export const findEarlierRow = (sql, source, childId) =>
  findRow(sql, { ...source, rows: source.rowsIn(SURVEY_BEFORE) }, childId);
