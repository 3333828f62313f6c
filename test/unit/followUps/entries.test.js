import fs from "node:fs";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { DAY_MS, todayOf } from "../../../src/utils/dates.js";
import { newOfficer } from "../compile/officer.js";
import { DROPOUT, SPECIAL_NEEDS, TODAY } from "../survey/answers.js";
import { expectRefusal, surveyor } from "../survey/surveyor.js";

let teacher, childId;
beforeEach(async () => {
  teacher = await surveyor();
  childId = (
    await teacher.firstChild(await teacher.completed({}, [{ ...DROPOUT, ...SPECIAL_NEEDS }]))
  ).id;
});

async function add(outcome, more, { followUps, device } = teacher) {
  const id = device.crypto.uuid();
  await followUps.add(
    { id, childId },
    { outcome, date: todayOf(device.clock), school: "High School", class: 6, ...more },
  );
  return id;
}
const funnelOf = async ({ reports }, period) =>
  (await reports.table("funnel_village", { period })).rows.at(-1).values;
const workbook = async () => ({
  name: "survey.xlsx",
  content: fs.readFileSync((await teacher.exports.create({ format: "xlsx" })).uri),
});

test.each([
  [{ date: "2027-01-04" }, "before the survey"],
  [{ date: "2027-01-06" }, "in the future"],
  [{ school: "" }, "school's name"],
  [{ outcome: "attending" }, "does not fit"],
])("an admission with %j is refused", (wrong, cause) =>
  expectRefusal(add("admitted", wrong), "invalid", cause),
);

test.each([
  [[], [1, 1, 1]],
  [["assessed"], [1, 1, 1]],
  [["visited"], [0, 0, 1]],
  [["declines"], [0, 0, 1]],
  [
    ["admitted", "visited"],
    [0, 0, 1],
  ],
  [
    ["admitted", "attending"],
    [0, 0, 0],
  ],
  [
    ["admitted", "left_again"],
    [0, 0, 1],
  ],
  [["moved_away"], [0, 0, 0]],
])("after %j a child is due today, in 29 days and in 30 as %j", async (outcomes, expected) => {
  for (const outcome of outcomes) await add(outcome);
  const due = [];
  for (const days of [0, 29, 1]) {
    teacher.clock.advance(days * DAY_MS);
    due.push((await teacher.followUps.summary()).due);
  }
  expect(due).toEqual(expected);
});

test("the funnel of a period has each child as on its last day, without those settled before it", async () => {
  teacher.clock.set("2027-04-10T10:00:00+05:30");
  await add("admitted");
  expect(await funnelOf(teacher, { from: TODAY, to: "2027-03-31" })).toEqual([1, 0, 0, 0, 1]);
  expect(await funnelOf(teacher, { from: "2027-04-01", to: "2027-06-30" })).toEqual([
    1, 1, 0, 0, 0,
  ]);
  expect(await funnelOf(teacher, { from: "2027-07-01", to: "2027-09-30" })).toEqual([
    0, 0, 0, 0, 0,
  ]);
});

test("a certificate takes a child off the list of those without, and changes no survey answer", async () => {
  await add("certified");
  expect(await teacher.lists.count({ list: "no_certificate" })).toBe(0);
  expect((await teacher.reports.table("specialNeedsFollowUp")).rows.at(-1).values).toEqual([
    1, 1, 1, 0,
  ]);
  expect((await teacher.lists.child(childId)).row.Certificate).toBe("");
});

test("shared and printed lists carry the latest outcome and its date", async () => {
  await add("admitted");
  await add("visited");
  expect(fs.readFileSync((await teacher.lists.writeFile({}, "csv")).uri, "utf8")).toContain(
    ",Admitted,2027-01-05\r\n",
  );
  await teacher.print.onPaper({ kind: "list", filter: {} });
  expect(teacher.device.printer.printed[0]).toContain("Admitted, 5 Jan 2027");
});

test("entries stay unsent after a CSV, add nothing twice, stay taken back, and go with an undo", async () => {
  const [id, block] = [await add("admitted"), await newOfficer()];
  await teacher.exports.create({ format: "csv" });
  expect((await teacher.followUps.summary()).unsent).toBe(1);
  const admitted = await workbook();
  expect((await teacher.followUps.summary()).unsent).toBe(0);
  await teacher.followUps.takeBack(id);

  const [takingBack] = await block.pick([await workbook()]);
  await block.pick([admitted, admitted]);
  expect((await block.followUps.timeline(childId)).entries).toMatchObject([{ id, isTakenBack: 1 }]);
  await block.imports.undo(takingBack.seq);
  expect([await funnelOf(block), (await block.totals()).dropout]).toEqual([[1, 1, 0, 0, 0], 1]);
});

test("the entries of a record that was dropped as a duplicate go with the child who is counted", async () => {
  await add("admitted");
  const twin = (await teacher.firstChild(await teacher.completed({ householdNo: "13" }, [DROPOUT])))
    .id;
  const block = await newOfficer();
  await block.pick([await workbook()]);
  await block.decisions.decidePair([childId, twin], childId);
  expect(await block.lists.page(EVERY_ROW, { list: "back_in_school" })).toMatchObject([
    { ChildID: twin },
  ]);
  await block.takeBackLast();
  expect(await block.lists.page(EVERY_ROW, { list: "back_in_school" })).toMatchObject([
    { ChildID: childId },
  ]);
});
