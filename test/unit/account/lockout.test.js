import { TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import {
  emptyPhone,
  makeRecoveryCode,
  OTHER_PIN,
  outcomeOf,
  showsDraft,
  startEmpty,
  usedPhone,
  WIPE_ANSWERS,
  WRONG_PIN,
} from "./phones.js";

const FIVE_WRONG = [...Array(4).fill("wrong_pin"), "locked_out"];

const PLACES = {
  "the lock screen": ({ access }, pin) => access.checkPin(pin),
  "Change PIN": ({ access }, currentPin) => access.changePin({ currentPin, pin: OTHER_PIN }),
  "the recovery code": ({ access }, pin) => access.offerRecoveryCode(pin),
  "a change of role": ({ profile }, currentPin) =>
    profile.edit({ ...TEST_LOGINS.officer.profile, currentPin }),
  Wipe: ({ session }, currentPin) => session.wipe({ ...WIPE_ANSWERS, currentPin }),
};

async function repeat(times, attempt) {
  const outcomes = [];
  while (outcomes.length < times) outcomes.push(await outcomeOf(attempt()));
  return outcomes;
}

let phone;
beforeEach(async () => {
  phone = await usedPhone();
});
const guess = (times) => repeat(times, () => phone.services.access.checkPin(WRONG_PIN));
const unlock = () => outcomeOf(phone.services.access.checkPin(TEST_PIN));
const waitMs = () => phone.services.access.waitMs();

test("five wrong attempts bring a wait of exactly 60 s, even for the right PIN", async () => {
  expect(await guess(5)).toEqual(FIVE_WRONG);
  expect(await waitMs()).toBe(60_000);
  phone.device.clock.advance(59_999);
  expect(await unlock()).toBe("locked_out");
  phone.device.clock.advance(1);
  expect(await unlock()).toBe("ok");
});

test("each further wrong attempt waits again, until the right PIN clears the count", async () => {
  await guess(5);
  phone.device.clock.advance(60_000);
  await guess(1);
  expect(await waitMs()).toBe(60_000);
  phone.device.clock.advance(60_000);
  await unlock();
  expect(await guess(5)).toEqual(FIVE_WRONG);
});

test("wrong attempts outlive a restart, and the wait starts again", async () => {
  await guess(3);
  await phone.restart();
  expect(await guess(2)).toEqual(["wrong_pin", "locked_out"]);
  phone.device.clock.advance(50_000);
  await phone.restart();
  expect(await waitMs()).toBe(60_000);
});

test.each(["2031-01-01T00:00:00+05:30", "2020-01-01T00:00:00+05:30"])(
  "a clock set to %s makes the wait neither shorter nor longer",
  async (time) => {
    await guess(5);
    phone.device.clock.set(time);
    expect(await unlock()).toBe("locked_out");
    await phone.restart();
    expect(await unlock()).toBe("locked_out");
    phone.device.clock.advance(60_000);
    expect(await unlock()).toBe("ok");
  },
);

test.each(Object.keys(PLACES))("wrong attempts at %s shut every place", async (place) => {
  const code = await makeRecoveryCode(phone);
  const { services } = phone;
  expect(await repeat(5, () => PLACES[place](services, WRONG_PIN))).toEqual(FIVE_WRONG);
  for (const ask of Object.values(PLACES))
    expect(await outcomeOf(ask(services, TEST_PIN))).toBe("locked_out");
  expect(await outcomeOf(services.access.resetPin({ code, pin: OTHER_PIN }))).toBe("locked_out");
  expect(await showsDraft(phone)).toBe(true);
});

test("wrong recovery codes count with wrong PINs", async () => {
  await guess(3);
  const wrongCode = () =>
    phone.services.access.resetPin({ code: "ABCD".repeat(5), pin: OTHER_PIN });
  expect(await repeat(2, wrongCode)).toEqual(["wrong_code", "locked_out"]);
  expect(await unlock()).toBe("locked_out");
});

test("a code of 19 symbols is a length error, and spends no try", async () => {
  const shortCode = () => phone.services.access.resetPin({ code: "A".repeat(19), pin: OTHER_PIN });
  await expect(shortCode()).rejects.toThrow("This has 19");
  expect(await guess(5)).toEqual(FIVE_WRONG);
});

test("a wait that was served is not served again after a restart", async () => {
  await guess(5);
  phone.device.clock.advance(60_000);
  await waitMs();
  await phone.restart();
  expect([await waitMs(), await unlock()]).toEqual([0, "ok"]);
});

test("attempts made at once are counted one by one", async () => {
  const pins = [...Array(5).fill(WRONG_PIN), TEST_PIN];
  const outcomes = pins.map((pin) => outcomeOf(phone.services.access.checkPin(pin)));
  expect(await Promise.all(outcomes)).toEqual([...FIVE_WRONG, "locked_out"]);
});

test("a phone that cannot count answers a right and a wrong PIN alike", async () => {
  phone.faults.failAlways("secrets.set");
  expect([...(await guess(1)), await unlock()]).toEqual(["keystore", "keystore"]);
});

test("the PIN of new data neither clears nor inherits the count of data set aside", async () => {
  await guess(3);
  const id = await startEmpty(phone);
  const { access, session } = phone.services;
  async function unlockThenGuess() {
    await access.checkPin(OTHER_PIN);
    await session.reopen(id, { currentPin: WRONG_PIN });
  }
  expect(await repeat(2, unlockThenGuess)).toEqual(["wrong_pin", "locked_out"]);
  expect([await access.waitMs(), await access.waitMs(id)]).toEqual([0, 60_000]);
  expect(await outcomeOf(session.reopen(id, { currentPin: TEST_PIN }))).toBe("locked_out");
});

test("there is no wait before first run", async () => {
  expect(await (await emptyPhone()).services.access.waitMs()).toBe(0);
});
