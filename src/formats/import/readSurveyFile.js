import { checkRows } from "./checkRows.js";
import { createOrderScan, UNKNOWN_ORDER } from "./dateOrder.js";
import { readRecords } from "./readRecords.js";
import { DATE_DOUBTS } from "./rejections.js";

// Smaller pieces take less memory, and more database calls.
const PIECE_BYTES = 180 * 1024;
const DOUBTS = new Set(Object.values(DATE_DOUBTS));

/** Checks the records that `read(onRecords, isLookingAhead)` hands over, from a CSV or a workbook alike. */
export function checkPieces(read, { onPiece, today, fileDate = today, utcOffsetMinutes }) {
  let order = UNKNOWN_ORDER;
  let bytesChecked = 0;
  let bytesAhead = 0;

  // A file that is read twice shares its progress between the two passes.
  const progress = () => Math.max(bytesChecked, Math.floor((bytesChecked + bytesAhead) / 2));

  async function lookAheadForOrder() {
    const scan = createOrderScan(today);
    await read((records, bytesRead) => {
      records.forEach(scan.add);
      bytesAhead = bytesRead;
      return onPiece({ rows: [], rejected: [], bytesRead: progress() });
    }, true);
    return scan.result();
  }

  return read(async (records, bytesRead) => {
    bytesChecked = bytesRead;
    const check = () => checkRows(records, { today, fileDate, utcOffsetMinutes, order });
    let piece = check();
    // Any date in the file can settle the order or contradict it. Our own files never ask.
    if (order === UNKNOWN_ORDER && piece.rejected.some(({ reason }) => DOUBTS.has(reason))) {
      order = await lookAheadForOrder();
      piece = check();
    }
    await onPiece({ ...piece, bytesRead: progress() });
  });
}

/**
 * Reads a CSV `file`, and awaits `onPiece({ rows, rejected, bytesRead })` for each piece. A row is
 * its 28 cells in our own spelling and then its line number. `bytesRead` never falls, and ends at
 * the file's size.
 *
 * Resolves `{ cutShort }`. Throws the AppError `file_refused`, possibly after some pieces.
 */
export const readSurveyFile = (file, { pieceBytes = PIECE_BYTES, ...options }) =>
  checkPieces((onRecords) => readRecords(file, pieceBytes, onRecords), options);
