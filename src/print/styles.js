import { markup } from "./markup.js";

// In CSS pixels. Pages are cut by the same measures that draw them.
export const TEXT = { size: 11, line: 16 };
export const CELL_PADDING = { x: 5, y: 3 };
export const RULE = 1;
export const TITLE_HEIGHT = 34;
const A4 = { short: 793, long: 1122 };
const MARGIN = 38;
const HEADER = 62;
const FOOTER = 22;
// A sheet that filled its page to the last pixel could round up into a blank one.
const SPARE = 4;

/** The room between a sheet's header and its footer. */
export const roomOn = ({ landscape }) => ({
  width: (landscape ? A4.long : A4.short) - 2 * MARGIN,
  height: (landscape ? A4.short : A4.long) - 2 * MARGIN - HEADER - FOOTER - SPARE,
});

// iOS ignores the margins of @page and scales the widest thing to the paper, so a sheet has its own
// margins and a fixed width. Nothing is filled, since printers leave backgrounds out.
export function stylesFor(paper) {
  const { width, height } = roomOn(paper);
  return markup`
@page { size: A4 ${paper.landscape ? "landscape" : "portrait"}; margin: 0 }
* { margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; color-scheme: only light }
body { color: black; font: ${TEXT.size}px/${TEXT.line}px Roboto, "Helvetica Neue", "Noto Sans", "Noto Sans Tamil", Arial, sans-serif }
.sheet { width: ${width}px; padding: ${MARGIN}px ${MARGIN}px 0 }
.sheet + .sheet { page-break-before: always }
main { min-height: ${height}px; display: flex; flex-direction: column }
main.flowing { display: block }
header, footer { display: flex; justify-content: space-between; box-sizing: border-box }
header { height: ${HEADER - 10}px; margin-bottom: 10px; border-bottom: 2px solid }
header > div { min-width: 0 }
header .made { flex: none; max-width: 38%; margin-left: 16px; text-align: right }
header p { line-height: 20px }
header .made p:first-child, h1 { line-height: 26px }
h1 { font-size: 18px }
h2 { height: ${TITLE_HEIGHT - 12}px; padding-top: 12px; font-size: 13px; line-height: 20px; white-space: nowrap; overflow: hidden }
.ending { padding-top: 50px }
.note { margin-top: 8px; font-size: 10px; line-height: 13px }
header p, h1, .figures td { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
footer { height: ${FOOTER}px; padding-top: 6px; font-size: 10px }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
tr { page-break-inside: avoid }
th, td { padding: ${CELL_PADDING.y}px ${CELL_PADDING.x}px; border: ${RULE}px solid gray; text-align: left; vertical-align: top; word-wrap: break-word }
th { vertical-align: bottom; border-bottom-color: currentColor }
.number { text-align: right; font-variant-numeric: tabular-nums }
td.name:not([colspan]) p:first-child { font-weight: bold }
.tiles { display: flex; border: ${RULE}px solid; border-radius: 6px }
.tiles div { flex: auto; padding: 4px 6px }
.tiles div + div { border-left: ${RULE}px solid gray }
.tiles b { display: block; font-size: 17px; line-height: 22px }
.figures { margin-top: 12px }
.figures th, .figures td { padding: 2px 4px; border-width: 0 0 ${RULE}px }
.figures td { border-color: silver }
.figures p { display: inline }
.figures tbody:last-child td { font-weight: bold; border-top: 2px solid; border-bottom: 0 }
.crowded .figures { margin-top: 9px }
.crowded th, .crowded td { padding: 0 4px; font-size: 10px; line-height: 13px }
.pair { display: flex; justify-content: space-between }
.pair > div { width: 48.5% }
.signing { display: flex; justify-content: space-between; margin-top: auto }
.signing p { width: 22%; border-top: ${RULE}px solid }
.signing p:last-child { width: 44% }`;
}
