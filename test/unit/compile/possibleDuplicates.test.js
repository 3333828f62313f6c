import { EVERY_ROW } from "../../../src/config/limits.js";
import { cancellingAt, day, DROPOUT, newOfficer, row } from "./officer.js";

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
  ["a year wrong by one", { DOB: "2014-03-04" }, 1],
  ["a year wrong by two", { DOB: "2013-03-04", Age: "13" }, 0],
  ["an age given for the date", { DOB: "2015-01-01" }, 1],
  ["an alike village", { Village: "Dubrah" }, 1],
  ["another gender", { Gender: "Male" }, 0],
])("%s", async (_, cells, pairs) => {
  await officer.receive([puja("a"), puja("b", cells)]);
  expect(await officer.possibleDuplicates.openCount()).toBe(pairs);
  expect(await officer.countedIds()).toEqual(["a", "b"]);
});

test("the search follows merged blocks and replaced answers", async () => {
  await officer.receive([puja("a"), puja("b", { Block: "Hoora" })]);
  expect(await officer.possibleDuplicates.openCount()).toBe(0);
  await officer.places.merge(...(await officer.compile.blocks()));
  expect(await officer.possibleDuplicates.openCount()).toBe(1);
  await officer.receive([puja("a", { DOB: "2015-08-01", SurveyedAt: day(12) })]);
  expect(await officer.possibleDuplicates.openCount()).toBe(1);
  await officer.decisions.acceptAll();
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
    expect(await officer.decisions.list(EVERY_ROW)).toMatchObject([
      { kind: droppedId ? "same_child" : "different_children" },
    ]);
    await officer.takeBackLast();
    expect(await officer.everythingShown()).toMatchObject({
      counted: before.counted,
      pairs: before.pairs,
    });
  });

  test("goes whole when its counted record is left out", async () => {
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.decisions.leaveOut({ kind: "child", id: "b" });
    expect(await officer.countedIds()).toEqual([]);
    await officer.takeBackLast();
    expect(await officer.countedIds()).toEqual(["b"]);
  });

  test("counts its other record when the kept one is undone", async () => {
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.imports.undo(second.seq);
    expect([await officer.countedIds(), await officer.decisions.list(EVERY_ROW)]).toEqual([
      ["a"],
      [],
    ]);
  });

  test("counts its other record when a sender removes the kept one", async () => {
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.receive([row("c", { HouseholdID: "h-b", SurveyedAt: day(12) })]);
    await officer.decisions.acceptAll();
    expect(await officer.countedIds()).toEqual(["a", "c"]);
  });

  test("shows a change of its dropped record with the child who is counted", async () => {
    await officer.decisions.decidePair(["a", "b"], "a");
    await officer.receive([puja("a", { ...DROPOUT, SurveyedAt: day(12) })]);
    expect(await officer.questions("changed")).toMatchObject([{ keptInstead: { ChildID: "b" } }]);
    expect(await officer.decisions.droppedFor("b")).toMatchObject([{ ChildID: "a", hasChange: 1 }]);
  });

  test("with a third record never loses the child", async () => {
    await officer.receive([puja("c")]);
    for (const [dropped, kept] of ["ab", "bc", "ca"])
      await officer.decisions.decidePair([dropped, kept], dropped);
    expect(await officer.countedIds()).toEqual(["a"]);
  });
});
