import { MAX_IMPORT_CELL_LENGTH } from "../../config/limits.js";
import { SHEETS } from "../../domain/sheets.js";
import { cleanText } from "../../utils/text.js";
import { ABOUT_SHEET, readAbout } from "../about.js";
import { readId } from "./cellReaders.js";
import { typedText } from "./cellText.js";
import { readChangedCells } from "./checkRows.js";
import { createDateReaders } from "./dateCells.js";
import { UNKNOWN_ORDER } from "./dateOrder.js";
import { createLabelFinder } from "./labels.js";
import { checkPieces } from "./readSurveyFile.js";
import { refuse } from "./refusals.js";
import { readWorkbookRecords } from "./workbookRecords.js";

const MOST_ABOUT_BYTES = 1024 * 1024;

/** What a survey workbook says about itself, or null if it has no About sheet of ours. */
export async function readWorkbookAbout({ sheets, dateText }, options) {
  const sheet = sheets.find(({ name, size }) => name === ABOUT_SHEET && size <= MOST_ABOUT_BYTES);
  const rows = [];
  await sheet?.read((piece) =>
    rows.push(
      ...piece.map(({ cells }) =>
        cells.map((cell) => cleanText(String(cell)).slice(0, MAX_IMPORT_CELL_LENGTH)),
      ),
    ),
  );
  const { timestamp } = createDateReaders({ ...options, order: UNKNOWN_ORDER });
  return readAbout(rows, (cell) => timestamp(Number(cell) ? dateText(Number(cell)) : cell));
}

/** The app wrote these sheets and nobody has cause to edit them, so a row that cannot be read refuses the file. */
function checkExtras(kind, records, options) {
  const { name, columns } = SHEETS[kind];
  const byKind = { ...createDateReaders({ ...options, order: UNKNOWN_ORDER }), id: readId };
  const readers = columns.map((column) =>
    column.list ? createLabelFinder(column) : (byKind[column.kind] ?? typedText),
  );
  let cellsAbove = readers.map(() => null);
  const values = [...cellsAbove];
  return records.map(({ cells, line }) => {
    readChangedCells(cells, cellsAbove, readers, values);
    cellsAbove = cells;
    if (values.includes(null)) throw refuse.alteredSheet(name, `Row ${line}`);
    return values.slice();
  });
}

/** `readSurveyFile` for an open workbook. It also awaits `onExtras(kind, rows)` for the further sheets. */
export function readSurveyWorkbook({ size }, workbook, { onExtras, ...options }) {
  return checkPieces(
    (onRecords, isLookingAhead) =>
      readWorkbookRecords(workbook, async (kind, records, share) => {
        const isExtra = kind !== "children";
        if (isExtra && !isLookingAhead && records.length > 0)
          await onExtras(kind, checkExtras(kind, records, options));
        await onRecords(isExtra ? [] : records, Math.floor(share * size));
      }),
    options,
  );
}
