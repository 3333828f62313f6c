import { EVERY_ROW } from "../../../src/config/limits.js";
import { day, DRAFT, newOfficer, row } from "./officer.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

const visit = (SurveyedAt, ids) => [...ids].map((id) => row(id, { SurveyedAt }));
const asked = async () => (await officer.decisions.gone(EVERY_ROW)).map(({ ChildID }) => ChildID);

test("a child that a later visit lacks is asked about, and counts until then", async () => {
  await officer.receive(visit(day(10), "ab"));
  await officer.receive(visit(day(12), "a"));
  expect(await officer.decisions.gone(EVERY_ROW)).toMatchObject([
    { ChildID: "b", revisitedAt: day(12) },
  ]);
  expect(await officer.countedIds()).toEqual(["a", "b"]);
});

test.each([
  ["the later visit arrives first", [visit(day(12), "a"), visit(day(10), "ab")], ["b"]],
  ["the later visit has only a new child", [visit(day(10), "ab"), visit(day(12), "c")], ["a", "b"]],
  ["a draft is completed without a child", [visit(DRAFT, "ab"), visit(day(12), "a")], ["b"]],
  [
    "an old draft arrives last",
    [visit(day(10), "ab"), visit(day(12), "a"), visit(DRAFT, "ab")],
    ["b"],
  ],
  ["one visit is split over two files", [visit(day(10), "a"), visit(day(10), "b")], []],
  ["an earlier visit lacks a child", [visit(day(12), "ab"), visit(day(10), "a")], []],
  ["a draft lacks a child", [visit(day(10), "ab"), visit(DRAFT, "a")], []],
  ["a draft adds a child", [visit(day(10), "a"), visit(DRAFT, "ab")], []],
  [
    "a spreadsheet dropped the seconds",
    [visit(day(10, "10:15:00"), "ab"), visit(day(10), "a")],
    [],
  ],
  ["a combined file holds two times", [[...visit(day(10), "a"), ...visit(day(12), "b")]], []],
])("when %s", async (_, files, gone) => {
  for (const rows of files) await officer.receive(rows);
  expect(await asked()).toEqual(gone);
});

describe.each([day(10), DRAFT])("after a first visit at %p", (firstTime) => {
  const [first, later] = [visit(firstTime, "abc"), visit(day(12), "a")];
  let laterFile;
  beforeEach(async () => {
    await officer.receive(first);
    laterFile = await officer.receive(later);
  });

  test("each verdict is remembered when the same files come again", async () => {
    const [{ seq }] = await officer.decisions.gone(EVERY_ROW);
    await officer.decisions.decideGone("leave_out", seq);
    expect(await asked()).toEqual(["c"]);
    await officer.decisions.decideGone("keep");
    for (const rows of [first, later]) {
      await officer.receive(rows);
      expect([await asked(), await officer.countedIds()]).toEqual([[], ["a", "c"]]);
    }
  });

  test("a child taken back counts, and is not asked about again", async () => {
    await officer.decisions.decideGone("leave_out");
    const leftOut = await officer.decisions.leftOut(EVERY_ROW);
    await officer.decisions.takeBack(leftOut.find(({ id }) => id === "b"));
    expect([await asked(), await officer.countedIds()]).toEqual([[], ["a", "b"]]);
  });

  test("a child who is back counts again, until that file is undone", async () => {
    await officer.decisions.decideGone("leave_out");
    const { seq } = await officer.receive(visit(day(14), "ab"));
    expect(await officer.compile.overview()).toMatchObject({ leftOut: 1, totals: { children: 2 } });
    await officer.imports.undo(seq);
    expect([await asked(), await officer.countedIds()]).toEqual([[], ["a"]]);
  });

  test("undoing the later file ends the verdicts that it led to", async () => {
    await officer.decisions.decideGone("leave_out");
    await officer.imports.undo(laterFile.seq);
    expect(await officer.countedIds()).toEqual(["a", "b", "c"]);
    await officer.receive(later);
    expect(await asked()).toEqual(["b", "c"]);
  });
});
