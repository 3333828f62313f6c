import { typedHousehold } from "../../../src/domain/schemas/household.js";
import { DRAFT, usedPhone } from "./phones.js";

let phone, onLock, onFailure, stopWatching;
beforeEach(async () => {
  phone = await usedPhone();
  [onLock, onFailure] = [jest.fn(), jest.fn()];
  jest.spyOn(phone.device.appState, "hideFromSwitcher");
  stopWatching = phone.services.appLifecycle.watch({ onLock, onFailure });
});
afterEach(() => stopWatching());

const changeTo = (state) => phone.device.appState.changeTo(state);

async function locksAfter(whileAway) {
  await changeTo("background");
  whileAway(phone.device.clock);
  await changeTo("active");
  return onLock.mock.calls.length > 0;
}

test.each([
  [0, false],
  [299_999, false],
  [300_000, true],
])("after %i ms in the background, locked is %s", async (milliseconds, isLocked) => {
  expect(await locksAfter((clock) => clock.advance(milliseconds))).toBe(isLocked);
});

test("time in the foreground and earlier absences do not add up", async () => {
  await locksAfter((clock) => clock.advance(240_000));
  phone.device.clock.advance(600_000);
  expect(await locksAfter((clock) => clock.advance(240_000))).toBe(false);
});

test("five minutes of sleep lock, though the monotonic timer stood still", async () => {
  expect(await locksAfter((clock) => clock.set("2027-01-05T10:37:00+05:30"))).toBe(true);
});

test("a clock earlier than the last background time locks", async () => {
  expect(await locksAfter((clock) => clock.set("2027-01-05T10:31:59+05:30"))).toBe(true);
});

test("setting the clock back to just after leaving gains nothing", async () => {
  function waitAndSetBack(clock) {
    clock.advance(300_000);
    clock.set("2027-01-05T10:32:01+05:30");
  }
  expect(await locksAfter(waitAndSetBack)).toBe(true);
});

test("the lock comes at once, without waiting for storage", async () => {
  await changeTo("background");
  phone.device.clock.set("2027-01-05T18:00:00+05:30");
  const comingBack = changeTo("active");
  expect(onLock).toHaveBeenCalledTimes(1);
  await comingBack;
});

test.each(["settings.set", "settings.get"])("a failed %s locks, and is reported", async (call) => {
  phone.faults.failNext(call);
  expect(await locksAfter(() => {})).toBe(true);
  expect(onFailure).toHaveBeenCalled();
});

test("what was being typed is saved on leaving, and outlives a kill", async () => {
  phone.services.households.saveSoon(DRAFT.id, { ...typedHousehold(DRAFT), headName: "Half ty" });
  await changeTo("background");
  await phone.restart();
  expect(await phone.services.households.get(DRAFT.id)).toMatchObject({ headName: "Half ty" });
});

test("an export under way survives hours in the background, the lock and the sweep", async () => {
  const stop = phone.faults.intercept(async ({ name, proceed }) => {
    if (name !== "writer.write") return proceed();
    stop();
    await locksAfter((clock) => clock.advance(3 * 60 * 60_000));
    return proceed();
  });
  const { uri } = await phone.services.exports.create({ format: "csv" });
  expect(onLock).toHaveBeenCalled();
  expect(await phone.device.files.exists(uri)).toBe(true);
});

test("the app is kept out of the app switcher", () => {
  expect(phone.device.appState.hideFromSwitcher).toHaveBeenCalled();
});
