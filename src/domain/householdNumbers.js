import { HOUSEHOLD_NO_LENGTH } from "../config/limits.js";
import { twoDigits } from "../utils/dates.js";
import { cleanText, toAsciiDigits } from "../utils/text.js";
import { foldName } from "./names.js";

const LOOK_AHEAD = 500;
const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

const fits = (number) => number.length <= HOUSEHOLD_NO_LENGTH.max;

/** The numbers that follow, written the same way: 007 gives 008, H9 gives H10, 12A gives 13. */
export function numbersAfter(number) {
  const [, prefix = number, digits = "0"] = /^(.*?)(\d{1,9})\D*$/.exec(number) ?? [];
  return Array.from(
    { length: LOOK_AHEAD },
    (_, step) => prefix + String(Number(digits) + step + 1).padStart(digits.length, "0"),
  ).filter(fits);
}

/** What a second household at the same door could be called: 12A, 12B, and then the next doors. */
function numbersBeside(number) {
  const door = number.replace(/(\d)[a-z]$/i, "$1");
  return [...LETTERS.map((letter) => door + letter).filter(fits), ...numbersAfter(number)];
}

/** Free numbers to try: 12A in the owner's village, or with the village's initial in another. */
export function numbersInstead(number, village, ownerVillage) {
  const [initial = ""] = /^\p{L}/u.exec(village) ?? [];
  const isElsewhere = initial !== "" && foldName(village) !== foldName(ownerVillage);
  return [
    ...(isElsewhere ? [initial.toUpperCase() + number].filter(fits) : []),
    ...numbersBeside(number),
  ];
}

export function numberClashText(owner, freeNumber) {
  const whose = [
    owner.headName || "a draft with no name",
    owner.village,
    owner.isToConfirm && "still to confirm",
  ]
    .filter(Boolean)
    .join(", ");
  const advice = freeNumber ? `${freeNumber} is free` : "Use another number";
  return `Number ${owner.householdNo} belongs to ${whose}. ${advice}`;
}

/** A number is one whatever its letter case. */
export const numberKeyOf = (number) => number.toLowerCase();

/** Sorts as text with every run of digits as a number: 4B2 before 4B10. Each run leads with its length. */
export const numberOrderOf = (number) =>
  numberKeyOf(number).replace(/0*(\d+)/g, (_run, digits) => twoDigits(digits.length) + digits);

/** Sorts a village's houses as someone would walk them. */
export const doorKeyOf = (habitation, number) => `${foldName(habitation)} ${numberOrderOf(number)}`;

/** The key of the number that a search such as "10" or "No. 10" asks for. */
export const numberSearchedFor = (search) =>
  numberKeyOf(toAsciiDigits(cleanText(search))).replace(/^(no[.\s]|#)\s*(?=\S)/, "");
