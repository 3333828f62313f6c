import { strFromU8, unzipSync } from "fflate";
import XLSX from "xlsx/dist/xlsx.mini.min.js";
import { escapeForSheet } from "./sheetRows.js";
import { SUMMARY_WIDTHS, summaryCells } from "./summarySheet.js";

export const CHILDREN_SHEET = "xl/worksheets/sheet1.xml";

const { aoa_to_sheet, book_append_sheet, book_new, encode_range } = XLSX.utils;

const FROZEN_HEADER = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
// Written only so that the workbook has a date style.
const SAMPLE_DATE = { t: "n", v: 1, z: "yyyy-mm-dd" };

const sheetOf = (rows, widths) => ({
  ...aoa_to_sheet(
    rows.map((cells) =>
      cells.map((cell) => (typeof cell === "string" ? escapeForSheet(cell) : cell)),
    ),
  ),
  "!cols": widths.map((wch) => ({ wch })),
});

/** The workbook without its child rows: its other `parts`, and sheet one `before` and `after` them. */
export function emptyWorkbook({ columns, rowCount, blocks }) {
  const ref = encode_range({ r: 0, c: 0 }, { r: rowCount, c: columns.length - 1 });
  const children = sheetOf(
    [columns.map(({ name }) => name), [{ ...SAMPLE_DATE }]],
    columns.map(({ width }) => width),
  );
  const book = book_new();
  book_append_sheet(book, { ...children, "!autofilter": { ref } }, "Children");
  book_append_sheet(book, sheetOf(summaryCells(blocks), SUMMARY_WIDTHS), "Summary");

  const { [CHILDREN_SHEET]: sheet, ...parts } = unzipSync(
    new Uint8Array(XLSX.write(book, { type: "array" })),
  );
  const [, top, dateStyle, after] = /^(.*)<row r="2"><c r="A2" s="(\d+)".*?<\/row>(.*)$/s.exec(
    strFromU8(sheet),
  );
  const before = top
    .replace(/<dimension [^>]*>/, `<dimension ref="${ref}"/>`)
    .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER}</sheetView>`);
  return { parts, before, after, dateStyle };
}
