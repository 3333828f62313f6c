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
  `iif(CAST(CAST(${cell} AS INTEGER) AS TEXT) = CAST(${cell} AS TEXT) AND length(${cell}) <= 15,
    concat('><v>', ${cell}, '</v></c>'), ${textCell(cell)})`;

const CELLS = { date: dateCell, integer: integerCell };

/** Every cell has its address. That is optional, but some readers shift cells without one. */
export function sheetRowSql(columns, { letters, dateStyle }) {
  const cells = columns.map(({ column, kind }, index) => {
    const opening = `format('<c r="${letters[index]}%d"', ${ROW_NUMBER})`;
    return `iif(${column} = '', '', ${opening} || ${(CELLS[kind] ?? textCell)(column, dateStyle)})`;
  });
  return `concat('<row r="', ${ROW_NUMBER}, '">', ${cells.join(", ")}, '</row>')`;
}
