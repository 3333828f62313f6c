import { EVERY_ROW } from "../../../src/config/limits.js";
import { day, DRAFT, DROPOUT, row, sentBy } from "./officer.js";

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
    name: `${at} ${random.chance(70) ? sentBy(random.pick(["CWVGNM", "QQQQQQ"]), random.between(14, 17)) : "renamed.csv"}`,
    rows: Array.from({ length: random.between(1, 3) }, () => random.pick(visits)).flat(),
  }));
}

/** Takes one of the decisions that the screens would now offer. */
export async function decideSomething(random, officer) {
  const { decisions, compile, places, possibleDuplicates } = officer;
  await possibleDuplicates.search();
  const idsOf = ({ first, second }) => [first.ChildID, second.ChildID];
  const answering = async (kind) => [
    await officer.questions(kind),
    (question) =>
      decisions[random.pick(["accept", "decline"])]({
        kind,
        childId: random.pick([question.row.ChildID, null]),
      }),
  ];
  const blocks = await compile.blocks();
  const offers = [
    ...(await Promise.all(["changed", "removed", "missing"].map(answering))),
    [
      await officer.counted(),
      ({ ChildID, HouseholdID }) =>
        decisions.leaveOut(
          random.chance(70)
            ? { kind: "child", id: ChildID }
            : { kind: "household", id: HouseholdID },
        ),
    ],
    [await decisions.list(EVERY_ROW), (decision) => decisions.takeBack(decision)],
    [
      await possibleDuplicates.list(EVERY_ROW),
      (pair) => decisions.decidePair(idsOf(pair), random.pick([...idsOf(pair), null])),
    ],
    [blocks.slice(1), (block) => places.merge(block, blocks[0])],
  ].filter(([subjects]) => subjects.length > 0);
  if (offers.length === 0) return;
  const [subjects, decide] = random.pick(offers);
  await decide(random.pick(subjects));
}
