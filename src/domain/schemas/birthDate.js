import * as z from "zod/mini";
import { MAX_CHILD_AGE } from "../../config/limits.js";
import { calendarDate, yearOf } from "../../utils/dates.js";
import { toAsciiDigits } from "../../utils/text.js";
import { ageOn } from "../age.js";
import { isDateUnset, SET_THE_DATE } from "../phoneDate.js";
import { digitText, invalid, missing, partial, required, withRules } from "./rules.js";

const WHOLE_DATE = /^(\d\d?)\/(\d\d?)\/(\d{4})$/;

/** Adds the slashes as digits arrive. Typed ones stay, so a digit in the middle can be corrected. */
export function withSlashes(typed) {
  const parts = toAsciiDigits(typed)
    .replace(/^[^\d/]+/, "")
    .split(/\s*\D\s*/);
  for (let at = 0; at < parts.length && parts.length < 3; at++) {
    if (parts[at].length > 2) parts.splice(at, 1, parts[at].slice(0, 2), parts[at].slice(2));
  }
  return parts
    .slice(0, 3)
    .map((part) => part.slice(0, 4))
    .join("/");
}

/** The calendar date of "04/03/2015", or null. */
export function readTypedDate(typed) {
  const [, day, month, year] = WHOLE_DATE.exec(typed)?.map(Number) ?? [];
  return year ? calendarDate(year, month, day) : null;
}

export const asTypedDate = (date) => date.split("-").reverse().join("/");

/** `savedDob` was accepted before, and stays so however old the child has grown. */
export function birthDateProblem(typed, today, savedDob) {
  if (typed === "") return missing("Enter the date of birth");
  if (!WHOLE_DATE.test(typed)) return partial("Day, month and year, such as 04/03/2015");
  const dob = readTypedDate(typed);
  if (!dob) return invalid("The calendar has no such date. Type day, month, year: 04/03/2015");
  if (isDateUnset(today)) return invalid(SET_THE_DATE);
  if (dob > today) return invalid("Date of birth cannot be in the future");
  const age = ageOn(dob, today);
  return (
    age > MAX_CHILD_AGE &&
    dob !== savedDob &&
    invalid(`Age must be 0–${MAX_CHILD_AGE} years. This date gives ${age}`)
  );
}

/** The date of birth, if what is typed is one that the survey takes. */
export const validBirthDate = (typed, today, savedDob) =>
  birthDateProblem(typed, today, savedDob) ? null : readTypedDate(typed);

export const firstOfJanuaryAtAge = (age, today) => calendarDate(yearOf(today) - age, 1, 1);

export const ageSchema = withRules(z.object({ age: digitText }), ({ age }) => ({
  age:
    required(age, "Enter the age in years") ||
    ((!/^\d+$/.test(age) || age > MAX_CHILD_AGE) && invalid(`A number from 0 to ${MAX_CHILD_AGE}`)),
}));
