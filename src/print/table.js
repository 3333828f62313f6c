import { markup } from "./markup.js";

// A column is `{ heading, share, style }`, where `share` is its part of the width. A cell is one line
// or a list of lines. A group is `{ lead, rows }`: its `lead` cells stand once, beside all its rows.

export const linesOf = (cell) => [cell].flat().filter((line) => line != null && line !== "");

export function widthsOf(columns, whole) {
  const shares = columns.reduce((sum, { share }) => sum + share, 0);
  return columns.map(({ share }) => (share / shares) * whole);
}

// <bdi> keeps an Urdu name from reordering what stands beside it.
const cellOf = (cell, { style }, span) =>
  markup`<td class="${style}"${span}>${linesOf(cell).map((line) => markup`<p><bdi>${line}</bdi></p>`)}</td>`;

/** The last cell of a short row takes the rest of the width. */
const cellsOf = (row, columns) =>
  row.map((cell, at) => {
    const span = at === row.length - 1 ? columns.length - at : 1;
    return cellOf(cell, columns[at], span > 1 ? markup` colspan="${span}"` : "");
  });

function groupOf({ lead = [], rows }, columns) {
  const beside = lead.map((cell, at) =>
    cellOf(cell, columns[at], markup` rowspan="${rows.length}"`),
  );
  const rest = columns.slice(lead.length);
  return markup`<tbody>${rows.map((row, at) => markup`<tr>${at === 0 ? beside : ""}${cellsOf(row, rest)}</tr>`)}</tbody>
`;
}

export function tableOf(columns, groups) {
  const percents = widthsOf(columns, 100);
  const headings = columns.map(
    ({ heading, style }, at) =>
      markup`<th class="${style}" style="width: ${percents[at].toFixed(2)}%">${heading}</th>`,
  );
  return markup`<table><thead><tr>${headings}</tr></thead>${groups.map((group) => groupOf(group, columns))}</table>`;
}
