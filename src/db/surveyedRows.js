import { OTHER } from "../config/codeList.js";
import { COLUMNS, OTHER_PREFIX } from "../formats/columns.js";
import { scanTotalsByBlock } from "./rowSource.js";
import { labelSql, literal } from "./sql.js";

const STORED_IN = {
  HouseholdID: "h.id",
  ChildID: "c.id",
  District: "h.district_name",
  Block: "h.block_name",
  Village: "h.village",
  Habitation: "h.habitation",
  HouseholdNo: "h.household_no",
  HeadName: "h.head_name",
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
  SurveyorName: "h.surveyor_name",
  DeviceTag: "h.device_tag",
};

function cellSql({ name, kind, list, hasOtherText }) {
  const stored = STORED_IN[name];
  if (hasOtherText) {
    return `iif(${stored} = ${literal(OTHER)} AND ${stored}_other <> '',
      ${literal(OTHER_PREFIX)} || ${stored}_other, ${labelSql(stored, list)})`;
  }
  if (list) return `iif(${stored} IS NULL, '', ${labelSql(stored, list)})`;
  return `coalesce(${kind === "integer" ? `CAST(${stored} AS TEXT)` : stored}, '')`;
}

const rows = `
  SELECT c.seq AS row_key, h.district_code || '/' || h.block_code AS block_key,
    ${COLUMNS.map((column) => `${cellSql(column)} AS ${column.column}`).join(", ")},
    h.state, h.member_count, c.mother_name, c.father_name, c.school_type
  FROM children c JOIN households h ON h.id = c.household_id`;

/** The surveyor's row source. It also has the household's state and the answers that files omit. */
export const SURVEYED_ROWS = { rows, totalsByBlock: scanTotalsByBlock(rows) };
