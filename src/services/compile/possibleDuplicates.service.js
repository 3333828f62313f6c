import { COMPILED_ROWS } from "../../db/compile/compiledRows.js";
import {
  countOpenPairs,
  insertPairs,
  listLookalikeKeys,
  listPairs,
  loadLookalikes,
  markPairsSearched,
} from "../../db/compile/pairs.js";
import { grandTotals } from "../../db/output/selection.js";
import { createCheckpoint } from "../../utils/progress.js";

const GROUPS_AT_A_TIME = 500;
// A block is searched in passing. A district takes long enough that the officer should ask for it.
const SEARCHED_UNASKED = 50_000;

/** Children who were probably recorded twice. Nothing here changes a count. */
export function createPossibleDuplicateService({ device: { clock }, db }) {
  const search = (progress) =>
    db.write(async (sql) => {
      if ((await countOpenPairs(sql)) !== null) return;
      const checkpoint = createCheckpoint(clock, progress);
      await checkpoint(0);
      const { findPossibleDuplicates } =
        await import("../../domain/matching/possibleDuplicates.js");
      const keys = await listLookalikeKeys(sql);
      for (let done = 0; done < keys.length; done += GROUPS_AT_A_TIME) {
        await checkpoint(done, keys.length);
        const groups = await loadLookalikes(sql, keys.slice(done, done + GROUPS_AT_A_TIME));
        const pairs = groups.flatMap((group) => findPossibleDuplicates(group));
        await insertPairs(
          sql,
          pairs.map((pair) => pair.map(({ childId }) => childId)),
        );
      }
      await markPairsSearched(sql);
    });

  return {
    search,
    list: (page, isDecided) => db.read((sql) => listPairs(sql, page, Boolean(isDecided))),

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
