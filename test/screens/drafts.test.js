import { injectFaults } from "../stand-ins/faults.js";
import { aChild, fill, HOUSEHOLD, startHousehold, unlock } from "../support/flows.js";
import { phoneOf } from "../support/phone.js";
import { GLANCE_MS, openApp } from "../support/screenUser.js";
import { storedHouseholds, surveyorWith } from "../support/seeded.js";

test("a draft saves a second after typing, on going to the background and on leaving", async () => {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  const storedName = async () => (await storedHouseholds(phone))[0]?.headName;
  await user.tap("New household");

  await user.type("Head of household", "T.");
  await user.wait(999 - GLANCE_MS);
  expect(await storedName()).toBeUndefined();
  await user.wait(1);
  expect(await storedName()).toBe("T.");
  await user.see("✓ Saved");

  await user.type("Head of household", "Tapan");
  await user.leaveApp(async () => expect(await storedName()).toBe("Tapan"));

  await user.type("Head of household", "Tapan Das");
  await user.pressBackButton();
  await user.see("Namaste");
  expect(await storedName()).toBe("Tapan Das");
});

test("a new household left untouched leaves no record", async () => {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  for (const name of ["New household", "Add child", "Back", "Save draft"]) await user.tap(name);

  await user.seeControl("Draft: 0");
  expect(await storedHouseholds(phone)).toEqual([]);
});

test("a failed save is shown and tried again", async () => {
  const phone = await phoneOf("surveyor");
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  await user.tap("New household");
  faults.failAlways("connection.run", "disk_full");
  await user.type("Head of household", "Tapan Das");
  await user.wait(1000);
  await user.see(/^Not saved yet\. The phone's storage is full/);

  await user.tap("Back");
  await user.tap("Leave anyway");
  await user.see("Namaste");
  await user.see(/^Not saved yet\./);

  faults.clear();
  await user.wait(5000);
  await user.seeControl("Continue, Tapan Das");
  await user.seeNo(/^Not saved yet/);
});

test("a half-typed child outlasts the lock and a restart, and holds back Mark complete", async () => {
  const phone = await surveyorWith([{ state: "draft" }]);
  let user = await openApp(phone);
  await user.tap(/^Continue/);
  await user.tap("Add child");
  await fill(user, { "Child's name": "মমতা", "Date of birth": "0403" });

  await user.leaveApp(() => user.wait(5 * 60_000));
  await unlock(user);
  await user.tap(/^Continue/);
  expect(await user.valueOf("Date of birth")).toBe("04/03");

  user = await openApp(phone);
  await user.seeControl("All children: 1");
  await user.tap(/^Continue/);
  expect(await user.valueOf("Child's name")).toBe("মমতা");

  await user.tap("Back");
  await user.tap("Mark complete");
  await user.see("Finish or discard the unfinished child first.");
  for (const name of ["OK", "Discard মমতা", "Discard", "Mark complete"]) await user.tap(name);
  await user.see("✓ This household is complete.");
});

test("a completed household returns to draft only when changed, and leaving offers Mark complete", async () => {
  const phone = await surveyorWith([{ headName: "Tapan Das" }]);
  const before = await storedHouseholds(phone);
  const user = await openApp(phone);
  for (const name of ["Households", /^Tapan Das/, /^Child 1a/, "Save", "Back"])
    await user.tap(name);
  expect(await storedHouseholds(phone)).toEqual(before);

  await user.tap(/^Tapan Das/);
  await user.type("Habitation", "New Colony");
  await user.wait(1000);
  await user.see("Changed, so it is a draft again.");
  await user.tap("Back");
  await user.see("Mark complete again?");
  await user.tap("Mark complete");
  await user.seeControl(/^Tapan Das.*Saved 5 Jan 2027.*Completed$/);
});

test("a double tap makes one household, one child and one export", async () => {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  await user.doubleTap("New household");
  await fill(user, HOUSEHOLD);
  await user.doubleTap("Add child");
  await fill(user, aChild("Rupa"));
  for (const name of ["Save", "Mark complete", "Done", "Export"]) await user.doubleTap(name);
  await user.receive(() => user.doubleTap("Export and share"));

  expect(await storedHouseholds(phone)).toMatchObject([{ children: [{ name: "Rupa" }] }]);
  expect(phone.device.sharing.shared).toHaveLength(1);
});

test("a child and a household are deleted only after a question", async () => {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  await startHousehold(user, {}, [aChild("Rupa")]);
  for (const name of [/^Rupa/, "Delete child", "Cancel", "Delete child", "Delete"])
    await user.tap(name);
  await user.see("Children (0)");

  for (const name of ["Save draft", /^Continue/]) await user.tap(name);
  await user.type("Habitation", "Still waiting to be saved");
  for (const name of ["Delete household", "Delete"]) await user.tap(name);
  await user.wait(20_000);
  expect(await storedHouseholds(phone)).toEqual([]);
});

const MARK_NOBODY_HOME = {
  "Nobody home, refused, no children?": true,
  "What happened": "Nobody home",
  Note: "After 5",
  "Mark this house": true,
};

test("on a full disk a mark is kept and tried again, and leaving briefly to free space locks nothing", async () => {
  const phone = await phoneOf("surveyor");
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  await user.tap("New household");
  for (const call of ["connection.run", "settings.set"]) faults.failAlways(call, "disk_full");
  await fill(user, { ...MARK_NOBODY_HOME, OK: true });
  await user.see(/^Not saved yet/);
  await user.seeNo("✓ Saved");
  await user.leaveApp(() => user.wait(2000));
  faults.clear();
  await user.wait(5000);
  await user.seeControl("Nobody home: After 5");
  expect(await storedHouseholds(phone)).toMatchObject([
    { visitOutcome: "nobody_home", visitNote: "After 5" },
  ]);
});

test("a changed outcome drops the old note, and a return visit is offered on Home after a restart", async () => {
  const phone = await phoneOf("surveyor");
  let user = await openApp(phone);
  await fill(user, { "New household": true, "Household number": "4", ...MARK_NOBODY_HOME });
  await fill(user, {
    "Nobody home: After 5": true,
    "What happened": "Refused",
    "Mark this house": true,
  });
  expect(await storedHouseholds(phone)).toMatchObject([{ visitOutcome: "refused", visitNote: "" }]);
  await fill(user, { "Add child": true, "Child's name": "Rupa" });
  await user.wait(1000);
  user = await openApp(phone);
  await user.tap(/^Continue/);
  expect(await user.valueOf("Child's name")).toBe("Rupa");
});
