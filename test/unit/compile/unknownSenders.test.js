import { day, newOfficer, row, sentBy } from "./officer.js";

const [A, B] = [row("a"), row("b")];
const NEIGHBOUR = row("n", { HouseholdID: "h2", DeviceTag: "QQQQQQ", SurveyedAt: day(12) });
let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

test("a removal by nobody known goes when a later file has the child", async () => {
  await officer.receive([A, B], sentBy("BLOCKH", 11));
  await officer.receive([A, NEIGHBOUR], "renamed.csv");
  expect(await officer.asked("removed")).toEqual(["b"]);
  await officer.receive([A, B], sentBy("BLOCKH", 13));
  expect(await officer.asked("removed")).toEqual([]);
});

test("a wrongly dated file does not show that a child was there before another sender's file", async () => {
  await officer.receive([A], sentBy("QQQQQQ", 11));
  await officer.receive([A, B], "survey_HURA_CWVGNM_20270601_1800.csv");
  expect(await officer.asked("removed")).toEqual([]);
});

test("undoing the file that brought a removed child back asks about the removal again", async () => {
  let last;
  for (const [at, rows] of [[A, B], [A], [A, B]].entries()) {
    last = await officer.receive(rows, sentBy("CWVGNM", 11 + at));
    await officer.decisions.acceptAll();
  }
  expect(await officer.countedIds()).toEqual(["a", "b"]);
  await officer.imports.undo(last.seq);
  await officer.decisions.acceptAll();
  expect(await officer.countedIds()).toEqual(["a"]);
});
