import { markup } from "./markup.js";
import { CELL_PADDING, roomOn, RULE, TEXT } from "./styles.js";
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
 * One table for each sheet, with no group cut in two if it can be helped. The pages are cut here
 * because iOS repeats no table heading by itself. A sheet that is misjudged runs on, and loses nothing.
 */
export function pagedTable(columns, groups, paper) {
  const { width, height } = roomOn(paper);
  const widths = widthsOf(columns, width).map((outer) => outer - 2 * CELL_PADDING.x - RULE);
  const headings = columns.map(({ heading }) => heading);
  const room = height - heightOf(headings, widths) - RULE;
  const parts = groups.flatMap((group) => partsOf(group, widths, room));
  return fill(parts, room).map(
    ({ items }) => markup`<main class="flowing">${tableOf(columns, items)}</main>`,
  );
}
