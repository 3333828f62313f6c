import { strFromU8, unzipSync } from "fflate";
import XLSX from "xlsx/dist/xlsx.mini.min.js";
import { escapeForSheet } from "../xlsx/escapes.js";
import { SUMMARY_WIDTHS, summaryCells } from "./summarySheet.js";

export const CHILDREN_SHEET = "xl/worksheets/sheet1.xml";

const { aoa_to_sheet, book_append_sheet, book_new, encode_col, encode_range } = XLSX.utils;

const FROZEN_HEADER = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
// In points. The usual height clips the vowel signs of Indian scripts.
const ROW_HEIGHT = 21;
// Written only so that the workbook has a date style.
const SAMPLE_DATE = { t: "n", v: 1, z: "yyyy-mm-dd" };

const absolute = (range) => range.replace(/[A-Z]+|\d+/g, (part) => `$${part}`);

const sheetOf = (rows, widths) => ({
  ...aoa_to_sheet(
    rows.map((cells) =>
      cells.map((cell) => (typeof cell === "string" ? escapeForSheet(cell) : cell)),
    ),
  ),
  "!rows": rows.map(() => ({ hpt: ROW_HEIGHT })),
  "!cols": widths.map((wch) => ({ wch })),
});

/** The workbook without its child rows: its other `parts`, and sheet one `before` and `after` them. */
export function emptyWorkbook({ columns, rowCount, blocks }) {
  const ref = encode_range({ r: 0, c: 0 }, { r: rowCount, c: columns.length - 1 });
  const children = sheetOf(
    [columns.map(({ name }) => name), [{ ...SAMPLE_DATE }]],
    columns.map(({ width }) => width),
  );
  // SheetJS's own filter gives this name a relative range, where Excel keeps an absolute one.
  const filterRange = {
    Name: "_xlnm._FilterDatabase",
    Sheet: 0,
    Hidden: true,
    Ref: `Children!${absolute(ref)}`,
  };
  const book = { ...book_new(), Workbook: { Names: [filterRange] } };
  book_append_sheet(book, children, "Children");
  book_append_sheet(book, sheetOf(summaryCells(blocks), SUMMARY_WIDTHS), "Summary");

  const { [CHILDREN_SHEET]: sheet, ...parts } = unzipSync(
    new Uint8Array(XLSX.write(book, { type: "array", bookSST: true })),
  );
  const [, top, dateStyle, bottom] =
    /^(.*)<row r="2"[^>]*><c r="A2" s="(\d+)".*?<\/row>(.*)$/s.exec(strFromU8(sheet));
  const before = top
    .replace(/<dimension [^>]*>/, `<dimension ref="${ref}"/>`)
    .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER}</sheetView>`)
    .replace("<cols>", `<sheetFormatPr defaultRowHeight="${ROW_HEIGHT}" customHeight="1"/><cols>`);
  const after = bottom
    .replace("</sheetData>", `</sheetData><autoFilter ref="${ref}"/>`)
    // Or Excel would offer to turn every 007 into 7.
    .replace(/(<ignoredError [^>]*sqref=)"[^"]*"/, `$1"${ref}"`);
  return { parts, before, after, dateStyle, letters: columns.map((_, index) => encode_col(index)) };
}
