import fs from "node:fs";
import { sampleHouseholds } from "../../dev/sample/households.js";
import { browserForTests } from "../support/browserSuite.js";
import { fill, tapAll } from "../support/flows.js";
import { untilStill } from "../support/layout.js";
import { fileOf } from "../support/seeded.js";

const { newUser, openDemo } = browserForTests();
const countOn = async (user) =>
  Number((await user.control(/^All children: /).getAttribute("aria-label")).replace(/\D/g, ""));

test("Accept all is tapped on a file's result and taken back, and the result is shared and undone", async () => {
  const user = await openDemo("officer");
  const before = await countOn(user);
  await tapAll(user, "Files", /\d to decide$/, "Accept all", "OK", "Back", "Compile");
  await user.seeControl(`All children: ${before - 1}`);
  await tapAll(user, "Decisions", /^Take back: /, /^All \d$/);
  await user.see("Nothing decided yet");
  await tapAll(
    user,
    "Back",
    /changed record/,
    /^Keep old: /,
    "Back",
    /removed by the sender/,
    /^Keep: /,
    "Back",
    /counted twice/,
    "They are different children",
    "Count only the second",
    "Back",
  );
  await user.seeControl(`All children: ${before - 1}`);

  const result = await user.receive(() => tapAll(user, "Files", /^Farida Khatun/, "Share result"));
  expect(String(result.content)).toContain("Rejected: 1");
  await tapAll(user, "Undo import", "Undo");
  await user.see("5 files");
});

test("a household that a later CSV lacks is asked about apart, and dropped", async () => {
  const user = await newUser({ role: "Compiling officer", area: { District: "Purulia" } });
  const folder = "test/fixtures/rounds/deleted-household";
  await user.pickFiles(
    "Import files",
    fs.readdirSync(folder).map((name) => ({ name, content: fs.readFileSync(`${folder}/${name}`) })),
  );
  await tapAll(user, /missing from a later file/, /^Drop: /);
  await user.see("Nothing to decide");
});

test("a plan is edited, deleted and started from the files, and a village is merged", async () => {
  const user = await openDemo("officer");
  await fill(user, {
    Plan: true,
    "Add village": true,
    "Village or ward": "Amghata",
    Save: true,
    "Schools 12": true,
    "Add school": true,
    "School name": "Amghata Primary",
  });
  await tapAll(user, "Save", "Villages 13", /^Dubra/, "Delete");
  for (const pill of ["Villages 12", "Schools 13"]) await user.seeControl(pill);
  await tapAll(
    user,
    "More",
    "Delete the plan",
    "Delete",
    "Back",
    "Blocks and villages",
    "Villages",
    "Same as…: Dubra",
    "Bishpuria, Hura",
    "Back",
  );
  await tapAll(user, "Plan", "Add from the files received");
  await user.see(/^\d+ villages and 20 schools were new/);
  await tapAll(
    user,
    "OK",
    "Back",
    "Who has reported",
    "By village",
    "Sort",
    "Fewest households first",
  );
  await user.see("9 villages");
});

test("a child and a household are left out, all changes are kept old, and a refused file is taken off the list", async () => {
  const user = await openDemo("officer");
  await tapAll(user, /changed record/, "Keep all old", "Keep all old", "Back", /^Dropout: /);
  for (const kind of ["child", "household"]) {
    await user.tapFirst(/ years, /);
    await tapAll(user, `Leave out this ${kind}`, "Leave out");
    await user.seeControl("Filters").then(() => user.page.evaluate(untilStill));
  }
  await tapAll(user, "Back", "Decisions");
  for (const decision of [/^Child left out/, /^Household left out/, /^Old record kept/])
    await user.see(decision);

  await user.tap("Back");
  await user.pickFiles("Import files", [{ name: "scan.pdf", content: "%PDF-1.7" }]);
  await tapAll(user, "Remove from list", "Files");
  await user.see("6 files");
});

test("a large import is cancelled and made again, and is searched for pairs only when asked", async () => {
  const user = await newUser({ role: "Compiling officer", area: { District: "Purulia" } });
  user.page.setDefaultTimeout(150_000);
  const file = fileOf([...sampleHouseholds({ children: 50_001 })]);
  await user.pickFiles("Import files", [file]);
  await user.control("Cancel").dispatchEvent("click");
  await user.see(/^Cancelled, with 1 file not imported/);
  await user.tap("Back");
  await user.pickFiles("Import files", [file]);
  await user.see("50,001");
  await tapAll(user, "Back", "Search for children counted twice", "Search now");
  await user.see(/^(No likely pairs|They are different children)$/);
});
