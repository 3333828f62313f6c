import { defineCodeList } from "./codeList.js";

/** Where an outcome leaves a child who was out of school, in the funnel's order. */
export const STAGES = defineCodeList([
  ["in_school", "Back in school", { hue: "green" }],
  ["learning", "In training or open schooling", { hue: "teal" }],
  ["closed", "Moved, not traced or died", { hue: "slate" }],
  ["pending", "Pending", { hue: "amber" }],
]);

// `of` says for whom an outcome is offered. One with no `stage` leaves the child where it was.
export const OUTCOMES = defineCodeList([
  ["visited", "Family visited", { of: "outOfSchool" }],
  ["admitted", "Admitted", { of: "outOfSchool", stage: "in_school" }],
  ["training", "In special training", { of: "outOfSchool", stage: "learning" }],
  ["open_schooling", "In open schooling", { of: "outOfSchool", stage: "learning" }],
  ["declines", "Family declines", { of: "outOfSchool", stage: "pending" }],
  ["moved_away", "Moved away", { of: "outOfSchool", stage: "closed" }],
  ["not_traced", "Not traced", { of: "outOfSchool", stage: "closed" }],
  ["died", "Has died", { of: "outOfSchool", stage: "closed" }],
  ["attending", "Still attending", { of: "admitted", stage: "in_school" }],
  ["left_again", "Left again", { of: "admitted", stage: "pending" }],
  ["assessed", "Assessed", { of: "specialNeeds" }],
  ["certified", "Certificate received", { of: "specialNeeds" }],
  ["supported", "Support started", { of: "specialNeeds" }],
]);
