const escaped = (cell) =>
  `replace(replace(replace(${cell}, '&', '&amp;'), '<', '&lt;'), '>', '&gt;')`;

// The form in which SheetJS writes text, and the shortest: every byte has to be compressed.
const textCell = (cell) => `concat('<c t="str"><v>', ${escaped(cell)}, '</v></c>')`;

function filledCell({ column, kind }, dateStyle) {
  if (kind === "date") {
    const serial = `CAST(julianday(${column}) - julianday('1899-12-30') AS INTEGER)`;
    return `concat('<c s="${dateStyle}"><v>', ${serial}, '</v></c>')`;
  }
  if (kind !== "integer") return textCell(column);
  const isNumber = `CAST(CAST(${column} AS INTEGER) AS TEXT) = ${column}`;
  return `iif(${isNumber}, concat('<c><v>', ${column}, '</v></c>'), ${textCell(column)})`;
}

export const sheetRowSql = (columns, dateStyle) =>
  `concat('<row>', ${columns.map((column) => `iif(${column.column} = '', '<c/>', ${filledCell(column, dateStyle)})`).join(", ")}, '</row>')`;

// What XML cannot hold or would alter, and an underscore that a reader would take for an escape.
const NEEDS_ESCAPE = /[\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=[xX][0-9a-fA-F]{4})/g;
const asEscape = (character) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

export const escapeForSheet = (text) => text.replace(NEEDS_ESCAPE, asEscape);

/** Gives a function that finishes each page of rows. Some readers need a row's first cell addressed. */
export function createRowFinisher() {
  let row = 1;
  return (rows) =>
    escapeForSheet(rows).replaceAll("<row><c", () => `<row r="${++row}"><c r="A${row}"`);
}
