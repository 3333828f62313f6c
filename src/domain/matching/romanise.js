// Unicode gives the nine Brahmic scripts, Devanagari to Malayalam, one layout of 128 places each.
const BRAHMIC_RUN = /[\u0900-\u0d7f]+/g;
const PLACES = 128;
const NUKTA = 0x3c;

const from = (first, sounds) => sounds.split(" ").map((sound, index) => [first + index, sound]);

// Keyed by place, or by code point for a letter that one script alone has.
const CONSONANTS = new Map([
  ...from(0x15, "k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m"),
  ...from(0x2f, "y r r l l l v sh sh s h"),
  ...from(0x5f, "y"),
  ...from(0x9f0, "r v"),
]);
// A nukta makes these two a flap, which English spells with r: Ladhurka, Keshargarh.
const FLAPS = new Map(from(0x21, "r rh"));
const VOWEL_SIGNS = new Map([...from(0x3e, "a i i u u ri ri e e e ai o o o au"), [0x4d, ""]]);
const OTHER_LETTERS = new Map([
  ...from(0x01, "n n h a a a i i u u ri li e e e ai o o o au"),
  ...from(0x50, "om"),
  ...from(0x9ce, "t"),
  ...from(0xa70, "n"),
  ...from(0xd7a, "n n r l l k"),
]);

const lookUp = (table, code) => table.get(code) ?? table.get(code % PLACES);

function romaniseRun(run) {
  let roman = "";
  // A consonant carries an "a", unless a vowel sign replaces it or the word ends.
  let carried = "";
  for (let index = 0; index < run.length; index++) {
    const code = run.charCodeAt(index);
    if (code % PLACES === NUKTA) continue;
    const flap = run.charCodeAt(index + 1) % PLACES === NUKTA ? lookUp(FLAPS, code) : undefined;
    const consonant = flap ?? lookUp(CONSONANTS, code);
    const letter = consonant ?? lookUp(OTHER_LETTERS, code);
    roman += letter ? carried + letter : (lookUp(VOWEL_SIGNS, code) ?? carried);
    carried = consonant ? "a" : "";
  }
  return roman;
}

/** Rough Latin letters for comparing names, never for showing: vowel length is lost. */
export const romanise = (text) => text.normalize("NFC").replace(BRAHMIC_RUN, romaniseRun);
