import * as XLSX from "xlsx";
import { TEST_PIN } from "../../dev/logins.js";
import { browserForTests, exportFrom } from "../support/browserSuite.js";
import { aChild, addChild, fill, HOUSEHOLD, recordHousehold, tapAll } from "../support/flows.js";
import { OFFICE_SHEET } from "../support/officeSheet.js";

const { newUser, openDemo, openPhone } = browserForTests();
const newOfficer = () =>
  newUser({ name: "Debasish Sen", role: "Compiling officer", area: { District: "Purulia" } });
const DROPOUT = {
  "Education status": "Dropout",
  "Last class attended": "5",
  "Year of leaving": "2025",
  Reason: "Marriage",
};

async function receiveOn(officer, file) {
  await officer.shareToApp([file]);
  await officer.tap("Import 1 file");
  await officer.see("Rows accepted");
  await officer.tap("Back");
}

test("an office's sheet becomes a plan, reaches a new surveyor of an unlisted block, and comes back as coverage", async () => {
  const officer = await newOfficer();
  await tapAll(officer, "Plan", "Read the office's sheet");
  await officer.pickFiles("Choose the file", [{ name: "villages.csv", content: OFFICE_SHEET }]);
  await officer.see(/^Ladhurka and Ladurka/);
  const plan = await officer.receive(() => tapAll(officer, "Use this plan", "Share plan"));
  await officer.tap("Back");

  const teacher = await openPhone();
  await fill(teacher, {
    Name: "Kajal",
    Designation: "Teacher",
    Role: "Surveyor",
    PIN: TEST_PIN,
    "Confirm PIN": TEST_PIN,
    Continue: true,
  });
  await teacher.see("Your area");
  await teacher.shareToApp([plan]);
  await tapAll(teacher, "Open the plan", /^Kajal Hansda/);
  await teacher.see("Nutandi block, Purulia district");
  await teacher.tap("Palma: 0 of 2 doors");
  expect([
    await teacher.valueOf("Village or ward"),
    await teacher.valueOf("Household number"),
  ]).toEqual(["Palma", "A1"]);
  await fill(teacher, { ...HOUSEHOLD, "Village or ward": "Palma", "Household number": "A1" });
  await addChild(
    teacher,
    aChild("Rupa", "04/03/2017", {
      "Education status": "Enrolled",
      "Palma Primary School": true,
      Class: "3",
    }),
  );
  await tapAll(teacher, "Mark complete", "Done");
  await teacher.seeControl("Palma: 1 of 2 doors");

  await receiveOn(officer, await exportFrom(teacher));
  await tapAll(officer, "Coverage: 1 of 247 doors", "By surveyor");
  const message = String((await officer.receive(() => officer.tap("Share as message"))).content);
  expect(message.split("\n").slice(1)).toEqual([
    "Anima Roy · Dubra, Ladhurka · Nothing sent",
    "Biplab Gorai · Ladurka · Nothing sent",
  ]);
  expect(
    String((await officer.receive(() => tapAll(officer, "Print", "Share as PDF"))).content),
  ).toContain("Biplab Gorai");
});

test("an admission on a finalised household shows in the block's funnel and the district's, and changes no count", async () => {
  const teacher = await newUser();
  await recordHousehold(teacher, {}, [aChild("Mamata", "02/07/2012", DROPOUT)]);
  await teacher.receive(() =>
    tapAll(teacher, "Export", /^Finalise \(/, "Export and lock", "Finalise"),
  );
  await tapAll(
    teacher,
    "Back",
    "1 child due for follow-up",
    /^Mamata/,
    "Add follow-up",
    "Has died",
    "Save",
    "Take back: Has died",
    "Take back",
    "Add follow-up",
  );
  await fill(teacher, {
    "What happened": "Admitted",
    "School name": "Kanke High School",
    Save: true,
    "Open household": true,
  });
  await teacher.see("Exported and locked. This record is read-only.");
  let file = await teacher.receive(() =>
    tapAll(teacher, "Back", "Back", "Back", "2 follow-up entries not yet sent", "Export and share"),
  );

  for (const officer of [await newOfficer(), await newOfficer()]) {
    await receiveOn(officer, file);
    for (const count of ["Out of school: 1", "Dropout: 1", "Enrolled: 0"])
      await officer.seeControl(count);
    file = await exportFrom(officer);
    await tapAll(officer, "Report", "Follow-up", "Kanke, Back in school: 1");
    await officer.seeControl(/^Mamata.*Admitted, 8 Jan 2027/);
  }
});

test("a new survey is taken back, started again and confirmed at the door, and the last one stays whole", async () => {
  const user = await newUser();
  await recordHousehold(user, {}, [aChild("Rupa"), aChild("Mala")]);
  const start = () =>
    fill(user, {
      "Start a new survey": true,
      "Survey name": "2028",
      PIN: TEST_PIN,
      "Start the survey": true,
    });
  await tapAll(user, "Settings", "Surveys").then(start);
  await tapAll(user, "Settings", "Surveys", "Take back 2028", "Take back").then(start);

  await tapAll(
    user,
    "1 household to confirm",
    /^Tapan Mahato/,
    "The family has moved away",
    "Moved away",
    "Moved away 1",
    "Still here: Tapan Mahato",
    "To confirm 1",
  );
  await tapAll(
    user,
    /^Tapan Mahato/,
    "Skip",
    /^Tapan Mahato/,
    "Has left: Mala",
    "Still here: Mala",
    "Right: Mala",
    "Change: Rupa",
  );
  await fill(user, { ...DROPOUT, "Last class attended": "3", Save: true });
  await tapAll(user, "Complete, next door");
  await user.seeControl("To confirm 0");
  await tapAll(user, "Back", "Report", "Were enrolled, now out of school: 1");
  await user.seeControl(/^Rupa/);

  await tapAll(user, "Back", "Home", "Settings", "Surveys", "Open 2027");
  await user.seeControl("Enrolled: 2");
  expect(XLSX.read((await exportFrom(user)).content).Sheets.Summary.B2.v).toBe(2);
});

test("an officer's workbook for one village is loaded by the teacher who takes it over", async () => {
  const officer = await openDemo("officer");
  const file = await officer.receive(() =>
    tapAll(
      officer,
      "Export",
      /^Scope/,
      "One village",
      /^Dubra/,
      "Export and share",
      "Export anyway",
    ),
  );
  const teacher = await newUser();
  await tapAll(teacher, "Settings", "Load households");
  await teacher.pickFiles("Choose the file", [file]);
  await tapAll(teacher, /^Load 3\d households/, "OK");
  await teacher.seeControl(`All children: ${XLSX.read(file.content).Sheets.Summary.B5.v}`);
});
