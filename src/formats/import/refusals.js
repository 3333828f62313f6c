import {
  MAX_IMPORT_CELL_LENGTH,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_BYTES,
} from "../../config/limits.js";
import { AppError } from "../../utils/errors.js";
import { formatBytes, formatCount } from "../../utils/text.js";

const ASK_FOR_CSV = "Ask for the CSV file just as Dehleez exported it.";

const refusal = (cause, advice = ASK_FOR_CSV) => new AppError("file_refused", `${cause} ${advice}`);

/** Why a whole file is turned away. None quotes a child's row. */
export const refuse = {
  empty: () => refusal("This file is empty."),
  otherKind: (kind) =>
    refusal(`This is ${kind}, not a CSV file.`, "Ask for a new export with CSV as the format."),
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
  fileTooLarge: () =>
    refusal(
      `This file is over the limit of ${formatBytes(MAX_IMPORT_FILE_BYTES)}.`,
      "Ask for one file for each block.",
    ),
  rowTooLong: (line, hasOpenQuote) =>
    refusal(
      `The row on line ${line} is over the limit of ${formatBytes(MAX_IMPORT_ROW_BYTES)}` +
        (hasOpenQuote ? '. A quote (") in it may not be closed.' : "."),
    ),
  cellTooLong: (line) =>
    refusal(
      `A cell on line ${line} is over the limit of ${formatCount(MAX_IMPORT_CELL_LENGTH)} characters.`,
    ),
};
