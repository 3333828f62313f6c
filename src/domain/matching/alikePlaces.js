import { groupBy } from "../../utils/groupBy.js";
import { memoize } from "../../utils/memoize.js";
import { toAsciiDigits } from "../../utils/text.js";
import { readName } from "./alikeNames.js";
import { areAlikeWords, readWord } from "./alikeWords.js";

// Written or left off at will.
const KIND_OF_PLACE = /^(block|blak|cd|village|vill|gram|mouza|no|number)$/;
const ROMAN = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x"];

const numberIn = (word) => (/^\d/.test(word) ? Number(word) : ROMAN.indexOf(word) + 1 || null);

const readPlace = memoize((name) => {
  const words = readName(toAsciiDigits(name).replace(/\d+/g, " $& ")).words.map(
    ({ letters }) => letters,
  );
  const named = words.filter((word) => numberIn(word) === null && !KIND_OF_PLACE.test(word));
  return {
    numbers: words
      .map(numberIn)
      .filter((number) => number !== null)
      .join(),
    word: readWord(named.join("")),
  };
});

/** Whether two names, in any script, can be one place respelt. Never if they differ in a number. */
export function areAlikePlaces(one, other) {
  const a = readPlace(one);
  const b = readPlace(other);
  return (
    a.numbers === b.numbers && a.word.letters + a.numbers !== "" && areAlikeWords(a.word, b.word)
  );
}

/** Every two of `places` whose names are alike. Those share a first or a last sound, and their numbers. */
export function alikePlacePairs(places, nameOf) {
  const named = places.map((place) => {
    const { numbers, word } = readPlace(nameOf(place));
    return {
      place,
      start: numbers + word.outline.slice(0, 2),
      end: numbers + word.outline.slice(-2),
    };
  });
  const pairsBy = (keyOf) =>
    [...groupBy(named, keyOf).values()].flatMap((group) =>
      group.flatMap((one, at) => group.slice(at + 1).map((other) => [one, other])),
    );
  return [
    ...pairsBy(({ start }) => start),
    ...pairsBy(({ end }) => end).filter(([a, b]) => a.start !== b.start),
  ]
    .map((pair) => pair.map(({ place }) => place))
    .filter((pair) => areAlikePlaces(...pair.map(nameOf)));
}
