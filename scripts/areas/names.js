// Roman numerals (Kaliachak-III), and the community and tribal development of "CD Block".
const ALWAYS_CAPITALS = /\b(i{2,3}|iv|cd|td)\b/gi;

const toTitleCase = (name) =>
  name.toLowerCase().replace(/(?<![\p{L}\p{M}'’])\p{L}/gu, (letter) => letter.toUpperCase());

/** Drops footnote stars and stray spaces, and takes a name out of all capitals. */
export function readableName(written) {
  const name = written
    .normalize("NFC")
    .replace(/[\s*_]+/g, " ")
    .trim();
  const cased = name === name.toUpperCase() ? toTitleCase(name) : name;
  return cased
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase())
    .replace(ALWAYS_CAPITALS, (word) => word.toUpperCase());
}

/** ASCII capitals and digits: the same for names that differ in case, accents or punctuation. */
export const nameKey = (name) =>
  name
    .normalize("NFD")
    .toUpperCase()
    .replaceAll("&", "AND")
    .replace(/[^A-Z0-9]/g, "");
