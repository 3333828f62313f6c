import { TEXT } from "./styles.js";

const asciiEms = (character) =>
  [
    [/[mwMW@%]/, 0.97],
    [/[ijlI.,:;'()]/, 0.32],
    [/[frt-]/, 0.43],
    [/[A-Z&]/, 0.74],
  ].find(([kind]) => kind.test(character))?.[1] ?? 0.6;

const ASCII_EMS = Array.from({ length: 0x80 }, (_, code) => asciiEms(String.fromCharCode(code)));

// Generous widths in ems, for bold type and whatever font the phone has.
function emsOf(code) {
  if (code < 0x600) return ASCII_EMS[code] ?? 0.6;
  // Arabic, and Devanagari to Odia, whose vowel signs and half letters take little room.
  if (code < 0xb80) return 0.56;
  return code < 0xd80 ? 0.85 : 1;
}

const SPACE = 0.28;

function widthOf(word) {
  let ems = 0;
  for (let at = 0; at < word.length; at++) ems += emsOf(word.charCodeAt(at));
  return ems;
}

/** About how many lines `text` wraps into at this width, erring towards too many. */
export function countLines(text, pixels) {
  const room = pixels / TEXT.size;
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const width = widthOf(word);
    if (used > 0 && used + width > room) [lines, used] = [lines + 1, 0];
    const broken = Math.max(0, Math.ceil(width / room) - 1);
    lines += broken;
    used += width - broken * room + SPACE;
  }
  return lines;
}
