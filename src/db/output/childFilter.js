import { READY_LISTS } from "../../config/childLists.js";
import { MAX_CHILD_AGE } from "../../config/limits.js";
import { cleanText } from "../../utils/text.js";
import { SURVEY_BEFORE } from "../core/openSurvey.js";
import { allOf, firstValue, holdsWords, listed, literal } from "../core/sql.js";
import { dueSql, hasOutcomeSql, openDuringSql, stageSql } from "../followUps/states.js";
import { dimensionOf } from "./dimensions.js";
import { AGE, HAS_SPECIAL_NEEDS, hasStatus, OUT_OF_SCHOOL, sourceOf, YES } from "./rowSource.js";
import { selectedSql } from "./selection.js";

// An unanswered question counts as "without": that child needs a visit too.
const KINDS = {
  outOfSchool: () => OUT_OF_SCHOOL,
  noCertificate: ({ role }) =>
    `${HAS_SPECIAL_NEEDS} AND certificate <> ${YES} AND NOT ${hasOutcomeSql(role, ["certified"])}`,
  noSupport: ({ role }) =>
    `${HAS_SPECIAL_NEEDS} AND support <> ${YES} AND NOT ${hasOutcomeSql(role, ["supported"])}`,
  notEnrolled: () => `NOT ${hasStatus("enrolled")}`,
  fromDraft: () => "surveyed_at = ''",
  due: ({ role }, { today }) => `${OUT_OF_SCHOOL} AND ${dueSql(role, today)}`,
  pending: ({ role }) => `${OUT_OF_SCHOOL} AND ${stageSql(role)} = 'pending'`,
  backInSchool: ({ role }) => `${OUT_OF_SCHOOL} AND ${stageSql(role)} = 'in_school'`,
};
const TALLIED_KINDS = ["outOfSchool", "notEnrolled"];

/** The filters that are not one value of a dimension. */
const CONDITIONS = {
  list(code, source, filter) {
    const { kind, ages } = READY_LISTS.withCode(code);
    const where = KINDS[kind](source, filter);
    return {
      condition: [ages ? `${where} AND ${AGE} BETWEEN ${ages[0]} AND ${ages[1]}` : where],
      isTallied: TALLIED_KINDS.includes(kind),
    };
  },
  search: (search) => cleanText(search) && { condition: holdsWords("name_key", search) },
  rowKeys: (keys) => ({ condition: [`row_key IN ${listed("$rowKeys")}`, { $rowKeys: keys }] }),
  devices: (tags) => ({
    condition: [`device_tag IN ${listed("$devices")}`, { $devices: JSON.stringify(tags) }],
  }),
  period: (period, { role }, { specialNeeds }) => ({
    condition: [
      `substr(surveyed_at, 1, 10) <= ${literal(period.to)} AND ${specialNeeds ? "1" : openDuringSql(role, period)}`,
    ],
  }),
};

function conditionOf(name, source, filter) {
  const value = filter[name];
  if (value == null || value === false) return null;
  const dimension = dimensionOf(name, source, filter);
  if (!dimension) return CONDITIONS[name]?.(value, source, filter);
  return {
    condition: [`${dimension.key} = $${name}`, { [`$${name}`]: dimension.toKey(value) }],
    isTallied: dimension.isTallied,
  };
}

/** The children of the survey before who are not in this one, though young enough to be. */
const notFoundAgain = (source) => ({
  ...source,
  rows: `SELECT * FROM (${source.rowsIn(SURVEY_BEFORE)}) earlier
    WHERE ${AGE} < ${MAX_CHILD_AGE} AND NOT EXISTS (SELECT 1 FROM (${source.rows}) WHERE child_id = earlier.child_id)`,
});

/** The children of `source` that pass `filter`, whose keys are dimensions or those above. */
export function selectionOf(source, filter) {
  if (filter.since === "not_found")
    return {
      ...selectionOf(notFoundAgain(source), { ...filter, since: null }),
      fitsTallies: false,
    };
  const parts = Object.keys(filter)
    .map((name) => conditionOf(name, source, filter))
    .filter(Boolean);
  return {
    source,
    fitsTallies: parts.every(({ isTallied }) => isTallied),
    ...allOf(parts.map(({ condition }) => condition)),
  };
}

export const filterSelection = async (sql, filter) => selectionOf(await sourceOf(sql), filter);

/** No index has the surveyor, so for many reads of one `scope`, that surveyor's rows are found once. */
export async function withRowsFound(sql, scope) {
  if (scope.surveyor == null) return scope;
  const selection = await filterSelection(sql, { surveyor: scope.surveyor });
  const keys = `SELECT json_group_array(row_key) FROM ${selectedSql(selection)}`;
  return { ...scope, rowKeys: await firstValue(sql, keys, selection.params) };
}
