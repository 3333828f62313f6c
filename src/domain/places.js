import { compareBy, lastBy } from "../utils/compare.js";
import { groupBy } from "../utils/groupBy.js";
import { sumBy } from "../utils/sum.js";
import { foldName } from "./names.js";

export const blockKeyOf = ({ district, block }) =>
  JSON.stringify([foldName(district), foldName(block)]);

/** Unlike a folded village name, it differs between blocks. */
export const villageIdOf = (place) => blockKeyOf(place) + foldName(place.village);

export const isOutsideArea = ({ district, block }, { districtName, blockName }) =>
  [
    [district, districtName],
    [block, blockName],
  ].some(([name, own]) => own !== null && foldName(name) !== foldName(own));

/** Gives the place that a place counts as. Of merges that form a ring, the last made holds. */
function mergeFollower(merges, keyOf) {
  const targets = new Map();
  const follow = (place) => (targets.has(keyOf(place)) ? follow(targets.get(keyOf(place))) : place);
  for (const { from, into } of [...merges].reverse()) {
    if (!targets.has(keyOf(from)) && keyOf(follow(into)) !== keyOf(from))
      targets.set(keyOf(from), into);
  }
  return follow;
}

/** Gives where a `{ district, block, village }` counts, after `merges` of `{ from, into }`. */
export function placeMerger(merges) {
  const isOfVillages = ({ from }) => "village" in from;
  const followBlock = mergeFollower(
    merges.filter((merge) => !isOfVillages(merge)),
    blockKeyOf,
  );
  const inMergedBlock = ({ district, block, village }) => ({
    ...followBlock({ district, block }),
    village,
  });
  const followVillage = mergeFollower(
    merges.filter(isOfVillages).map(({ from, into }) => ({
      from: inMergedBlock(from),
      into: inMergedBlock({ ...from, village: into.village }),
    })),
    villageIdOf,
  );
  return (place) => followVillage(inMergedBlock(place));
}

function commonest(places, nameOf) {
  const spellings = [...groupBy(places, nameOf).values()];
  const byUse = compareBy(
    (group) => sumBy(group, ({ rows }) => rows),
    ([place]) => nameOf(place),
  );
  return lastBy(spellings, byUse)[0];
}

/** For each of `spellings`, the place that it counts as, spelt as most of that place's `rows` are. */
export function resolvePlaces(spellings, merges) {
  const merged = placeMerger(merges);
  const places = spellings.map((spelling) => ({ ...spelling, ...merged(spelling) }));
  return [...groupBy(places, blockKeyOf)].flatMap(([blockKey, inBlock]) => {
    const { district, block } = commonest(inBlock, (place) => `${place.district}\n${place.block}`);
    return [...groupBy(inBlock, ({ village }) => foldName(village))].flatMap(
      ([villageKey, inVillage]) => {
        const { village } = commonest(inVillage, (place) => place.village);
        return inVillage.map(({ seq }) => ({
          seq,
          blockKey,
          villageKey,
          district,
          block,
          village,
        }));
      },
    );
  });
}
