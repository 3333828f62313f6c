import { HABITATIONS } from "../../../../dev/sample/names.js";
import { createRandom } from "../../../../dev/sample/random.js";
import { findPossibleDuplicates } from "../../../../src/domain/matching/possibleDuplicates.js";

function withSlip(random, word) {
  if (!/^[a-z]{4,}$/i.test(word)) return word;
  const at = random.between(1, word.length - 2);
  const [letter, next] = word.slice(at);
  const anyLetter = random.pick("abcdefghijklmnopqrstuvwxyz");
  const typed = random.pick([next, letter + anyLetter + next, anyLetter + next, next + letter]);
  return word.slice(0, at) + typed + word.slice(at + 2);
}

function write(random, given, family, title) {
  const first = random.chance(4) ? withSlip(random, given[0]) : random.pick(given);
  const last = random.chance(15) ? random.pick(["", title]) : random.pick(family);
  const words = random.chance(5) ? [last, first] : [first, last];
  const name = words.join(random.pick([" ", " ", "  "]));
  return random.pick([name, name, name.toUpperCase(), name.toLowerCase()]);
}

/** One surveyor's records of a house. Records of one child have the same `person`. */
function visit(random, house, title) {
  const household = {
    householdId: random.uuid(),
    headName: write(random, house.head, house.family, ""),
    householdNo: String(random.between(1, 200)),
    habitation: house.habitation,
  };
  return house.children.map((given, index) => ({
    ...household,
    childId: random.uuid(),
    dob: "2015-03-04",
    childName: write(random, given, house.family, title),
    person: `${house.id}/${index}`,
  }));
}

/** Each group is a house visited twice, often with twins, and namesakes with the same family name. */
export function plantGroups(region, seed, count) {
  const random = createRandom(seed);
  const newHouse = (head) => ({ id: random.uuid(), head, habitation: random.pick(HABITATIONS) });
  return Array.from({ length: count }, () => {
    const shared = {
      family: random.pick(region.families),
      children: random.chance(30) ? random.pick(region.twins) : [random.pick(region.children)],
    };
    const house = newHouse(random.pick(region.heads));
    const other = newHouse(random.pick(region.heads.filter((head) => head !== house.head)));
    return [house, other, house].flatMap((one) =>
      visit(random, { ...one, ...shared }, region.title),
    );
  });
}

export function pairsAmong(children) {
  const steps = findPossibleDuplicates(children);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** True and false pairs found, for every 100 repeats planted. */
export function score(groups) {
  const children = groups.flat();
  const planted = children.length - new Set(children.map((child) => child.person)).size;
  const pairs = groups.flatMap(pairsAmong);
  const found = pairs.filter(([a, b]) => a.person === b.person).length;
  return { found: (100 * found) / planted, wrong: (100 * (pairs.length - found)) / planted };
}
