import { escapeSheetRows } from "../xlsx/escapes.js";
import { createZip } from "../zip/createZip.js";
import { CHILDREN_SHEET, emptyWorkbook } from "./workbook.js";

/** Streams the child rows into a workbook from SheetJS, which alone would need 1.7 GB for a block. */
export function createXlsx(contents) {
  const { parts, before, after, ...layout } = emptyWorkbook(contents);
  const encoder = new TextEncoder();
  const zip = createZip();
  for (const [name, bytes] of Object.entries(parts)) zip.add(name)(bytes, true);
  const addToSheet = zip.add(CHILDREN_SHEET);

  function add(xml, isLast) {
    addToSheet(encoder.encode(xml), isLast);
    if (isLast) zip.end();
    return zip.takeReady();
  }

  return {
    layout,
    start: () => add(before),
    page: (rows) => add(escapeSheetRows(rows)),
    end: () => add(after, true),
  };
}
