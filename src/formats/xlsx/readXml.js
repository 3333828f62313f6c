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

/**
 * Parses a part of a workbook with saxen's `handlers`. After each piece it awaits
 * `afterPiece(bytesRead)`, which gives whether the piece ended a row or a text. A long run that
 * ends none is refused with `tooLong()`, so that nothing can swell in memory.
 */
export async function readXml(file, entry, { handlers, afterPiece, tooLong = refuse.damagedZip }) {
  const decoder = new TextDecoder();
  const parser = new Parser().on("error", () => {
    throw refuse.damagedZip();
  });
  for (const [event, handler] of Object.entries(handlers)) parser.on(event, handler);
  let [bytesRead, run] = [0, 0];
  await readEntry(file, entry, async (bytes) => {
    parser.write(decoder.decode(bytes, { stream: true }));
    run = (await afterPiece?.((bytesRead += bytes.length))) ? 0 : run + bytes.length;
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
