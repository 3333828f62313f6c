import { markup } from "./markup.js";
import { CELL_PADDING, roomOn, RULE, TEXT, TITLE_HEIGHT } from "./styles.js";
import { linesOf, tableOf, widthsOf } from "./table.js";
import { countLines } from "./textLines.js";

function heightOf(cells, widths) {
  const lineCounts = cells.map((cell, at) =>
    linesOf(cell).reduce((sum, line) => sum + countLines(String(line), widths[at]), 0),
  );
  return Math.max(1, ...lineCounts) * TEXT.line + 2 * CELL_PADDING.y + RULE;
}

/** A group with its height, or its parts if it is taller than a whole page. */
function partsOf({ lead = [], rows }, widths, room) {
  const leadHeight = heightOf(lead, widths);
  const rowWidths = widths.slice(lead.length);
  const measured = rows.map((row) => ({ row, height: heightOf(row, rowWidths) }));
  return fill(measured, room).map(({ items, height }) => ({
    lead,
    rows: items.map(({ row }) => row),
    height: Math.max(leadHeight, height),
  }));
}

function fill(items, room) {
  const runs = [];
  for (const item of items) {
    if (runs.length === 0 || runs.at(-1).height + item.height > room) {
      runs.push({ items: [], height: 0 });
    }
    runs.at(-1).items.push(item);
    runs.at(-1).height += item.height;
  }
  return runs;
}

/**
 * The body of each sheet for `sections` of `{ title, columns, groups }`, with no group cut in two if
 * it can be helped. The pages are cut here because iOS repeats no table heading by itself. A sheet
 * that is misjudged runs on, and loses nothing.
 */
export function pagedTables(sections, paper, ending) {
  const { width, height: room } = roomOn(paper);
  const sheets = [];
  let left = 0;
  function needRoom(height) {
    if (height <= left) return;
    sheets.push([]);
    left = room;
  }

  for (const { title, columns, groups } of sections) {
    const widths = widthsOf(columns, width).map((outer) => outer - 2 * CELL_PADDING.x - RULE);
    const top =
      heightOf(
        columns.map(({ heading }) => heading),
        widths,
      ) +
      RULE +
      (title ? TITLE_HEIGHT : 0);
    const parts = groups.flatMap((group) => partsOf(group, widths, room - top));
    while (parts.length > 0) {
      needRoom(top + parts[0].height);
      const [{ items, height }] = fill(parts, left - top);
      parts.splice(0, items.length);
      sheets.at(-1).push(markup`${title && markup`<h2>${title}</h2>`}${tableOf(columns, items)}`);
      left = parts.length > 0 ? 0 : left - top - height;
    }
  }
  if (ending) {
    needRoom(ending.height);
    sheets.at(-1).push(ending.html);
  }
  return sheets.map((contents) => markup`<main class="flowing">${contents}</main>`);
}
