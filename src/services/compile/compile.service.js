import { findProfile } from "../../db/account/profile.js";
import { countFiles } from "../../db/compile/files.js";
import { countQuestions } from "../../db/compile/questions.js";
import { TOTAL_NAMES } from "../../db/output/rowSource.js";
import { blockSelection, totalsByBlock } from "../../db/output/selection.js";
import { areaOf } from "../../domain/areas.js";
import { isOutsideArea } from "../../domain/places.js";
import { sumBy } from "../../utils/sum.js";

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
      db.read(async (sql) => {
        const blocks = await listBlocks(sql);
        const totals = Object.fromEntries(
          TOTAL_NAMES.map((name) => [name, sumBy(blocks, (block) => block[name])]),
        );
        return { totals, blocks, files: await countFiles(sql), ...(await countQuestions(sql)) };
      }),

    blocks: () => db.read(listBlocks),
  };
}
