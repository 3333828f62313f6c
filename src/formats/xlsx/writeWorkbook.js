import { createZip } from "../zip/createZip.js";
import { escapeSheetRows } from "./escapes.js";
import { workbookSkeleton } from "./skeleton.js";

/**
 * Writes a workbook through `append`. A small sheet is `{ name, cells, widths }`. A large one is
 * `{ name, columns, rowCount, writeRows(layout, addRows) }`, and is streamed into the workbook
 * from SheetJS, which alone would need 1.7 GB for a block.
 */
export async function writeWorkbook(sheets, append) {
  const { parts, streamed } = workbookSkeleton(sheets);
  const encoder = new TextEncoder();
  const zip = createZip();
  for (const [path, bytes] of Object.entries(parts)) zip.add(path)(bytes, true);

  for (const { name, writeRows } of sheets.filter(({ columns }) => columns)) {
    const { path, before, after, layout } = streamed[name];
    const addBytes = zip.add(path);
    function add(xml, isLast) {
      addBytes(encoder.encode(xml), isLast);
      return append(...zip.takeReady());
    }
    await add(before);
    await writeRows(layout, (rows) => add(escapeSheetRows(rows)));
    await add(after, true);
  }
  zip.end();
  await append(...zip.takeReady());
}
