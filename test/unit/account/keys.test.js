import fs from "node:fs";
import { TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import { everythingOn } from "../../support/fallible.js";
import {
  databaseUri,
  emptyPhone,
  makeRecoveryCode,
  OTHER_PIN,
  outcomeOf,
  secretNames,
  showsDraft,
  startEmpty,
  stateOf,
  usedPhone,
  WIPE_ANSWERS,
} from "./phones.js";

const OPENED = { isSetUp: true, loss: null };
const LOST_KEY = { isSetUp: false, loss: "lost_key" };

let phone, entries;
beforeEach(async () => {
  phone = await usedPhone();
  ({ entries } = phone.device.secrets);
});

/** Gives the function that brings the entries back. */
function lose(names) {
  const lost = names.map((name) => [name, entries.get(name)]);
  names.forEach((name) => entries.delete(name));
  return () => lost.forEach((entry) => entries.set(...entry));
}

test("each database has its own 256-bit key, kept twice, and opens with no other", async () => {
  const [[key, twin], [otherKey]] = [phone, await usedPhone()].map((each) =>
    secretNames(each, "key-").map((name) => each.device.secrets.entries.get(name)),
  );
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(twin).toBe(key);
  const uri = await databaseUri(phone);
  expect(fs.readFileSync(uri).includes("SQLite format")).toBe(false);
  expect(await outcomeOf(phone.device.database.open(uri, otherKey))).toBe("unreadable");
});

test.each([
  ["key-", 0],
  ["key-", 1],
  ["pin-", 0],
  ["pin-", 1],
])("a lost %s twin %i is mended from the other", async (kind, twin) => {
  const before = stateOf(phone);
  lose([secretNames(phone, kind)[twin]]);
  expect(await phone.restart()).toEqual(OPENED);
  expect(stateOf(phone)).toEqual(before);
});

test.each([0, 1, 2, 3])("the app opens though keystore read %i throws", async (skip) => {
  phone.faults.failNext("secrets.get", "keystore", { skip });
  expect(await phone.restart()).toEqual(OPENED);
});

test("a keystore that throws is not a missing key: nothing is written, and a retry works", async () => {
  const before = stateOf(phone);
  const recover = phone.faults.failAlways("secrets.get");
  expect(await outcomeOf(phone.restart())).toBe("keystore");
  expect(stateOf(phone)).toEqual(before);
  recover();
  expect(await phone.services.session.start()).toEqual(OPENED);
});

test("one twin missing and the other not answering is not a missing key", async () => {
  const [missing, silent] = secretNames(phone, "key-");
  lose([missing]);
  phone.faults.intercept((call) => (call.args[0] === silent ? call.fail() : call.proceed()));
  expect(await outcomeOf(phone.restart())).toBe("keystore");
});

test("a keystore that fails at first run leaves nothing", async () => {
  const fresh = await emptyPhone();
  fresh.faults.failNext("secrets.set", "keystore", { skip: 2 });
  expect(await outcomeOf(fresh.services.session.setUp(TEST_LOGINS.surveyor.profile))).toBe(
    "keystore",
  );
  expect(everythingOn(fresh)).toEqual([]);
});

test("a lost key starts the app empty, and the old data opens once the key is back", async () => {
  const bringBack = lose(secretNames(phone, "key-"));
  const before = stateOf(phone);
  expect(await phone.restart()).toEqual(LOST_KEY);
  const id = await startEmpty(phone);
  expect(await showsDraft(phone)).toBe(false);
  expect(stateOf(phone)).toMatchObject(before);

  const { session } = phone.services;
  expect(await outcomeOf(session.reopen(id, { currentPin: TEST_PIN }))).toBe("lost_key");
  bringBack();
  expect(await outcomeOf(session.reopen(id, { currentPin: OTHER_PIN }))).toBe("wrong_pin");
  await session.reopen(id, { currentPin: TEST_PIN });
  expect(await showsDraft(phone)).toBe(true);
  expect((await session.storage()).setAside).toHaveLength(1);
  expect(await outcomeOf(session.reopen(id, { currentPin: TEST_PIN }))).toBe("not_found");
});

test("data whose PIN the keystore has lost opens for its own PIN alone", async () => {
  lose(secretNames(phone, "pin-"));
  expect(await phone.restart()).toEqual(OPENED);
  expect(await outcomeOf(phone.services.access.checkPin(OTHER_PIN))).toBe("wrong_pin");
  expect(await outcomeOf(phone.services.access.checkPin(TEST_PIN))).toBe("ok");
});

test("set aside with its PIN lost, it opens for its own PIN or code, and not for the next person's", async () => {
  const code = await makeRecoveryCode(phone);
  const names = secretNames(phone, "pin-");
  const id = await startEmpty(phone);
  lose(names);
  const { session, access } = phone.services;
  expect(await outcomeOf(session.reopen(id, { currentPin: OTHER_PIN }))).toBe("wrong_pin");
  await session.reopen(id, { code, pin: "8642" });
  expect([await showsDraft(phone), await outcomeOf(access.checkPin("8642"))]).toEqual([true, "ok"]);
});

test("data that was set aside can be deleted, with its keys", async () => {
  const id = await startEmpty(phone);
  await phone.services.session.deleteSetAside(id, { ...WIPE_ANSWERS, currentPin: OTHER_PIN });
  expect(everythingOn(phone).filter((name) => name.includes(id))).toEqual([]);
  expect(await phone.restart()).toEqual(OPENED);
});

test("a keychain that outlived an uninstall still gives a first run", async () => {
  fs.rmSync(await databaseUri(phone));
  expect(await phone.restart()).toEqual({ isSetUp: false, loss: null });
});
