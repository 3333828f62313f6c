import { EVERY_ROW } from "../../../src/config/limits.js";
import { day, DROPOUT, newOfficer, row } from "./officer.js";

const CHILD = { kind: "child", id: "a" };
const HOUSEHOLD = { kind: "household", id: "h1" };
const ROWS = [row("a"), row("b"), row("c", { HouseholdID: "h2" })];

let officer, file;
beforeEach(async () => {
  officer = await newOfficer();
  file = await officer.receive(ROWS);
});

describe.each([
  [CHILD, ["b", "c"]],
  [HOUSEHOLD, ["c"]],
])("leaving out %j", (subject, others) => {
  beforeEach(() => officer.decisions.leaveOut(subject));

  test("is listed once, and can be taken back", async () => {
    await officer.decisions.leaveOut(subject);
    expect(await officer.countedIds()).toEqual(others);
    expect(await officer.decisions.list(EVERY_ROW)).toMatchObject([
      { kind: `leave_out_${subject.kind}`, row: { HeadName: "Gopal Mahato" } },
    ]);
    await officer.takeBackLast();
    expect(await officer.countedIds()).toEqual(["a", "b", "c"]);
  });

  test("holds when the rows come again or are replaced", async () => {
    await officer.receive(ROWS);
    await officer.receive([row("a", { ...DROPOUT, SurveyedAt: day(12) })]);
    await officer.decisions.accept({ kind: "changed" });
    expect(await officer.countedIds()).toEqual(others);
  });

  test("ends when the only file with those rows is undone", async () => {
    await officer.imports.undo(file.seq);
    await officer.receive(ROWS);
    expect(await officer.countedIds()).toEqual(["a", "b", "c"]);
  });
});

test("a new child of a household that is left out does not count", async () => {
  await officer.decisions.leaveOut(HOUSEHOLD);
  await officer.receive([row("d")]);
  expect(await officer.countedIds()).toEqual(["c"]);
});

test("taking a household back leaves out a child who was left out alone", async () => {
  await officer.decisions.leaveOut(CHILD);
  await officer.decisions.leaveOut(HOUSEHOLD);
  await officer.takeBackLast();
  expect(await officer.countedIds()).toEqual(["b", "c"]);
});

test("households whose IDs differ only in a hyphen stay apart", async () => {
  await officer.receive([row("d", { HouseholdID: "12-34" }), row("e", { HouseholdID: "1234" })]);
  await officer.decisions.leaveOut({ kind: "household", id: "1234" });
  expect(await officer.countedIds()).toEqual(["a", "b", "c", "d"]);
});

test("an ID that no file holds is not listed as left out", async () => {
  await officer.decisions.leaveOut({ kind: "child", id: "nobody" });
  expect(await officer.decisions.list(EVERY_ROW)).toEqual([]);
});
