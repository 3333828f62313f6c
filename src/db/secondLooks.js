import { MIN_AGE_OVER_CLASS } from "../config/limits.js";
import { AGE, ROW_FIELDS } from "./rowSource.js";
import { selectedSql } from "./selection.js";
import { foldSql, pageSql } from "./sql.js";

const LAST_CLASS = "CAST(last_class AS INTEGER)";
const CLASS_TOO_HIGH = `last_class <> '' AND ${LAST_CLASS} > ${AGE} - ${MIN_AGE_OVER_CLASS}`;
const AGE_AT_LEAVING = "CAST(left_year AS INTEGER) - CAST(dob AS INTEGER)";
const YEAR_TOO_EARLY = `left_year <> '' AND ${LAST_CLASS} > ${AGE_AT_LEAVING} - ${MIN_AGE_OVER_CLASS}`;

const IN_TWO_HOUSEHOLDS = `(dob, ${foldSql("child_name")}) IN (
  SELECT dob, ${foldSql("name")} FROM children GROUP BY 1, 2, gender HAVING min(household_id) <> max(household_id))`;

/**
 * The first selected children whose answers are allowed but unlikely, each with its `doubt` and the
 * `total` of such children. The officer has a wider search for children recorded twice.
 */
export function listSecondLooks(sql, page, selection, role) {
  const doubt = `CASE ${role === "surveyor" ? `WHEN ${IN_TWO_HOUSEHOLDS} THEN 'twoHouseholds'` : ""}
    WHEN ${CLASS_TOO_HIGH} THEN 'classTooHigh' WHEN ${YEAR_TOO_EARLY} THEN 'yearTooEarly' END`;
  return sql.all(
    `SELECT ${doubt} AS doubt, count(*) OVER () AS total, ${ROW_FIELDS}
    FROM ${selectedSql(selection)} AND doubt IS NOT NULL ORDER BY doubt DESC, dob, row_key ${pageSql(page)}`,
    selection.params,
  );
}
