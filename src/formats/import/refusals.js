import {
  MAX_IMPORT_CELL_LENGTH,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_BYTES,
  MAX_ROWS_OF_ONE_ID,
  MAX_UNPACKED_BYTES,
  MAX_ZIP_FILES,
} from "../../config/limits.js";
import { AppError } from "../../utils/errors.js";
import { formatBytes, formatCount } from "../../utils/text.js";

const ASK_FOR_ORIGINAL = "Ask for the file just as Dehleez exported it.";
const ASK_FOR_LESS = "Ask for one file for each block.";

const refusal = (cause, advice = ASK_FOR_ORIGINAL) =>
  new AppError("file_refused", `${cause} ${advice}`);

/** Why a whole file is turned away. None quotes a child's row. */
export const refuse = {
  empty: () => refusal("This file is empty."),
  otherKind: (kind) =>
    refusal(
      `This is ${kind}, not a survey file.`,
      "Ask for the xlsx or CSV file that Dehleez exports.",
    ),
  forAnotherScreen: (kind, screen) =>
    refusal(`This is ${kind}, not a survey file.`, `Open it under ${screen}.`),
  unreadable: () =>
    refusal("The phone could not read this file.", "Save it again, then choose it again."),
  cutZip: () => refusal("This workbook or zip is cut short:", "ask for it again."),
  damagedZip: () => refusal("This workbook or zip is damaged:", "ask for it again."),
  password: () => refusal("This file has a password.", "Ask for it without one."),
  otherCompression: () =>
    refusal("This zip is packed in an unusual way.", "Ask for an ordinary zip, or for its files."),
  zipInZip: () =>
    refusal("This zip has another zip inside it.", "Unpack it, and choose the files."),
  emptyZip: () => refusal("This zip holds no files."),
  tooManyFiles: () =>
    refusal(
      `This zip is over the limit of ${formatCount(MAX_ZIP_FILES)} files.`,
      "Ask for smaller ones.",
    ),
  unpacksTooLarge: () =>
    refusal(
      `This file unpacks to over the limit of ${formatBytes(MAX_UNPACKED_BYTES)}.`,
      ASK_FOR_LESS,
    ),
  tooMuchText: () =>
    refusal("This workbook is over the limit of text that a phone can hold.", ASK_FOR_LESS),
  laterFormat: () =>
    refusal(
      "A later release of Dehleez made this workbook:",
      "update the app, then import it again.",
    ),
  alteredSheet: (sheet, where) => refusal(`${where} on the ${sheet} sheet cannot be read.`),
  otherEncoding: () =>
    refusal(
      "This file is damaged or its encoding is not UTF-8, so names would be misread.",
      'Ask for the CSV file just as Dehleez exported it, or save it as "CSV UTF-8".',
    ),
  cutInHeader: () => refusal("This file is cut short before its first row:", "ask for it again."),
  wrongHeader: (line, difference) =>
    refusal(`The header on line ${line} is not that of a survey file: ${difference}.`),
  followUpList: (difference) =>
    refusal(
      `This is a shared list, not a survey file: ${difference}.`,
      "Ask for a file from the Export screen.",
    ),
  rowBeforeHeader: (line, firstName) =>
    refusal(`Line ${line} is a child's row, with no header starting "${firstName}" above it.`),
  unclosedQuote: (line) =>
    refusal(`A quote (") in the row on line ${line} is not closed, so rows cannot be told apart.`),
  repeatedId: (column, line) =>
    refusal(`Over ${MAX_ROWS_OF_ONE_ID} rows, up to line ${line}, have the same ${column}.`),
  fileTooLarge: () =>
    refusal(`This file is over the limit of ${formatBytes(MAX_IMPORT_FILE_BYTES)}.`, ASK_FOR_LESS),
  rowTooLong: (line, hasOpenQuote) =>
    refusal(
      `The row on line ${line} is over the limit of ${formatBytes(MAX_IMPORT_ROW_BYTES)}` +
        (hasOpenQuote ? '. A quote (") in it may not be closed.' : "."),
    ),
  cellTooLong: (line) =>
    refusal(
      `A cell${line ? ` on line ${line}` : ""} is over the limit of ${formatCount(MAX_IMPORT_CELL_LENGTH)} characters.`,
    ),
};
