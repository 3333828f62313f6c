import * as z from "zod/mini";
import { YES_NO } from "../config/answers.js";
import { OUTCOMES } from "../config/followUps.js";
import { SCHOOL_AGE, SCHOOL_CLASS } from "../config/limits.js";
import { formatDate } from "../utils/dates.js";
import { orderedFirst } from "../utils/orderedFirst.js";
import { isDateUnset, SET_THE_DATE } from "./phoneDate.js";
import {
  choice,
  choiceOf,
  invalid,
  required,
  text,
  withinLength,
  withRules,
} from "./schemas/rules.js";

/** The entry that gives a child's state, from the child's entries, the latest first. */
export const decidingEntry = (entries) =>
  entries.find(({ outcome, isTakenBack }) => !isTakenBack && OUTCOMES.withCode(outcome).stage);

export const stageOf = (entries) =>
  OUTCOMES.withCode(decidingEntry(entries)?.outcome)?.stage ?? "pending";

export function outcomesFor({ isOutOfSchool, CWSN }, entries) {
  const isOffered = {
    outOfSchool: isOutOfSchool,
    admitted: isOutOfSchool && stageOf(entries) === "in_school",
    specialNeeds: YES_NO.withLabel(CWSN).code,
  };
  return orderedFirst(
    OUTCOMES.options.filter(({ of }) => isOffered[of]),
    ({ of }) => of === "admitted",
  );
}

/** The class for a child's age, which section 4 of the RTE Act gives a child who is admitted late. */
export const classForAge = (age) =>
  Math.min(SCHOOL_CLASS.max, Math.max(SCHOOL_CLASS.min, age - SCHOOL_AGE + 1));

const fields = z.object({
  outcome: choiceOf(OUTCOMES),
  school: text,
  class: choice(z.int()),
  note: text,
  date: text,
});

function dateProblem(date, today, surveyedOn) {
  if (isDateUnset(today)) return invalid(SET_THE_DATE);
  if (date > today) return invalid("The date cannot be in the future");
  return (
    required(date, "Choose the date") ||
    (date < surveyedOn &&
      invalid(`The date cannot be before the survey, on ${formatDate(surveyedOn)}`))
  );
}

/** `surveyedAt` is empty for a child from a draft. */
export const followUpSchema = (today, surveyedAt) =>
  withRules(fields, (values) => ({
    outcome: required(values.outcome, "Choose what happened"),
    school:
      values.outcome === "admitted" &&
      (required(values.school, "Enter the school's name") || withinLength(values.school)),
    class: values.outcome === "admitted" && required(values.class, "Choose the class"),
    note: withinLength(values.note),
    date: dateProblem(values.date, today, surveyedAt.slice(0, 10)),
  }));

/** Only an admission keeps a school and a class. */
export const storedFollowUp = (values) => ({
  ...values,
  ...(values.outcome === "admitted" ? { class: String(values.class) } : { school: "", class: "" }),
});
