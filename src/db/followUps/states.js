import { OUTCOMES } from "../../config/followUps.js";
import { FOLLOW_UP_AFTER_DAYS } from "../../config/limits.js";
import { labelSql, literal } from "../core/sql.js";
import { LATEST_ENTRY_FIRST } from "./entries.js";

// SQL about the follow-up of the child in a row source's row, which must be named `child`.

const codesOf = (isWanted) =>
  OUTCOMES.options
    .filter(isWanted)
    .map(({ code }) => literal(code))
    .join(", ");

const DECIDING = `outcome IN (${codesOf(({ stage }) => stage)})`;
const OF_SCHOOLING = `outcome IN (${codesOf(({ of }) => of !== "specialNeeds")})`;
const STAGE = `CASE outcome ${OUTCOMES.options
  .filter(({ stage }) => stage)
  .map(({ code, stage }) => `WHEN '${code}' THEN '${stage}'`)
  .join(" ")} END`;

const latest = (role, value, condition = "1") => `(
  SELECT ${value} FROM follow_ups
  WHERE counted_id = child.child_id AND survey = child.survey AND role = '${role}' AND NOT is_taken_back AND ${condition}
  ORDER BY ${LATEST_ENTRY_FIRST} LIMIT 1)`;

const upTo = (day) => (day ? `date <= ${literal(day)}` : "1");

const stageWhere = (role, condition) =>
  `ifnull(${latest(role, STAGE, `${DECIDING} AND ${condition}`)}, 'pending')`;

/** The child's stage at the end of `day`, or now. */
export const stageSql = (role, day) => stageWhere(role, upTo(day));

export const hasOutcomeSql = (role, outcomes, day) =>
  `${latest(role, "1", `outcome IN (${outcomes.map(literal)}) AND ${upTo(day)}`)} IS NOT NULL`;

/** Not settled before the period in the way that it ends. */
export const openDuringSql = (role, { from, to }) =>
  `(${stageSql(role, to)} = 'pending' OR ${stageWhere(role, `date < ${literal(from)}`)} <> ${stageSql(role, to)})`;

/** With no entry, 30 days after an entry that settled nothing, and 30 days after admission. */
export function dueSql(role, today) {
  const isOld = `date <= date(${literal(today)}, '-${FOLLOW_UP_AFTER_DAYS} days')`;
  return `iif(${stageSql(role)} = 'pending', ${latest(role, isOld, OF_SCHOOLING)} IS NOT 0,
    ${latest(role, `outcome = 'admitted' AND ${isOld}`, DECIDING)})`;
}

/** The same source, with each child's latest outcome and its date. A mere visit hides no outcome. */
export function withLatestOutcome(source) {
  const either = (value) =>
    `coalesce(${latest(source.role, value, DECIDING)}, ${latest(source.role, value)}, '')`;
  return {
    ...source,
    rows: `SELECT *, ${either(labelSql("outcome", OUTCOMES))} AS outcome, ${either("date")} AS outcome_date FROM (${source.rows}) child`,
  };
}
