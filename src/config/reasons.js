import { defineCodeList } from "./codeList.js";
import { SCHOOL_AGE } from "./limits.js";

export const COMPLETED_SCHOOL = "completed_12";

// Not an official list: it draws on the NSS, NFHS-5 and Karnataka's survey.
export const REASONS = defineCodeList([
  [
    "too_young",
    "Below school age (under 6)",
    { onlyFor: "never_enrolled", onlyUnderAge: SCHOOL_AGE },
  ],
  ["preschool", "In an anganwadi or pre-school", { onlyFor: "never_enrolled" }],
  [COMPLETED_SCHOOL, "Has completed class 12", { onlyFor: "dropout", notOutOfSchool: true }],
  [
    "other_course",
    "In open schooling, an ITI, a diploma or another course",
    { notOutOfSchool: true },
  ],
  ["financial", "Family cannot afford it"],
  ["working", "Works for pay, or on the family's farm or business"],
  ["household_work", "Does household work"],
  ["family_care", "Looks after siblings or another family member"],
  ["migration", "Family migrated or moves for work"],
  ["child_not_interested", "Child is not interested"],
  ["family_not_interested", "Family does not think school necessary"],
  ["school_far", "School too far, or no transport"],
  ["unsafe", "Route or school feels unsafe"],
  ["school_facilities", "Lack of teachers, toilets or other facilities"],
  ["language", "Language of teaching is unfamiliar"],
  ["could_not_cope", "Failed, or could not keep up", { onlyFor: "dropout" }],
  ["ill_treatment", "Punishment, bullying or discrimination at school", { onlyFor: "dropout" }],
  ["no_admission", "Admission refused, or documents missing"],
  ["illness", "Long illness"],
  ["disability", "Disability"],
  ["marriage", "Marriage"],
  ["parent_loss", "Death or absence of a parent"],
  ["other", "Another reason"],
]);
