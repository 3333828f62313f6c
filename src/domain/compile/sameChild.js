import { compareBy } from "../../utils/compare.js";
import { linkedGroups } from "../../utils/linkedGroups.js";

/** The records that were kept over all others come first. */
function inOrderOfChoice(ids, pairs) {
  const keptOver = new Map(pairs.map(({ dropped, kept }) => [dropped, kept]));
  function depthOf(id) {
    const seen = new Set();
    for (let at = id; keptOver.has(at) && !seen.has(at); at = keptOver.get(at)) seen.add(at);
    return seen.size;
  }
  // Decisions can form a ring, and then the last one holds.
  const lastKept = (id) => -pairs.findLastIndex(({ kept }) => kept === id);
  return [...ids].sort(compareBy(depthOf, lastKept));
}

/**
 * Of the records that `pairs` of `{ dropped, kept }` make one child, one stands for the child: the
 * first choice that no sender has removed. If that is left out, so is the child. Gives each of the
 * other records as `[id, the id that stands for it]`.
 */
export function droppedDuplicates(pairs, stateOf) {
  const links = pairs.map(({ dropped, kept }) => [dropped, kept]);
  return linkedGroups(links.flat(), links).flatMap((ids) => {
    const own = pairs.filter(({ kept }) => ids.includes(kept));
    const chosen = inOrderOfChoice(ids, own).find((id) => stateOf(id) !== "removed");
    return chosen ? ids.filter((id) => id !== chosen).map((id) => [id, chosen]) : [];
  });
}
