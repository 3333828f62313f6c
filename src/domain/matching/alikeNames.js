import { distance } from "fastest-levenshtein";
import { areAlikeWords, readWord } from "./alikeWords.js";
import { romanise } from "./romanise.js";

const JOINERS = /[\u00ad\u200b-\u200f'’]/g;
const LATIN_AND_URDU_ACCENTS = /[\u0300-\u036f\u064b-\u065f]/g;
const WORD = /[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;

// Written or left off at will, and no help in telling two people apart.
const TITLE =
  /^(md|moh?d?|m[aou]h[aeo]m+[aeu]d|sk|sh?[ae]i?kh|sh?r(i|ee)(mati)?|smt|mrs?|miss|master|late|km|ku|kumari)$/;
// The same, except that these are also first names.
const LATER_TITLE = /^(kr|kumar|de[bv]i|rani|bai|ben|bhai|kaur|khat(u|oo)n|bibi|beg[au]m|ban[ou])$/;

const isInitial = (word) => word.letters.length === 1;
const isTitle = ({ letters }, index) =>
  TITLE.test(letters) || (index > 0 && LATER_TITLE.test(letters));

function mainWordsOf(words) {
  const main = words.filter((word, index) => !isInitial(word) && !isTitle(word, index));
  return main.length > 0 ? main : words;
}

/** Prepares a name in any script, once, for many comparisons. */
export function readName(text) {
  const letters = romanise(text.replace(JOINERS, ""))
    .normalize("NFKD")
    .replace(LATIN_AND_URDU_ACCENTS, "")
    .toLowerCase();
  const spellings = letters.match(WORD) ?? [];
  const words = spellings.map(readWord);
  return {
    words,
    mainWords: mainWordsOf(words),
    initials: words.filter(isInitial).map((word) => word.letters),
    joinedToNext: spellings.slice(1).map((next, index) => readWord(spellings[index] + next)),
    whole: readWord(spellings.join("")),
  };
}

/** The main words, with two joined where the other name has them as one (Raj Kumar, Rajkumar). */
function mainWordsBeside(name, other) {
  const at = name.joinedToNext.findIndex((joined) =>
    other.mainWords.some((word) => word.outline === joined.outline),
  );
  if (at < 0) return name.mainWords;
  return mainWordsOf([
    ...name.words.slice(0, at),
    name.joinedToNext[at],
    ...name.words.slice(at + 2),
  ]);
}

function isPartOf(name, words, fullerWords) {
  const leftOff = [...fullerWords];
  for (const word of words) {
    const at = leftOff.findIndex((other) => areAlikeWords(word, other));
    if (at < 0) return false;
    leftOff.splice(at, 1);
  }
  const [first] = fullerWords;
  // Sneha may be Patil Sneha and R. Das may be Ratan Das, but Smt Das is not Ratan Das.
  return (
    leftOff[0] !== first || words[0] === name.words[0] || name.initials.includes(first.letters[0])
  );
}

const haveOtherInitials = (a, b) =>
  a.initials.length > 0 &&
  b.initials.length > 0 &&
  !a.initials.some((initial) => b.initials.includes(initial));

/** Whether two names from `readName` can be one name, respelt, reordered or with words left off. */
export function areAlikeNames(a, b) {
  if (a.words.length === 0 || b.words.length === 0 || haveOtherInitials(a, b)) return false;
  if (a.whole.outline === b.whole.outline) return true;
  const aWords = mainWordsBeside(a, b);
  const bWords = mainWordsBeside(b, a);
  return aWords.length <= bWords.length ? isPartOf(a, aWords, bWords) : isPartOf(b, bWords, aWords);
}

/** False only when both names have a family name and those differ. */
export const canBeRelatives = (a, b) =>
  a.mainWords.length < 2 ||
  b.mainWords.length < 2 ||
  areAlikeWords(a.mainWords.at(-1), b.mainWords.at(-1));

const wordDistance = (a, b) => distance(a.sound, b.sound) + distance(a.letters, b.letters);

// Later words count for less: it is the first that tells twins apart.
const distanceTo = (name, other) =>
  name.mainWords.reduce((sum, word, index) => {
    const nearest = Math.min(...other.mainWords.map((each) => wordDistance(word, each)));
    return sum + nearest / 4 ** index;
  }, 0);

/** Ranks alike names: the smaller, the closer in sound and spelling. */
export const nameDistance = (a, b) => distanceTo(a, b) + distanceTo(b, a);
