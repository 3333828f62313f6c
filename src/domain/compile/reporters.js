import { VISIT_OUTCOMES } from "../../config/answers.js";
import { compareValues, lastBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { sumBy } from "../../utils/sum.js";
import { foldName } from "../names.js";
import { blockKeyOf, villageIdOf } from "../places.js";

const latest = (days) => lastBy(days, compareValues) ?? "";

/** The figures of several `reported` rows together. */
export const sumReported = (rows) => ({
  households: sumBy(rows, ({ households = 0 }) => households),
  children: sumBy(rows, ({ children = 0 }) => children),
  doors: Object.fromEntries(
    VISIT_OUTCOMES.options.map(({ code, label }) => [
      code,
      sumBy(rows, ({ outcome, doors }) => (outcome === label ? doors : 0)),
    ]),
  ),
  lastSurveyedOn: latest(rows.map(({ lastSurveyedOn = "" }) => lastSurveyedOn)),
  lastFileOn: latest(rows.map(({ lastFileOn = "" }) => lastFileOn)),
});

/** Each surveyor's phone, and each officer who has sent a file. `senders` have their `tags`. */
export function reportersBySurveyor(reported, senders) {
  const byTag = new Map(senders.flatMap((sender) => sender.tags.map((tag) => [tag, sender])));
  const phoneOf = ({ deviceTag }) => byTag.get(deviceTag)?.tag ?? deviceTag;
  const phones = new Set(reported.map(phoneOf));
  const withoutRows = senders.filter(({ tag, problem }) => !phones.has(tag) && (tag || problem));
  const surveyors = Array.from(
    groupBy(reported, (row) => `${foldName(row.surveyor)} ${phoneOf(row)}`).values(),
    (rows) => {
      const { lastFileOn = "", problem = null } = byTag.get(rows[0].deviceTag) ?? {};
      return {
        ...sumReported(rows),
        name: rows[0].surveyor,
        tag: phoneOf(rows[0]),
        tags: [...new Set(rows.map(({ deviceTag }) => deviceTag))],
        lastFileOn,
        problem,
      };
    },
  );
  return [...surveyors, ...withoutRows.map((sender) => ({ ...sumReported([]), ...sender }))];
}

export const reportersByVillage = (reported) =>
  Array.from(groupBy(reported, villageIdOf).values(), (rows) => ({
    ...sumReported(rows),
    name: rows[0].village,
    block: rows[0].block,
    blockKey: blockKeyOf(rows[0]),
  }));
