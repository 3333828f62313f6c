import { EVERY_ROW } from "../../config/limits.js";
import { numberSearchedFor } from "../../domain/householdNumbers.js";
import { foldName } from "../../domain/names.js";
import { cleanText } from "../../utils/text.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import {
  allOf,
  fieldsSql,
  firstColumn,
  firstRow,
  firstValue,
  holdsWords,
  literal,
  pageSql,
} from "../core/sql.js";

const FIELDS = fieldsSql([
  "id",
  "householdNo",
  "headName",
  "village",
  "blockName",
  "state",
  "visitOutcome",
  "visitNote",
  "updatedAt",
]);

const GROUPS = {
  all: "1",
  draft: "state = 'draft' AND visit_outcome IS NOT 'no_children'",
  completed: "state = 'completed'",
  exported: "state = 'exported'",
  editable: "state <> 'exported'",
  toFinish: "state = 'draft' AND ifnull(visit_outcome, '') = ''",
  toRevisit: "state = 'draft' AND visit_outcome IN ('nobody_home', 'refused')",
  noChildren: "state = 'draft' AND visit_outcome = 'no_children'",
};

const CHILD_KINDS = {
  dropout: "education_status = 'dropout'",
  neverEnrolled: "education_status = 'never_enrolled'",
  specialNeeds: "is_cwsn",
};

const ORDERS = { saved: "save_order DESC, seq DESC", number: "number_order, seq" };

const UNEXPORTED = `${IN_OPEN_SURVEY} AND state = 'completed' AND NOT exported_since_completion`;
const ITS_CHILDREN =
  "FROM children WHERE household_id = households.id AND survey = households.survey";

function pageOf(sql, page, conditions, order) {
  const { where, params } = allOf(conditions);
  return sql.all(
    `SELECT ${FIELDS}, (SELECT count(*) ${ITS_CHILDREN}) AS childCount
    FROM households WHERE ${where} ORDER BY ${order} ${pageSql(page)}`,
    params,
  );
}

/** A search puts the households with exactly that number first. */
export async function listHouseholds(
  sql,
  page,
  { group = "all", has = [], village, outside, search = "", order = "saved" },
) {
  const conditions = [
    [IN_OPEN_SURVEY],
    [GROUPS[group]],
    village && ["village_key = $village", { $village: foldName(village) }],
    outside && [
      "(district_code, block_code) IS NOT ($district, $block)",
      { $district: outside.districtCode, $block: outside.blockCode },
    ],
    ...has.map((kind) => [`EXISTS (SELECT 1 ${ITS_CHILDREN} AND ${CHILD_KINDS[kind]})`]),
  ];
  if (cleanText(search) === "") return pageOf(sql, page, conditions, ORDERS[order]);

  const $number = numberSearchedFor(search);
  const [holdsName, words] = holdsWords("head_key", search);
  const exact = await pageOf(
    sql,
    EVERY_ROW,
    [...conditions, ["number_key = $number", { $number }]],
    "district_code, block_code",
  );
  const first = exact.slice(page.offset, page.offset + page.limit);
  const rest = {
    offset: Math.max(0, page.offset - exact.length),
    limit: page.limit - first.length,
  };
  const isLike = [
    `number_key <> $number AND (${holdsName} OR instr(number_key, $number))`,
    { $number, ...words },
  ];
  return [...first, ...(await pageOf(sql, rest, [...conditions, isLike], ORDERS[order]))];
}

const GROUP_COUNTS = Object.entries(GROUPS).map(
  ([name, condition]) => `ifnull(sum(n) FILTER (WHERE ${condition}), 0) AS ${literal(name)}`,
);

export const countHouseholds = (sql) =>
  firstRow(sql, `SELECT ${GROUP_COUNTS.join(", ")} FROM household_tallies WHERE ${IN_OPEN_SURVEY}`);

/** A timestamp starts with its local day, and "T" sorts before "U". */
export const countCompletedOn = (sql, day) =>
  firstValue(
    sql,
    `SELECT count(*) FROM households WHERE ${IN_OPEN_SURVEY} AND completed_at BETWEEN ? AND ?`,
    [day, `${day}U`],
  );

/**
 * Those whose unsent work dates from `instant` or before. It counts the few recent ones and takes them
 * from the tally, so that Home is as quick with ten thousand waiting as with none.
 */
export const countUnexportedSince = (sql, instant) =>
  firstValue(
    sql,
    `SELECT (SELECT ifnull(sum(n), 0) FROM household_tallies WHERE ${UNEXPORTED})
      - (SELECT count(*) FROM households WHERE ${UNEXPORTED}
          AND unsent_since >= date($seconds, 'unixepoch', '-1 day') AND unixepoch(unsent_since) > $seconds)`,
    { $seconds: Math.floor(instant / 1000) },
  );

export const listVillages = (sql) =>
  firstColumn(
    sql,
    `SELECT min(village) FROM village_tallies WHERE ${IN_OPEN_SURVEY} AND n > 0 AND village <> '' GROUP BY village_key`,
  );

/** For each of these villages, the doors that are done with: completed, or marked with an outcome. */
export const countDoors = (sql, villages) =>
  firstColumn(
    sql,
    `SELECT (SELECT count(*) FROM households WHERE village_key = value AND +${IN_OPEN_SURVEY}
      AND (state <> 'draft' OR visit_outcome IS NOT NULL)) FROM json_each(?)`,
    [JSON.stringify(villages.map(foldName))],
  );
