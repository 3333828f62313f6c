import { SCHOOL_TYPES } from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { COLUMNS, OTHER_PREFIX } from "../../domain/columns.js";
import { LOST_SCRIPT } from "../../domain/names.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { labelSql, literal } from "../core/sql.js";

const STORED_IN = {
  HouseholdID: "h.id",
  ChildID: "c.id",
  District: "h.district_name",
  Block: "h.block_name",
  Village: "h.village",
  Habitation: "h.habitation",
  HouseholdNo: "h.household_no",
  // A draft's name is unchecked, and its row must still import.
  HeadName: `iif(h.state = 'draft' AND instr(h.head_name, ${literal(LOST_SCRIPT)}),
    replace(replace(h.head_name, '??', '? ?'), '??', '? ?'), h.head_name)`,
  Religion: "h.religion",
  Community: "h.community",
  MotherTongue: "h.mother_tongue",
  ChildName: "c.name",
  Gender: "c.gender",
  DOB: "c.dob",
  Age: "c.age_years",
  Status: "c.education_status",
  School: "c.school_name",
  Class: "c.current_class",
  LastClass: "c.last_class",
  LeftYear: "c.left_year",
  Reason: "c.reason",
  CWSN: "c.is_cwsn",
  DisabilityType: "c.disability_type",
  Certificate: "c.has_certificate",
  Support: "c.receiving_support",
  SurveyedAt: "h.completed_at",
  SurveyorName: "(SELECT name FROM profile)",
  DeviceTag: "h.device_tag",
};

function cellSql({ name, kind, list, hasOtherText }) {
  const stored = STORED_IN[name];
  // Bare, so that a lookup by ID can use its index.
  if (kind === "id") return stored;
  if (hasOtherText) {
    return `iif(${stored} = ${literal(OTHER)} AND ${stored}_other <> '',
      ${literal(OTHER_PREFIX)} || ${stored}_other, ${labelSql(stored, list)})`;
  }
  if (list) return `iif(${stored} IS NULL, '', ${labelSql(stored, list)})`;
  return `coalesce(${kind === "integer" ? `CAST(${stored} AS TEXT)` : stored}, '')`;
}

/** These columns in the file's spelling, from households `h` and children `c`. */
export const surveyedCellsSql = (columns) =>
  columns.map((column) => `${cellSql(column)} AS ${column.column}`).join(", ");

// One block code can stand under two districts.
export const BLOCK_KEY = "h.district_code || '/' || h.block_code";

const TALLIED = COLUMNS.filter(({ name }) => ["Status", "CWSN", "Age", "Reason"].includes(name));

// Without likely(), SQLite would go through the whole survey to find one child. Without CROSS, it
// would do so for each household.
const rowsIn = (survey) => `
  SELECT c.seq AS row_key, h.seq AS entry_order, 1 AS n, c.survey, h.state, ${surveyedCellsSql(COLUMNS)},
    ${BLOCK_KEY} AS block_key, h.village_key, c.name_key, h.door_key, c.school_key, '' AS surveyor_key,
    c.mother_name, c.father_name, ${labelSql("c.school_type", SCHOOL_TYPES)} AS school_type, h.member_count
  FROM children c CROSS JOIN households h ON h.id = c.household_id AND h.survey = c.survey
  WHERE likely(c.survey = ${survey})`;

/** The surveyor's row source. Its rows also carry their household's `state`. */
export const SURVEYED_ROWS = {
  role: "surveyor",
  rowsIn,
  rows: rowsIn(OPEN_SURVEY),
  tallies: `SELECT ${surveyedCellsSql(TALLIED)}, n FROM child_tallies c WHERE ${IN_OPEN_SURVEY}`,
};
