import { memoize } from "../../utils/memoize.js";
import { toAsciiDigits } from "../../utils/text.js";
import { foldName } from "../names.js";
import { areAlikeNames, canBeRelatives, nameDistance, readName } from "./alikeNames.js";
import { duplicateCandidates } from "./duplicateCandidates.js";

// Four records of one child give all six pairs; hundreds give a chain, not every combination.
const MOST_PAIRS_LED = 3;

const compareText = (a, b) => Number(a > b) - Number(a < b);

// A village has far fewer names than people.
const nameOf = memoize(readName);

function readRecord(child) {
  const name = nameOf(child.childName);
  const head = nameOf(child.headName ?? "");
  const door = foldName(toAsciiDigits(child.householdNo ?? "")).replace(/^0+/, "");
  const order = `${name.whole.outline} ${head.whole.outline} ${child.childId}`;
  return { child, name, head, door, order };
}

const canBeOneHabitation = (a, b) => !a || !b || areAlikeNames(readName(a), readName(b));

// Every surveyor numbers houses from 1, so a number alone proves nothing.
const isOneHouseUnderTwoHeads = (a, b) =>
  a.door !== "" &&
  a.door === b.door &&
  canBeRelatives(a.head, b.head) &&
  canBeOneHabitation(a.child.habitation, b.child.habitation);

const canBeOneChild = ([a, b]) =>
  a.child.householdId !== b.child.householdId &&
  areAlikeNames(a.name, b.name) &&
  (areAlikeNames(a.head, b.head) || isOneHouseUnderTwoHeads(a, b));

/** A child is at most one child of another household: the closest in name, and so not its twin. */
function keepClosest(matches) {
  const taken = new Set();
  const pairsLed = new Map();
  const pairs = [];
  for (const { a, b } of matches.sort((x, y) => x.distance - y.distance || x.index - y.index)) {
    const seats = [`${a.childId} ${b.householdId}`, `${b.childId} ${a.householdId}`];
    if (seats.some((seat) => taken.has(seat))) continue;
    for (const seat of seats) taken.add(seat);
    pairsLed.set(a, (pairsLed.get(a) ?? 0) + 1);
    if (pairsLed.get(a) <= MOST_PAIRS_LED) pairs.push([a, b]);
  }
  return pairs;
}

/**
 * Among children who share block, village, birth date and gender, the pairs of records that are
 * likely to be one child. The smaller childId comes first, and the children's order has no effect.
 */
export function findPossibleDuplicates(children) {
  const records = children.map(readRecord).sort((a, b) => compareText(a.order, b.order));
  const matches = duplicateCandidates(records)
    .filter(canBeOneChild)
    .map(([a, b], index) => ({
      a: a.child,
      b: b.child,
      distance: nameDistance(a.name, b.name),
      index,
    }));
  return keepClosest(matches).map((pair) => pair.sort((a, b) => compareText(a.childId, b.childId)));
}
