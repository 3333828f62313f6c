import { COMMUNITIES, EDUCATION_STATUSES, GENDERS, RELIGIONS, YES_NO } from "../config/answers.js";
import { DISABILITY_TYPES } from "../config/disabilities.js";
import { MOTHER_TONGUES } from "../config/languages.js";
import { REASONS } from "../config/reasons.js";

export const OTHER_PREFIX = "Other: ";

const ID = { kind: "id" };
const TEXT = { kind: "text" };
const INTEGER = { kind: "integer" };
const oneOf = (list) => ({ kind: "label", list });
const oneOfOrOther = (list) => ({ kind: "label", list, hasOtherText: true });

/**
 * The 28 columns of a survey file, in order. `name` heads the file, `column` is its name in a row
 * source, `label` is what a screen calls it and `width` is in a worksheet's characters.
 */
export const COLUMNS = [
  ["HouseholdID", "household_id", "Household ID", 38, ID],
  ["ChildID", "child_id", "Child ID", 38, ID],
  ["District", "district", "District", 18, TEXT],
  ["Block", "block", "Block", 18, TEXT],
  ["Village", "village", "Village or ward", 20, TEXT],
  ["Habitation", "habitation", "Habitation", 18, TEXT],
  ["HouseholdNo", "household_no", "Household number", 16, TEXT],
  ["HeadName", "head_name", "Head of household", 24, TEXT],
  ["Religion", "religion", "Religion", 13, oneOfOrOther(RELIGIONS)],
  ["Community", "community", "Community", 14, oneOfOrOther(COMMUNITIES)],
  ["MotherTongue", "mother_tongue", "Mother tongue", 17, oneOfOrOther(MOTHER_TONGUES)],
  ["ChildName", "child_name", "Child's name", 24, TEXT],
  ["Gender", "gender", "Gender", 13, oneOf(GENDERS)],
  ["DOB", "dob", "Date of birth", 12, { kind: "date" }],
  ["Age", "age", "Age", 8, INTEGER],
  ["Status", "status", "Education status", 15, oneOf(EDUCATION_STATUSES)],
  ["School", "school", "School", 32, TEXT],
  ["Class", "class", "Class", 9, INTEGER],
  ["LastClass", "last_class", "Last class attended", 13, INTEGER],
  ["LeftYear", "left_year", "Year of leaving", 12, INTEGER],
  ["Reason", "reason", "Reason", 46, oneOf(REASONS)],
  ["CWSN", "cwsn", "Special needs", 10, oneOf(YES_NO)],
  ["DisabilityType", "disability_type", "Disability type", 28, oneOf(DISABILITY_TYPES)],
  ["Certificate", "certificate", "Certificate held", 14, oneOf(YES_NO)],
  ["Support", "support", "Receiving support", 11, oneOf(YES_NO)],
  ["SurveyedAt", "surveyed_at", "Surveyed", 27, { kind: "timestamp" }],
  ["SurveyorName", "surveyor_name", "Surveyor", 22, TEXT],
  ["DeviceTag", "device_tag", "Device tag", 14, TEXT],
].map(([name, column, label, width, type]) => ({ name, column, label, width, ...type }));

export const HEADER = COLUMNS.map(({ name }) => name);

/** A cell's place in its row: `cells[AT.ChildName]`. */
export const AT = Object.fromEntries(HEADER.map((name, index) => [name, index]));

export const HOUSEHOLD_COLUMNS = [
  COLUMNS[AT.HouseholdID],
  ...COLUMNS.slice(AT.District, AT.ChildName),
  ...COLUMNS.slice(AT.SurveyedAt),
];
export const CHILD_COLUMNS = COLUMNS.filter((column) => !HOUSEHOLD_COLUMNS.includes(column));

/** A follow-up list passes through many hands, so it leaves these two out. */
export const FOLLOW_UP_COLUMNS = COLUMNS.filter(
  ({ name }) => name !== "Religion" && name !== "Community",
);
