import { LOW_STORAGE_BYTES } from "../config/limits.js";
import { findProfile } from "../db/profile.js";
import { joinRows, openCursor, totalsByBlock } from "../db/selection.js";
import { createCsv } from "../formats/export/csv.js";
import { worksheetProblem } from "../formats/export/worksheetLimit.js";
import { fileNameOf } from "../formats/fileNames.js";
import { timestampOf } from "../utils/dates.js";
import { AppError, nothingToExport } from "../utils/errors.js";
import { createCheckpoint } from "../utils/progress.js";

const FORMATS = {
  csv: (_sql, { columns }) => createCsv({ columns }),

  async xlsx(sql, { selection, columns }, rowCount) {
    if (worksheetProblem(rowCount)) throw new AppError("too_many_rows", worksheetProblem(rowCount));
    // SheetJS is large, and most days nobody needs it.
    const { createXlsx } = await import("../formats/export/xlsx.js");
    return createXlsx({ columns, rowCount, blocks: await totalsByBlock(sql, selection) });
  },
};

/** The one way from selected children to a CSV or xlsx file, a page at a time. */
export function createRowFileService({ device: { clock, files }, outbox }) {
  return {
    /** The free bytes when they are few, or else null. */
    async lowStorage() {
      const free = await files.freeSpace();
      return free < LOW_STORAGE_BYTES ? free : null;
    },

    /** The caller holds the database, so the rows cannot change while the file is written. */
    async write(sql, request, progress) {
      const { kind, format, selection, columns } = request;
      const checkpoint = createCheckpoint(clock, progress);
      await checkpoint(0);
      const { childCount, nextKeys, householdCount } = await openCursor(sql, selection);
      if (childCount === 0) throw nothingToExport();
      const spelling = await FORMATS[format](sql, request, childCount);
      const fileName = fileNameOf(kind, await findProfile(sql), timestampOf(clock), format);

      const file = await outbox.write(fileName, async (append) => {
        await append(...spelling.start());
        for (let firstPlace = 0; firstPlace < childCount; firstPlace += spelling.pageRows) {
          const page = { keys: await nextKeys(spelling.pageRows), firstPlace };
          const lines = await joinRows(sql, selection.source, page, columns, spelling);
          await append(...spelling.page(lines));
          await checkpoint(firstPlace + page.keys.length, childCount);
        }
        await append(...spelling.end());
      });
      return { ...file, childCount, householdCount: householdCount() };
    },
  };
}
