import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { decode, Parser } from "saxen";
import { MAX_IMPORT_ROW_BYTES } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
import { readEntry } from "../zip/readEntry.js";

// Sixteen times the longest row, for its markup.
const LONGEST_RUN = 16 * MAX_IMPORT_ROW_BYTES;

const NEEDS_DECODING = /[&\r]/;
// saxen would cut a character above U+FFFF, such as an emoji.
const LONG_REFERENCE = /&#(x1[\da-f]{4}|1?\d{5});/gi;
const fromReference = (_, number) => String.fromCodePoint(Number(`0${number}`));

export const xmlText = (text) =>
  NEEDS_DECODING.test(text)
    ? decode(text.replace(/\r\n?/g, "\n").replace(LONG_REFERENCE, fromReference))
    : text;

/** Some programs put a namespace's prefix before every name. */
export const localName = (name) => name.slice(name.indexOf(":") + 1);

function createParser(handlers) {
  const parser = new Parser().on("error", () => {
    throw refuse.damagedZip();
  });
  for (const [event, handler] of Object.entries(handlers)) parser.on(event, handler);
  return parser;
}

/**
 * Most rows and texts are spelt in one plain way, which a pattern reads several times faster than
 * saxen. So after each `closing` tag, `read(xml, at)` takes what it can and gives where it stopped.
 */
function createParserWithShortcut(handlers, { closing, read }) {
  let hasClosed;
  const parser = createParser({
    ...handlers,
    closeTag(name) {
      hasClosed = true;
      handlers.closeTag(name);
    },
  });

  // The start of the row or text that the last piece cut, while saxen stands just before it.
  let cut = null;

  function write(piece, isLast) {
    const xml = (cut ?? "") + piece;
    let at = cut === null ? 0 : read(xml, 0);
    for (let end; (end = xml.indexOf(closing, at)) >= 0; at = read(xml, at)) {
      parser.write(xml.slice(at, end));
      hasClosed = false;
      parser.write(closing);
      at = end + closing.length;
      // Inside a comment, the same letters close nothing.
      if (!hasClosed) break;
    }
    cut = at > 0 && hasClosed && !isLast ? xml.slice(at) : null;
    if (cut === null) parser.write(xml.slice(at));
  }

  return { write, end: () => parser.end() };
}

/**
 * Parses a part of a workbook with saxen's `handlers`. After each piece it awaits
 * `afterPiece(bytesRead)`, which gives whether the piece ended a row or a text. A long run that
 * ends none is refused with `tooLong()`, so that nothing can swell in memory.
 */
export async function readXml(
  file,
  entry,
  { handlers, shortcut, afterPiece, tooLong = refuse.damagedZip },
) {
  const decoder = new TextDecoder();
  const parser = shortcut ? createParserWithShortcut(handlers, shortcut) : createParser(handlers);
  let [bytesRead, run] = [0, 0];
  await readEntry(file, entry, async (bytes) => {
    bytesRead += bytes.length;
    parser.write(decoder.decode(bytes, { stream: true }), bytesRead === entry.size);
    run = (await afterPiece?.(bytesRead)) ? 0 : run + bytes.length;
    if (run > LONGEST_RUN) throw tooLong();
  });
  parser.end();
}

/** The elements of a small part, each as its `tag` and its attributes. */
export async function readElements(file, entry) {
  const elements = [];
  function openTag(name, attributesOf) {
    const attributes = Object.entries(attributesOf()).map(([key, value]) => [
      localName(key),
      xmlText(value),
    ]);
    elements.push({ ...Object.fromEntries(attributes), tag: localName(name) });
  }
  await readXml(file, entry, { handlers: { openTag } });
  return elements;
}
