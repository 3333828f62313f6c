import fs from "node:fs";
import { TEST_PIN } from "../../../dev/logins.js";
import { newOfficer } from "../compile/officer.js";
import { DROPOUT } from "../survey/answers.js";
import { expectRefusal, surveyor } from "../survey/surveyor.js";

const NEXT_YEAR = "2028-01-05T10:00:00+05:30";
let teacher;
beforeEach(async () => {
  teacher = await surveyor();
});

function startNext({ device, surveys } = teacher) {
  device.clock.set(NEXT_YEAR);
  return surveys.start({ surveyName: "2028", currentPin: TEST_PIN });
}
const workbookOf = async ({ exports }) => ({
  name: "survey.xlsx",
  content: fs.readFileSync((await exports.create({ format: "xlsx" })).uri),
});

async function confirmAll(householdId) {
  for (const { id } of (await teacher.toConfirm.door(householdId)).children)
    await teacher.toConfirm.confirmChild({ householdId, id });
  await teacher.households.complete(householdId);
}

test("the door has each child's likely answers, from the follow-up where there is one", async () => {
  const id = await teacher.completed({}, [
    { name: "Admitted", ...DROPOUT },
    { name: "Next class" },
    { name: "Now six", dob: "04/03/2021", educationStatus: "never_enrolled", reason: "too_young" },
    { name: "Now nineteen", dob: "04/03/2008" },
  ]);
  await teacher.followUps.add(
    { id: "entry", childId: (await teacher.firstChild(id)).id },
    { outcome: "admitted", date: "2027-01-05", school: "Hura High", class: 5 },
  );
  await startNext();
  expect((await teacher.toConfirm.door(id)).children).toMatchObject([
    {
      state: "likely",
      typed: {
        name: "Admitted",
        educationStatus: "enrolled",
        schoolName: "Hura High",
        currentClass: 6,
      },
    },
    { state: "likely", age: 12, typed: { currentClass: 7 } },
    { state: "toAnswer", age: 6 },
  ]);
});

test("a household to confirm is in no count or export, keeps its number, and completes only once each child is seen", async () => {
  const id = await teacher.completed({}, [{}, {}]);
  await teacher.finalise();
  await startNext();
  expect(await teacher.householdList.overview()).toMatchObject({
    households: { all: 0 },
    totals: { children: 0 },
    toConfirm: { waiting: 1 },
  });
  await expectRefusal(workbookOf(teacher), "nothing_to_export");
  expect((await teacher.households.numberClash("new", "12")).message).toContain("still to confirm");

  await teacher.toConfirm.confirmChild({
    householdId: id,
    id: (await teacher.toConfirm.door(id)).children[0].id,
  });
  await expectRefusal(teacher.households.complete(id), "invalid", "unfinished child");
  await confirmAll(id);
  expect(await teacher.householdList.overview()).toMatchObject({
    households: { completed: 1 },
    totals: { children: 2 },
    toConfirm: { waiting: 0 },
  });
});

test("starting takes the PIN, leaves the last survey read-only, and can be taken back until something is confirmed", async () => {
  const id = await teacher.completed();
  await expectRefusal(
    teacher.surveys.start({ surveyName: "2028", currentPin: "0000" }),
    "wrong_pin",
  );
  await startNext();
  await teacher.surveys.takeBack((await teacher.surveys.list())[1].seq);
  expect(await teacher.numbers()).toEqual(["12"]);

  await startNext();
  await confirmAll(id);
  const [first, second] = await teacher.surveys.list();
  await expectRefusal(teacher.surveys.takeBack(second.seq), "invalid");
  await teacher.surveys.open(first.seq);
  await expectRefusal(teacher.addChild(id), "read_only");
});

test("a sender's second survey never joins the first unasked, and a late file finds its own", async () => {
  const [id, block] = [await teacher.completed(), await newOfficer()];
  await block.pick([await workbookOf(teacher)]);
  await teacher.completed({ householdNo: "13" });
  const late = await workbookOf(teacher);
  await startNext();
  await confirmAll(id);
  const nextYears = await workbookOf(teacher);
  expect(await block.pick([nextYears])).toMatchObject([
    { refusal: expect.stringContaining("another survey") },
  ]);

  await startNext(block);
  await block.pick([nextYears, late]);
  expect((await block.totals()).children).toBe(1);
  expect((await block.reports.comparison()).counts.not_found).toBe(1);
});

describe("loading a workbook on another phone", () => {
  async function readOn({ device, inbox, loading }, file) {
    device.filePicker.willPick([file]);
    return loading.read((await inbox.pick())[0]);
  }

  test("gives completed households and drafts, shows clashes first, and leaves known ones alone", async () => {
    const id = await teacher.completed({ householdNo: "1" }, [{ motherName: "Rekha" }]);
    await teacher.draft({ householdNo: "2" }, [{}]);
    await teacher.completed();
    const other = await surveyor();
    await other.completed();
    const contents = await readOn(other, await workbookOf(teacher));
    expect(await other.loading.preview(contents)).toMatchObject({
      completed: 1,
      draft: 2,
      clashes: [{ householdNo: "12" }],
    });
    expect([await other.loading.load(contents), await other.loading.load(contents)]).toEqual([
      3, 0,
    ]);
    const {
      surveyorId: _surveyor,
      deviceTag: _tag,
      unsentSince: _unsent,
      ...same
    } = await teacher.households.get(id);
    expect(await other.households.get(id)).toMatchObject(same);
  });

  test("gives an earlier survey's households to confirm", async () => {
    await teacher.completed();
    const other = await surveyor({ now: NEXT_YEAR });
    await other.loading.load(await readOn(other, await workbookOf(teacher)));
    expect(await other.householdList.overview()).toMatchObject({
      households: { all: 0 },
      toConfirm: { waiting: 1 },
    });
  });
});
