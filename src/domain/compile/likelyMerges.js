import { compareBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { sumBy } from "../../utils/sum.js";
import { alikePlacePairs, areAlikePlaces } from "../matching/alikePlaces.js";
import { blockKeyOf } from "../places.js";

/** The better-founded spelling stays: the officer's own or the plan's, or else the one with more rows. */
const intoTheSurer = (pair) => {
  const [from, into] = [...pair].sort(
    compareBy(
      ({ isOwn = false }) => isOwn,
      ({ rows }) => rows,
    ),
  );
  return from.isOwn || from.rows === 0 ? [] : [{ from, into }];
};

/** The blocks and villages whose names are alike, as `{ from, into }`. */
export function likelyMerges({ blocks, villages }) {
  const alikeBlocks = alikePlacePairs(blocks, ({ block }) => block).filter(([a, b]) =>
    areAlikePlaces(a.district, b.district),
  );
  const alikeVillages = [...groupBy(villages, blockKeyOf).values()].flatMap((inBlock) =>
    alikePlacePairs(inBlock, ({ village }) => village),
  );
  return [...alikeBlocks, ...alikeVillages].flatMap(intoTheSurer);
}

/** One entry for each place among those `received` and the officer's `own`. */
export const gatherPlaces = (received, own, keyOf) =>
  Array.from(
    groupBy([...own.map((place) => ({ ...place, rows: 0, isOwn: true })), ...received], keyOf),
    ([key, spellings]) => ({
      ...spellings[0],
      key,
      rows: sumBy(spellings, ({ rows }) => rows),
    }),
  ).sort(compareBy(({ key }) => key));

/** The villages that have come for a block whose villages are planned, and are not among them. */
export function villagesOutsidePlan(villages) {
  const plannedBlocks = new Set(villages.filter(({ isOwn }) => isOwn).map(blockKeyOf));
  return villages.filter((village) => !village.isOwn && plannedBlocks.has(blockKeyOf(village)));
}
