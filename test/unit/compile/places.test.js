import { TEST_LOGINS } from "../../../dev/logins.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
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
const merge = (from, into) =>
  officer.places.merge({ district: "Purulia", block: from }, { district: "Purulia", block: into });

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

  expect(await officer.decisions.list(EVERY_ROW)).toMatchObject([
    { from: { block: "Hoora" }, into: { block: "Hura" } },
  ]);
  await officer.takeBackLast();
  expect(await table()).toEqual(["Hoora 2", "Hura 1", "Para 1"]);
});

test("merges chain, and never form a ring", async () => {
  await officer.receive(inBlocks("Hura", "Hoora", "Hurra"));
  await merge("Hurra", "Hoora");
  await merge("Hoora", "Hura");
  expect(await table()).toEqual(["Hura 3"]);
  await merge("Hura", "Hurra");
  expect(await table()).toEqual(["Hurra 3"]);
});

test("a merge outlives an undo", async () => {
  const { seq } = await officer.receive(inBlocks("Hura"));
  await officer.receive(inBlocks("Hoora"));
  await merge("Hoora", "Hura");
  await officer.imports.undo(seq);
  expect(await table()).toEqual(["Hura 1"]);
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
  const most = { households: 2, children: 3, lastSurveyedOn: "2026-12-20" };
  const draft = { households: 1, children: 1, lastSurveyedOn: "" };
  expect(await officer.reporters.bySurveyor()).toMatchObject([
    { name: "Anima Roy", tag: "CWVGNM", ...most },
    { name: "Anima Roy", tag: "QQQQQQ", ...draft },
  ]);
  expect(await officer.reporters.byVillage()).toMatchObject([
    { name: "Dubra", block: "Hura", blockKey: await keyOf("Hura"), ...most },
    { name: "Dubra", block: "Para", ...draft },
  ]);
});

test("who has reported keeps a surveyor whose children were all duplicates", async () => {
  await officer.receive([row("a")]);
  await officer.receive([
    row("a", { SurveyorName: "Bela", DeviceTag: "QQQQQQ", SurveyedAt: day(9) }),
  ]);
  expect(await officer.reporters.bySurveyor()).toMatchObject([
    { name: "Anima Roy", children: 1 },
    { name: "Bela", children: 0 },
  ]);
});

test("alike villages are offered for merging in any script, but never two that differ in a number", async () => {
  const names = [
    "Ladhurka",
    "Ladhurka",
    "Ladurka",
    "লধুড়কা",
    "Ward 1",
    "Ward 2",
    "Ward No. 4",
    "ward no-4",
    "Dubra",
  ];
  await officer.receive(
    names.map((Village, at) => row(`c${at}`, { Village, HouseholdID: `h${at}` })),
  );
  const { villages, likely } = await officer.places.list();
  expect(villages).toHaveLength(7);
  const offered = likely.filter(({ into }) => into.village === "Ladhurka");
  expect(offered.map(({ from }) => from.village).sort()).toEqual([
    "Ladurka",
    "লধুড়কা".normalize("NFC"),
  ]);
  expect(likely.filter(({ from }) => /ward|dubra/i.test(from.village))).toEqual([]);

  for (const { from, into } of offered) await officer.places.merge(from, into);
  expect(
    (await officer.combined()).rows.filter(({ Village }) => Village === "Ladhurka"),
  ).toHaveLength(4);
});

test("a block can be merged into the officer's own, though no row has that", async () => {
  officer = await newOfficer({ area: TEST_LOGINS.surveyor.area });
  await officer.receive(inBlocks("Hura Block"));
  const [{ from, into }] = (await officer.places.list()).likely;
  await officer.places.merge(from, into);
  expect(await officer.compile.blocks()).toMatchObject([{ block: "Hura", isOutsideArea: false }]);
});
