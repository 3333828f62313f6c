import { EDUCATION_STATUSES, SPECIAL_NEEDS, YES_NO } from "../../config/answers.js";
import { AGE_BANDS, OVER_AGE } from "../../config/childLists.js";
import { MAX_CHILD_AGE, SCHOOL_AGE } from "../../config/limits.js";
import { REASONS } from "../../config/reasons.js";
import { findProfile } from "../account/profile.js";
import { COMPILED_ROWS } from "../compile/compiledRows.js";
import { literal } from "../core/sql.js";
import { SURVEYED_ROWS } from "../survey/surveyedRows.js";

/**
 * Exports and reports read a row source, and so serve both roles. A source is two SELECTs:
 *
 * `rows` has one row for each child that counts, with
 *   - the 28 columns, as text in the file's spelling and never NULL;
 *   - `row_key`, a unique integer, and `entry_order`, which keeps a household together;
 *   - `block_key`, the same for all rows that count as one block;
 *   - village_key, name_key, school_key and surveyor_key, by `foldName`, and door_key;
 *   - member_count, mother_name, father_name and school_type, which a CSV does not bring;
 *   - `n`, the number of children that the row stands for: 1.
 * `tallies` is the same children, ready counted into `n` by status, cwsn, age and reason.
 */
export async function sourceOf(sql) {
  const { role } = await findProfile(sql);
  return role === "officer" ? COMPILED_ROWS : SURVEYED_ROWS;
}

export const AGE = "CAST(age AS INTEGER)";
export const AGE_BAND = `CASE ${AGE_BANDS.options
  .map(({ code, ages: [, to] }) => `WHEN ${AGE} <= ${to} THEN ${literal(code)}`)
  .join(" ")} ELSE ${literal(OVER_AGE.code)} END`;
export const YES = literal(YES_NO.labelOf(true));
export const HAS_SPECIAL_NEEDS = `cwsn = ${YES}`;
export const hasStatus = (code) => `status = ${literal(EDUCATION_STATUSES.labelOf(code))}`;

const LEARNING_ELSEWHERE = REASONS.options
  .filter((reason) => reason.notOutOfSchool)
  .map(({ label }) => literal(label));

export const OF_SCHOOL_AGE = `${AGE} BETWEEN ${SCHOOL_AGE} AND ${MAX_CHILD_AGE}`;
export const OUT_OF_SCHOOL = `NOT ${hasStatus("enrolled")} AND ${OF_SCHOOL_AGE} AND reason NOT IN (${LEARNING_ELSEWHERE.join(", ")})`;

const COUNTED = [
  ["children", "1"],
  ...EDUCATION_STATUSES.options.map(({ code, total }) => [total, hasStatus(code)]),
  [SPECIAL_NEEDS.total, HAS_SPECIAL_NEEDS],
  ["underSchoolAge", `${hasStatus("never_enrolled")} AND ${AGE} < ${SCHOOL_AGE}`],
  ["ofSchoolAge", OF_SCHOOL_AGE],
  ["outOfSchool", OUT_OF_SCHOOL],
];

export const TOTAL_NAMES = COUNTED.map(([name]) => name);

/** Every total that the app shows is one of these, over a source's rows or its tallies. */
export const TOTALS = COUNTED.map(
  ([name, condition]) => `ifnull(sum(n) FILTER (WHERE ${condition}), 0) AS ${name}`,
).join(", ");
