import { COMMUNITIES } from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { COMPILED_ROWS } from "../compile/compiledRows.js";
import { literal } from "../core/sql.js";
import { AGE, AGE_BAND, HAS_SPECIAL_NEEDS, hasStatus, OUT_OF_SCHOOL, TOTALS } from "./rowSource.js";

// Whatever was typed beside "Other" counts as one, or a district's table would have no end.
const LISTED_COMMUNITIES = ["", ...COMMUNITIES.options.map(({ label }) => label)].map(literal);
const COMMUNITY = `iif(community IN (${LISTED_COMMUNITIES.join(", ")}), community, ${literal(COMMUNITIES.labelOf(OTHER))})`;

const MOST_FIRST = "children DESC, name";
const BY_RATE = "outOfSchool * 1.0 / ofSchoolAge DESC, ofSchoolAge DESC, name";

// Only an officer's tallies know the block.
const blockTallies = (source) => (source === COMPILED_ROWS ? source.tallies : source.rows);

const BREAKDOWNS = {
  ageAndGender: { name: AGE_BAND, within: "gender", order: `min(${AGE}), within` },
  community: { name: COMMUNITY, order: MOST_FIRST },
  reason: {
    name: "reason",
    only: OUT_OF_SCHOOL,
    order: MOST_FIRST,
    from: ({ tallies }) => tallies,
  },
  lastClass: {
    name: "last_class",
    only: `${hasStatus("dropout")} AND ${OUT_OF_SCHOOL}`,
    order: "CAST(last_class AS INTEGER)",
  },
  disability: { name: "disability_type", only: HAS_SPECIAL_NEEDS, order: MOST_FIRST },
  village: {
    name: "village",
    sameWhen: "village_key",
    within: "block_key",
    parent: "block",
    order: BY_RATE,
  },
  block: {
    name: "block",
    within: "block_key",
    parent: "district",
    order: BY_RATE,
    from: blockTallies,
  },
};

/**
 * The totals for each `name`, or for each `name` and `within`, in one of the groupings above. Since
 * two places can share a name, a village also gives its `block` and a block its `district`.
 */
export function breakDown(sql, source, grouping) {
  const {
    name,
    sameWhen = name,
    within = "''",
    only = "1",
    order,
    parent,
    from = ({ rows }) => rows,
  } = BREAKDOWNS[grouping];
  const placed = parent ? `min(${parent}) AS ${parent},` : "";
  return sql.all(
    `SELECT min(${name}) AS name, ${within} AS within, ${placed} ${TOTALS} FROM (${from(source)})
    WHERE ${only} GROUP BY ${sameWhen}, ${within} HAVING children > 0 ORDER BY ${order}`,
  );
}
