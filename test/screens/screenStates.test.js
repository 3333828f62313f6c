import { screen } from "expo-router/testing-library";
import { injectFaults } from "../stand-ins/faults.js";
import { phoneOf } from "../support/phone.js";
import { openApp } from "../support/screenUser.js";

const SCREENS = [
  ["surveyor", "Households", /^No households yet/],
  ["surveyor", "Children", "No children here"],
  ["surveyor", "Report", "Nothing to report yet"],
  ["surveyor", "Export", "0 households · 0 children"],
  ["officer", "Files received", "No files yet"],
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
