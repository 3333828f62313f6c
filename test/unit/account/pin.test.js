import { TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import { findPinCopy } from "../../../src/db/account/profile.js";
import { accessSchema } from "../../../src/domain/schemas/access.js";
import { everythingOn } from "../../support/fallible.js";
import {
  emptyPhone,
  hashOf,
  OTHER_PIN,
  outcomeOf,
  secretNames,
  showsDraft,
  usedPhone,
  WRONG_PIN,
} from "./phones.js";

const { profile } = TEST_LOGINS.surveyor;
const CHANGE = { currentPin: TEST_PIN, pin: OTHER_PIN };

test.each(["", "123", "1234567", "12a4", "12 34"])("first run refuses the PIN %j", async (pin) => {
  const phone = await emptyPhone();
  expect(await outcomeOf(phone.services.session.setUp({ ...profile, pin }))).toBe("invalid");
  expect(everythingOn(phone)).toEqual([]);
});

test.each([
  ["0042", "0042"],
  ["123456", "123456"],
  ["२४६८", "2468"],
  ["২৪৬৮", "২৪৬৮"],
])("a PIN chosen as %s opens as %s after a restart", async (pin, typed) => {
  const phone = await emptyPhone();
  await phone.services.session.setUp({ ...profile, pin });
  await phone.restart();
  expect(await outcomeOf(phone.services.access.checkPin("42"))).toBe("wrong_pin");
  expect(await outcomeOf(phone.services.access.checkPin(typed))).toBe("ok");
});

test("the PIN must be typed the same twice", () => {
  const schema = accessSchema("newPin", "pinAgain");
  const accepted = ["", "246", "2469", "24680", "2468"].filter(
    (pinAgain) => schema.safeParse({ pin: "2468", pinAgain }).success,
  );
  expect(accepted).toEqual(["2468"]);
});

test("the PIN is a salted SHA-256 hash, in the secure store and the encrypted profile alone", async () => {
  const phones = [await usedPhone(), await usedPhone()];
  const [stored, other] = phones.map((phone) =>
    JSON.parse(phone.device.secrets.entries.get(secretNames(phone, "pin-")[0])),
  );
  expect(stored).toEqual({ pinSalt: stored.pinSalt, pinHash: hashOf(stored.pinSalt + TEST_PIN) });
  expect(other.pinHash).not.toBe(stored.pinHash);

  const [{ device, services }] = phones;
  expect(JSON.parse(await services.db.read(findPinCopy))).toEqual(stored);
  expect(JSON.stringify([await services.profile.get(), [...device.settings.entries]])).not.toMatch(
    new RegExp(`${stored.pinSalt}|${stored.pinHash}`),
  );
});

test("changing the PIN needs the present one, and ends it", async () => {
  const { access } = (await usedPhone()).services;
  expect(await outcomeOf(access.changePin({ ...CHANGE, currentPin: WRONG_PIN }))).toBe("wrong_pin");
  expect(await outcomeOf(access.checkPin(OTHER_PIN))).toBe("wrong_pin");
  await access.changePin(CHANGE);
  expect(await outcomeOf(access.checkPin(TEST_PIN))).toBe("wrong_pin");
  expect(await outcomeOf(access.checkPin(OTHER_PIN))).toBe("ok");
});

test.each([
  [0, "before"],
  [0, "after"],
  [1, "before"],
  [1, "after"],
])("the user is told which PIN stands when write %i fails %s it is made", async (place, when) => {
  const { faults, services } = await usedPhone();
  faults.intercept(async ({ name, args, proceed, fail }) => {
    if (name !== "secrets.set" || !args[0].startsWith("pin-") || place-- !== 0) return proceed();
    if (when === "after") await proceed();
    return fail();
  });
  const told = (await outcomeOf(services.access.changePin(CHANGE))) === "ok" ? OTHER_PIN : TEST_PIN;
  expect(await outcomeOf(services.access.checkPin(told))).toBe("ok");
});

test("a full disk, where Android would lose it, takes no new PIN but still unlocks", async () => {
  const { device, faults, services } = await usedPhone();
  device.files.freeSpace = async () => 0;
  faults.failAlways("secrets.remove");
  expect(await outcomeOf(services.access.changePin(CHANGE))).toBe("disk_full");
  expect(await outcomeOf(services.access.checkPin(TEST_PIN))).toBe("ok");
});

test("a new name needs no PIN; a new role does, and deletes nothing", async () => {
  const phone = await usedPhone();
  const { edit, get } = phone.services.profile;
  await edit({ ...profile, name: "Anima Sen" });
  const asOfficer = { ...profile, role: "officer" };
  expect(await outcomeOf(edit(asOfficer))).toBe("wrong_pin");
  expect(await get()).toMatchObject({ name: "Anima Sen", role: "surveyor" });
  await edit({ ...asOfficer, currentPin: TEST_PIN });
  expect(await get()).toMatchObject({ role: "officer" });
  expect(await showsDraft(phone)).toBe(true);
});
