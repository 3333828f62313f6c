import { WORKSHEET_ROWS } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
import { plainRowPattern, ROW_END } from "./plainRows.js";
import { readXml } from "./readXml.js";
import { createTextGatherer } from "./textGatherer.js";

const LAST_COLUMN = 16_383;

function columnOf(address) {
  let column = 0;
  for (let at = 0, code; (code = address.charCodeAt(at)) >= 65; at++)
    column = column * 26 + (code & 31);
  return column - 1;
}

/**
 * Awaits `onRows(rows, bytesRead)` for each piece of a worksheet. A row is `{ cells, line }`, with
 * the sheet's own row number. A cell is text or a number, and a formula gives its stored value.
 */
export function readSheet(file, entry, sharedText, onRows) {
  const rows = [];
  let cells = [];
  let line = 0;
  let widest = 0;
  let isPastRows = false;

  function moveToRow(number) {
    line = Math.max(line + 1, Number(number));
    if (!(line <= WORKSHEET_ROWS)) throw refuse.damagedZip();
  }

  function addCell(column, type, text) {
    while (cells.length < column) cells.push("");
    if (type === undefined || type === "n") cells[column] = Number(text);
    else if (type === "s") cells[column] = sharedText(Number(text));
    else if (type === "b") cells[column] = text === "1" || text === "true" ? "TRUE" : "FALSE";
    else cells[column] = text;
  }

  function endRow() {
    if (cells.length > 0) rows.push({ cells, line });
    widest = Math.max(widest, cells.length);
    cells = [];
  }

  function readPlainRows(xml, at) {
    const pattern = plainRowPattern(widest);
    pattern.lastIndex = at;
    for (let row; (row = pattern.exec(xml)); at = pattern.lastIndex) {
      moveToRow(row[1]);
      for (let column = 0, text = 3; text < row.length; column++, text += 2)
        if (row[text]) addCell(column, row[text - 1], row[text]);
      endRow();
    }
    return at;
  }

  let column, type;
  const { handlers, take } = createTextGatherer({
    onOpen(tag, attributesOf) {
      if (tag === "c") {
        const { r: address, t } = attributesOf();
        column = address ? columnOf(address) : column + 1;
        type = t;
      } else if (tag === "row") {
        moveToRow(attributesOf().r ?? 0);
        column = -1;
      }
    },
    onClose(tag) {
      if (tag === "c") {
        const text = take();
        if (text === "") return;
        if (!(column >= 0 && column <= LAST_COLUMN)) throw refuse.rowTooLong(line);
        addCell(column, type, text);
      } else if (tag === "row") endRow();
      else if (tag === "sheetData") isPastRows = true;
    },
  });

  let lineBefore = 0;
  async function afterPiece(bytesRead) {
    await onRows(rows.splice(0), bytesRead);
    const hasMovedOn = line > lineBefore;
    lineBefore = line;
    return hasMovedOn;
  }

  return readXml(file, entry, {
    handlers,
    shortcut: { closing: ROW_END, read: readPlainRows },
    afterPiece,
    tooLong: () => (isPastRows ? refuse.damagedZip() : refuse.rowTooLong(line)),
  });
}
