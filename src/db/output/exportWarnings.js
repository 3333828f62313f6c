import { MIN_AGE_OVER_CLASS, SCHOOL_CLASS } from "../../config/limits.js";
import { COMPLETED_SCHOOL, REASONS } from "../../config/reasons.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { ROW_FIELDS } from "../core/rowFields.js";
import { literal, pageSql } from "../core/sql.js";
import { AGE } from "./rowSource.js";

const LAST_CLASS = "CAST(last_class AS INTEGER)";
const CLASS_TOO_HIGH = `last_class <> '' AND ${LAST_CLASS} > ${AGE} - ${MIN_AGE_OVER_CLASS}`;
const AGE_AT_LEAVING = "CAST(left_year AS INTEGER) - CAST(dob AS INTEGER)";
const YEAR_TOO_EARLY = `left_year <> '' AND ${LAST_CLASS} > ${AGE_AT_LEAVING} - ${MIN_AGE_OVER_CLASS}`;
const LEFT_BEFORE_THE_END = `reason = ${literal(REASONS.labelOf(COMPLETED_SCHOOL))} AND ${LAST_CLASS} < ${SCHOOL_CLASS.max}`;

const IN_TWO_HOUSEHOLDS = `row_key IN (
  SELECT value FROM (
    SELECT json_group_array(seq) AS alike FROM children WHERE ${IN_OPEN_SURVEY}
    GROUP BY dob, gender, name_key HAVING min(household_id) <> max(household_id)
  ), json_each(alike))`;

const SHARES_ITS_NUMBER = `state = 'draft' AND household_id IN (
  SELECT own.id FROM households own JOIN households other USING (number_key, survey, district_code, block_code)
  WHERE own.${IN_OPEN_SURVEY} AND own.state = 'draft' AND number_key <> ''
    AND (other.state <> 'draft' OR other.numbered_in_save < own.numbered_in_save))`;

/**
 * Aggregates for `scanSelection`: how many rows are `fromDrafts`, and the `flagged` about answers that
 * are allowed but unlikely. The officer has a wider search for children recorded twice.
 */
export function exportWarningAggregates(role, today) {
  const warning = `CASE ${role === "surveyor" ? `WHEN ${SHARES_ITS_NUMBER} THEN 'usedNumber' WHEN ${IN_TWO_HOUSEHOLDS} THEN 'twoHouseholds'` : ""}
    WHEN substr(surveyed_at, 1, 10) > ${literal(today)} THEN 'inFuture'
    WHEN ${CLASS_TOO_HIGH} THEN 'classTooHigh' WHEN ${YEAR_TOO_EARLY} THEN 'yearTooEarly'
    WHEN ${LEFT_BEFORE_THE_END} THEN 'leftBeforeTheEnd' END`;
  return {
    fields: [`${warning} AS warning`],
    aggregates: [
      "count(*) FILTER (WHERE surveyed_at = '') AS fromDrafts",
      "count(DISTINCT household_id) FILTER (WHERE state = 'completed') AS canBeLocked",
      "json_group_array(json_array(row_key, warning)) FILTER (WHERE warning IS NOT NULL) AS flagged",
    ],
  };
}

/** The children in `flagged`, each with its `warning` and the `total` of such children. */
export const listExportWarnings = (sql, page, source, flagged) =>
  sql.all(
    `SELECT d.value ->> 1 AS warning, json_array_length($flagged) AS total, state, ${ROW_FIELDS}
    FROM json_each($flagged) d CROSS JOIN (${source.rows}) ON row_key = d.value ->> 0
    ORDER BY warning DESC, dob, name_key, row_key ${pageSql(page)}`,
    { $flagged: flagged },
  );
