import { cleanText, toAsciiDigits } from "../../utils/text.js";
import {
  allOf,
  containing,
  containsSql,
  fieldsSql,
  firstColumn,
  firstRow,
  firstValue,
  foldSql,
  literal,
  pageSql,
} from "../core/sql.js";
import { NUMBER_ORDER } from "./numberOrder.js";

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
  draft: "state = 'draft'",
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

const ORDERS = { saved: "save_order DESC, seq DESC", number: `${NUMBER_ORDER}, seq` };

const UNEXPORTED = "state = 'completed' AND NOT exported_since_completion";
const ITS_CHILDREN = "FROM children WHERE household_id = households.id";

export function listHouseholds(
  sql,
  page,
  { group = "all", has = [], village, outside, search = "", order = "saved" },
) {
  const text = cleanText(search);
  const { where, params } = allOf([
    [GROUPS[group]],
    village && [`${foldSql("village")} = ${foldSql("$village")}`, { $village: village }],
    outside && [
      "(district_code, block_code) IS NOT ($district, $block)",
      { $district: outside.districtCode, $block: outside.blockCode },
    ],
    text && [
      `${containsSql("head_name", "$name")} OR ${containsSql("household_no", "$number")}`,
      { $name: containing(text), $number: containing(toAsciiDigits(text)) },
    ],
    ...has.map((kind) => [`EXISTS (SELECT 1 ${ITS_CHILDREN} AND ${CHILD_KINDS[kind]})`]),
  ]);
  return sql.all(
    `SELECT ${FIELDS}, (SELECT count(*) ${ITS_CHILDREN}) AS childCount
    FROM households WHERE ${where} ORDER BY ${ORDERS[order]} ${pageSql(page)}`,
    params,
  );
}

const GROUP_COUNTS = Object.entries(GROUPS).map(
  ([name, condition]) => `ifnull(sum(n) FILTER (WHERE ${condition}), 0) AS ${literal(name)}`,
);

export const countHouseholds = (sql) =>
  firstRow(sql, `SELECT ${GROUP_COUNTS.join(", ")} FROM household_tallies`);

/** A timestamp starts with its local day, and "T" sorts before "U". */
export const countCompletedOn = (sql, day) =>
  firstValue(sql, "SELECT count(*) FROM households WHERE completed_at BETWEEN ? AND ?", [
    day,
    `${day}U`,
  ]);

/**
 * Those completed by `instant` and in no export since. It counts the few recent ones and takes them
 * from the tally, so that Home is as quick with ten thousand waiting as with none.
 */
export const countUnexportedSince = (sql, instant) =>
  firstValue(
    sql,
    `SELECT (SELECT ifnull(sum(n), 0) FROM household_tallies WHERE ${UNEXPORTED})
      - (SELECT count(*) FROM households WHERE ${UNEXPORTED}
          AND completed_at >= date($seconds, 'unixepoch', '-1 day') AND unixepoch(completed_at) > $seconds)`,
    { $seconds: Math.floor(instant / 1000) },
  );

export const listVillages = (sql) =>
  firstColumn(
    sql,
    `SELECT min(village) FROM village_tallies WHERE n > 0 AND village <> '' GROUP BY ${foldSql("village")}`,
  );
