import { csvOf } from "../../../dev/sample/rows.js";
import { day, DRAFT, newOfficer, row, sentBy } from "./officer.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

const visit = (SurveyedAt, ids) => [...ids].map((id) => row(id, { SurveyedAt }));
const send = (date, ids, tag = "CWVGNM") =>
  officer.receive(visit(day(date), ids), sentBy(tag, date));
const asked = () => officer.asked("removed");
const FROM_THE_FUTURE = "survey_HURA_CWVGNM_20270301_1800.csv";

test.each([
  [
    "a later file has the household without a child",
    [
      [10, "ab"],
      [12, "a"],
    ],
    ["b"],
  ],
  [
    "the later file arrives first",
    [
      [12, "a"],
      [10, "ab"],
    ],
    ["b"],
  ],
  [
    "the later file has only a new child",
    [
      [10, "ab"],
      [12, "c"],
    ],
    ["a", "b"],
  ],
  [
    "a later file has the child again",
    [
      [10, "ab"],
      [12, "a"],
      [14, "ab"],
    ],
    [],
  ],
  [
    "an earlier file lacks a child",
    [
      [12, "ab"],
      [10, "a"],
    ],
    [],
  ],
  [
    "another sender later adds a child",
    [
      [10, "a"],
      [12, "ab", "QQQQQQ"],
    ],
    [],
  ],
])("when %s", async (_, files, removed) => {
  for (const file of files) await send(...file);
  expect(await asked()).toEqual(removed);
});

test("a file that is cut short removes nobody, and stops mattering when a whole one comes", async () => {
  await send(10, "ab");
  const [cut] = await officer.pick([
    { name: sentBy("CWVGNM", 12), content: `${csvOf(visit(day(12), "a"))}x,y,Pur` },
  ]);
  expect([cut.isStillCutShort, await asked()]).toEqual([true, []]);
  expect(await officer.reporters.withProblems()).toMatchObject([{ problem: { kind: "cutShort" } }]);

  await send(13, "ab");
  expect(await officer.reporters.withProblems()).toEqual([]);
});

test("a file with a wrong clock removes nobody, and says so", async () => {
  await send(10, "ab");
  expect(await officer.receive(visit(day(12), "a"), FROM_THE_FUTURE)).toMatchObject({
    hasWrongClock: true,
    removed: 0,
  });

  officer.device.clock.set("2027-03-05T10:00:00+05:30");
  expect(await officer.receive(visit(day(12), "a"), FROM_THE_FUTURE)).toMatchObject({
    hasWrongClock: true,
    removed: 0,
  });
});

test.each([
  [
    "another sender still has the child",
    async () => [await send(10, "ab"), await send(11, "ab", "QQQQQQ"), await send(12, "a")],
    "disputed",
  ],
  [
    "only a wrongly dated file had the child",
    async () => [await send(10, "a"), await officer.receive(visit(day(12), "ab"), FROM_THE_FUTURE)],
    "undated",
  ],
  [
    "only a renamed file of drafts had the child",
    async () => [await send(10, "a"), await officer.receive(visit(DRAFT, "ab"), "mine.csv")],
    "undated",
  ],
])("Accept all leaves a removal open when %s", async (_, receive, doubt) => {
  await receive();
  await officer.decisions.acceptAll();
  expect(await officer.questions("removed")).toMatchObject([{ doubt, row: { ChildID: "b" } }]);
  expect(await officer.countedIds()).toEqual(["a", "b"]);
});

test("a missing household is asked about by sender, and Accept all leaves it", async () => {
  const home = (id, date) => row(id, { HouseholdID: `h-${id}`, SurveyedAt: day(date) });
  await officer.receive([home("a", 1), home("b", 2), home("c", 3)], sentBy("CWVGNM", 5));
  await officer.receive([home("a", 1), home("c", 3)], sentBy("CWVGNM", 9));
  expect(await officer.decisions.acceptAll()).toBe(0);

  const [{ name, count, files }] = await officer.decisions.missingBySender();
  expect([name, count]).toEqual(["Anima Roy", 1]);
  await officer.decisions.accept({ kind: "missing", files });
  expect(await officer.countedIds()).toEqual(["a", "c"]);
});

describe("with two children removed", () => {
  let laterFile;
  beforeEach(async () => {
    await send(10, "abc");
    laterFile = await send(12, "a");
  });

  test("each answer is remembered when the same files come again", async () => {
    await officer.decisions.accept({ kind: "removed", childId: "b" });
    await officer.decisions.decline({ kind: "removed" });
    for (const file of [
      [10, "abc"],
      [12, "a"],
      [14, "a"],
    ]) {
      await send(...file);
      expect([await asked(), await officer.asked("changed"), await officer.countedIds()]).toEqual([
        [],
        [],
        ["a", "c"],
      ]);
    }
  });

  test("one who is sent again comes back as a change, until that file is undone", async () => {
    await officer.decisions.acceptAll();
    const { seq } = await send(14, "ab");
    expect([await officer.asked("changed"), await officer.countedIds()]).toEqual([["b"], ["a"]]);
    await officer.decisions.acceptAll();
    expect(await officer.countedIds()).toEqual(["a", "b"]);

    await officer.imports.undo(seq);
    expect([await asked(), await officer.countedIds()]).toEqual([[], ["a"]]);
  });

  test("undoing the later file ends the decisions that it led to", async () => {
    await officer.decisions.acceptAll();
    await officer.imports.undo(laterFile.seq);
    expect(await officer.countedIds()).toEqual(["a", "b", "c"]);
    await send(12, "a");
    expect(await asked()).toEqual(["b", "c"]);
  });
});
