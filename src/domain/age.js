import { MAX_CHILD_AGE } from "../config/limits.js";
import { yearOf } from "../utils/dates.js";

/** Whole years. A child born on 29 February gains a year on 1 March. */
export const ageOn = (dob, day) =>
  yearOf(day) - yearOf(dob) - (day.slice(5, 10) < dob.slice(5) ? 1 : 0);

/** A child accepted at 18 who has since turned 19 keeps 18. */
export const recordedAge = (dob, today) => Math.min(MAX_CHILD_AGE, ageOn(dob, today));

/**
 * The age to store for an imported row, or null where the `stated` one is over a year out. A draft
 * has no survey time, so its age is not judged, and an empty one comes from the file's date.
 */
export function importedAge(stated, dob, surveyedAt, fileDate) {
  if (stated === "") return String(Math.max(0, ageOn(dob, surveyedAt || fileDate)));
  return surveyedAt !== "" && Math.abs(ageOn(dob, surveyedAt) - stated) > 1 ? null : stated;
}
