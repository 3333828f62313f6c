import { findProfile } from "../../db/account/profile.js";
import { COMPILED_ROWS } from "../../db/compile/compiledRows.js";
import { countFiles } from "../../db/compile/files.js";
import { countQuestions } from "../../db/compile/questions.js";
import { blockSelection, grandTotals, totalsByBlock } from "../../db/output/selection.js";
import { areaOf } from "../../domain/areas.js";
import { isOutsideArea } from "../../domain/places.js";

async function listBlocks(sql) {
  const area = areaOf(await findProfile(sql));
  return (await totalsByBlock(sql, blockSelection())).map((totals) => ({
    ...totals,
    isOutsideArea: isOutsideArea(totals, area),
  }));
}

/** The officer's totals. */
export function createCompileService({ db }) {
  return {
    overview: () =>
      db.read(async (sql) => ({
        totals: await grandTotals(sql, COMPILED_ROWS),
        blocks: await listBlocks(sql),
        files: await countFiles(sql),
        ...(await countQuestions(sql)),
      })),

    blocks: () => db.read(listBlocks),
  };
}
