import { strFromU8, unzipSync } from "fflate";
import XLSX from "xlsx/dist/xlsx.mini.min.js";
import { escapeForSheet } from "./escapes.js";

const { aoa_to_sheet, book_append_sheet, book_new, encode_col, encode_range } = XLSX.utils;

const FROZEN_HEADER = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
// In points. The usual height clips the vowel signs of Indian scripts.
const ROW_HEIGHT = 21;
// Written only so that the workbook has a date style.
const SAMPLE_DATE = { t: "n", v: 1, z: "yyyy-mm-dd" };

const absolute = (range) => range.replace(/[A-Z]+|\d+/g, (part) => `$${part}`);

const rangeOf = ({ columns, rowCount }) =>
  encode_range({ r: 0, c: 0 }, { r: rowCount, c: columns.length - 1 });

function sheetOf({
  columns,
  cells = [columns.map(({ name }) => name), [{ ...SAMPLE_DATE }]],
  widths = columns.map(({ width }) => width),
}) {
  return {
    ...aoa_to_sheet(
      cells.map((row) =>
        row.map((cell) => (typeof cell === "string" ? escapeForSheet(cell) : cell)),
      ),
    ),
    "!rows": cells.map(() => ({ hpt: ROW_HEIGHT })),
    "!cols": widths.map((wch) => ({ wch })),
  };
}

/** A streamed sheet's XML `before` and `after` its rows, and the `layout` that those need. */
function aroundRows(xml, sheet) {
  const ref = rangeOf(sheet);
  const [, top, dateStyle, bottom] =
    /^(.*)<row r="2"[^>]*><c r="A2" s="(\d+)".*?<\/row>(.*)$/s.exec(xml);
  return {
    before: top
      .replace(/<dimension [^>]*>/, `<dimension ref="${ref}"/>`)
      .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER}</sheetView>`)
      .replace(
        "<cols>",
        `<sheetFormatPr defaultRowHeight="${ROW_HEIGHT}" customHeight="1"/><cols>`,
      ),
    after: bottom
      .replace("</sheetData>", `</sheetData><autoFilter ref="${ref}"/>`)
      // Or Excel would offer to turn every 007 into 7.
      .replace(/(<ignoredError [^>]*sqref=)"[^"]*"/, `$1"${ref}"`),
    layout: { dateStyle, letters: sheet.columns.map((_, index) => encode_col(index)) },
  };
}

/** The workbook's finished `parts` by path, and what each of its `streamed` sheets needs, by name. */
export function workbookSkeleton(sheets) {
  // SheetJS's own filter gives this name a relative range, where Excel keeps an absolute one.
  const filterRanges = sheets.flatMap((sheet, at) =>
    sheet.columns
      ? [
          {
            Name: "_xlnm._FilterDatabase",
            Sheet: at,
            Hidden: true,
            Ref: `'${sheet.name}'!${absolute(rangeOf(sheet))}`,
          },
        ]
      : [],
  );
  const book = { ...book_new(), Workbook: { Names: filterRanges } };
  for (const sheet of sheets) book_append_sheet(book, sheetOf(sheet), sheet.name);

  const parts = unzipSync(new Uint8Array(XLSX.write(book, { type: "array", bookSST: true })));
  const streamed = {};
  sheets.forEach((sheet, at) => {
    if (!sheet.columns) return;
    const path = `xl/worksheets/sheet${at + 1}.xml`;
    streamed[sheet.name] = { path, ...aroundRows(strFromU8(parts[path]), sheet) };
    delete parts[path];
  });
  return { parts, streamed };
}
