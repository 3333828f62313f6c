import { memoize } from "../../utils/memoize.js";
import { PLAIN_TEXT } from "./textGatherer.js";

export const ROW_END = "</row>";
const ROW_START = '<row r="(\\d+)"(?: (?!r=)[\\w:]+="[^"<>]*")*>';
const COLUMNS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ", "AA", "AB"];

// Interpreted, this runs quicker than a question mark.
const optional = (pattern) => `(?:${pattern}|)`;

const plainCell = (letters) =>
  `<c r="${letters}\\1"${optional(' s="\\d+"')}${optional(' t="(str|s|n|b|inlineStr)"')}` +
  `(?:><(?:v|is><t)>${PLAIN_TEXT}</(?:v|t></is)></c>|/>)`;

const patternFor = memoize(
  (width) =>
    new RegExp(
      ROW_START + COLUMNS.slice(0, width).map(plainCell).map(optional).join("") + ROW_END,
      "y",
    ),
);

/** Matches a plainly spelt row. It captures the row's number, and then each column's type and text. */
export const plainRowPattern = (width) => patternFor(Math.min(width, COLUMNS.length));
