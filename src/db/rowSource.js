import { EDUCATION_STATUSES, SPECIAL_NEEDS, YES_NO } from "../config/answers.js";
import { COLUMNS } from "../formats/columns.js";
import { literal } from "./sql.js";

/*
 * Exports and reports read a row source, and so serve both roles. A source is two SELECTs:
 *
 * `rows`: one row for each child that counts, with
 *   - the 28 columns of COLUMNS, as text in the file's spelling and never NULL;
 *   - `row_key`, a unique integer that is quick to page by;
 *   - `block_key`, the same for all rows that count as one block.
 * `totalsByBlock`: blockKey, district, block, enrolled, dropout, neverEnrolled, specialNeeds.
 */

/** The 28 columns under their names in the file: `row.ChildName`. */
export const ROW_FIELDS = COLUMNS.map(({ column, name }) => `${column} AS ${name}`).join(", ");

/** The spec's four counts over a source's rows. */
export const STATUS_TOTALS = [
  ...EDUCATION_STATUSES.options.map(
    ({ label, total }) => `count(*) FILTER (WHERE status = ${literal(label)}) AS ${total}`,
  ),
  `count(*) FILTER (WHERE cwsn = ${literal(YES_NO.labelOf(true))}) AS ${SPECIAL_NEEDS.total}`,
].join(", ");

export const scanTotalsByBlock = (rows) => `
  SELECT block_key AS blockKey, min(district) AS district, min(block) AS block, ${STATUS_TOTALS}
  FROM (${rows}) GROUP BY block_key ORDER BY 2, 3`;
