const SOUNDS = {
  ngh: "n",
  der: "dr",
  que: "k",
  ch: "c",
  c: "k",
  q: "k",
  x: "ks",
  z: "j",
  f: "p",
  v: "b",
  w: "b",
  mb: "nb",
  mp: "np",
  oy: "ai",
  ow: "u",
  au: "u",
  o: "u",
  e: "i",
  y: "i",
};
const SPELLING = new RegExp(Object.keys(SOUNDS).join("|"), "g");
const SILENT_H = /([^aiu])h+|h$/g;
const DOUBLED = /(.)\1+/g;

// Letters that stand side by side here are neighbours on the keyboard, or sound nearly the same.
// J and K are kept apart, for Rajesh and Rakesh.
const CONFUSED = "qwertyuiop asdfghj kl zxcvbnm kgjsc tdr pb";
const isConfused = (a, b) => CONFUSED.includes(a + b) || CONFUSED.includes(b + a);
const isVowel = (letter) => "aeiou".includes(letter);
// Below these lengths one letter makes another name: Om and Oma, Sonu and Soni.
const SHORTEST_WITH_SLIP = 4;
const SHORTEST_WITH_LIKE_LETTER = 5;

const toSound = (letters) =>
  letters
    .replace(SPELLING, (spelling) => SOUNDS[spelling])
    .replace(SILENT_H, "$1")
    .replace(DOUBLED, "$1");

// The unstressed "a" is written or not, as in Mahato and Mahto.
const toOutline = (sound) => sound.charAt(0) + sound.slice(1).replaceAll("a", "");

/** A word of lower-case letters. Its usual respellings all have the same `outline`. */
export function readWord(letters) {
  const sound = toSound(letters);
  return { letters, sound, outline: toOutline(sound) };
}

function isWrongLetter(a, b, at) {
  if (isVowel(a[at]) !== isVowel(b[at])) return at > 0;
  if (a.length < SHORTEST_WITH_LIKE_LETTER) return false;
  if (isVowel(a[at])) return true;
  // A syllable with another first consonant is a rhyme, as in Ramesh and Rajesh.
  return at > 0 && (!isVowel(a[at + 1]) || isConfused(a[at], b[at]));
}

/** One letter added, wrong or out of turn. Where it stands tells a slip from a rhyming name. */
function isSlip(a, b) {
  if (a.length < b.length) return isSlip(b, a);
  if (a.length < SHORTEST_WITH_SLIP || a.length > b.length + 1) return false;
  let at = 0;
  while (at < b.length && a[at] === b[at]) at++;
  if (a.length > b.length) return at > 0 && a.slice(at + 1) === b.slice(at);
  if (a.slice(at + 2) !== b.slice(at + 2)) return false;
  if (a[at + 1] === b[at + 1]) return isWrongLetter(a, b, at);
  return a[at] === b[at + 1] && a[at + 1] === b[at];
}

// The east writes the unstressed vowel as "o", often twice in a word: Mondol, Topon.
const withoutEasternO = (word) => word.letters.replaceAll("o", "a");

export const areAlikeWords = (a, b) =>
  a.outline === b.outline ||
  isSlip(a.sound, b.sound) ||
  isSlip(a.letters, b.letters) ||
  withoutEasternO(a) === withoutEasternO(b);
