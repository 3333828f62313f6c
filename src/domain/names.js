import { toAsciiDigits } from "../utils/text.js";

const PLAIN_WORDS = /^[A-Za-z ]*$/;
const NUKTA = /[\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0C3C\u0CBC]/g;
const CHILLU = /[\u0D7A-\u0D7F]/g;
const olderSpelling = (chillu) => `${"ണനരലളക"[chillu.charCodeAt(0) - 0xd7a]}\u0D4D`;
// Two of the apostrophes count as letters in Unicode.
const GAP = /(?:[^\p{L}\p{M}\p{N}]|[\u02BB\u02BC])+/gu;
const isDigit = (character) => character >= "0" && character <= "9";

/**
 * The same for two names of a person, place or school that read the same. Numbers stay apart:
 * Ward 1-2 is not Ward 12. Its results are stored, so a change here needs a migration.
 */
export function foldName(name) {
  if (PLAIN_WORDS.test(name)) return name.toLowerCase().replaceAll(" ", "");
  return toAsciiDigits(name.normalize("NFD").toLowerCase())
    .replace(NUKTA, "")
    .replace(CHILLU, olderSpelling)
    .replace(GAP, (gap, at, text) =>
      isDigit(text[at - 1]) && isDigit(text[at + gap.length]) ? "-" : "",
    );
}

/** A search finds a folded name that holds every one of these. */
export const searchWordsOf = (search) => search.split(/\s+/).map(foldName).filter(Boolean);

/** What a tool or a person writes where there is no value. */
export const NO_VALUE = /^(-+|n\/?a|nan|null|none|nil|#(n\/a|ref!|value!|name\?))$/i;

/** How a spreadsheet saves a script that it has lost. An import rejects a name that holds it. */
export const LOST_SCRIPT = "???";

export const hasLostScript = (name) => name.includes(LOST_SCRIPT);

/** Those of `items` whose `textOf` holds every word of `search`. */
export function searched(items, search, textOf) {
  const words = searchWordsOf(search);
  return words.length === 0
    ? items
    : items.filter((item) => words.every((word) => foldName(textOf(item)).includes(word)));
}
