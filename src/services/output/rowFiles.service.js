import { LOW_STORAGE_BYTES } from "../../config/limits.js";
import { csvLineSql } from "../../db/output/csvLines.js";
import { joinRows, openCursor, totalsByBlock } from "../../db/output/selection.js";
import { sheetRowSql } from "../../db/output/sheetRows.js";
import { csvHeader } from "../../formats/export/csv.js";
import { summarySheet } from "../../formats/export/summarySheet.js";
import { worksheetProblem } from "../../formats/export/worksheetLimit.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";
import { sumBy } from "../../utils/sum.js";
import { appendWorkbook } from "./appendWorkbook.js";
import { nothingToExport } from "./refusals.js";

const PAGE_ROWS = { csv: 4000, xlsx: 500 };

/** Hands out `keys` a page at a time, as a cursor does. */
function pagesOf(keys) {
  let taken = 0;
  return async (limit) => keys.slice(taken, (taken += limit));
}

/** The one way from selected children to a CSV or xlsx file, a page at a time. */
export function createRowFileService({ device: { clock, files }, outbox }) {
  return {
    /** The free bytes when they are few, or else null. */
    async lowStorage() {
      const free = await files.freeSpace();
      return free < LOW_STORAGE_BYTES ? free : null;
    },

    /**
     * The caller holds the database, so the rows cannot change while the file is written. A
     * workbook also gets `furtherSheets(childCount)`: one with `rows` but no `keys` has a row for
     * each child. Gives the file, its counts and the `keys` of its children.
     */
    async write(sql, { fileName, format, selection, columns, furtherSheets }, progress) {
      const checkpoint = createCheckpoint(clock, progress);
      await checkpoint(0);
      const cursor = await openCursor(sql, selection);
      const { childCount } = cursor;
      if (childCount === 0) throw nothingToExport();

      const childKeys = [];
      async function nextChildKeys(limit) {
        const keys = await cursor.nextKeys(limit);
        keys.forEach((key) => childKeys.push(key));
        return keys;
      }
      const children = {
        name: "Children",
        columns,
        rows: selection.source.rows,
        rowCount: childCount,
        nextKeys: nextChildKeys,
      };
      const further = ((format === "xlsx" && furtherSheets?.(childCount)) || [])
        .map((sheet) =>
          sheet.rows
            ? {
                ...sheet,
                rowCount: sheet.keys?.length ?? childCount,
                nextKeys: pagesOf(sheet.keys ?? childKeys),
              }
            : sheet,
        )
        .filter(({ rowCount }) => rowCount !== 0);

      const total = sumBy([children, ...further], (sheet) =>
        sheet.rows ? sheet.rowCount * sheet.columns.length : 0,
      );
      let done = 0;
      async function writeRows(sheet, spelling, add) {
        for (let firstPlace = 0; firstPlace < sheet.rowCount; firstPlace += PAGE_ROWS[format]) {
          const keys = await sheet.nextKeys(PAGE_ROWS[format]);
          await add(await joinRows(sql, sheet.rows, { keys, firstPlace }, spelling));
          await checkpoint((done += keys.length * sheet.columns.length), total);
        }
      }

      async function writeCsv(append) {
        await append(csvHeader(columns));
        await writeRows(children, { lineSql: csvLineSql(columns), pageType: "BLOB" }, append);
      }

      async function writeXlsx(append) {
        if (worksheetProblem(childCount))
          throw new AppError("too_many_rows", worksheetProblem(childCount));
        const sheets = [
          children,
          summarySheet(await totalsByBlock(sql, selection)),
          ...further,
        ].map((sheet) => ({
          ...sheet,
          writeRows: (layout, add) =>
            writeRows(
              sheet,
              { lineSql: sheetRowSql(sheet.columns, layout), pageType: "TEXT" },
              add,
            ),
        }));
        await appendWorkbook(sheets, append);
      }

      const file = await outbox.write(fileName, format === "csv" ? writeCsv : writeXlsx);
      return { ...file, childCount, householdCount: cursor.householdCount(), keys: childKeys };
    },
  };
}
