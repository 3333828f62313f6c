import { TEST_PIN } from "../../../dev/logins.js";
import { plainCode } from "../../../src/domain/recoveryCode.js";
import { newRecoveryCode } from "../../../src/security/recoveryCode.js";
import { makeRecoveryCode, OTHER_PIN, outcomeOf, showsDraft, usedPhone } from "./phones.js";

const resetWith = ({ services }, code) =>
  outcomeOf(services.access.resetPin({ code, pin: OTHER_PIN }));

test("a code is 20 symbols, each one of 32 that are equally likely: 100 bits", async () => {
  const timesDrawn = {};
  for (let byte = 0; byte < 256; byte++) {
    const code = await newRecoveryCode({ randomBytes: (count) => Array(count).fill(byte) });
    expect(code).toBe(Array(5).fill(code[0].repeat(4)).join("-"));
    const symbol = plainCode(code[0]);
    timesDrawn[symbol] = (timesDrawn[symbol] ?? 0) + 1;
  }
  expect(Object.values(timesDrawn)).toEqual(Array(32).fill(8));
});

test("what copying by hand changes is forgiven", () => {
  expect(plainCode(" o1Il ab-c९ ")).toBe("0111ABC9");
});

test("a code counts only once it has been typed back", async () => {
  const phone = await usedPhone();
  const { access } = phone.services;
  const { code, confirm } = await access.offerRecoveryCode(TEST_PIN);
  expect(await outcomeOf(confirm(code.slice(1)))).toBe("wrong_code");
  expect(await access.hasRecoveryCode()).toBe(false);
  expect(await resetWith(phone, code)).toBe("wrong_code");
  await confirm(code.toLowerCase());
  expect(await access.hasRecoveryCode()).toBe(true);
});

test("the code sets a new PIN after a restart, and no data is lost", async () => {
  const phone = await usedPhone();
  const code = await makeRecoveryCode(phone);
  await phone.restart();
  expect(await resetWith(phone, code.toLowerCase().replaceAll("-", " "))).toBe("ok");
  expect(await outcomeOf(phone.services.access.checkPin(TEST_PIN))).toBe("wrong_pin");
  expect(await outcomeOf(phone.services.access.checkPin(OTHER_PIN))).toBe("ok");
  expect(await showsDraft(phone)).toBe(true);
});

test("a new code ends the old one, and backups under the old one no longer count", async () => {
  const phone = await usedPhone();
  const old = await makeRecoveryCode(phone);
  await phone.services.backups.create();
  const current = await makeRecoveryCode(phone);
  expect(await phone.services.profile.get()).toMatchObject({ lastBackupAt: null });
  expect(await resetWith(phone, old)).toBe("wrong_code");
  expect(await resetWith(phone, current)).toBe("ok");
});

test("with no code made, nothing resets the PIN", async () => {
  const phone = await usedPhone();
  expect(await resetWith(phone, "")).toBe("invalid");
  expect(await resetWith(phone, "0".repeat(20))).toBe("wrong_code");
});
