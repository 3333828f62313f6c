// What XML cannot hold or would alter, and an underscore that a reader would take for an escape.
// LibreOffice takes even the short _xA_ for one.
const NEEDS_ESCAPE = /[\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=[xX][0-9a-fA-F])/g;
const asEscape = (character) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

export const escapeForSheet = (text) => text.replace(NEEDS_ESCAPE, asEscape);

export const unescapeFromSheet = (text) =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

const ESCAPED_CELL = / t="str"><v[^>]*>([^<]*_x[^<]*)<\/v>/g;

/**
 * LibreOffice undoes escapes only in an inline or a shared string. The iPhone's
 * preview has been known to show inline strings blank, so only a cell that needs it becomes one.
 */
export function escapeSheetRows(rows) {
  const escaped = escapeForSheet(rows);
  if (escaped.length === rows.length) return rows;
  return escaped.replace(ESCAPED_CELL, ' t="inlineStr"><is><t xml:space="preserve">$1</t></is>');
}
