import { MAX_IMPORT_ROW_BYTES } from "../../config/limits.js";
import { createHeaderSearch, findRepeatedHeader } from "./header.js";
import { createQuotedRowMatcher } from "./quoting.js";
import { refuse } from "./refusals.js";
import { isOverLimit } from "./sizes.js";

const LINE_END = /\r\n?|\n/;

/** Finds the next CR or LF, or the end. Without a JIT, `indexOf` is far quicker than a pattern. */
function createLineEndFinder(text) {
  const find = (character, from) => {
    const at = text.indexOf(character, from);
    return at < 0 ? text.length : at;
  };
  let [cr, lf] = [-1, -1];
  return (from) => {
    if (cr < from) cr = find("\r", from);
    if (lf < from) lf = find("\n", from);
    return cr < lf ? cr : lf;
  };
}

/**
 * The returned function takes each piece of text in turn and gives the rows that it completes,
 * each with its text and the line that it starts on. Titles and headers are left out.
 */
export function createRowCutter() {
  const headerSearch = createHeaderSearch();
  let separator = null;
  let matchQuotedRow = null;
  let unfinished = "";
  let line = 1;

  function setSeparator(found) {
    if (found !== separator) matchQuotedRow = createQuotedRowMatcher(found);
    separator = found;
  }

  /** The row with quotes that starts `rest`, or null while more text could close it. */
  function cutQuotedRow(rest, isLast) {
    const allowed = rest.slice(0, MAX_IMPORT_ROW_BYTES + 1);
    const row = matchQuotedRow(allowed);
    if (isOverLimit(row ? rest.slice(0, row.length) : allowed)) throw refuse.rowTooLong(line, !row);
    if (row || !isLast) return row;
    const closed = matchQuotedRow(`${rest}"`);
    if (!closed) throw refuse.unclosedQuote(line);
    return { text: closed.text, length: rest.length, hasOpenQuote: true };
  }

  /** True if the line is a title or a header. A row that shares a header's line goes into `rows`. */
  function takeHeading(text, hasLineEnd, rows) {
    if (!separator) {
      setSeparator(headerSearch.offer(text, line, hasLineEnd));
      return true;
    }
    const header = findRepeatedHeader(text, line);
    if (!header) return false;
    rows.push({ ...cutQuotedRow(header.rowBefore, true), line, separator, hasQuotes: true });
    setSeparator(header.separator);
    return true;
  }

  return (piece, isLast) => {
    const all = unfinished + piece;
    const lineEndFrom = createLineEndFinder(all);
    // A CR at the end of a piece may be half of a CRLF.
    const waitFrom = isLast ? Infinity : all.length - (all.endsWith("\r") ? 1 : 0);
    const rows = [];
    let start = 0;
    while (start < all.length) {
      let end = lineEndFrom(start);
      const text = all.slice(start, end);
      if (isOverLimit(text)) throw refuse.rowTooLong(line);
      if (end >= waitFrom) break;
      if (text !== "" && !takeHeading(text, end < all.length, rows)) {
        const hasQuotes = text.includes('"');
        const row = hasQuotes
          ? (matchQuotedRow(text) ?? cutQuotedRow(all.slice(start), isLast))
          : { text, length: text.length };
        if (!row || start + row.length >= waitFrom) break;
        end = start + row.length;
        const spansLines = row.length > text.length;
        rows.push({
          text: row.text,
          line,
          separator,
          hasQuotes,
          hasOpenQuote: row.hasOpenQuote,
          hasLineEnd: end < all.length,
          spansLines,
          cells: null,
        });
        if (spansLines) line += row.text.split(LINE_END).length - 1;
      }
      start = end + (all[end] === "\r" && all[end + 1] === "\n" ? 2 : 1);
      line++;
    }
    if (isLast && !separator) throw headerSearch.failure();
    unfinished = all.slice(start);
    return rows;
  };
}
