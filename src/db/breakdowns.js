import { AGE_BANDS } from "../config/childLists.js";
import { AGE, HAS_SPECIAL_NEEDS, hasStatus, OUT_OF_SCHOOL, TOTALS } from "./rowSource.js";
import { foldSql, literal } from "./sql.js";

const AGE_BAND = `CASE ${AGE_BANDS.options.map(({ code, ages: [, to] }) => `WHEN ${AGE} <= ${to} THEN ${literal(code)}`).join(" ")} END`;

const MOST_FIRST = "children DESC, name";
const BY_RATE = "outOfSchool * 1.0 / ofSchoolAge DESC, ofSchoolAge DESC, name";

const BREAKDOWNS = {
  ageAndGender: { name: AGE_BAND, within: "gender", order: `min(${AGE}), within` },
  community: { name: "community", order: MOST_FIRST },
  reason: { name: "reason", only: OUT_OF_SCHOOL, order: MOST_FIRST, from: "tallies" },
  lastClass: {
    name: "last_class",
    only: `${hasStatus("dropout")} AND ${OUT_OF_SCHOOL}`,
    order: "CAST(last_class AS INTEGER)",
  },
  disability: { name: "disability_type", only: HAS_SPECIAL_NEEDS, order: MOST_FIRST },
  village: { name: "village", sameWhen: foldSql("village"), within: "block_key", order: BY_RATE },
  block: { name: "block", within: "block_key", order: BY_RATE, from: "tallies" },
};

/** The totals for each `name`, or for each `name` and `within`, in one of the groupings above. */
export function breakDown(sql, source, grouping) {
  const {
    name,
    sameWhen = name,
    within = "''",
    only = "1",
    order,
    from = "rows",
  } = BREAKDOWNS[grouping];
  return sql.all(`
    SELECT min(${name}) AS name, ${within} AS within, ${TOTALS} FROM (${source[from]})
    WHERE ${only} GROUP BY ${sameWhen}, ${within} ORDER BY ${order}`);
}
