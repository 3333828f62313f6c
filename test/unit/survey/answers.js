export const TODAY = "2027-01-05";

export const HOUSEHOLD = {
  village: "Dubra",
  habitation: "Majhi Tola",
  householdNo: "12",
  headName: "Md Rahim",
  memberCount: "6",
  religion: "muslim",
  community: "obc",
  motherTongue: "bengali",
};

/** Aged 11 today. */
export const CHILD = {
  name: "Salma",
  dob: "04/03/2015",
  gender: "female",
  educationStatus: "enrolled",
  schoolName: "Dubra High School",
  currentClass: 6,
};

export const DROPOUT = {
  educationStatus: "dropout",
  lastClass: 3,
  leftYear: 2024,
  reason: "working",
};
export const NEVER_ENROLLED = { educationStatus: "never_enrolled", reason: "financial" };
export const SPECIAL_NEEDS = { isCwsn: true, disabilityType: "low_vision" };

const issuesOf = (schema, values) => schema.safeParse(values).error?.issues ?? [];

/** `{ field: "missing" | "partial" | "invalid" }`, empty when every rule holds. */
export const problemsOf = (schema, values) =>
  Object.fromEntries(issuesOf(schema, values).map(({ path, code }) => [path[0], code]));

export const messagesOf = (schema, values) =>
  issuesOf(schema, values).map(({ message }) => message);
