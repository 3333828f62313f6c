import { TEST_PIN } from "../../dev/logins.js";
import { injectFaults } from "../stand-ins/faults.js";
import { tapAll } from "../support/flows.js";
import { phoneOf } from "../support/phone.js";
import { openApp } from "../support/screenUser.js";
import { DROPOUT, fileOf, householdsLike } from "../support/seeded.js";

const [family, neighbour] = householdsLike([
  { children: [{}, {}, {}] },
  { blockName: "Hurra", surveyorName: "Sunil Murmu" },
]);
const revisited = (children) => ({ ...family, completedAt: "2027-01-04T09:00:00+05:30", children });

/** Compile, after importing each list of households as a file. */
async function compiled(...files) {
  const user = await openApp(await phoneOf("officer"));
  for (const households of files) {
    await user.pickFiles("Import files", [fileOf(households)]);
    await user.tap("Back");
  }
  return user;
}

test("each file of a pick has its result, which can be shared, and undone", async () => {
  const user = await compiled();
  const { content } = fileOf([family]);
  await user.pickFiles("Import files", [
    { name: "photo.jpg", content: Buffer.from([0xff, 0xd8, 0xff, 0xe0]) },
    { name: "hura.csv", content: content.replace(/(Child 1b.*?)Enrolled/, "$1Absent") },
  ]);
  await user.seeControl(/^photo\.jpg.*Refused$/);
  await user.tap(/^Anima Roy, 2 accepted.*1 rejected$/);
  await user.see('Line 3 · Dubra · No. 1 · Child 1b · "Absent"');
  expect((await user.receive(() => user.tap("Share result"))).content.toString()).toContain(
    "Line 3 · Dubra · No. 1 · Child 1b",
  );

  for (const name of ["Undo import", "Undo", "Back"]) await user.tap(name);
  await user.seeControl("All children: 0");
});

test("a pick outlasts the lock, and its result is shown after the PIN", async () => {
  const phone = await phoneOf("officer");
  const user = await openApp(phone);
  const { pick } = phone.device.filePicker;
  let choose;
  phone.device.filePicker.pick = (options) =>
    new Promise((resolve) => (choose = () => resolve(pick(options))));
  await user.pickFiles("Import files", [fileOf([family])]);
  await user.leaveApp(() => user.wait(6 * 60_000));
  choose();
  await user.wait(1000);

  await user.type("PIN", TEST_PIN);
  await user.tap("Unlock");
  await user.seeDetails({ "Rows accepted": 3 });
});

test("changed records are shown side by side, and the combined export points at them first", async () => {
  const user = await compiled(
    [family],
    [revisited(family.children.map((child) => ({ ...child, ...DROPOUT })))],
  );
  await user.seeControl("Dropout: 0");
  for (const name of ["Export", "CSV", "Export and share", "Decide first"]) await user.tap(name);
  await user.see("Education status · differs");
  for (const name of ["Keep old: Child 1a", "Accept all", "Accept all"]) await user.tap(name);
  await user.see("Nothing to decide");

  await user.tap("Back");
  const { content } = await user.receive(() => user.tap("Export and share"));
  expect(content.toString().match(/Enrolled|Dropout/g)).toEqual(["Enrolled", "Dropout", "Dropout"]);
});

test("a child who has gone, and any household, can be left out and counted again", async () => {
  const user = await compiled([family, neighbour], [revisited(family.children.slice(1))]);
  for (const name of [
    "1 child removed by the sender",
    "Remove: Child 1a",
    "Back",
    "All children: 3",
    /^Child 2a/,
    "Leave out this household",
    "Leave out",
    "Back",
  ])
    await user.tap(name);
  await user.seeControl("All children: 2");

  for (const name of ["Decisions", /^Take back/, /^Take back/, "Back"]) await user.tap(name);
  await user.seeControl("All children: 4");
});

test("a misspelt block can be counted with the right one, and apart again", async () => {
  const user = await compiled([family, neighbour]);
  for (const name of ["Blocks and villages", "Same as…: Hurra", "Hura, Purulia", "Back"])
    await user.tap(name);
  expect(user.labelsLike(/ra, Enrolled: /)).toEqual(["Hura, Enrolled: 4"]);
  await tapAll(user, "Decisions", "Take back: Hurra counts as Hura", "Back");
  expect(user.labelsLike(/ra, Enrolled: /)).toEqual(["Hura, Enrolled: 3", "Hurra, Enrolled: 1"]);
});

test("rows from outside the officer's area are pointed out", async () => {
  const user = await compiled([{ ...family, districtName: "Bankura" }, neighbour]);
  await user.tap("3 children from outside your area");
  await user.see("Outside your area");
});

test("who has reported opens each surveyor's children", async () => {
  const user = await compiled([revisited(family.children), neighbour]);
  await user.tap("Who has reported");
  await user.seeControl(
    "Anima Roy · CWVGNM, 1 household · 3 children, Last survey 4 Jan 2027, Last file 5 Jan 2027",
  );
  await user.tap(/^Sunil Murmu/);
  await user.see("1 child");
  await user.see("Child 2a");
});

test("the same child twice counts twice until the officer says so, and again when that is taken back", async () => {
  const visit = (name) => ({ headName: "Tapan Mahato", children: [{ name }] });
  const user = await compiled(householdsLike([visit("Pooja Mahato"), visit("Puja Mahto")]));
  await user.seeControl("All children: 2");
  for (const name of ["1 child may be counted twice", "Count only the first", "Back"])
    await user.tap(name);
  await user.seeControl("All children: 1");

  for (const name of [
    "Decisions",
    /^Take back/,
    "Back",
    "Same child twice",
    "They are different children",
    "Back",
  ])
    await user.tap(name);
  await user.seeControl("All children: 2");
  await user.seeNo(/counted twice/);
});

test("Cancel keeps the files that had gone in, and says how many had not", async () => {
  const phone = await phoneOf("officer");
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  let begun = 0;
  injectFaults(phone.device).intercept(({ args, proceed }) =>
    /^INSERT INTO imports/.test(args[0]) && ++begun === 2 ? held.then(proceed) : proceed(),
  );
  const user = await openApp(phone);
  await user.pickFiles("Import files", [
    fileOf([family]),
    fileOf([neighbour]),
    fileOf([neighbour]),
  ]);
  await user.see(/% · File 1 of 3$/);
  await user.tap("Cancel");
  goOn();

  await user.see(/^Cancelled, with 2 files not imported/);
  await user.see("3 children added from 1 file");
});
