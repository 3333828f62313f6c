import { WORKSHEET_ROWS } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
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
  let column, type;
  let isPastRows = false;

  function valueOf(text) {
    if (type === undefined || type === "n") return Number(text);
    if (type === "s") return sharedText(Number(text));
    if (type === "b") return text === "1" || text === "true" ? "TRUE" : "FALSE";
    return text;
  }

  const { handlers, take } = createTextGatherer({
    onOpen(tag, attributesOf) {
      if (tag === "c") {
        const { r: address, t } = attributesOf();
        column = address ? columnOf(address) : column + 1;
        type = t;
      } else if (tag === "row") {
        line = Math.max(line + 1, Number(attributesOf().r ?? 0));
        if (!(line <= WORKSHEET_ROWS)) throw refuse.damagedZip();
        column = -1;
      }
    },
    onClose(tag) {
      if (tag === "c") {
        const text = take();
        if (text === "") return;
        if (!(column >= 0 && column <= LAST_COLUMN)) throw refuse.rowTooLong(line);
        while (cells.length < column) cells.push("");
        cells[column] = valueOf(text);
      } else if (tag === "row" && cells.length > 0) {
        rows.push({ cells, line });
        cells = [];
      } else if (tag === "sheetData") isPastRows = true;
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
    afterPiece,
    tooLong: () => (isPastRows ? refuse.damagedZip() : refuse.rowTooLong(line)),
  });
}
