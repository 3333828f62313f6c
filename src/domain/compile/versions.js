import { compareBy, lastBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { COLUMNS } from "../columns.js";
import { villageIdOf } from "../places.js";

// A version is one spelling of a child's row. A copy is `{ version, file, line }`: a file that held it.

const NOT_ANSWERS = ["ChildID", "SurveyedAt", "SurveyorName", "DeviceTag"];
const COMPARED_LOOSELY = ["District", "Block", "Village", "HouseholdNo"];

/** A version has these cells as one text, its `answers`. */
export const ANSWER_COLUMNS = COLUMNS.filter(
  ({ name }) => ![...NOT_ANSWERS, ...COMPARED_LOOSELY].includes(name),
);

const withoutZeros = ({ householdNo }) => householdNo.replace(/^0+/, "");

/** A difference only in time, surveyor, device or a number's leading zeros is no change. */
export const isChange = (one, other) =>
  one !== other &&
  (one.answers !== other.answers ||
    withoutZeros(one) !== withoutZeros(other) ||
    villageIdOf(one) !== villageIdOf(other));

// A draft is the oldest.
const surveyTime = ({ version }) => version.surveyed ?? -Infinity;
const fileRank = ({ file }) => file.rank;

export const WITHIN_ONE_SENDER = compareBy(fileRank, surveyTime, ({ line }) => line);
const BETWEEN_SENDERS = compareBy(({ file }) => !file.hasWrongClock, surveyTime, fileRank);

/** Within one sender, the later file's copy. Between senders, the later survey's. */
export function offeredCopy(copies) {
  if (copies.length === 1) return copies[0];
  const bySender = [...groupBy(copies, ({ file }) => file.sender).values()];
  return lastBy(
    bySender.map((own) => lastBy(own, WITHIN_ONE_SENDER)),
    BETWEEN_SENDERS,
  );
}

/** Of the files that were picked together when the child first came, the offered one counts. */
export function firstCounted(copies) {
  const pick = copies.reduce((first, { file }) => Math.min(first, file.pick), Infinity);
  // Further down one file a ChildID is already known, so it is skipped.
  const isFirstInFile = ({ file, line }) =>
    copies.every((other) => other.file !== file || other.line >= line);
  return offeredCopy(copies.filter((copy) => copy.file.pick === pick && isFirstInFile(copy)))
    .version;
}

/** What is no change needs no question, and takes over unless a spreadsheet only took its zeros. */
export function movedOn(current, offered, copies) {
  if (isChange(current, offered)) return current;
  if (offered.householdNo.length >= current.householdNo.length) return offered;
  const withZeros = offeredCopy(
    copies.filter(
      ({ version }) => version.householdNo === current.householdNo && !isChange(current, version),
    ),
  ).version;
  return withZeros.surveyed === null ? offered : withZeros;
}
