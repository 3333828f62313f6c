import { withValues } from "../core/sql.js";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

const escaped = (cell) =>
  Object.entries(ENTITIES).reduce(
    (text, [mark, entity]) => `replace(${text}, '${mark}', '${entity}')`,
    cell,
  );

// Each of these gives the parts of a cell that follow its address, up to the end of its value.

// The form in which SheetJS writes text, and the shortest: every byte has to be compressed.
// Text is stored trimmed, except for a tab or CR that stood behind a formula guard.
const textCell = (cell) =>
  `iif(${cell} < '!', '" t="str"><v xml:space="preserve">', '" t="str"><v>'), iif(has_markup, ${escaped(cell)}, ${cell})`;

const dateCell = (cell, style) =>
  `'" s="${style}"><v>', CAST(julianday(${cell}) - julianday('1899-12-30') AS INTEGER)`;

// An imported class may be "V", and a spreadsheet keeps only 15 digits.
const integerCell = (cell) =>
  `iif(CAST(CAST(${cell} AS INTEGER) AS TEXT) = CAST(${cell} AS TEXT) AND length(${cell}) <= 15,
    '"><v>' || ${cell}, concat(${textCell(cell)}))`;

const CELLS = { date: dateCell, integer: integerCell };

/** Testing the whole row once costs a quarter of escaping each cell. */
const hasMarkup = (cells) =>
  withValues(
    { whole: `concat(${cells})` },
    Object.keys(ENTITIES)
      .map((mark) => `whole GLOB '*${mark}*'`)
      .join(" OR "),
  );

/** Every cell has its address. That is optional, but some readers shift cells without one. */
export function sheetRowSql(columns, { letters, dateStyle }) {
  const names = columns.map(({ column }) => column);
  const cells = columns.map(({ column, kind }, index) => {
    const value = (CELLS[kind] ?? textCell)(column, dateStyle);
    return `iif(${column} <> '', concat('<c r="${letters[index]}', row_no, ${value}, '</v></c>'), NULL)`;
  });
  return withValues(
    {
      ...Object.fromEntries(names.map((name) => [name, name])),
      row_no: "CAST(place + 2 AS TEXT)",
      has_markup: hasMarkup(names),
    },
    `concat('<row r="', row_no, '">', ${cells}, '</row>')`,
  );
}
