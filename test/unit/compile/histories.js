import { EVERY_ROW } from "../../../src/config/limits.js";
import { day, DRAFT, DROPOUT, row } from "./officer.js";

const HOUSEHOLDS = ["h1", "h2", "h3"];
const NAMES = ["Puja Mahato", "Sunita Mahato", "Kalpana Mahato"];
const TIMES = [DRAFT, day(10, "10:15:00"), day(10), day(12), day(14)];
const ANSWERS = [{}, {}, {}, DROPOUT, { CWSN: "Yes" }, { Block: "Hoora" }, { Block: "HURA" }];

function someVisit(random) {
  const [home, SurveyedAt] = [random.pick(HOUSEHOLDS), random.pick(TIMES)];
  return NAMES.filter(() => random.chance(65)).map((ChildName) =>
    row(`${home}-${ChildName[0].toLowerCase()}`, {
      HouseholdID: random.chance(8) ? random.pick(HOUSEHOLDS) : home,
      ChildName,
      SurveyedAt,
      ...random.pick(ANSWERS),
      ...(random.chance(5) && { Status: "Absent" }),
    }),
  );
}

/** Files about so few children that they overlap, repeat and contradict each other. */
export function tangledFiles(random, count) {
  const visits = Array.from({ length: count + 1 }, () => someVisit(random));
  return Array.from({ length: count }, (_, at) => ({
    name: `file-${at}.csv`,
    rows: Array.from({ length: random.between(1, 3) }, () => random.pick(visits)).flat(),
  }));
}

/** Takes one of the decisions that the screens would now offer. */
export async function decideSomething(random, { decisions, compile, possibleDuplicates, counted }) {
  await possibleDuplicates.search();
  const oneOrAll = ({ seq }) => random.pick([seq, null]);
  const idsOf = ({ first, second }) => [first.ChildID, second.ChildID];
  const blocks = await compile.blocks();
  const offers = [
    [
      await decisions.changes(EVERY_ROW),
      (change) => decisions.decideChange(random.pick(["keep", "replace"]), oneOrAll(change)),
    ],
    [
      await decisions.gone(EVERY_ROW),
      (child) => decisions.decideGone(random.pick(["keep", "leave_out"]), oneOrAll(child)),
    ],
    [
      await counted(),
      ({ ChildID, HouseholdID }) =>
        decisions.leaveOut(
          random.chance(70)
            ? { kind: "child", id: ChildID }
            : { kind: "household", id: HouseholdID },
        ),
    ],
    [await decisions.leftOut(EVERY_ROW), decisions.takeBack],
    [
      await possibleDuplicates.list(EVERY_ROW),
      (pair) => decisions.decidePair(idsOf(pair), random.pick([...idsOf(pair), null])),
    ],
    [await possibleDuplicates.list(EVERY_ROW, true), (pair) => decisions.reopenPair(idsOf(pair))],
    [blocks.slice(1), ({ blockKey }) => compile.mergeBlock(blockKey, blocks[0].blockKey)],
  ].filter(([subjects]) => subjects.length > 0);
  if (offers.length === 0) return;
  const [subjects, decide] = random.pick(offers);
  await decide(random.pick(subjects));
}
