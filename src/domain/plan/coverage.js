import { QUIET_AFTER_DAYS } from "../../config/limits.js";
import { compareBy } from "../../utils/compare.js";
import { daysBetween, formatDate } from "../../utils/dates.js";
import { groupBy } from "../../utils/groupBy.js";
import { memoize } from "../../utils/memoize.js";
import { sumBy } from "../../utils/sum.js";
import { countOf, dotted, formatCount } from "../../utils/text.js";
import { sumReported } from "../compile/reporters.js";
import { areAlikeNames, readName } from "../matching/alikeNames.js";
import { foldName } from "../names.js";
import { blockKeyOf, villageIdOf } from "../places.js";
import { sumExpected, surveyorIdOf, surveyorsOf, villagesOf } from "./plan.js";

function statusOf({ done, expected, lastHeardOn }, today) {
  if (!lastHeardOn && done === 0) return "nothing";
  if (expected !== null && done >= expected) return "done";
  return lastHeardOn && daysBetween(lastHeardOn, today) >= QUIET_AFTER_DAYS ? "quiet" : "working";
}

/** One line for each key that the plan or the files have. */
function linesOf(planned, reported, { keyOf, describe, today }) {
  const [plannedBy, reportedBy] = [groupBy(planned, keyOf), groupBy(reported, keyOf)];
  return [...new Set([...plannedBy.keys(), ...reportedBy.keys()])].map((key) => {
    const [places, rows] = [plannedBy.get(key) ?? [], reportedBy.get(key) ?? []];
    const { households, doors, lastFileOn, lastSurveyedOn } = sumReported(rows);
    const line = {
      key,
      ...describe(places[0] ?? rows[0], places),
      isPlanned: places.length > 0,
      expected: sumExpected(places),
      done: households + sumBy(Object.values(doors), Number),
      lastHeardOn: lastFileOn || lastSurveyedOn,
    };
    return { ...line, status: statusOf(line, today) };
  });
}

/** The plan's name for whoever sent a row: the one that they picked, or else their own, however spelt. */
function plannedNameFinder(places) {
  const byBlock = groupBy(surveyorsOf(places), ({ block }) => foldName(block));
  return memoize((text) => {
    const [block, picked, own] = JSON.parse(text);
    const names = (byBlock.get(foldName(block)) ?? []).map(({ name }) => name);
    const same = (wanted) => names.find((name) => foldName(name) === foldName(wanted));
    const found = same(picked) ?? same(own);
    if (found) return found;
    const alike = names.filter((name) => areAlikeNames(readName(name), readName(own)));
    return alike.length === 1 ? alike[0] : own;
  });
}

/**
 * Doors done against doors expected, by `blocks`, `villages` and `surveyors`, and in `all`. Each line's
 * `status` is "nothing", "quiet", "working" or "done". With no `places` it shows what has come.
 */
export function coverageOf({ places, reported, senders, today }) {
  const byTag = new Map(senders.flatMap((sender) => sender.tags.map((tag) => [tag, sender])));
  const lastFromBlock = new Map(
    senders
      .filter(({ role }) => role === "officer")
      .sort(compareBy(({ lastFileOn }) => lastFileOn))
      .flatMap(({ blockKeys, lastFileOn }) => blockKeys.map((key) => [key, lastFileOn])),
  );
  const plannedName = plannedNameFinder(places);
  const rows = reported.map((row) => {
    const sender = byTag.get(row.deviceTag);
    return {
      ...row,
      surveyor: plannedName(JSON.stringify([row.block, sender?.nameInPlan ?? "", row.surveyor])),
      lastFileOn: sender?.lastFileOn,
    };
  });

  const blocks = linesOf(
    places,
    rows.map((row) => ({
      ...row,
      lastFileOn: row.lastFileOn ?? lastFromBlock.get(blockKeyOf(row)),
    })),
    {
      keyOf: blockKeyOf,
      describe: ({ block }) => ({ name: block }),
      today,
    },
  );
  const villages = linesOf(
    places.filter(({ village }) => village !== ""),
    rows,
    {
      keyOf: villageIdOf,
      describe: (place) => ({
        name: place.village,
        within: place.block,
        blockKey: blockKeyOf(place),
      }),
      today,
    },
  );
  const surveyors = linesOf(
    places.filter(({ surveyor }) => surveyor !== ""),
    rows,
    {
      keyOf: surveyorIdOf,
      describe: ({ surveyor, block }, own) => ({
        name: surveyor,
        within:
          villagesOf(own)
            .map(({ village }) => village)
            .join(", ") || block,
      }),
      today,
    },
  );
  return {
    blocks,
    villages,
    surveyors,
    all: { done: sumBy(blocks, ({ done }) => done), expected: sumExpected(places) },
  };
}

export const needsChasing = ({ status }) => status === "nothing" || status === "quiet";

/** Whom an officer chases: blocks where there are several, else surveyors, else a plan's villages. */
export function awaitedOf(coverage) {
  const isPlanned = (by) => coverage[by].some((line) => line.isPlanned);
  const blocks = coverage.blocks.filter((line) => line.isPlanned || !isPlanned("blocks"));
  const by =
    (blocks.length > 1 && "blocks") ||
    (isPlanned("villages") && !isPlanned("surveyors") ? "villages" : "surveyors");
  // Without a plan nobody can be known to have finished, so nobody is called late.
  return {
    by,
    noun: by.slice(0, -1),
    count: coverage[by].filter((line) => line.isPlanned && needsChasing(line)).length,
  };
}

export const doorsText = ({ done, expected }) =>
  expected === null
    ? countOf(done, "door")
    : `${formatCount(done)} of ${countOf(expected, "door")}`;

export const silenceText = ({ status, lastHeardOn }) =>
  status === "nothing" ? "Nothing sent" : `Nothing since ${formatDate(lastHeardOn)}`;

/** A message for a group chat. It names no child. */
export const reminderText = (lines, today) =>
  [
    `Child survey: files awaited on ${formatDate(today)}`,
    ...lines.map((line) => dotted(line.name, line.within, silenceText(line))),
  ].join("\n");
