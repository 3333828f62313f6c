import { TEST_LOGINS } from "../../../dev/logins.js";
import { day, DRAFT, newOfficer, row } from "./officer.js";

const inBlocks = (...names) =>
  names.map((Block, at) => row(`${Block}${at}`, { Block, HouseholdID: `${Block}${at}` }));

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

const table = async () =>
  (await officer.compile.blocks()).map(({ block, children }) => `${block} ${children}`);
const keyOf = async (name) =>
  (await officer.compile.blocks()).find(({ block }) => block === name).blockKey;
const merge = async (name, into) =>
  officer.compile.mergeBlock(await keyOf(name), await keyOf(into));

test("names that differ only in case or spacing are one block, spelt as most rows spell it", async () => {
  await officer.receive(
    inBlocks("MANBAZAR I", "Manbazar I", "manbazar  i", "Manbazar I", "Manbazar II"),
  );
  expect(await table()).toEqual(["Manbazar I 4", "Manbazar II 1"]);
});

test("a misspelt block counts and exports as the right one, until that is taken back", async () => {
  await officer.receive(inBlocks("Hura", "Hoora", "Hoora", "Para"));
  await merge("Hoora", "Hura");
  expect(await table()).toEqual(["Hura 3", "Para 1"]);
  const { rows } = await officer.combined({ blockKey: await keyOf("Hura") });
  expect(rows.map(({ Block }) => Block)).toEqual(["Hura", "Hura", "Hura"]);

  const merges = await officer.compile.merges();
  expect(merges).toMatchObject([{ block: "Hoora", countsAs: "Hura" }]);
  await officer.compile.unmergeBlock(merges[0].ownKey);
  expect(await table()).toEqual(["Hoora 2", "Hura 1", "Para 1"]);
});

test("merges chain, and never form a ring", async () => {
  await officer.receive(inBlocks("Hura", "Hoora", "Hurra"));
  const first = await keyOf("Hurra");
  await merge("Hurra", "Hoora");
  await merge("Hoora", "Hura");
  await officer.compile.mergeBlock(await keyOf("Hura"), first);
  expect(await table()).toEqual(["Hura 3"]);
});

test("a merge ends when one of its blocks is undone", async () => {
  const { seq } = await officer.receive(inBlocks("Hura"));
  await officer.receive(inBlocks("Hoora"));
  await merge("Hoora", "Hura");
  await officer.imports.undo(seq);
  await officer.receive(inBlocks("Hura"));
  expect(await table()).toEqual(["Hoora 1", "Hura 1"]);
});

test.each([
  ["district", TEST_LOGINS.officer.area, [true, false, false]],
  ["block", TEST_LOGINS.surveyor.area, [true, false, true]],
])("rows from outside an officer's %s are counted and pointed out", async (_, area, outside) => {
  officer = await newOfficer({ area });
  await officer.receive([row("far", { District: "Bankura" }), ...inBlocks("HURA", "Para")]);
  expect(await table()).toEqual(["Hura 1", "HURA 1", "Para 1"]);
  expect((await officer.compile.blocks()).map(({ isOutsideArea }) => isOutsideArea)).toEqual(
    outside,
  );
});

test("who has reported counts each surveyor's and village's households and children", async () => {
  await officer.receive([
    row("a"),
    row("b"),
    row("c", { HouseholdID: "h2", Village: "dubra", SurveyedAt: day(14, "01:00:05") }),
    row("d", { HouseholdID: "h3", Block: "Para", DeviceTag: "QQQQQQ", SurveyedAt: DRAFT }),
    row("e", { HouseholdID: "h4", SurveyedAt: day(20) }),
  ]);
  await officer.decisions.leaveOut({ kind: "child", id: "e" });
  const most = { households: 2, children: 3, lastSurveyedOn: "2026-12-14" };
  const draft = { households: 1, children: 1, lastSurveyedOn: "" };
  expect(await officer.compile.reporters("surveyor")).toMatchObject([
    { name: "Anima Roy", within: "CWVGNM", ...most },
    { name: "Anima Roy", within: "QQQQQQ", ...draft },
  ]);
  expect(await officer.compile.reporters("village")).toMatchObject([
    { name: "Dubra", shownWithin: "Hura", within: await keyOf("Hura"), ...most },
    { name: "Dubra", shownWithin: "Para", ...draft },
  ]);
});
