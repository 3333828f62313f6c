import { withValues } from "../core/sql.js";

// Spreadsheets may also split at a semicolon or a tab, and then run what follows as a formula.
const QUOTED_FOR = [...',";\t\n\r'];

const FORMULA_STARTS = "=+@\t\r-";

// A cell that a spreadsheet would run gets an apostrophe. So does one that already has apostrophes
// there, which lets the import take exactly one off again. They all sort before "A", which spares
// most cells the slower test.
const guarded = (cell) =>
  `iif(${cell} < 'A' AND ltrim(${cell}, '''') GLOB '[${FORMULA_STARTS}]*', '''' || ${cell}, ${cell})`;

const carefulCell = (cell) => `CASE WHEN ${cell} = '' THEN ''
  WHEN ${QUOTED_FOR.map((mark) => `instr(${cell}, '${mark}')`).join(" OR ")}
  THEN '"' || replace(${guarded(cell)}, '"', '""') || '"' ELSE ${guarded(cell)} END`;

const joined = (cells) => `format('${cells.map(() => "%s").join(",")}', ${cells.join(", ")})`;

/** Most rows need no quote or guard, and testing a whole line costs a third of testing its cells. */
export function csvLineSql(columns) {
  const cells = columns.map(({ column }) => column);
  const oneCommaTooMany = `*${",*".repeat(cells.length)}`;
  const signs = [
    ...QUOTED_FOR.map((mark) => (mark === "," ? oneCommaTooMany : `*${mark}*`)),
    ...["", "*,"].map((before) => `${before}[''${FORMULA_STARTS}]*`),
  ];
  const needsCare = signs.map((sign) => `plain_line GLOB '${sign}'`).join(" OR ");
  const carefulLine = withValues(
    Object.fromEntries(cells.map((cell) => [cell, cell])),
    joined(cells.map(carefulCell)),
  );
  return withValues(
    { plain_line: joined(cells) },
    `iif(${needsCare}, ${carefulLine}, plain_line) || '\r\n'`,
  );
}
