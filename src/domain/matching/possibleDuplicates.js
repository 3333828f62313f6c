import { compareBy, compareValues } from "../../utils/compare.js";
import { memoize } from "../../utils/memoize.js";
import { sumBy } from "../../utils/sum.js";
import { toAsciiDigits } from "../../utils/text.js";
import { foldName } from "../names.js";
import { areAlikeNames, canBeRelatives, nameDistance, readName } from "./alikeNames.js";
import { birthGroups, canBeOneBirth } from "./birthDates.js";
import { createCandidateFinder } from "./duplicateCandidates.js";

// Four records of one child give all six pairs; hundreds give a chain, not every combination.
const MOST_PAIRS_LED = 3;

const STEPS_BETWEEN_PAUSES = 250;

// A village has far fewer names than people.
const nameOf = memoize(readName);

function readRecord(child) {
  const name = nameOf(child.childName);
  const head = nameOf(child.headName ?? "");
  const door = foldName(toAsciiDigits(child.householdNo ?? "")).replace(/^0+/, "");
  const order = `${name.whole.outline} ${head.whole.outline} ${child.childId}`;
  const [mother, father] = [nameOf(child.motherName ?? ""), nameOf(child.fatherName ?? "")];
  return { child, name, head, mother, father, door, order };
}

const canBeOneHabitation = (a, b) => !a || !b || areAlikeNames(readName(a), readName(b));

// Every surveyor numbers houses from 1, so a number alone proves nothing.
const isOneHouseUnderTwoHeads = (a, b) =>
  a.door !== "" &&
  a.door === b.door &&
  canBeRelatives(a.head, b.head) &&
  canBeOneHabitation(a.child.habitation, b.child.habitation);

/** Both parents, where both records name them, say more than the head does. */
function canBeOneFamily(a, b) {
  const parents = ["mother", "father"]
    .filter((parent) => a[parent].words.length > 0 && b[parent].words.length > 0)
    .map((parent) => areAlikeNames(a[parent], b[parent]));
  if (parents.length === 2 && parents[0] === parents[1]) return parents[0];
  return areAlikeNames(a.head, b.head) || isOneHouseUnderTwoHeads(a, b);
}

const canBeOneChild = (a, b) =>
  a.child.householdId !== b.child.householdId &&
  canBeOneBirth(a.child.dob, b.child.dob) &&
  areAlikeNames(a.name, b.name) &&
  canBeOneFamily(a, b);

/** A child is at most one child of another household: the closest in name, and so not its twin. */
function* keepClosest(matches) {
  const taken = new Set();
  const pairsLed = new Map();
  const pairs = [];
  let done = 0;
  for (const { a, b } of matches.sort(
    (x, y) => x.distance - y.distance || compareValues(x.order, y.order),
  )) {
    if (++done % STEPS_BETWEEN_PAUSES === 0) yield 1;
    const seats = [`${a.childId} ${b.householdId}`, `${b.childId} ${a.householdId}`];
    if (seats.some((seat) => taken.has(seat))) continue;
    for (const seat of seats) taken.add(seat);
    pairsLed.set(a, (pairsLed.get(a) ?? 0) + 1);
    if (pairsLed.get(a) <= MOST_PAIRS_LED) pairs.push([a, b]);
  }
  return pairs;
}

/**
 * Among children who share a village and a gender, the pairs of records that are likely to be one
 * child. The smaller childId comes first, and the children's order has no effect. It yields the
 * share of its work that is done, so that a caller can pause, and returns the pairs.
 */
export function* findPossibleDuplicates(children) {
  const groups = birthGroups(children);
  const steps = 2 * sumBy(groups, ({ length }) => length);
  const matches = [];
  let done = 0;
  for (const group of groups) {
    const records = [];
    for (const child of group) {
      records.push(readRecord(child));
      if (++done % STEPS_BETWEEN_PAUSES === 0) yield done / steps;
    }
    const candidatesFor = createCandidateFinder(group.length);
    for (const b of records.sort((x, y) => compareValues(x.order, y.order))) {
      for (const a of candidatesFor(b)) {
        if (canBeOneChild(a, b))
          matches.push({
            a: a.child,
            b: b.child,
            distance: nameDistance(a.name, b.name),
            order: a.order + b.order,
          });
      }
      if (++done % STEPS_BETWEEN_PAUSES === 0) yield done / steps;
    }
  }
  return (yield* keepClosest(matches)).map((pair) =>
    pair.sort(compareBy(({ childId }) => childId)),
  );
}
