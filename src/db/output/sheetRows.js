// Cell addresses are optional, but simple viewers lose cells without them. They add half to the time
// and size, so past what one surveyor holds, only the first cell of each row has one.
const FULLY_ADDRESSED_ROWS = 5000;
const ROW_NUMBER = "place + 2";

const escaped = (cell) =>
  `replace(replace(replace(${cell}, '&', '&amp;'), '<', '&lt;'), '>', '&gt;')`;

// Each of these spells a cell from after its address.

// The form in which SheetJS writes text, and the shortest: every byte has to be compressed.
// Text is stored trimmed, except for a tab or CR that stood behind a formula guard.
const textCell = (cell) =>
  `concat(iif(${cell} < '!', ' t="str"><v xml:space="preserve">', ' t="str"><v>'), ${escaped(cell)}, '</v></c>')`;

const dateCell = (cell, style) =>
  `format(' s="${style}"><v>%d</v></c>', julianday(${cell}) - julianday('1899-12-30'))`;

// An imported class may be "V", and a spreadsheet keeps only 15 digits.
const integerCell = (cell) =>
  `iif(CAST(CAST(${cell} AS INTEGER) AS TEXT) = ${cell} AND length(${cell}) <= 15,
    concat('><v>', ${cell}, '</v></c>'), ${textCell(cell)})`;

const CELLS = { date: dateCell, integer: integerCell };

export function sheetRowSql({ columns, rowCount }, { letters, dateStyle }) {
  const cells = columns.map(({ column, kind }, index) => {
    const [empty, opening] =
      index === 0 || rowCount <= FULLY_ADDRESSED_ROWS
        ? ["''", `format('<c r="${letters[index]}%d"', ${ROW_NUMBER})`]
        : ["'<c/>'", "'<c'"];
    return `iif(${column} = '', ${empty}, ${opening} || ${(CELLS[kind] ?? textCell)(column, dateStyle)})`;
  });
  return `concat('<row r="', ${ROW_NUMBER}, '">', ${cells.join(", ")}, '</row>')`;
}
