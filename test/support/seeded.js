import { sampleHouseholds } from "../../dev/sample/households.js";
import { csvOf, rowsOf } from "../../dev/sample/rows.js";
import { storeHouseholds } from "../../dev/sample/store.js";
import { EVERY_ROW } from "../../src/config/limits.js";
import { phoneOf } from "./phone.js";

const PLAIN_CHILD = {
  gender: "female",
  dob: "2016-03-04",
  ageYears: 10,
  educationStatus: "enrolled",
  schoolName: "Dubra Primary School",
  schoolType: "government",
  currentClass: 4,
  lastClass: null,
  leftYear: null,
  reason: null,
  isCwsn: false,
  disabilityType: null,
  hasCertificate: null,
  receivingSupport: null,
};
const NOT_AT_SCHOOL = { schoolName: null, schoolType: null, currentClass: null };

export const DROPOUT = {
  ...NOT_AT_SCHOOL,
  educationStatus: "dropout",
  lastClass: 3,
  leftYear: 2025,
  reason: "financial",
};
export const NEVER_ENROLLED = {
  ...NOT_AT_SCHOOL,
  educationStatus: "never_enrolled",
  reason: "school_far",
};
export const LOW_VISION = {
  isCwsn: true,
  disabilityType: "low_vision",
  hasCertificate: false,
  receivingSupport: true,
};

/** Whole households from the few fields that a test cares about, theirs and their `children`'s. */
export const householdsLike = (sketches) =>
  [
    ...sampleHouseholds({
      households: sketches.length,
      vary: (number) => ({ village: "Dubra", ...sketches[number - 1] }),
    }),
  ].map((household, place) => ({
    ...household,
    children: (sketches[place].children ?? [{}]).map((child, order) => ({
      ...household.children[0],
      ...PLAIN_CHILD,
      id: `${household.children[0].id.slice(0, -2)}${String(order).padStart(2, "0")}`,
      name: `Child ${place + 1}${String.fromCharCode(97 + order)}`,
      ...child,
    })),
  }));

export async function surveyorWith(sketches) {
  const phone = await phoneOf("surveyor");
  const households = householdsLike(sketches);
  await storeHouseholds(phone.services.db, households);
  return { ...phone, households };
}

export const fileOf = (households, name = "survey.csv") => ({
  name,
  content: csvOf(households.flatMap(rowsOf)),
});

/** Every household on the phone, with its children, the last saved first. */
export async function storedHouseholds({ services }) {
  const listed = await services.householdList.list(EVERY_ROW);
  return Promise.all(listed.map(({ id }) => services.households.get(id)));
}
