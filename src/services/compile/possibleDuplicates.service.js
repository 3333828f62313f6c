import { COMPILED_ROWS } from "../../db/compile/compiledRows.js";
import {
  countOpenPairs,
  insertPairs,
  listPairs,
  listVillageRowKeys,
  loadForMatching,
  markSearched,
} from "../../db/compile/possibleDuplicates.js";
import { grandTotals } from "../../db/output/selection.js";
import { alikePlacePairs } from "../../domain/matching/alikePlaces.js";
import { findPossibleDuplicates } from "../../domain/matching/possibleDuplicates.js";
import { groupBy } from "../../utils/groupBy.js";
import { linkedGroups } from "../../utils/linkedGroups.js";
import { createCheckpoint, inSteps } from "../../utils/progress.js";
import { sumBy } from "../../utils/sum.js";

// A block is searched in passing. A district takes long enough that the officer should ask for it.
const SEARCHED_UNASKED = 50_000;

/** The row keys of each village together with those of the villages whose names are like it. */
const alikeVillages = (villages) =>
  [...groupBy(villages, ({ blockKey }) => blockKey).values()].flatMap((inBlock) => {
    const places = [...groupBy(inBlock, ({ village }) => village).values()];
    return linkedGroups(
      places,
      alikePlacePairs(places, ([{ village }]) => village),
    ).map((group) => group.flat());
  });

/** Children who were probably recorded twice. Nothing here changes a count. */
export function createPossibleDuplicateService({ device: { clock }, db }) {
  const search = (progress) =>
    db.write(async (sql) => {
      if ((await countOpenPairs(sql)) !== null) return;
      const checkpoint = createCheckpoint(clock, progress);
      await checkpoint(0);
      const villages = await listVillageRowKeys(sql);
      const total = sumBy(villages, ({ children }) => children);
      let done = 0;
      for (const group of alikeVillages(villages)) {
        const children = await loadForMatching(
          sql,
          group.flatMap(({ keys }) => JSON.parse(keys)),
        );
        for (const ofGender of groupBy(children, ({ gender }) => gender).values()) {
          const pairs = await inSteps(findPossibleDuplicates(ofGender), (share) =>
            checkpoint(done + share * ofGender.length, total),
          );
          if (pairs.length > 0)
            await insertPairs(
              sql,
              pairs.map((pair) => pair.map(({ childId }) => childId)),
            );
          done += ofGender.length;
        }
        await checkpoint(done, total);
      }
      await markSearched(sql);
    });

  return {
    search,
    list: (page) => db.read((sql) => listPairs(sql, page)),

    /** Null where a search is still to be asked for. */
    async openCount() {
      const known = await db.read(countOpenPairs);
      if (known !== null) return known;
      const { children } = await db.read((sql) => grandTotals(sql, COMPILED_ROWS));
      if (children > SEARCHED_UNASKED) return null;
      await search();
      return db.read(countOpenPairs);
    },
  };
}
