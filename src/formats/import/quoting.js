import { INVISIBLE } from "./cellText.js";

const QUOTED = '"[^"]*(?:""[^"]*)*"';

/**
 * papaparse takes one kind of line end, misses a quote that follows a space, and lets a stray quote
 * swallow the rows below. So a row with quotes is measured and tidied before it is parsed.
 *
 * The returned function takes text that starts with a row. It gives the row's `length` there and its
 * `text` as RFC 4180 has it, or null while a quote is not closed.
 */
export function createQuotedRowMatcher(separator) {
  const next = `[${separator}]`;
  const rest = `[^${separator}\\r\\n]*`;
  const spaces = `(?:[^\\S${separator}\\r\\n]|[${INVISIBLE}])*`;
  // Such as: "Raju" Kumar
  const quotedWord = `"[^"${separator}\\r\\n]*"${spaces}[^\\s"${separator}${INVISIBLE}]${rest}`;
  const rowOf = (cell) => new RegExp(`^(?:${cell})(?:${next}(?:${cell}))*(?![^\\r\\n])`);

  const tidyRow = rowOf(`${QUOTED}|[^"${separator}\\r\\n]*`);
  const looseRow = rowOf(`${spaces}(?:${QUOTED}${spaces}|${quotedWord})|(?!${spaces}")${rest}`);
  const looseCell = new RegExp(`(^|${next})${spaces}(?:(${quotedWord})|(${QUOTED})${spaces})`, "g");
  const tidyCell = (_, before, word, quoted) =>
    before + (word ? `"${word.replace(/"/g, '""')}"` : quoted);

  return (text) => {
    const tidy = tidyRow.exec(text);
    if (tidy) return { length: tidy[0].length, text: tidy[0] };
    const loose = looseRow.exec(text);
    return loose && { length: loose[0].length, text: loose[0].replace(looseCell, tidyCell) };
  };
}
