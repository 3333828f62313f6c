import { findProfile } from "../../db/account/profile.js";
import { deleteMerge, insertMerge, listMerges, refreshBlocks } from "../../db/compile/blocks.js";
import { COMPILED_ROWS } from "../../db/compile/compiledRows.js";
import { countImports } from "../../db/compile/imports.js";
import { countLeftOut } from "../../db/compile/leftOut.js";
import { forgetPairSearch } from "../../db/compile/pairs.js";
import { countQuestions } from "../../db/compile/questions.js";
import { listReporters } from "../../db/compile/reporters.js";
import { blockSelection, grandTotals, totalsByBlock } from "../../db/output/selection.js";
import { foldName } from "../../domain/names.js";

async function listBlocks(sql) {
  const { activeDistrictName, activeBlockName } = await findProfile(sql);
  const differs = (name, own) => own !== null && foldName(name) !== foldName(own);
  return (await totalsByBlock(sql, blockSelection())).map((totals) => ({
    ...totals,
    isOutsideArea:
      differs(totals.district, activeDistrictName) || differs(totals.block, activeBlockName),
  }));
}

/** The officer's totals, and the blocks that they are counted by. */
export function createCompileService({ db }) {
  const changeBlocks = (change) =>
    db.write(async (sql) => {
      await change(sql);
      await refreshBlocks(sql);
      await forgetPairSearch(sql);
    });

  return {
    overview: () =>
      db.read(async (sql) => ({
        totals: await grandTotals(sql, COMPILED_ROWS),
        blocks: await listBlocks(sql),
        leftOut: await countLeftOut(sql),
        ...(await countQuestions(sql)),
        ...(await countImports(sql)),
      })),

    blocks: () => db.read(listBlocks),
    merges: () => db.read(listMerges),
    mergeBlock: (blockKey, intoKey) => changeBlocks((sql) => insertMerge(sql, blockKey, intoKey)),
    unmergeBlock: (ownKey) => changeBlocks((sql) => deleteMerge(sql, ownKey)),

    /** `by` is "surveyor" or "village". */
    reporters: (by) => db.read((sql) => listReporters(sql, by)),
  };
}
