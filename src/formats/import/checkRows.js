import { MAX_ROWS_OF_ONE_ID } from "../../config/limits.js";
import { importedAge } from "../../domain/age.js";
import { AT, COLUMNS } from "../../domain/columns.js";
import { countOf, toAsciiDigits } from "../../utils/text.js";
import { cellReadersWith, readId } from "./cellReaders.js";
import { typedText } from "./cellText.js";
import { createDateReaders } from "./dateCells.js";
import { refuse } from "./refusals.js";
import { COLUMN_REJECTIONS, REJECTIONS } from "./rejections.js";

const WIDTH = COLUMNS.length;
const FORMATTED_NUMBER = /^(\d+|[1-9]\d{0,2}(?:,\d\d\d?)*,\d{3})(?:\.0+|,00?)?$/;
const OUR_HOUSEHOLD_NO = /^\w*$/;

/** A completed household's number is letters and digits, so 12.0 and 1,204 are a spreadsheet's. */
function completedHouseholdNo(text) {
  if (OUR_HOUSEHOLD_NO.test(text)) return text;
  return FORMATTED_NUMBER.exec(toAsciiDigits(text))?.[1].replace(/,/g, "") ?? text;
}

const rejection = ({ cells, line }, reason, detail) => ({
  line,
  child: typedText(cells[AT.ChildName] ?? ""),
  reason,
  detail,
  village: typedText(cells[AT.Village] ?? ""),
  householdNo: typedText(cells[AT.HouseholdNo] ?? ""),
  ids: [AT.HouseholdID, AT.ChildID].map((at) => readId(cells[at] ?? "")).filter(Boolean),
});

function rejectShape(record) {
  if (record.isCut) return rejection(record, REJECTIONS.cutShort, "");
  const count = record.cells.length;
  const reason = count < WIDTH ? REJECTIONS.tooFewCells : REJECTIONS.tooManyCells;
  return rejection(record, reason, `${countOf(count, "cell")}, not ${WIDTH}`);
}

/** Most cells repeat the row above, and keep the value that it left in `values`. */
export function readChangedCells(cells, cellsAbove, readers, values) {
  for (let index = readers.length - 1; index >= 0; index--) {
    const cell = cells[index];
    if (cell !== cellsAbove[index]) values[index] = readers[index](cell);
  }
}

/** An ID that was filled down its column would make one household or child of them all. */
function refuseFilledDownIds(rows) {
  for (const column of ["HouseholdID", "ChildID"]) {
    const at = AT[column];
    for (let last = MAX_ROWS_OF_ONE_ID; last < rows.length; last += MAX_ROWS_OF_ONE_ID / 4) {
      const above = rows.slice(last - MAX_ROWS_OF_ONE_ID, last);
      if (above.every((row) => row[at] === rows[last][at]))
        throw refuse.repeatedId(column, rows[last][WIDTH]);
    }
  }
}

/** Sorts records into `rows` in our own spelling, each ending in its line number, and `rejected`. */
export function checkRows(records, { today, fileDate, utcOffsetMinutes, order }) {
  const dateReaders = createDateReaders({ today, utcOffsetMinutes, order });
  const readers = cellReadersWith(dateReaders);
  const rows = [];
  const rejected = [];
  let cellsAbove = COLUMNS.map(() => null);
  const values = [...cellsAbove, 0];

  function rejectCell(record, index) {
    const { name, kind } = COLUMNS[index];
    const cell = record.cells[index];
    if (name === "ChildName" && typedText(cell) === "")
      return rejection(record, REJECTIONS.noChildName, "");
    const doubt = kind in dateReaders && dateReaders.doubtAbout(cell);
    return rejection(record, doubt || COLUMN_REJECTIONS[name], typedText(cell));
  }

  function check(record) {
    const { cells } = record;
    if (record.isCut || cells.length !== WIDTH) return rejected.push(rejectShape(record));
    readChangedCells(cells, cellsAbove, readers, values);
    cellsAbove = cells;
    const unread = values.indexOf(null);
    if (unread >= 0) return rejected.push(rejectCell(record, unread));

    const row = values.slice();
    row[WIDTH] = record.line;
    // A draft's row keeps what was typed, valid or not.
    if (row[AT.SurveyedAt] !== "") {
      if (row[AT.DOB] > today && row[AT.DOB] > row[AT.SurveyedAt]) {
        return rejected.push(rejection(record, REJECTIONS.bornInFuture, typedText(cells[AT.DOB])));
      }
      row[AT.HouseholdNo] = completedHouseholdNo(row[AT.HouseholdNo]);
    }
    row[AT.Age] = importedAge(row[AT.Age], row[AT.DOB], row[AT.SurveyedAt], fileDate);
    if (row[AT.Age] === null)
      return rejected.push(rejection(record, REJECTIONS.unfitAge, typedText(cells[AT.Age])));
    return rows.push(row);
  }

  records.forEach(check);
  refuseFilledDownIds(rows);
  return { rows, rejected };
}
