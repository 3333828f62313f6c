import { defineCodeList, OTHER } from "./codeList.js";

export const ROLES = defineCodeList([
  ["surveyor", "Surveyor"],
  ["officer", "Compiling officer"],
]);

export const RELIGIONS = defineCodeList([
  ["hindu", "Hindu"],
  ["muslim", "Muslim"],
  ["christian", "Christian"],
  ["sikh", "Sikh"],
  ["buddhist", "Buddhist"],
  ["jain", "Jain"],
  ["not_stated", "Not stated"],
  [OTHER, "Other"],
]);

export const COMMUNITIES = defineCodeList([
  ["general", "General"],
  ["obc", "OBC"],
  ["sc", "SC"],
  ["st", "ST"],
  [OTHER, "Other"],
]);

export const GENDERS = defineCodeList([
  ["male", "Male"],
  ["female", "Female"],
  ["transgender", "Transgender"],
]);

// `total` names the status's figure in a row of totals.
export const EDUCATION_STATUSES = defineCodeList([
  ["enrolled", "Enrolled", { total: "enrolled", hue: "green", icon: "school" }],
  ["dropout", "Dropout", { total: "dropout", hue: "amber", icon: "exit" }],
  [
    "never_enrolled",
    "Never enrolled",
    { total: "neverEnrolled", hue: "red", icon: "close-circle" },
  ],
]);

export const SPECIAL_NEEDS = {
  label: "Special needs",
  total: "specialNeeds",
  hue: "violet",
  icon: "accessibility",
};

export const SCHOOL_TYPES = defineCodeList([
  ["government", "Government"],
  ["aided", "Aided"],
  ["private", "Private"],
  [OTHER, "Other"],
]);

export const YES_NO = defineCodeList([
  [true, "Yes"],
  [false, "No"],
]);

export const HOUSEHOLD_STATES = defineCodeList([
  ["draft", "Draft", { hue: "slate", icon: "create" }],
  ["completed", "Completed", { hue: "blue", icon: "checkmark-circle" }],
  ["exported", "Exported", { hue: "teal", icon: "lock-closed" }],
]);

export const VISIT_OUTCOMES = defineCodeList([
  ["nobody_home", "Nobody home", { hue: "amber" }],
  ["refused", "Refused", { hue: "amber" }],
  ["no_children", "No children here", { hue: "blue" }],
]);
