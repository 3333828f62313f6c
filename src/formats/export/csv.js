const BYTE_ORDER_MARK = "\uFEFF";

// A spreadsheet runs a cell that starts with one of these, so it gets an apostrophe. So does one
// that already has apostrophes there, which lets the import take exactly one off again.
// They all sort before "A", which spares most cells the slower test.
const guarded = (cell) =>
  `iif(${cell} < 'A' AND ltrim(${cell}, '''') GLOB '[=+@\t\r-]*', '''' || ${cell}, ${cell})`;

const cellSql = ({ column, kind }) =>
  kind === "date" || kind === "timestamp"
    ? column
    : `CASE WHEN ${column} = '' THEN ''
        WHEN ${[...',"\n\r'].map((mark) => `instr(${column}, '${mark}')`).join(" OR ")}
        THEN '"' || replace(${guarded(column)}, '"', '""') || '"'
        ELSE ${guarded(column)} END`;

/**
 * A file format is `lineSql`, which has SQLite spell one row, and three steps that each give the
 * pieces to write: `start`, `page` for the text of some rows, and `end`.
 */
export const createCsv = ({ columns }) => ({
  lineSql: `concat(${columns.map(cellSql).join(", ',', ")}, '\r\n')`,
  start: () => [`${BYTE_ORDER_MARK}${columns.map(({ name }) => name).join(",")}\r\n`],
  page: (lines) => [lines],
  end: () => [],
});
