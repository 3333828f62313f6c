import { cancellingAt, day, DRAFT, DROPOUT, newOfficer, row, sentBy } from "./officer.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

const inClass = (Class, SurveyedAt) => [row("a", { Class, SurveyedAt })];
const send = (date, Class, SurveyedAt = day(date), tag = "CWVGNM") =>
  officer.receive(inClass(Class, SurveyedAt), sentBy(tag, date));
const offered = async () => (await officer.questions("changed")).map((change) => change.row.Class);
const current = async () => (await officer.counted()).map(({ Class }) => Class);
const CHANGE = { kind: "changed", childId: "a" };

test("other answers wait beside the current ones, and change no total", async () => {
  await officer.receive([row("a")]);
  const result = await officer.receive([row("a", { ...DROPOUT, SurveyedAt: day(12) })], "new.csv");
  expect(result).toMatchObject({ accepted: 0, duplicates: 1, changed: 1 });
  expect(await officer.totals()).toMatchObject({ enrolled: 1, dropout: 0 });
  expect(await officer.questions("changed")).toMatchObject([
    { fileName: "new.csv", current: { Status: "Enrolled" }, row: { Status: "Dropout" } },
  ]);

  await officer.decisions.acceptAll();
  expect((await officer.receivedFiles.get(result.seq)).changed).toBe(0);
});

test.each([
  ["other answers at the same time", {}, DROPOUT, 1],
  ["other answers from a draft", {}, { ...DROPOUT, SurveyedAt: DRAFT }, 1],
  ["other answers with an earlier survey time", {}, { ...DROPOUT, SurveyedAt: day(9) }, 1],
  ["another household", {}, { HouseholdID: "h2" }, 1],
  ["only the completion of a draft", { SurveyedAt: DRAFT }, {}, 0],
  ["only a later time", {}, { SurveyedAt: day(12) }, 0],
  ["only another surveyor and device", {}, { SurveyorName: "Bela", DeviceTag: "QQQQQQ" }, 0],
  ["only lost leading zeros", { HouseholdNo: "007" }, {}, 0],
  ["only the case of the places", {}, { Block: "HURA", Village: "dubra." }, 0],
  ["the same answers from a draft", {}, { SurveyedAt: DRAFT }, 0],
])("a sender's later file with %s", async (_, first, second, changed) => {
  await officer.receive([row("a", first)], sentBy("CWVGNM", 14));
  expect(await officer.receive([row("a", second)], sentBy("CWVGNM", 15))).toMatchObject({
    duplicates: 1,
    changed,
  });
  expect(await officer.compile.overview()).toMatchObject({
    changed,
    removed: 0,
    totals: { children: 1, enrolled: 1 },
  });
});

test("a draft that comes again completed is no longer a draft, and a number keeps its zeros", async () => {
  await officer.receive(
    [row("a", { SurveyedAt: DRAFT, HouseholdNo: "007" })],
    sentBy("CWVGNM", 10),
  );
  await officer.receive([row("a", { HouseholdNo: "007" })], sentBy("CWVGNM", 11));
  await officer.receive([row("a", { HouseholdNo: "7" })], sentBy("CWVGNM", 12));
  expect(await officer.counted()).toMatchObject([{ SurveyedAt: day(10), HouseholdNo: "007" }]);
});

test.each([
  ["a later survey", day(11), ["7"]],
  ["an earlier survey", day(9), []],
  ["an earlier survey in another zone", "2026-12-10T11:00:01+08:00", []],
  ["a draft", DRAFT, []],
  ["the same survey time, in a later file", day(10), ["7"]],
])("another sender's version from %s", async (_, SurveyedAt, expected) => {
  await send(10, "6");
  await send(15, "7", SurveyedAt, "QQQQQQ");
  expect(await offered()).toEqual(expected);
});

describe("with class 6 counted and class 7 offered", () => {
  beforeEach(async () => {
    await send(10, "6");
    await send(12, "7");
  });

  test.each([
    ["decline", "6"],
    ["accept", "7"],
  ])(
    "%s is remembered when either file comes again, and can be taken back",
    async (answer, stands) => {
      await officer.decisions[answer](CHANGE);
      for (const again of [
        [10, "6"],
        [12, "7"],
        [14, "7"],
        [15, "7", DRAFT],
      ])
        expect((await send(...again)).changed).toBe(0);
      expect([await current(), await offered()]).toEqual([[stands], []]);

      await officer.takeBackLast();
      expect([await current(), await offered()]).toEqual([["6"], ["7"]]);
    },
  );

  test("a second tap on a decided change does nothing", async () => {
    await officer.decisions.decline(CHANGE);
    expect(await officer.decisions.accept(CHANGE)).toBe(0);
    expect(await current()).toEqual(["6"]);
  });

  test("keeping the old record declines that version only", async () => {
    await officer.decisions.decline(CHANGE);
    await send(13, "4");
    expect(await offered()).toEqual(["4"]);
    await officer.decisions.acceptAll();
    await send(14, "7");
    expect(await offered()).toEqual(["7"]);
  });

  test("a late file from between them asks nothing new", async () => {
    await send(11, "5");
    expect(await offered()).toEqual(["7"]);
  });

  test("a return to the first answers ends the question", async () => {
    await send(14, "6");
    expect([await current(), await offered()]).toEqual([["6"], []]);
  });

  test("a cancelled Accept all decides nothing", async () => {
    await expect(officer.decisions.acceptAll(cancellingAt(1))).rejects.toMatchObject({
      code: "cancelled",
    });
    expect([await current(), await offered()]).toEqual([["6"], ["7"]]);
  });
});

test("thousands are accepted in one tap, and taken back in one", async () => {
  const file = (cells) =>
    Array.from({ length: 2600 }, (_, at) => row(`c${at}`, { HouseholdID: `h${at}`, ...cells }));
  await officer.receive(file());
  const { seq } = await officer.receive(file({ ...DROPOUT, SurveyedAt: day(12) }));
  await officer.decisions.decline({ kind: "changed", childId: "c0" });
  expect(await officer.decisions.acceptAll()).toBe(2599);
  expect(await officer.totals()).toMatchObject({ enrolled: 1, dropout: 2599 });

  const [{ batch, batchSize }] = await officer.decisions.list({ offset: 0, limit: 1 });
  await officer.decisions.takeBack({ batch });
  expect([batchSize, (await officer.decisions.waiting()).changed]).toEqual([2599, 2599]);

  await officer.decisions.acceptAll();
  await officer.imports.undo(seq);
  expect(await officer.totals()).toMatchObject({ enrolled: 2600, dropout: 0 });
});
