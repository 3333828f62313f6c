import { TEST_PIN } from "../../dev/logins.js";
import { browserForTests } from "../support/browserSuite.js";
import { fill, tapAll } from "../support/flows.js";

const { newUser, openDemo, openPhone } = browserForTests();
const NEW_PIN = "9753";
const NEW_PINS = { "New PIN": NEW_PIN, "Confirm PIN": NEW_PIN };

async function backedUp(...way) {
  const user = await openDemo("surveyor&households=12");
  await user.tap(/^Make a recovery code/);
  await fill(user, { PIN: TEST_PIN, "Show the code": true });
  const code = await user.page.getByText(/^(\w{4} ){4}\w{4}$/).textContent();
  await fill(user, {
    "I have written it down": true,
    "Recovery code": code,
    "Confirm the code": true,
    OK: true,
  });
  const children = await user.control(/^All children: /).getAttribute("aria-label");
  const backup = await user.receive(() => tapAll(user, "Settings", /^Back up now/, ...way));
  return { user, code, children, backup };
}

test("a backup restores on a fresh phone, where its code also resets a forgotten PIN", async () => {
  const { user, code, children, backup } = await backedUp("Share the backup", "Yes, it went");
  await user.see(/^Shared: 8 Jan 2027/);

  const fresh = await openPhone();
  await fresh.tap("Restore a backup");
  await fresh.pickFiles("Choose the file", [backup]);
  await fill(fresh, { "Recovery code": code, ...NEW_PINS, Restore: true });
  await fresh.seeControl(children);
  await fresh.page.reload();
  await fill(fresh, {
    "Forgot PIN": true,
    "Recovery code": code,
    ...NEW_PINS,
    "Set new PIN": true,
  });
  await fresh.seeControl(children);
});

test("a restore from Settings sets the present data aside, to be opened again or deleted", async () => {
  const { code, children, backup } = await backedUp("Save to a folder", "OK");
  const user = await newUser();
  await user.shareToApp([backup]);
  await fill(user, {
    "Restore it": true,
    "Current PIN": TEST_PIN,
    "Recovery code": code,
    ...NEW_PINS,
    Restore: true,
  });
  await user.seeControl(children);
  await fill(user, {
    Settings: true,
    "Storage used": true,
    "Try it again": true,
    "PIN of the old data": TEST_PIN,
    "Open the old data": true,
  });
  await user.seeControl("All children: 0");
  await fill(user, {
    Settings: true,
    "Storage used": true,
    "Delete it": true,
    PIN: TEST_PIN,
    "Type DELETE to confirm": "DELETE",
    "Delete the old data": true,
  });
  await user.see("Free on this phone");
  await user.seeNo("Data set aside");
});

test("the PIN and the role are changed, and then everything is wiped", async () => {
  const user = await openDemo("surveyor&households=4");
  await tapAll(user, "Settings", "Change PIN");
  await fill(user, { "Current PIN": TEST_PIN, ...NEW_PINS, "Change PIN": true, OK: true });
  await user.tap(/^Edit profile/);
  await fill(user, { Role: "Compiling officer", PIN: NEW_PIN, Save: true });
  await user.seeControl("Import files");
  await fill(user, {
    Settings: true,
    "Wipe all data": true,
    PIN: NEW_PIN,
    "Type DELETE to confirm": "DELETE",
    "Wipe everything": true,
  });
  await user.see("Welcome to Dehleez");
});
