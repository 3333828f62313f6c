import { WORKSHEET_ROWS } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
import { readXml } from "./readXml.js";
import { createTextGatherer, PLAIN_TEXT } from "./textGatherer.js";

const LAST_COLUMN = 16_383;

const ROW_START = /<row r="(\d+)"(?: (?!r=)[\w:]+="[^"<>]*")*>/y;
const PLAIN_CELL = new RegExp(
  `<c r="([A-Z]+)\\d+"(?: s="\\d+")?(?: t="(\\w+)")?` +
    `(?:><v>${PLAIN_TEXT}</v></c>|/>|><is><t>${PLAIN_TEXT}</t></is></c>)`,
  "y",
);
const ROW_END = "</row>";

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
  const columnsByLetters = {};
  let cells = [];
  let line = 0;
  let isPastRows = false;

  function moveToRow(number) {
    line = Math.max(line + 1, Number(number));
    if (!(line <= WORKSHEET_ROWS)) throw refuse.damagedZip();
  }

  function addCell(column, type, text) {
    if (!text) return;
    if (!(column >= 0 && column <= LAST_COLUMN)) throw refuse.rowTooLong(line);
    while (cells.length < column) cells.push("");
    if (type === undefined || type === "n") cells[column] = Number(text);
    else if (type === "s") cells[column] = sharedText(Number(text));
    else if (type === "b") cells[column] = text === "1" || text === "true" ? "TRUE" : "FALSE";
    else cells[column] = text;
  }

  function endRow() {
    if (cells.length > 0) rows.push({ cells, line });
    cells = [];
  }

  function readPlainRows(xml, at) {
    for (let start; (ROW_START.lastIndex = at), (start = ROW_START.exec(xml));) {
      const lineAbove = line;
      moveToRow(start[1]);
      let end = (PLAIN_CELL.lastIndex = ROW_START.lastIndex);
      for (let cell; (cell = PLAIN_CELL.exec(xml)); end = PLAIN_CELL.lastIndex)
        addCell((columnsByLetters[cell[1]] ??= columnOf(cell[1])), cell[2], cell[3] ?? cell[4]);
      if (!xml.startsWith(ROW_END, end)) {
        [cells, line] = [[], lineAbove];
        break;
      }
      endRow();
      at = end + ROW_END.length;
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
      if (tag === "c") addCell(column, type, take());
      else if (tag === "row") endRow();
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
