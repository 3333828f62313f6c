import { SCHOOL_AGE } from "../config/limits.js";
import { formatDate, formatTimestamp } from "../utils/dates.js";
import { countOf, dotted } from "../utils/text.js";

// Words that more than one screen or page shows.

/** Shown in place of a name that was left empty. */
export const NOT_GIVEN = "Not given";

export const countOfChildren = (count) => countOf(count, "child", "children");

export const WHOLE_DISTRICT = "Whole district";

export const NO_HOUSEHOLDS = "No households yet — tap New household.";

export const addressOf = (row) =>
  dotted(row.Village, row.Habitation, row.HouseholdNo && `No. ${row.HouseholdNo}`);

/** A cell as a person reads it. */
export function shownCell(row, { name, kind }) {
  if (kind === "timestamp") return row[name] ? formatTimestamp(row[name]) : "From a draft";
  return kind === "date" ? formatDate(row[name]) : row[name];
}

export const countsText = ({ householdCount, childCount }) =>
  dotted(countOf(householdCount, "household"), countOfChildren(childCount));

/** Breaks a label before its last word, so that only large text makes its cell wider than its share. */
export const onTwoLines = (label) => label.replace(/ (\S+)$/, "\n$1");

/** A child under 6 who is not at school is no bad news. */
export const statusShown = (status, age) =>
  status.code === "never_enrolled" && age < SCHOOL_AGE
    ? { label: "Under 6", hue: "slate" }
    : status;

export const numberText = (householdNo) => householdNo && `No. ${householdNo}`;
