import { nameKey } from "./names.js";
import { readTables } from "./readTables.js";

const HEADINGS = ["District Code", "District Name", "Block Code", "Block Name"];
const STATE_TITLE = /Blocks\s+of\s+(.+?)\s*\(\s*State\s+Code/i;
const LANGUAGE_NOTE = /^\(\s*In\s.*\)$/i;

const headingKey = (heading) => nameKey(heading).replace(/^DEVELOPMENT|INENGLISH$/g, "");

// The first of a name: where two columns are both "Block Name", English comes before local.
const findColumn = (header, heading) => header.map(headingKey).indexOf(headingKey(heading));

const isHeader = (row) => HEADINGS.some((heading) => findColumn(row, heading) >= 0);

/** An empty row, a title, a closing timestamp, or the header's second line. */
function isRemark(row) {
  const filled = row.filter((cell) => cell !== "" && !LANGUAGE_NOTE.test(cell));
  return filled.length <= 2 && Number.isNaN(Number(filled[0]));
}

function findColumns(row, nextRow = []) {
  const header = row.map((cell, at) =>
    LANGUAGE_NOTE.test(nextRow[at]) ? cell + nextRow[at] : cell,
  );
  const missing = HEADINGS.filter((heading) => findColumn(header, heading) < 0);
  if (missing.length > 0) {
    throw new Error(`This is not a list of blocks: it has no column for ${missing.join(", ")}.`);
  }
  return [...HEADINGS, "State Name"].map((heading) => findColumn(header, heading));
}

function* entriesOf(rows) {
  let columns;
  let titleState;
  for (const [index, row] of rows.entries()) {
    if (isHeader(row)) {
      columns = findColumns(row, rows[index + 1]);
    } else if (isRemark(row)) {
      titleState = STATE_TITLE.exec(row.join(" "))?.[1] ?? titleState;
    } else if (columns) {
      const [districtCode, districtName, code, name, state = titleState] = columns.map(
        (at) => row[at],
      );
      yield {
        place: `Row ${index + 1}`,
        district: { code: districtCode, name: districtName, state },
        block: { code, name },
      };
    }
  }
}

/** Reads the portal's tables by their headings, wherever the header stands. */
export function readTableEntries(file) {
  const tables = readTables(file).filter((rows) => rows.some(isHeader));
  if (tables.length === 0) {
    throw new Error(
      `This is not a list of blocks: no row has the headings ${HEADINGS.join(", ")}.`,
    );
  }
  return tables.flatMap((rows) => [...entriesOf(rows)]);
}
