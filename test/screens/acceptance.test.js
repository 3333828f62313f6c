import XLSX from "xlsx";
import areas from "../../assets/areas.json";
import { TEST_PIN } from "../../dev/logins.js";
import {
  aChild,
  addChild,
  enterPin,
  fill,
  firstRun,
  startHousehold,
  tapAll,
} from "../support/flows.js";
import { freshPhone, NOW, phoneOf } from "../support/phone.js";
import { openApp, startApp } from "../support/screenUser.js";
import {
  DROPOUT,
  fileOf,
  householdsLike,
  storedHouseholds,
  surveyorWith,
} from "../support/seeded.js";

async function atChildForm() {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  await startHousehold(user);
  await user.tap("Add child");
  return { phone, user };
}

test("check 1: first run", async () => {
  const user = await startApp(freshPhone());
  await firstRun(user);

  await user.see("Kanke block, Ranchi district");
  await user.see("No households yet — tap New household.");
  for (const count of [
    "Draft",
    "Completed",
    "Exported",
    "Enrolled",
    "Dropout",
    "Never enrolled",
    "Special needs",
  ]) {
    await user.seeControl(`${count}: 0`);
  }
});

test("check 2: filtered block list", async () => {
  const user = await openApp(await phoneOf("surveyor"));
  await user.tap(/Change area$/);
  await fill(user, { District: "Lohardaga" });
  await user.tap("Block: Choose");

  const { code } = areas.districts.find(({ name }) => name === "Lohardaga");
  const itsBlocks = areas.blocks.filter(({ districtCode }) => districtCode === code);
  expect(itsBlocks.length).toBeGreaterThan(1);
  expect(user.optionsOf("Block")).toEqual(itsBlocks.map(({ name }) => name));
});

test("check 3: inline age validation", async () => {
  const { user } = await atChildForm();
  await user.type("Date of birth", "05012007");

  await user.see("Age must be 0–18 years. This date gives 20");
  expect(await user.control("Save")).toBeDisabled();
});

test("check 4: dropout requirements", async () => {
  const { phone, user } = await atChildForm();
  await fill(
    user,
    aChild("Rupa", "04/03/2014", {
      "Education status": "Dropout",
      "Year of leaving": "2025",
      Reason: "Marriage",
    }),
  );
  expect(await user.control("Save")).toBeEnabled();
  await user.tap("Save");

  await user.see("Choose the last class attended");
  expect(await storedHouseholds(phone)).toMatchObject([{ children: [] }]);
  expect(phone.device.haptics.buzzes).toEqual(["error"]);
});

test("check 5: several children, completion", async () => {
  const phone = await surveyorWith([{ state: "draft", headName: "Tapan Das", children: [] }]);
  const user = await openApp(phone);
  await user.tap(/^Continue/);
  for (const name of ["Rupa", "सुजीत", "கவிதா"]) await addChild(user, aChild(name));
  await user.tap("Mark complete");
  await user.tap("Done");
  await user.tap("Households");

  await user.seeControl(
    /^Tapan Das, No\. 1 · Dubra · 3 children, Saved 5 Jan 2027, 10:32 am, Completed$/,
  );
  expect(await storedHouseholds(phone)).toMatchObject([{ state: "completed", completedAt: NOW }]);
  expect(phone.device.haptics.buzzes).toEqual(["success"]);
});

test("check 6: child count limit", async () => {
  const user = await openApp(
    await surveyorWith([{ state: "draft", memberCount: 2, children: [{}, {}] }]),
  );
  await user.tap(/^Continue/);
  await user.tap("Add child");

  await user.see(/cannot exceed the member count\. This household has 2 members/);
  await user.seeNo("New child");
});

test("check 7: reset form", async () => {
  const phone = await surveyorWith([{ state: "draft", children: [{}, {}] }]);
  const user = await openApp(phone);
  await user.tap(/^Continue/);
  await user.type("Habitation", "Typed a moment ago");
  await user.tap("Reset form");
  await user.tap("Reset");
  await user.wait(20_000);

  await user.see("Children (0)");
  expect(await user.valueOf("Head of household")).toBe("");
  expect(await storedHouseholds(phone)).toMatchObject([
    {
      state: "draft",
      headName: "",
      habitation: "",
      religion: null,
      memberCount: null,
      children: [],
    },
  ]);

  await user.type("Head of household", "Md. Rahim");
  await user.see("Letters and spaces only, such as Md Rahim");
  await user.wait(1000);
  expect(await storedHouseholds(phone)).toMatchObject([{ headName: "Md. Rahim", village: "" }]);
});

test("check 8: finalised xlsx export", async () => {
  const phone = await surveyorWith([
    { headName: "Tapan Das", children: [{}, {}] },
    { children: [{}, {}, DROPOUT] },
  ]);
  const user = await openApp(phone);
  await user.tap("Export");
  await user.choose("Format", "Excel (xlsx)");
  await user.tap("Finalise (lock exported records)");
  await user.see(/^This cannot be undone/);
  const { name, content } = await user.receive(() => tapAll(user, "Export and lock", "Finalise"));

  const { SheetNames, Sheets } = XLSX.read(content);
  expect(name).toMatch(/^survey_WB-PURULIA-HURA_[A-Z]{6}_20270105_1032\.xlsx$/);
  expect(SheetNames.slice(0, 2)).toEqual(["Children", "Summary"]);
  expect(XLSX.utils.sheet_to_json(Sheets.Children)).toHaveLength(5);
  await user.see(/^2 households · 5 children New records · Hura$/);

  await user.tap("Back");
  await user.tap("Exported: 2");
  await user.tap(/^Tapan Das/);
  await user.see("Exported and locked. This record is read-only.");
  await user.see("Child 1b");
  expect(user.labelsLike(/./)).toEqual(["Back"]);
});

test("check 9: empty export", async () => {
  const phone = await surveyorWith([{ state: "exported" }, { state: "draft" }]);
  const user = await openApp(phone);
  await user.tap("Export");
  await user.tap("Export and share");

  await user.see("Nothing to export.");
  expect(phone.device.sharing.shared).toEqual([]);
});

test("check 10: officer duplicate import", async () => {
  const file = fileOf(householdsLike([{ children: [{}, DROPOUT] }, {}]));
  const user = await openApp(await phoneOf("officer"));

  for (const [accepted, duplicates] of [
    [3, 0],
    [0, 3],
  ]) {
    await user.pickFiles("Import files", [file]);
    await user.seeDetails({
      "Rows accepted": accepted,
      "Duplicates skipped": duplicates,
      "Rows rejected": 0,
    });
    await user.tap("Back");
    expect(user.labelsLike(/^(Enrolled|Dropout|All children):/)).toEqual([
      "All children: 3",
      "Enrolled: 2",
      "Dropout: 1",
    ]);
  }
});

test("check 11: PIN lockout", async () => {
  const user = await startApp(await phoneOf("surveyor"));
  for (let attempt = 1; attempt <= 5; attempt++) await enterPin(user, "0000");
  await user.see("Try again in 60 s.");

  await user.wait(59_000);
  await enterPin(user, TEST_PIN);
  await user.see("Try again in 1 s.");
  expect(await user.control("Unlock")).toBeDisabled();

  await user.wait(1000);
  await enterPin(user, TEST_PIN);
  await user.see("Namaste");
});
