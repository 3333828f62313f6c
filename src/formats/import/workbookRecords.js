import { MAX_IMPORT_CELL_LENGTH } from "../../config/limits.js";
import { COLUMNS } from "../../domain/columns.js";
import { SHEETS } from "../../domain/sheets.js";
import { sumBy } from "../../utils/sum.js";
import { isBlank, withFormulaGuard } from "./cellText.js";
import { createSheetHeaderSearch } from "./header.js";
import { refuse } from "./refusals.js";
import { isOverLimit, isTooLong } from "./sizes.js";

const ROWS_AT_A_TIME = 1000;

const DATE_KINDS = ["date", "timestamp"];

/** Turns a row's cells into text as a CSV would have it, so that the same checks serve both. */
function textReader(columns, dateText) {
  const isDate = columns.map(({ kind }) => DATE_KINDS.includes(kind));
  return (row) => {
    const { cells, line } = row;
    let length = 0;
    for (let at = 0; at < cells.length; at++) {
      const cell = cells[at];
      if (cell === "") continue;
      if (typeof cell === "number") cells[at] = isDate[at] ? dateText(cell) : String(cell);
      else if (cell[0] === "'") cells[at] = withFormulaGuard(cell);
      length += cells[at].length;
    }
    if (length > MAX_IMPORT_CELL_LENGTH) {
      if (cells.some(isTooLong)) throw refuse.cellTooLong(line);
      if (isOverLimit(cells.join())) throw refuse.rowTooLong(line);
    }
    while (cells.length > columns.length && isBlank(cells.at(-1))) cells.pop();
    while (cells.length < columns.length) cells.push("");
    return row;
  };
}

const extraSheetWith = (cells) =>
  Object.entries(SHEETS).find(([, { columns }]) =>
    columns.every(({ name }, at) => cells[at]?.trim() === name),
  );

/**
 * Awaits `onRecords(kind, records, share)` for each piece of each sheet that has a header of ours.
 * `kind` is "children" or a key of `SHEETS`, and `share` is how much of the workbook has been read.
 */
export async function readWorkbookRecords({ sheets, dateText }, onRecords) {
  const search = createSheetHeaderSearch();
  const totalBytes = sumBy(sheets, ({ size }) => size);
  let [bytesBefore, hasChildren] = [0, false];

  for (const sheet of sheets) {
    const isChildrenHeader = search.startSheet();
    const records = [];
    let table = null;

    function take(row) {
      if (table) {
        const { cells } = table.asText(row);
        if (cells[0] !== table.firstName && !cells.every(isBlank)) records.push(row);
        return;
      }
      const cells = row.cells.map(String);
      const [kind, { columns } = {}] =
        extraSheetWith(cells) ??
        (isChildrenHeader(cells, row.line) ? ["children", { columns: COLUMNS }] : []);
      if (kind) table = { kind, firstName: columns[0].name, asText: textReader(columns, dateText) };
    }

    const handOn = (bytesRead) =>
      onRecords(
        table?.kind ?? "children",
        records.splice(0),
        (bytesBefore + bytesRead) / totalBytes,
      );
    await sheet.read(async (rows, bytesRead) => {
      rows.forEach(take);
      if (records.length >= ROWS_AT_A_TIME || records.length === 0) await handOn(bytesRead);
    });
    await handOn(sheet.size);
    bytesBefore += sheet.size;
    hasChildren ||= table?.kind === "children";
  }
  if (!hasChildren) throw search.failure();
}
