import { screen } from "expo-router/testing-library";
import { injectFaults } from "../stand-ins/faults.js";
import { phoneOf } from "../support/phone.js";
import { openApp } from "../support/screenUser.js";

const SCREENS = [
  ["surveyor", "Households", /^No households yet/],
  ["surveyor", "Children", "No children here"],
  ["surveyor", "Report", "Nothing to report yet"],
  ["surveyor", "Export", "0 households · 0 children"],
  ["officer", "Files", "No files yet"],
];

test.each(SCREENS)("the %s's %s is busy, failed and empty in turn", async (role, name, empty) => {
  const phone = await phoneOf(role);
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  faults.intercept((call) =>
    call.name === "connection.all" ? held.then(() => call.fail()) : call.proceed(),
  );

  await user.tap(name);
  expect(screen.queryAllByLabelText("Loading")).not.toHaveLength(0);
  goOn();
  await user.seeControl("Try again");

  faults.clear();
  for (const retry of user.labelsLike("Try again")) await user.tap(retry);
  await user.see(empty);
});

const failReadsOf = (faults, sql) =>
  faults.intercept((call) =>
    call.name === "connection.all" && call.args[0].includes(sql) ? call.fail() : call.proceed(),
  );

test("a count that fails beside its list says so, with a code, and is tried again", async () => {
  const phone = await phoneOf("surveyor");
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  failReadsOf(faults, "household_tallies");

  await user.tap("Households");
  await user.see("Code: householdList.counts ERROR");
  faults.clear();
  await user.tap("Try again");
  await user.seeControl("All 0");
});

test("a household whose children cannot be read again does not show them as first opened", async () => {
  const phone = await phoneOf("surveyor");
  const faults = injectFaults(phone.device);
  const user = await openApp(phone);
  await user.tap("New household");
  failReadsOf(faults, "FROM unfinished_children");

  await user.type("Head of household", "Tapan Das");
  await user.wait(1000);
  await user.see("Code: households.get ERROR");
  await user.seeNo("Children (0)");
});
