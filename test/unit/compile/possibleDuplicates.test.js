import { EVERY_ROW } from "../../../src/config/limits.js";
import { cancellingAt, day, newOfficer, row } from "./officer.js";

const puja = (id, cells) => row(id, { HouseholdID: `h-${id}`, ChildName: "Puja Mahato", ...cells });

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

test.each([
  [
    "a respelt name in a retyped village",
    { ChildName: "POOJA  MAHATO", Village: "dub ra", Block: "HURA" },
    1,
  ],
  ["a twin", { HouseholdID: "h-a", ChildName: "Pooja Mahato" }, 0],
  ["a namesake", { HeadName: "Sukumar Mahato", HouseholdNo: "31" }, 0],
  ["another block", { Block: "Para" }, 0],
  ["another village", { Village: "Rakhera" }, 0],
  ["another birth date", { DOB: "2015-03-05" }, 0],
  ["another gender", { Gender: "Male" }, 0],
])("%s", async (_, cells, pairs) => {
  await officer.receive([puja("a"), puja("b", cells)]);
  expect(await officer.possibleDuplicates.openCount()).toBe(pairs);
  expect(await officer.countedIds()).toEqual(["a", "b"]);
});

test("the search follows merged blocks and replaced answers", async () => {
  await officer.receive([puja("a"), puja("b", { Block: "Hoora" })]);
  expect(await officer.possibleDuplicates.openCount()).toBe(0);
  await officer.compile.mergeBlock(
    ...(await officer.compile.blocks()).map(({ blockKey }) => blockKey),
  );
  expect(await officer.possibleDuplicates.openCount()).toBe(1);
  await officer.receive([puja("a", { DOB: "2015-08-01", SurveyedAt: day(12) })]);
  expect(await officer.possibleDuplicates.openCount()).toBe(1);
  await officer.decisions.decideChange("replace");
  expect(await officer.possibleDuplicates.openCount()).toBe(0);
});

test("a cancelled search is started afresh", async () => {
  await officer.receive([puja("a"), puja("b")]);
  await expect(officer.possibleDuplicates.search(cancellingAt(2))).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(await officer.possibleDuplicates.openCount()).toBe(1);
});

describe("a pair", () => {
  let second;
  beforeEach(async () => {
    await officer.receive([puja("a")]);
    second = await officer.receive([puja("b")]);
  });

  test.each([
    ["a", ["b"]],
    [null, ["a", "b"]],
  ])("decided against %p is remembered, and can be taken back", async (droppedId, counted) => {
    const before = await officer.everythingShown();
    await officer.decisions.decidePair(["b", "a"], droppedId);
    await officer.receive([puja("a"), puja("b")]);
    expect([await officer.possibleDuplicates.openCount(), await officer.countedIds()]).toEqual([
      0,
      counted,
    ]);
    expect(await officer.possibleDuplicates.list(EVERY_ROW, true)).toMatchObject([
      { first: { ChildID: "a" }, second: { ChildID: "b" }, droppedId },
    ]);
    await officer.decisions.reopenPair(["a", "b"]);
    expect(await officer.everythingShown()).toMatchObject({
      counted: before.counted,
      pairs: before.pairs,
    });
  });

  test("counts its other record for as long as the kept one is left out", async () => {
    const kept = { kind: "household", id: "h-b" };
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.decisions.leaveOut(kept);
    expect(await officer.countedIds()).toEqual(["a"]);
    await officer.decisions.takeBack(kept);
    expect(await officer.countedIds()).toEqual(["b"]);
  });

  test("counts its other record when the kept one is undone", async () => {
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.imports.undo(second.seq);
    expect([
      await officer.countedIds(),
      await officer.possibleDuplicates.list(EVERY_ROW, true),
    ]).toEqual([["a"], []]);
  });

  test("with a third record never loses the child", async () => {
    await officer.receive([puja("c")]);
    for (const [dropped, kept] of ["ab", "bc", "ca"])
      await officer.decisions.decidePair([dropped, kept], dropped);
    expect(await officer.countedIds()).toEqual(["a"]);
  });
});
