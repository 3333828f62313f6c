import { MIN_AGE_OVER_CLASS, SCHOOL_CLASS } from "../config/limits.js";
import { COMPLETED_SCHOOL, REASONS } from "../config/reasons.js";
import { AGE, ROW_FIELDS } from "./rowSource.js";
import { foldSql, literal, pageSql } from "./sql.js";

const LAST_CLASS = "CAST(last_class AS INTEGER)";
const CLASS_TOO_HIGH = `last_class <> '' AND ${LAST_CLASS} > ${AGE} - ${MIN_AGE_OVER_CLASS}`;
const AGE_AT_LEAVING = "CAST(left_year AS INTEGER) - CAST(dob AS INTEGER)";
const YEAR_TOO_EARLY = `left_year <> '' AND ${LAST_CLASS} > ${AGE_AT_LEAVING} - ${MIN_AGE_OVER_CLASS}`;
const LEFT_BEFORE_THE_END = `reason = ${literal(REASONS.labelOf(COMPLETED_SCHOOL))} AND ${LAST_CLASS} < ${SCHOOL_CLASS.max}`;

const IN_TWO_HOUSEHOLDS = `row_key IN (
  SELECT value FROM (
    SELECT json_group_array(seq) AS alike FROM children
    GROUP BY dob, gender, ${foldSql("name")} HAVING min(household_id) <> max(household_id)
  ), json_each(alike))`;

/**
 * Aggregates for `scanSelection`: how many rows are `fromDrafts`, and the `doubts` about answers that
 * are allowed but unlikely. The officer has a wider search for children recorded twice.
 */
export function secondLookAggregates(role) {
  const doubt = `CASE ${role === "surveyor" ? `WHEN ${IN_TWO_HOUSEHOLDS} THEN 'twoHouseholds'` : ""}
    WHEN ${CLASS_TOO_HIGH} THEN 'classTooHigh' WHEN ${YEAR_TOO_EARLY} THEN 'yearTooEarly'
    WHEN ${LEFT_BEFORE_THE_END} THEN 'leftBeforeTheEnd' END`;
  return {
    fields: [`${doubt} AS doubt`],
    aggregates: [
      "count(*) FILTER (WHERE surveyed_at = '') AS fromDrafts",
      "json_group_array(json_array(row_key, doubt)) FILTER (WHERE doubt IS NOT NULL) AS doubts",
    ],
  };
}

/** The children in `doubts`, each with its `doubt` and the `total` of such children. */
export const listSecondLooks = (sql, page, source, doubts) =>
  sql.all(
    `SELECT d.value ->> 1 AS doubt, json_array_length($doubts) AS total, ${ROW_FIELDS}
    FROM json_each($doubts) d CROSS JOIN (${source.rows}) ON row_key = d.value ->> 0
    ORDER BY doubt DESC, dob, ${foldSql("child_name")}, row_key ${pageSql(page)}`,
    { $doubts: doubts },
  );
