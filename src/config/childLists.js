import { EDUCATION_STATUSES, SPECIAL_NEEDS } from "./answers.js";
import { defineCodeList } from "./codeList.js";
import { MAX_CHILD_AGE } from "./limits.js";

export const AGE_BANDS = defineCodeList(
  [
    [0, 5],
    [6, 10],
    [11, 14],
    [15, 18],
  ].map((ages) => [ages.join("-"), `Age ${ages.join("–")}`, { ages }]),
);

export const READY_LISTS = defineCodeList([
  ["out_of_school", "Out of school", { kind: "outOfSchool" }],
  ["due", "Follow-up due", { kind: "due", isForVisits: true }],
  ["pending", "Pending", { kind: "pending", isForVisits: true }],
  ["back_in_school", "Back in school", { kind: "backInSchool", isForVisits: true }],
  ["out_6_14", "Out of school, 6–14", { kind: "outOfSchool", ages: [6, 14] }],
  ["out_15_18", "Out of school, 15–18", { kind: "outOfSchool", ages: [15, 18] }],
  ["no_certificate", "Special needs without a certificate", { kind: "noCertificate" }],
  ["no_support", "Special needs without support", { kind: "noSupport" }],
  ["due_to_start", "Five-year-olds due to start school", { kind: "notEnrolled", ages: [5, 5] }],
  ["from_drafts", "From drafts", { kind: "fromDraft" }],
]);

/** How a child stands against the survey before. */
export const CHANGES_SINCE = defineCodeList([
  ["left_school", "Were enrolled, now out of school", { hue: "red" }],
  ["newly_found", "Others newly out of school", { hue: "amber" }],
  ["still_out", "Still out of school", { hue: "amber" }],
  ["back", "Were out, now back in school", { hue: "green" }],
  ["not_found", "Not found again", { hue: "slate" }],
]);

/** No form takes such an age, but a retyped file can hold one, and a table must still add up. */
export const OVER_AGE = { code: `${MAX_CHILD_AGE + 1}+`, label: `Over ${MAX_CHILD_AGE}` };

/** The four main counts, each with the `filter` that lists the children behind it. */
export const STATUS_COUNTS = [
  ...EDUCATION_STATUSES.options.map((status) => ({ ...status, filter: { status: status.code } })),
  { ...SPECIAL_NEEDS, filter: { specialNeeds: "yes" } },
];
