import { GENDERS } from "../../config/answers.js";
import { READY_LISTS } from "../../config/childLists.js";
import { REASONS } from "../../config/reasons.js";
import { foldName } from "../../domain/names.js";
import { cleanText } from "../../utils/text.js";
import { allOf, holdsWords, literal } from "../core/sql.js";
import {
  AGE,
  AGE_BAND,
  HAS_SPECIAL_NEEDS,
  hasStatus,
  OUT_OF_SCHOOL,
  sourceOf,
  YES,
} from "./rowSource.js";

const aged = ([from, to]) => `${AGE} BETWEEN ${from} AND ${to}`;
const named = (key, name) => [`${key} = $${key}`, { [`$${key}`]: foldName(name) }];

// An unanswered question counts as "without": that child needs a visit too.
const KINDS = {
  outOfSchool: OUT_OF_SCHOOL,
  noCertificate: `${HAS_SPECIAL_NEEDS} AND certificate <> ${YES}`,
  noSupport: `${HAS_SPECIAL_NEEDS} AND support <> ${YES}`,
  notEnrolled: `NOT ${hasStatus("enrolled")}`,
  fromDraft: "surveyed_at = ''",
};

const CONDITIONS = {
  list(code) {
    const { kind, ages } = READY_LISTS.withCode(code);
    return [ages ? `${KINDS[kind]} AND ${aged(ages)}` : KINDS[kind]];
  },
  search: (text) => cleanText(text) && holdsWords("name_key", text),
  status: (code) => [hasStatus(code)],
  specialNeeds: () => [HAS_SPECIAL_NEEDS],
  gender: (code) => [`gender = ${literal(GENDERS.labelOf(code))}`],
  ageBand: (code) => [`${AGE_BAND} = ${literal(code)}`],
  reason: (code) => [`reason = ${literal(REASONS.labelOf(code))}`],
  village: (name) => named("village_key", name),
  block: (key) => ["block_key = $block", { $block: key }],
  surveyor: (name) => named("surveyor_key", name),
  device: (tag) => ["device_tag = $device", { $device: tag }],
};

const IN_TALLIES = ["status", "specialNeeds", "ageBand", "reason", "outOfSchool", "notEnrolled"];

const isInTallies = (name, value) =>
  IN_TALLIES.includes(name === "list" ? READY_LISTS.withCode(value).kind : name);

/** The selection of the user's own children that pass `filter`, whose keys are those above. */
export async function filterSelection(sql, filter) {
  const given = Object.keys(CONDITIONS).filter(
    (name) => filter[name] != null && filter[name] !== false,
  );
  const conditions = given.map((name) => CONDITIONS[name](filter[name]));
  return {
    source: await sourceOf(sql),
    fitsTallies: given.every((name, at) => !conditions[at] || isInTallies(name, filter[name])),
    ...allOf(conditions),
  };
}
