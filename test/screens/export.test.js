import { EVERY_ROW } from "../../src/config/limits.js";
import { injectFaults } from "../stand-ins/faults.js";
import { tapAll, unlock } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import { DROPOUT, storedHouseholds, surveyorWith } from "../support/seeded.js";

async function atExport(sketches = [{}]) {
  const phone = await surveyorWith(sketches);
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  await user.tap("Export");
  return { phone, faults, user };
}

/** Holds the export at its first write. Gives the function that lets it go on. */
function holdWriting(faults) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  faults.intercept(({ name, proceed }) =>
    name === "writer.write" ? held.then(proceed) : proceed(),
  );
  return release;
}

test("Export opens on new records as xlsx with Finalise off, and previews each scope", async () => {
  const { phone, user } = await atExport([
    { completedAt: "2027-01-02T09:00:00+05:30" },
    { state: "exported" },
    { state: "draft", children: [{}, {}] },
  ]);
  expect(await user.control("Not yet exported")).toBeChecked();
  expect(await user.control("Excel (xlsx)")).toBeChecked();
  expect(await user.control(/^Finalise/)).not.toBeChecked();
  await user.see(/^For your officer's app/);
  await user.see(/back up often.*check it before you submit/);
  await user.see("1 household · 1 child");

  await user.tap("All records");
  await user.see("3 households · 4 children, of whom 2 from drafts");
  await user.tap("Date range");
  await user.see("0 households · 0 children");
  phone.device.datePicker.willPick("2027-01-02");
  await user.tap(/^Completed from/);
  await user.see("1 household · 1 child");
});

test("a past export can be made again in the other format", async () => {
  const { user } = await atExport();
  await user.tap(/^Finalise/);
  await user.receive(() => tapAll(user, "Export and lock", "Finalise"));
  for (const [format, ending] of [
    [/^Excel/, /\.xlsx$/],
    [/^CSV/, /\.csv$/],
  ]) {
    await user.tap("Export again");
    expect((await user.receive(() => user.choose("Export again", format))).name).toMatch(ending);
  }
  await user.tap("All past exports");
  expect(user.labelsLike("Export again")).toHaveLength(3);
});

test("low storage is warned of before an export", async () => {
  const { phone, user } = await atExport();
  phone.device.files.freeSpace = async () => 19 * 1024 * 1024;
  await user.tap("Export and share");
  await user.see(/^Only 19 MB of storage is free/);
  expect(phone.device.sharing.shared).toEqual([]);
  await user.receive(() => user.tap("Export anyway"));
});

test("a failed write shows its error and locks nothing", async () => {
  const { phone, faults, user } = await atExport();
  faults.failNext("writer.write", "disk_full");
  await user.tap(/^Finalise/);
  await tapAll(user, "Export and lock", "Finalise");
  await user.see(/storage is full/);
  expect(await storedHouseholds(phone)).toMatchObject([{ state: "completed" }]);
});

test("Cancel stops an export with nothing shared or locked", async () => {
  const { phone, faults, user } = await atExport();
  const release = holdWriting(faults);
  for (const name of [/^Finalise/, "Export and lock", "Finalise", "Cancel"]) await user.tap(name);
  release();

  await user.seeNo("Writing the file");
  expect(phone.device.sharing.shared).toEqual([]);
  expect(await storedHouseholds(phone)).toMatchObject([{ state: "completed" }]);
});

test("an export under way outlasts the lock, and is shared only after the PIN", async () => {
  const { phone, faults, user } = await atExport();
  const release = holdWriting(faults);
  await tapAll(user, "CSV", "Export and share");
  await user.leaveApp(() => user.wait(5 * 60_000));
  release();
  await user.wait(1000);
  expect(phone.device.sharing.shared).toEqual([]);

  expect((await user.receive(() => unlock(user))).content.toString()).toContain("Child 1a");
});

test("what deserves a second look is a tap from its record", async () => {
  const { user } = await atExport([
    { headName: "Tapan Das", children: [{ ...DROPOUT, lastClass: 9 }] },
    { state: "draft" },
  ]);
  await user.seeControl("1 draft left out.");
  await user.see("Child 1a");
  await user.tap("Child 1a: last class 9 is too high for age 10.");
  expect(await user.valueOf("Child's name")).toBe("Child 1a");
});

test("a share sheet that fails after Finalise says that the file is made and locked, and offers it again", async () => {
  const { phone, faults, user } = await atExport();
  faults.failNext("sharing.share");
  await tapAll(user, /^Finalise/, "Export and lock");
  await user.see("Lock 1 household?");
  await user.tap("Finalise");
  await user.see("File made and locked");
  expect((await user.receive(() => user.tap("Share again"))).name).toMatch(/\.xlsx$/);
  expect(await phone.services.exports.history(EVERY_ROW)).toMatchObject([
    { handedOver: "shared", lockedCount: 1 },
  ]);
});

test("the File made line goes after a deletion, which warns that the household was sent", async () => {
  const { user } = await atExport([{}, { state: "draft" }]);
  await user.receive(() => tapAll(user, "All records", "Export and share"));
  await user.see(/^✓ File made: 2 households/);
  await tapAll(user, "Not yet exported", "1 draft left out.", /Draft$/, "Delete household");
  await user.see(/You have already sent this record/);
  await tapAll(user, "Delete", "Back");
  await user.see(/1 changed or deleted since$/);
  await user.seeNo(/File made/);
});
