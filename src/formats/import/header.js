import Papa from "papaparse";
import { MAX_IMPORT_ROW_BYTES } from "../../config/limits.js";
import { FOLLOW_UP_COLUMNS, HEADER } from "../../domain/columns.js";
import { visibleText } from "./cellText.js";
import { refuse } from "./refusals.js";

const SEPARATORS = [",", ";", "\t", "|"];
const MORE_THAN_SEPARATORS = new RegExp(`[^${SEPARATORS.join("")}]`);
const HALF_THE_COLUMNS = HEADER.length / 2;
const MAX_TITLE_LINES = 1000;
const SHOWN_LENGTH = 40;
const LEADING_ID = /^\W*[\da-f]{8}-[\da-f]{4}-/i;
const STATUS = /enrolled$|^dropout$/i;

const looseName = (name) => name.toLowerCase().replace(/[^a-z]/g, "");
const LOOSE_NAMES = new Set(HEADER.map(looseName));

const FOLLOW_UP_HEADER = FOLLOW_UP_COLUMNS.map(({ name }) => name).join();

const isCloser = (one, other) =>
  !other || (one.known - other.known || one.filled - other.filled) > 0;

function namesIn(cells, line) {
  // papaparse leaves the quotes on a cell that has a space before them.
  const names = cells.map((cell) => visibleText(cell).replace(/^"(.*)"$/, "$1"));
  while (names[names.length - 1] === "") names.pop();
  const known = names.filter((name) => LOOSE_NAMES.has(looseName(name))).length;
  const filled = names.filter((name) => MORE_THAN_SEPARATORS.test(name)).length;
  return { names, known, filled, line };
}

/** The line's cells under the separator that shows most of our column names. */
function asHeader(text, line) {
  return SEPARATORS.map((separator) => {
    const [cells = []] = Papa.parse(text, { delimiter: separator, newline: "\n" }).data;
    return { separator, ...namesIn(cells, line) };
  }).reduce((best, reading) => (isCloser(reading, best) ? reading : best));
}

function differenceOf({ names, known }) {
  const shown = (index) => `"${names[index].slice(0, SHOWN_LENGTH)}"`;
  const at = HEADER.findIndex((name, index) => name !== names[index]);
  if (at < 0) {
    const extra = names.findIndex((name, index) => index >= HEADER.length && name !== "");
    return extra < 0 ? null : `column ${extra + 1}, ${shown(extra)}, is extra`;
  }
  const expected = `column ${at + 1} should be "${HEADER[at]}"`;
  // With none of our names, the line may be about a person.
  return known === 0 ? expected : `${expected} but is ${names[at] ? shown(at) : "missing"}`;
}

function requireExact(header) {
  const difference = differenceOf(header);
  if (header.names.join().startsWith(FOLLOW_UP_HEADER)) throw refuse.followUpList(difference);
  if (difference) throw refuse.wrongHeader(header.line, difference);
  return header;
}

const separatorOf = (header) => requireExact(header).separator;

const isChildRow = (text, { names }) =>
  LEADING_ID.test(text) ||
  (names.length >= HEADER.length && names.filter((name) => STATUS.test(name)).length === 1);

function isStartOfHeader({ names }) {
  const [start, whole] = [names.join().replace('"', ""), HEADER.join()];
  return names.length > 0 && start !== whole && whole.startsWith(start);
}

const failureOf = (closest) =>
  closest?.filled ? refuse.wrongHeader(closest.line, differenceOf(closest)) : refuse.empty();

/** Looks for the header below any title lines. */
export function createHeaderSearch() {
  let closest = null;
  const titles = { lines: 0, length: 0 };

  const failure = () => failureOf(closest);

  /** The separator if this line is the header, or null for a title. */
  function offer(text, line, hasLineEnd) {
    if (text.includes("\0")) throw refuse.otherEncoding();
    const header = asHeader(text, line);
    if (!hasLineEnd && isStartOfHeader(header)) throw refuse.cutInHeader();
    if (header.known >= HALF_THE_COLUMNS) return separatorOf(header);
    // Sorting a sheet moves its header down, and the rows above must not pass for titles.
    if (isChildRow(text, header)) throw refuse.rowBeforeHeader(line, HEADER[0]);
    if (isCloser(header, closest)) closest = header;
    titles.lines++;
    titles.length += text.length;
    if (titles.lines > MAX_TITLE_LINES || titles.length > MAX_IMPORT_ROW_BYTES) throw failure();
    return null;
  }

  return { offer, failure };
}

/**
 * The same for a workbook, whose other sheets may hold anything. `startSheet()` gives the function
 * that takes each row's cells, and says whether they are the header.
 */
export function createSheetHeaderSearch() {
  let closest = null;
  return {
    failure: () => failureOf(closest),
    startSheet() {
      let childLine = null;
      return (cells, line) => {
        if (line > MAX_TITLE_LINES && !cells.includes(HEADER[0])) return false;
        const header = namesIn(cells, line);
        if (isCloser(header, closest)) closest = header;
        if (header.known < HALF_THE_COLUMNS) {
          if (isChildRow(cells[0], header)) childLine ??= line;
          return false;
        }
        requireExact(header);
        if (childLine) throw refuse.rowBeforeHeader(childLine, HEADER[0]);
        return true;
      };
    },
  };
}

/**
 * Where files were pasted together: `{ separator, rowBefore }` if the line holds another header.
 * It shares its line with a row when the file above had no last line end.
 */
export function findRepeatedHeader(text, line) {
  const at = text.indexOf(HEADER[0]);
  if (at < 0) return null;
  const start = text[at + HEADER[0].length] === '"' ? Math.max(at - 1, 0) : at;
  const tail = asHeader(text.slice(start), line);
  if (!differenceOf(tail)) return { separator: tail.separator, rowBefore: text.slice(0, start) };
  const whole = asHeader(text, line);
  if (whole.known < HALF_THE_COLUMNS || LEADING_ID.test(text)) return null;
  return { separator: separatorOf(whole), rowBefore: "" };
}
