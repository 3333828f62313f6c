import { filesUnder } from "../../support/fallible.js";
import { RECEIVED_CSV, usedPhone } from "./phones.js";

const HOUR = 60 * 60_000;

let phone;
beforeEach(async () => {
  phone = await usedPhone();
});

const cachedCount = () => filesUnder(phone.device.files.cacheDir).length;
const exportFile = () => phone.services.exports.create({ format: "csv" });
const exportAndShare = async () => phone.services.outbox.share(await exportFile());

async function cachedAfter(milliseconds) {
  phone.device.clock.advance(milliseconds);
  await phone.services.outbox.sweep();
  return cachedCount();
}

test("a shared file stays for an hour, and no longer", async () => {
  await exportAndShare();
  expect([await cachedAfter(HOUR - 1), await cachedAfter(1)]).toEqual([1, 0]);
});

test("a file that waited behind the lock gets its hour from when it is shared", async () => {
  const file = await exportFile();
  expect(await cachedAfter(9 * HOUR)).toBe(1);
  await phone.services.outbox.share(file);
  expect([await cachedAfter(HOUR - 1), await cachedAfter(1)]).toEqual([1, 0]);
});

test("a file that is never shared goes after a day", async () => {
  await exportFile();
  expect(await cachedAfter(24 * HOUR)).toBe(0);
});

test("a start spares a file that may still be read, and takes an older one", async () => {
  await exportAndShare();
  await phone.restart();
  expect(cachedCount()).toBe(1);
  phone.device.clock.advance(HOUR);
  await phone.restart();
  expect(cachedCount()).toBe(0);
});

test("a clock set back keeps nothing for ever", async () => {
  await exportAndShare();
  phone.device.clock.set("2020-01-01T00:00:00+05:30");
  expect(await cachedAfter(0)).toBe(0);
});

describe("copies that the picker and the printer left", () => {
  beforeEach(async () => {
    await phone.pick("received.csv", RECEIVED_CSV);
    await phone.device.printer.toPdf("<p>A list</p>");
  });

  test("go at the next start", async () => {
    await phone.restart();
    expect(cachedCount()).toBe(0);
  });

  test("go an hour after they are first seen, whatever their date", async () => {
    const counts = [await cachedAfter(9 * HOUR), await cachedAfter(HOUR - 1), await cachedAfter(1)];
    expect(counts).toEqual([2, 2, 0]);
  });

  test("stay while an import could be reading them", async () => {
    await cachedAfter(0);
    expect(await phone.services.db.read(() => cachedAfter(HOUR))).toBe(2);
  });
});

test("a picked copy that will not go fails no import, and keeps no other copy", async () => {
  const picked = [await phone.pick("a.csv", RECEIVED_CSV), await phone.pick("b.csv", RECEIVED_CSV)];
  phone.faults.failNext("files.release");
  expect(await phone.services.imports.addPicked(picked)).toHaveLength(2);
  expect([await cachedAfter(0), await cachedAfter(HOUR)]).toEqual([1, 0]);
});

test("an app that stays open sweeps by itself", async () => {
  await exportAndShare();
  jest.useFakeTimers();
  const stop = phone.services.appLifecycle.watch({ onLock: jest.fn(), onFailure: jest.fn() });
  phone.device.clock.advance(HOUR);
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  stop();
  jest.useRealTimers();
  expect(cachedCount()).toBe(0);
});
