import { LOW_STORAGE_BYTES } from "../../config/limits.js";
import { findProfile } from "../../db/account/profile.js";
import { csvLineSql } from "../../db/output/csvLines.js";
import { joinRows, openCursor, totalsByBlock } from "../../db/output/selection.js";
import { sheetRowSql } from "../../db/output/sheetRows.js";
import { createCsv } from "../../formats/export/csv.js";
import { worksheetProblem } from "../../formats/export/worksheetLimit.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";
import { nothingToExport } from "./refusals.js";

// Each gives its encoder, and the `lineSql` with which SQLite writes one row of it.
const FORMATS = {
  csv: (_sql, { columns }) => ({
    encoder: createCsv({ columns }),
    lineSql: csvLineSql(columns),
    pageType: "BLOB",
    pageRows: 4000,
  }),

  async xlsx(sql, { selection, columns }, rowCount) {
    if (worksheetProblem(rowCount)) throw new AppError("too_many_rows", worksheetProblem(rowCount));
    // SheetJS is large, and most days nobody needs it.
    const { createXlsx } = await import("../../formats/export/xlsx.js");
    const encoder = createXlsx({ columns, rowCount, blocks: await totalsByBlock(sql, selection) });
    const lineSql = sheetRowSql({ columns, rowCount }, encoder.layout);
    return { encoder, lineSql, pageType: "TEXT", pageRows: 500 };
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
      const { encoder, pageRows, ...rowFormat } = await FORMATS[format](sql, request, childCount);
      const fileName = fileNameOf(kind, await findProfile(sql), timestampOf(clock), format);

      const file = await outbox.write(fileName, async (append) => {
        await append(...encoder.start());
        for (let firstPlace = 0; firstPlace < childCount; firstPlace += pageRows) {
          const page = { keys: await nextKeys(pageRows), firstPlace };
          const lines = await joinRows(sql, selection.source, page, columns, rowFormat);
          await append(...encoder.page(lines));
          await checkpoint(firstPlace + page.keys.length, childCount);
        }
        await append(...encoder.end());
      });
      return { ...file, childCount, householdCount: householdCount() };
    },
  };
}
