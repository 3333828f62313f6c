import { WORKSHEET_ROWS } from "../../config/limits.js";
import { countOfChildren } from "../../domain/wording.js";

/** Why this many children cannot go into a worksheet, whose first row is the header. */
export const worksheetProblem = (childCount) =>
  childCount >= WORKSHEET_ROWS &&
  `A worksheet holds ${WORKSHEET_ROWS.toLocaleString("en-US")} rows, too few for ${countOfChildren(childCount)}. Choose CSV.`;
