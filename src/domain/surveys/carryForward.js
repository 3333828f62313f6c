import { MAX_CHILD_AGE, SCHOOL_AGE, SCHOOL_CLASS } from "../../config/limits.js";
import { daysBetween } from "../../utils/dates.js";
import { ageOn } from "../age.js";
import { decidingEntry, stageOf } from "../followUps.js";
import { highestClassAt, typedChild } from "../schemas/child.js";
import { typedHousehold } from "../schemas/household.js";

const YEAR_DAYS = 365;

/** A household as it comes forward: its place, its answers, and its children with their follow-up `entries`. */
export function carriedRecord(household, children) {
  const { id, districtCode, districtName, blockCode, blockName } = household;
  return {
    id,
    districtCode,
    districtName,
    blockCode,
    blockName,
    ...typedHousehold(household),
    surveyedAt: household.completedAt ?? household.updatedAt,
    children: children.map((child) => ({
      id: child.id,
      dob: child.dob,
      typed: typedChild(child),
      entries: child.entries
        .filter(({ isTakenBack }) => !isTakenBack)
        .map(({ outcome, date, school, class: inClass }) => ({
          outcome,
          date,
          school,
          class: inClass,
        })),
    })),
  };
}

/** What follow-up has changed in the answers, and the day that they are then `true on`. */
function afterFollowUp({ typed, entries }, surveyedAt) {
  const has = (outcome) => entries.find((entry) => entry.outcome === outcome);
  const answers = {
    ...typed,
    ...(has("certified") && { hasCertificate: true }),
    ...(has("supported") && { receivingSupport: true }),
  };
  const outcome = decidingEntry(entries)?.outcome;
  if (stageOf(entries) === "in_school") {
    const { school = "", class: inClass, date = surveyedAt } = has("admitted") ?? {};
    return [
      {
        ...answers,
        educationStatus: "enrolled",
        schoolName: school,
        currentClass: Number(inClass) || null,
      },
      date,
    ];
  }
  if (outcome === "open_schooling") return [{ ...answers, reason: "other_course" }, surveyedAt];
  if (outcome === "left_again")
    return [
      { ...answers, educationStatus: "dropout", lastClass: null, leftYear: null, reason: null },
      surveyedAt,
    ];
  return [answers, surveyedAt];
}

function likelyAnswers(child, surveyedAt, today) {
  const [answers, trueOn] = afterFollowUp(child, surveyedAt);
  const age = ageOn(child.dob, today);
  if (answers.educationStatus === "enrolled" && answers.currentClass !== null) {
    const next =
      answers.currentClass + Math.max(0, Math.round(daysBetween(trueOn, today) / YEAR_DAYS));
    return next > SCHOOL_CLASS.max
      ? { ...answers, educationStatus: null, currentClass: null }
      : { ...answers, currentClass: Math.min(next, highestClassAt(age)) };
  }
  // One tap must not call a child out of school who has only now reached school age.
  const hasComeOfAge = age >= SCHOOL_AGE && ageOn(child.dob, surveyedAt) < SCHOOL_AGE;
  return hasComeOfAge && answers.educationStatus === "never_enrolled"
    ? { ...answers, educationStatus: null, reason: null }
    : answers;
}

/** The children to ask about at the door, with their likely answers. Those now over 18, or who have died, stay behind. */
export const childrenToAsk = ({ children, surveyedAt }, today) =>
  children
    .filter(
      ({ dob, entries }) =>
        ageOn(dob, today) <= MAX_CHILD_AGE && decidingEntry(entries)?.outcome !== "died",
    )
    .map((child) => ({
      id: child.id,
      typed: likelyAnswers(child, surveyedAt, today),
      followUp: decidingEntry(child.entries) ?? null,
    }));
