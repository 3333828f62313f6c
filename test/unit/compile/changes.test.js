import { EVERY_ROW } from "../../../src/config/limits.js";
import { cancellingAt, day, DRAFT, DROPOUT, newOfficer, row } from "./officer.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

const inClass = (Class, SurveyedAt) => [row("a", { Class, SurveyedAt })];
const offered = async () =>
  (await officer.decisions.changes(EVERY_ROW)).map((change) => change.offered.Class);
const held = async () => (await officer.counted()).map(({ Class }) => Class);

async function decideFirst(verdict) {
  const [{ seq }] = await officer.decisions.changes(EVERY_ROW);
  await officer.decisions.decideChange(verdict, seq);
}

test("other answers are kept aside beside the held ones, and change no total", async () => {
  await officer.receive([row("a")]);
  const result = await officer.receive([row("a", { ...DROPOUT, SurveyedAt: day(12) })], "new.csv");
  expect(result).toMatchObject({ accepted: 0, duplicates: 1, changed: 1 });
  expect(await officer.totals()).toMatchObject({ enrolled: 1, dropout: 0 });
  expect(await officer.decisions.changes(EVERY_ROW)).toMatchObject([
    { fileName: "new.csv", held: { Status: "Enrolled" }, offered: { Status: "Dropout" } },
  ]);
});

test.each([
  ["other answers at the same time", {}, DROPOUT, 1],
  [
    "other answers whose seconds were dropped",
    {},
    { ...DROPOUT, SurveyedAt: day(10, "10:15:00") },
    1,
  ],
  ["other answers from a draft", {}, { ...DROPOUT, SurveyedAt: DRAFT }, 1],
  ["the completion of a draft", { SurveyedAt: DRAFT }, {}, 1],
  ["another household", {}, { HouseholdID: "h2" }, 1],
  ["other answers from earlier", {}, { ...DROPOUT, SurveyedAt: day(9) }, 0],
  [
    "other answers from earlier, in another zone",
    {},
    { ...DROPOUT, SurveyedAt: "2026-12-10T11:00:01+08:00" },
    0,
  ],
  ["only a later time", {}, { SurveyedAt: day(12) }, 0],
  ["only another surveyor and device", {}, { SurveyorName: "Bela", DeviceTag: "QQQQQQ" }, 0],
  ["only lost leading zeros", { HouseholdNo: "007" }, {}, 0],
  ["only the block's case", {}, { Block: "HURA" }, 0],
  ["the same answers from a draft", {}, { SurveyedAt: DRAFT }, 0],
])("%s", async (_, first, second, changed) => {
  await officer.receive([row("a", first)]);
  expect(await officer.receive([row("a", second)])).toMatchObject({ duplicates: 1, changed });
  expect(await officer.compile.overview()).toMatchObject({
    changed,
    gone: 0,
    totals: { children: 1, enrolled: 1 },
  });
});

describe("with class 6 held and class 7 offered", () => {
  beforeEach(async () => {
    await officer.receive(inClass("6", day(10)));
    await officer.receive(inClass("7", day(12)));
  });

  test.each([
    ["keep", "6"],
    ["replace", "7"],
  ])("%s is remembered when either version comes again", async (verdict, stands) => {
    await decideFirst(verdict);
    const again = [
      ["6", day(10)],
      ["7", day(12)],
      ["7", day(14)],
      ["6", DRAFT],
      ["7", DRAFT],
    ];
    for (const version of again)
      expect((await officer.receive(inClass(...version))).changed).toBe(0);
    expect([await held(), await offered()]).toEqual([[stands], []]);
  });

  test("of changes with one time the last new one is asked, not the last repeated", async () => {
    await officer.receive(["5", "4", "5"].flatMap((Class) => inClass(Class, day(12))));
    expect(await offered()).toEqual(["4"]);
  });

  test("a second tap on a decided change does nothing", async () => {
    const [{ seq }] = await officer.decisions.changes(EVERY_ROW);
    await officer.decisions.decideChange("keep", seq);
    await officer.decisions.decideChange("replace", seq);
    expect(await held()).toEqual(["6"]);
  });

  test("the newest change is asked first, and the next only if that is turned down", async () => {
    await officer.receive(inClass("5", day(11)));
    await officer.receive(inClass("4", day(13)));
    expect(await offered()).toEqual(["4"]);
    await decideFirst("keep");
    expect(await offered()).toEqual(["7"]);
    await decideFirst("replace");
    expect(await offered()).toEqual([]);
  });

  test.each([
    ["keep", "6"],
    ["replace", "7"],
  ])("%s for all leaves no version open", async (verdict, stands) => {
    await officer.receive(inClass("5", day(11)));
    await officer.receive(inClass("4", DRAFT));
    await officer.decisions.decideChange(verdict);
    expect([await held(), await offered()]).toEqual([[stands], []]);
  });

  test("a later return to the first answers is never turned down unseen", async () => {
    await officer.receive(inClass("6", day(14)));
    await officer.decisions.decideChange("replace");
    expect(await offered()).toEqual(["6"]);
    await officer.decisions.decideChange("replace");
    expect([await held(), await offered()]).toEqual([["6"], []]);
  });

  test("choosing a draft wakes no outdated version, and hides no later one", async () => {
    await decideFirst("replace");
    await officer.receive(inClass("5", day(9)));
    await officer.receive(inClass("4", DRAFT));
    await decideFirst("replace");
    expect([await held(), await offered()]).toEqual([["4"], []]);
    await officer.receive(inClass("7", day(15)));
    expect(await offered()).toEqual(["7"]);
  });

  test("a cancelled verdict for all decides nothing", async () => {
    await expect(
      officer.decisions.decideChange("replace", null, cancellingAt(1)),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect([await held(), await offered()]).toEqual([["6"], ["7"]]);
  });
});

test("one verdict leaves other children's changes open, and the rest are decided across pages", async () => {
  const file = (cells) =>
    Array.from({ length: 2600 }, (_, at) => row(`c${at}`, { HouseholdID: `h${at}`, ...cells }));
  await officer.receive(file());
  const { seq } = await officer.receive(file({ ...DROPOUT, SurveyedAt: day(12) }));
  await decideFirst("keep");
  expect(await officer.decisions.openCounts()).toEqual({ changed: 2599, gone: 0 });
  await officer.decisions.decideChange("replace");
  expect(await officer.totals()).toMatchObject({ enrolled: 1, dropout: 2599 });
  await officer.imports.undo(seq);
  expect(await officer.totals()).toMatchObject({ enrolled: 2600, dropout: 0 });
});
