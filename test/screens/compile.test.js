import { TEST_PIN } from "../../dev/logins.js";
import { injectFaults } from "../stand-ins/faults.js";
import { filesUnder } from "../support/fallible.js";
import { enterPin, tapAll } from "../support/flows.js";
import { phoneOf } from "../support/phone.js";
import { openApp, startApp } from "../support/screenUser.js";
import { DROPOUT, fileOf, householdsLike, LOW_VISION, NEVER_ENROLLED } from "../support/seeded.js";

const FILE = fileOf(
  householdsLike([
    { children: [LOW_VISION, DROPOUT] },
    { blockName: "Para", children: [NEVER_ENROLLED, {}] },
  ]),
);

async function atCompile() {
  const phone = await phoneOf("officer");
  return { phone, user: await openApp(phone) };
}

async function withFileImported() {
  const { phone, user } = await atCompile();
  await user.pickFiles("Import files", [FILE]);
  await user.tap("Back");
  return { phone, user };
}

test("every count on Compile opens the children behind it", async () => {
  const { user } = await withFileImported();
  const behind = {
    "Enrolled: 2": ["1a", "2b"],
    "Dropout: 1": ["1b"],
    "Never enrolled: 1": ["2a"],
    "Special needs: 1": ["1a"],
    "Out of school: 2": ["1b", "2a"],
    "Hura, Enrolled: 1": ["1a"],
    "Para, Enrolled: 1": ["2b"],
    "Para, Dropout: 0": [],
  };
  for (const [count, children] of Object.entries(behind)) {
    await user.tap(count);
    const listed = user.labelsLike(/^Child \d/).map((label) => label.slice(6, 8));
    expect(listed.sort()).toEqual(children);
    await user.tap("Back");
  }
});

test("Files received says when each came, from whom and what it added", async () => {
  const { user } = await withFileImported();
  await user.wait(60_000);
  await user.pickFiles("Import files", [FILE]);
  for (const name of ["Back", "Files"]) await user.tap(name);

  expect(user.labelsLike(/accepted/)).toEqual([
    "Anima Roy, 0 accepted · 4 duplicates, Hura, Para · Received 5 Jan 2027, 10:33 am",
    "Anima Roy, 4 accepted, Hura, Para · Received 5 Jan 2027, 10:32 am",
  ]);
});

test("a double tap makes one import", async () => {
  const { phone, user } = await atCompile();
  phone.device.filePicker.willPick([FILE]);
  phone.device.filePicker.willPick([FILE]);
  await user.doubleTap("Import files");

  await user.seeDetails({ "Rows accepted": 4 });
  expect(await phone.services.receivedFiles.list({ offset: 0, limit: 10 })).toHaveLength(1);
});

test("an import under way outlasts the lock", async () => {
  const { phone, user } = await atCompile();
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  injectFaults(phone.device).intercept(({ name, proceed }) =>
    name === "reader.read" ? held.then(proceed) : proceed(),
  );
  await user.pickFiles("Import files", [FILE]);
  await user.seeControl("Cancel");
  await user.leaveApp(() => user.wait(5 * 60_000));
  await user.see("Enter your PIN");
  goOn();
  await user.wait(1000);
  await user.seeNo("Rows accepted");

  await enterPin(user, TEST_PIN);
  await user.seeDetails({ "Rows accepted": 4 });
});

test("shared files wait behind the PIN, are imported only once confirmed, and leave no copy", async () => {
  const phone = await phoneOf("officer");
  const user = await startApp(phone);
  await user.shareToApp([FILE, { name: "scan.pdf", content: "%PDF-1.7" }]);
  await user.seeNo(/survey\.csv/);
  await enterPin(user, TEST_PIN);
  await user.see(/^This is a PDF/);
  expect(await phone.services.receivedFiles.list()).toEqual([]);
  await user.tap("Import 1 file");
  await user.seeDetails({ "Rows accepted": 4 });
  expect(filesUnder(phone.device.files.cacheDir)).toEqual([]);
});

test("a file of another year is asked about before anything is stored", async () => {
  const { phone, user } = await withFileImported();
  const nextYears = fileOf(householdsLike([{ completedAt: "2027-12-10T10:00:00+05:30" }]));
  await user.pickFiles("Import files", [nextYears]);
  await user.tap("Skip it");
  await user.see(/^Refused\. It seems to be of another survey/);
  expect(await phone.services.decisions.waiting()).toMatchObject({ changed: 0, removed: 0 });
  await user.tap("Remove from list");
  await user.pickFiles("Import files", [nextYears]);
  await user.tap("Import into this survey");
  await user.seeDetails({ "Rows rejected": 0 });
});

test("a pick's results count its own files that went in, though the Files tab was opened before", async () => {
  const { user } = await withFileImported();
  await tapAll(user, "Files", "Compile");
  await user.pickFiles("Import files", [FILE, FILE, { name: "scan.pdf", content: "%PDF-1.7" }]);
  await user.see("0 children added from 2 files");
  await user.seeNo(/another survey/);
});
