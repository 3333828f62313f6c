import { DISABILITY_TYPES } from "../../src/config/disabilities.js";
import { COMPLETED_SCHOOL, REASONS } from "../../src/config/reasons.js";
import { ageOn } from "../../src/domain/age.js";
import { calendarDate, twoDigits } from "../../src/utils/dates.js";
import { TEST_LOGINS } from "../logins.js";
import { HABITATIONS, NAME_SETS, SCHOOL_KINDS, VILLAGES } from "./names.js";
import { createRandom } from "./random.js";

const SURVEY_YEAR = 2026;
const COMMON_REASONS = ["financial", "migration", "household_work", "school_far"];
const UNANSWERED = {
  schoolName: null,
  schoolType: null,
  currentClass: null,
  lastClass: null,
  leftYear: null,
  reason: null,
  disabilityType: null,
  hasCertificate: null,
  receivingSupport: null,
};

function sampleReason(random, status, age, lastClass) {
  if (random.chance(55)) return random.pick(COMMON_REASONS);
  const offered = REASONS.options.filter(
    ({ onlyFor = status, onlyUnderAge }) => onlyFor === status && !onlyUnderAge,
  );
  const { code } = random.pick(offered);
  if (code === "marriage" && age < 15) return COMMON_REASONS[0];
  return code === COMPLETED_SCHOOL && lastClass < 12 ? "other_course" : code;
}

function sampleEducation(random, age, village, leavingRisk) {
  if (age < 5 || (age === 5 && random.chance(60))) {
    return { educationStatus: "never_enrolled", reason: age < 3 ? "too_young" : "preschool" };
  }
  if (random.chance(5 * leavingRisk)) {
    return {
      educationStatus: "never_enrolled",
      reason: sampleReason(random, "never_enrolled", age),
    };
  }
  if (age > 7 && random.chance(age * leavingRisk)) {
    const lastClass = random.between(1, age - 6);
    const leftYear = SURVEY_YEAR - age + 6 + lastClass;
    return {
      educationStatus: "dropout",
      lastClass,
      leftYear,
      reason: sampleReason(random, "dropout", age, lastClass),
    };
  }
  const currentClass = Math.min(12, Math.max(1, age - random.between(5, 6)));
  const schoolName = `${village} ${SCHOOL_KINDS[Number(currentClass > 5)]}`;
  return { educationStatus: "enrolled", schoolName, schoolType: "government", currentClass };
}

const sampleSpecialNeeds = (random) =>
  random.chance(5)
    ? {
        isCwsn: true,
        disabilityType: random.pick(DISABILITY_TYPES.codes),
        hasCertificate: random.chance(50),
        receivingSupport: random.chance(40),
      }
    : { isCwsn: false };

function sampleChildren(random, household, { names, family, leavingRisk }) {
  const motherName = `${random.pick(names.female)} ${family}`;
  const firstNameAt = random.between(0, 99);
  return Array.from({ length: random.between(1, 4) }, (_, index) => {
    const gender = random.pick(["male", "female"]);
    const dob = calendarDate(
      SURVEY_YEAR - random.between(0, 18),
      random.between(2, 11),
      random.between(1, 28),
    );
    const ageYears = ageOn(dob, household.createdAt);
    return {
      id: random.uuid(),
      householdId: household.id,
      name: `${names[gender][(firstNameAt + index) % names[gender].length]} ${family}`,
      gender,
      dob,
      ageYears,
      motherName,
      fatherName: household.headName,
      ...UNANSWERED,
      ...sampleEducation(random, ageYears, household.village, leavingRisk),
      ...sampleSpecialNeeds(random),
      createdAt: household.createdAt,
      updatedAt: household.createdAt,
    };
  });
}

function sampleHousehold(
  random,
  number,
  { names = random.pick(NAME_SETS), leavingRisk = 1, ...overrides },
) {
  const family = random.pick(names.family);
  const time = `${twoDigits(random.between(8, 17))}:${twoDigits(random.between(0, 59))}:00+05:30`;
  const visitedAt = `${calendarDate(SURVEY_YEAR, 12, random.between(1, 31))}T${time}`;
  const religion = random.pick([
    "hindu",
    "hindu",
    "hindu",
    "hindu",
    "muslim",
    "christian",
    "other",
  ]);
  const household = {
    id: random.uuid(),
    ...TEST_LOGINS.surveyor.area,
    village: random.pick(VILLAGES),
    habitation: random.pick(HABITATIONS),
    householdNo: String(number),
    headName: `${random.pick(names.male)} ${family}`,
    religion,
    religionOther: religion === "other" ? "Sarna" : "",
    community: random.pick(["general", "obc", "sc", "st"]),
    communityOther: "",
    motherTongue: random.pick(names.tongues),
    motherTongueOther: "",
    memberCount: random.between(6, 9),
    state: "completed",
    createdAt: visitedAt,
    updatedAt: visitedAt,
    completedAt: overrides.state === "draft" ? null : visitedAt,
    surveyorId: "sample",
    surveyorName: TEST_LOGINS.surveyor.profile.name,
    deviceTag: "CWVGNM",
    ...overrides,
  };
  return {
    ...household,
    children: sampleChildren(random, household, { names, family, leavingRisk }),
  };
}

/**
 * Invented households with their `children`, one at a time, until there are `households` of them
 * or exactly `children` children. `vary(number, random)` gives the fields to set on each.
 */
export function* sampleHouseholds({ seed = 1, households = Infinity, children = Infinity, vary }) {
  const random = createRandom(seed);
  for (let number = 1, left = children; number <= households && left > 0; number++) {
    const household = sampleHousehold(random, number, vary?.(number, random) ?? {});
    household.children = household.children.slice(0, left);
    left -= household.children.length;
    yield household;
  }
}
