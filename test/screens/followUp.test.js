import { injectFaults } from "../stand-ins/faults.js";
import { fill, tapAll, unlock } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import { DROPOUT, surveyorWith } from "../support/seeded.js";
async function atEntryForm() {
  const phone = await surveyorWith([{ state: "exported", children: [DROPOUT] }]);
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  await tapAll(user, "1 child due for follow-up", /^Child 1a/, "Add follow-up");
  return { phone, faults, user };
}

test("an admission offers the class for the child's age, and a date before the survey is refused", async () => {
  const { phone, user } = await atEntryForm();
  await user.seeNo(/^School name/);
  await fill(user, { "What happened": "Admitted", "School name": "Dubra High School" });
  expect(await user.control("5")).toBeChecked();
  phone.device.datePicker.willPick("2026-11-01");
  await user.tap("Date: 5 Jan 2027");
  await user.see(/^The date cannot be before the survey/);
  expect(await user.control("Save")).toBeDisabled();
});

test("a half-typed entry outlasts the lock, and a saved one a full disk", async () => {
  const { faults, user } = await atEntryForm();
  await fill(user, { "What happened": "Moved away", "Where to": "Bokaro" });
  await user.leaveApp(() => user.wait(5 * 60_000));
  await unlock(user);
  await user.tap("Continue the follow-up");
  expect(await user.valueOf("Where to")).toBe("Bokaro");

  faults.failAlways("connection.run", "disk_full");
  await tapAll(user, "Save", "OK");
  await user.leaveApp(() => user.wait(5 * 60_000));
  faults.clear();
  await user.wait(5000);
  await unlock(user);
  await user.tap("1 follow-up entry not yet sent");
  await user.see("1 household · 1 child");
  await user.tap("CSV");
  await user.see(/^CSV leaves behind your follow-up/);
});
