import {
  COMMUNITIES,
  EDUCATION_STATUSES,
  GENDERS,
  RELIGIONS,
  ROLES,
} from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import { MOTHER_TONGUES } from "../../config/languages.js";
import { REASONS } from "../../config/reasons.js";
import { foldName } from "../../domain/names.js";
import { SURVEY_BEFORE } from "../core/openSurvey.js";
import { literal } from "../core/sql.js";
import { hasOutcomeSql, stageSql } from "../followUps/states.js";
import {
  AGE_BAND,
  HAS_SPECIAL_NEEDS,
  hasStatus,
  OF_SCHOOL_AGE,
  OUT_OF_SCHOOL,
  YES,
} from "./rowSource.js";

// Whatever was typed beside "Other" counts as one, or a district's table would have no end.
const labelOrOther = (column, list) =>
  `iif(${column} IN (${["", ...list.options.map(({ label }) => label)].map(literal)}), ${column}, ${literal(list.labelOf(OTHER))})`;

const oneOf = (list, key, more) => ({ key, list, ...more });
const named = (column, key) => ({ key, name: column, toKey: foldName });
const yesOrNo = (condition) => `iif(${condition}, 'yes', 'no')`;

const IN_TALLIES = { talliedFor: ROLES.codes };
const IN_OFFICER_TALLIES = { talliedFor: ["officer"] };

const previously = (source, value) =>
  `(SELECT ${value} FROM (${source.rowsIn(SURVEY_BEFORE)}) WHERE child_id = child.child_id)`;

/**
 * What children are grouped and filtered by, so that a table's cell and its list cannot differ.
 * `key` is SQL over a row named `child`, or gives that for a `source` and the whole `filter`.
 */
const DIMENSIONS = {
  status: oneOf(EDUCATION_STATUSES, "status", IN_TALLIES),
  specialNeeds: { key: yesOrNo(HAS_SPECIAL_NEEDS), ...IN_TALLIES },
  ofSchoolAge: { key: yesOrNo(OF_SCHOOL_AGE), ...IN_TALLIES },
  outOfSchool: { key: yesOrNo(OUT_OF_SCHOOL), ...IN_TALLIES },
  ageBand: { key: AGE_BAND, ...IN_TALLIES },
  age: { key: "age", ...IN_TALLIES },
  reason: oneOf(REASONS, "reason", IN_TALLIES),
  gender: oneOf(GENDERS, "gender", IN_OFFICER_TALLIES),
  community: oneOf(COMMUNITIES, labelOrOther("community", COMMUNITIES), IN_OFFICER_TALLIES),
  block: { key: "block_key", name: "block", ...IN_OFFICER_TALLIES },
  religion: oneOf(RELIGIONS, labelOrOther("religion", RELIGIONS)),
  motherTongue: oneOf(MOTHER_TONGUES, labelOrOther("mother_tongue", MOTHER_TONGUES)),
  disability: oneOf(DISABILITY_TYPES, "disability_type"),
  certificate: { key: yesOrNo(`certificate = ${YES}`) },
  support: { key: yesOrNo(`support = ${YES}`) },
  class: { key: "class" },
  lastClass: { key: "last_class" },
  village: named("village", "village_key"),
  school: named("school", "school_key"),
  surveyor: named("surveyor_name", "surveyor_key"),

  stage: { key: ({ role }, { period }) => stageSql(role, period?.to) },
  // A certificate follows an assessment.
  assessed: {
    key: ({ role }, { period }) =>
      yesOrNo(
        `certificate = ${YES} OR ${hasOutcomeSql(role, ["assessed", "certified"], period?.to)}`,
      ),
  },
  certified: {
    key: ({ role }, { period }) =>
      yesOrNo(`certificate = ${YES} OR ${hasOutcomeSql(role, ["certified"], period?.to)}`),
  },
  supported: {
    key: ({ role }, { period }) =>
      yesOrNo(`support = ${YES} OR ${hasOutcomeSql(role, ["supported"], period?.to)}`),
  },

  since: {
    key: (source) => `CASE
      WHEN ${OUT_OF_SCHOOL} THEN ifnull(
        ${previously(source, `CASE WHEN ${hasStatus("enrolled")} THEN 'left_school' WHEN ${OUT_OF_SCHOOL} THEN 'still_out' END`)}, 'newly_found')
      WHEN ${hasStatus("enrolled")} AND ${previously(source, OUT_OF_SCHOOL)} THEN 'back' END`,
  },
};

/** Undefined for a name that is no dimension. `toKey` takes a filter's value: a code, a label or a name. */
export function dimensionOf(name, source, filter) {
  if (!(name in DIMENSIONS)) return undefined;
  const { key, list, talliedFor = [], ...rest } = DIMENSIONS[name];
  return {
    key: typeof key === "function" ? key(source, filter) : key,
    toKey: (value) => (value === true ? "yes" : (list?.labelOf(value) ?? String(value))),
    isTallied: talliedFor.includes(source.role),
    ...rest,
  };
}
