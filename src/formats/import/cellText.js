import { cleanText } from "../../utils/text.js";

const GUARDED_FORMULA = /^'+[=+\-@\t\r]/;
const FULL_WIDTH = /[\uFF01-\uFF5E]+/g;

/** What `trim` leaves: controls, zero-width spaces and direction marks. Joiners are letters. */
export const INVISIBLE =
  "\\0-\\x08\\x0E-\\x1F\\x85\\u180E\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060";
const INVISIBLES = new RegExp(`[${INVISIBLE}]`, "g");
const BLANK = new RegExp(`^[\\s${INVISIBLE}]*$`);

export const isBlank = (cell) => BLANK.test(cell);

/** What a person typed: trimmed, NFC, and without the apostrophe that guards a formula. */
export function typedText(cell) {
  const text = cleanText(cell);
  return text[0] === "'" && GUARDED_FORMULA.test(text) ? text.slice(1) : text;
}

/** A workbook's text is as typed, so it takes the guard that a CSV would have, for `typedText` to take off. */
export const withFormulaGuard = (text) =>
  text[0] === "'" && GUARDED_FORMULA.test(text) ? `'${text}` : text;

const narrow = (text) => text.normalize("NFKC");

/** What the app wrote by itself, where nothing invisible or full-width belongs. */
export const visibleText = (cell) =>
  typedText(cell.replace(INVISIBLES, "").replace(FULL_WIDTH, narrow));

/** A number, date or label, less the apostrophe that tells a spreadsheet to leave it as text. */
export function valueText(cell) {
  const text = visibleText(cell);
  return text[0] === "'" ? text.slice(1) : text;
}
