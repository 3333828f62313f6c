import { screen } from "expo-router/testing-library";
import { TEST_PIN } from "../../dev/logins.js";
import { fill, tapAll } from "../support/flows.js";
import { freshPhone, phoneOf } from "../support/phone.js";
import { openApp, startApp } from "../support/screenUser.js";
import { fileOf, householdsLike } from "../support/seeded.js";

const CODE = /^(\w{4} ){4}\w{4}$/;

async function showCode(user) {
  await fill(user, { PIN: TEST_PIN, "Show the code": true });
  return screen.getByText(CODE).props.children;
}

test("name and designation are changed in Settings", async () => {
  const phone = await phoneOf("surveyor");
  const user = await openApp(phone);
  for (const name of ["Settings", /^Edit profile/]) await user.tap(name);
  await fill(user, { Name: "Anima Sen", Designation: "Head teacher", Save: true });

  expect(await phone.services.profile.get()).toMatchObject({
    name: "Anima Sen",
    designation: "Head teacher",
  });
});

test("a recovery code is shown once", async () => {
  const user = await openApp(await phoneOf("surveyor"));
  await user.tap(/^Make a recovery code/);
  const code = await showCode(user);
  await user.tap("I have written it down");
  await user.seeNo(CODE);
  await fill(user, { "Recovery code": code, "Confirm the code": true, OK: true });

  for (const name of ["Settings", /recovery code/i]) await user.tap(name);
  await user.seeNo(CODE);
  expect(await showCode(user)).not.toBe(code);
});

test("an officer's backup brings back the role and the totals", async () => {
  const phone = await phoneOf("officer");
  const { code, confirm } = await phone.services.access.offerRecoveryCode(TEST_PIN);
  await confirm(code);
  let user = await openApp(phone);
  await user.pickFiles("Import files", [fileOf(householdsLike([{}, {}]))]);
  for (const name of ["Back", "Settings"]) await user.tap(name);
  const backup = await user.receive(() => tapAll(user, /^Back up now/, "Save to a folder"));

  user = await startApp(freshPhone());
  await user.tap("Restore a backup");
  await user.pickFiles("Choose the file", [backup]);
  await fill(user, {
    "Recovery code": code,
    "New PIN": "9753",
    "Confirm PIN": "9753",
    Restore: true,
  });
  await user.seeControl("Import files");
  await user.seeControl("All children: 2");
});
