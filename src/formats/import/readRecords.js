import Papa from "papaparse";
import { DEVICE_TAG_LENGTH, MAX_IMPORT_CELL_LENGTH, MAX_TEXT_LENGTH } from "../../config/limits.js";
import { AT, HEADER, OTHER_PREFIX } from "../../domain/columns.js";
import { isBlank, visibleText } from "./cellText.js";
import { readText } from "./readText.js";
import { refuse } from "./refusals.js";
import { createRowCutter } from "./rowCutter.js";
import { isTooLong } from "./sizes.js";

// Long strings outlive quick garbage collections, so a piece is decoded and parsed in parts.
const TEXT_BYTES = 60 * 1024;
const LONGEST_TYPED_CELL = OTHER_PREFIX.length + MAX_TEXT_LENGTH;
const SEPARATOR_LINE = /^\s*"?sep=.?"?$/i;

/**
 * The parser outlives its call, with its last chunk and that one's cells. So it is given a second
 * chunk of one line end, and holds nothing that would fill memory with garbage.
 */
function parseCells(texts, delimiter) {
  const chunks = [];
  const text = [...texts, "", ""].join("\n");
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    chunkSize: text.length - 1,
    chunk: ({ data }) => chunks.push(data),
  });
  return chunks.splice(0)[0];
}

/** Rows without quotes are parsed apart, since one quote turns papaparse's fast mode off. */
function addCells(rows) {
  const batches = {};
  rows.forEach((row) => {
    const batch = (batches[row.separator] ??= { plain: [], quoted: [] });
    (row.hasQuotes ? batch.quoted : batch.plain).push(row);
  });
  for (const [separator, { plain, quoted }] of Object.entries(batches)) {
    for (const batch of [plain, quoted]) {
      const texts = batch.map((row) => row.text);
      const cells = parseCells(texts, separator);
      batch.forEach((row, index) => (row.cells = cells[index]));
    }
  }
}

const holdsValues = ({ cells, text, hasOpenQuote }) =>
  hasOpenQuote || !(cells.every(isBlank) || (cells.length <= 2 && SEPARATOR_LINE.test(text)));

/** A stray quote that a later one happens to close makes one cell of the rows between them. */
const hasSwallowedRows = ({ cells, separator }) =>
  cells.some(
    (cell) =>
      cell.length > LONGEST_TYPED_CELL &&
      /[\r\n]/.test(cell) &&
      cell.split(separator).length >= HEADER.length,
  );

function checkShape(row) {
  const { cells, text, line } = row;
  if (row.spansLines && hasSwallowedRows(row)) throw refuse.unclosedQuote(line);
  if (text.length > MAX_IMPORT_CELL_LENGTH && cells.some(isTooLong)) throw refuse.cellTooLong(line);
  while (cells.length > HEADER.length && isBlank(cells[cells.length - 1])) cells.pop();
  if (!row.hasLineEnd) {
    // The last cell has a fixed length, which tells a whole row from one cut inside it.
    const deviceTag = visibleText(cells[AT.DeviceTag] ?? "");
    row.isCut = row.hasOpenQuote || deviceTag.length < DEVICE_TAG_LENGTH;
  }
}

/** A transfer that stops may leave the rest of the file as zero bytes. */
const showsCut = ({ isCut, hasLineEnd, text }) => isCut || (!hasLineEnd && text.endsWith("\0\0"));

/**
 * Awaits `onRecords(records, bytesRead)` for each piece of the file. A record is a row that is not
 * empty, as `{ cells, line, isCut }`, with its cells as the file spells them.
 */
export async function readRecords(file, pieceBytes, onRecords) {
  const cutRows = createRowCutter();
  let cutShort = false;
  let records = [];
  let bytesHandedOn = 0;
  const textBytes = Math.min(pieceBytes, TEXT_BYTES);
  await readText(file, textBytes, async ({ text, bytesRead, isLast, endsInsideLetter }) => {
    const rows = cutRows(text, isLast);
    addCells(rows);
    const filled = rows.filter(holdsValues);
    filled.forEach(checkShape);
    records = records.concat(filled);
    cutShort ||= endsInsideLetter || rows.some(showsCut);
    if (!isLast && bytesRead - bytesHandedOn < pieceBytes) return;
    await onRecords(records.splice(0), bytesRead);
    bytesHandedOn = bytesRead;
  });
  return { cutShort };
}
