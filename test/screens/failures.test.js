import fs from "node:fs";
import { TEST_PIN } from "../../dev/logins.js";
import { HOUSEHOLD_STATES } from "../../src/config/answers.js";
import { injectFaults } from "../stand-ins/faults.js";
import { fill, firstRun, unlock } from "../support/flows.js";
import { openApp, startApp } from "../support/screenUser.js";
import { surveyorWith } from "../support/seeded.js";

async function closedPhone() {
  const phone = await surveyorWith([{}]);
  await phone.services.session.close();
  return phone;
}

async function seeExplained(user, title) {
  for (const text of [title, "What happened", "What is safe", "What to do"]) await user.see(text);
}

async function seeDataAfterTryingAgain(user) {
  await user.tap("Try again");
  await unlock(user);
  await user.seeControl("Completed: 1");
}

test.each([
  ["secrets.get", "keystore", "The phone's keystore did not answer"],
  ["database.open", "no_cipher", "This build cannot encrypt"],
  ["database.open", "disk_full", "The phone's storage is full"],
  ["files.list", "error", "Dehleez could not start"],
])("%s failing as %s has its screen, and loses nothing", async (call, fault, title) => {
  const phone = await closedPhone();
  const stopFailing = injectFaults(phone.device).failAlways(call, fault);
  const user = await startApp(phone);
  await seeExplained(user, title);

  stopFailing();
  await seeDataAfterTryingAgain(user);
});

test("a database from a newer release has its screen", async () => {
  const phone = await surveyorWith([]);
  await phone.services.db.write((sql) => sql.exec("PRAGMA user_version = 999"));
  await seeExplained(await startApp(phone), "Dehleez needs an update");
});

test("a damaged database starts the app empty, with an explanation", async () => {
  const phone = await closedPhone();
  const [{ uri }] = await phone.device.files.list(phone.device.files.documentsDir);
  fs.writeFileSync(uri, fs.readFileSync(uri).fill(0, 100, 200));
  await seeExplained(
    await startApp(phone),
    "Your earlier data is damaged and could not be recovered.",
  );
});

test("a lost key starts the app empty, and Settings can try the old data again", async () => {
  const phone = await closedPhone();
  const { entries } = phone.device.secrets;
  const keystore = new Map(entries);
  entries.clear();
  const user = await startApp(phone);
  await seeExplained(user, /so the data could not be recovered/);
  await firstRun(user);
  await user.seeControl("Completed: 0");

  await fill(user, {
    Settings: true,
    "Storage used": true,
    "Try it again": true,
    "PIN of the old data": TEST_PIN,
    "Open the old data": true,
  });
  await user.see("The key to this data is no longer on this phone.");
  keystore.forEach((value, name) => entries.set(name, value));
  await fill(user, { OK: true, "Open the old data": true });
  await user.seeControl("Completed: 1");
});

test("damage met while working shows on that screen, with a way out", async () => {
  const phone = await closedPhone();
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  faults.failAlways("connection.all", "unreadable");
  await user.tap("Households");
  await user.see(/^Part of the stored data is damaged/);
  await user.tap("Set aside and start again");
  await user.seeControl("Restore a backup");
});

test("a crash while drawing has its screen", async () => {
  const user = await openApp(await closedPhone());
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(HOUSEHOLD_STATES, "withCode").mockReturnValue(undefined);
  await user.tap("Households");
  await seeExplained(user, "This screen stopped working");

  HOUSEHOLD_STATES.withCode.mockRestore();
  console.error.mockRestore();
  await seeDataAfterTryingAgain(user);
});
