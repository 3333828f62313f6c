import fs from "node:fs";
import { typedHousehold } from "../../../src/domain/schemas/household.js";
import { everythingOn } from "../../support/fallible.js";
import {
  databaseUri,
  DRAFT,
  fullPhone,
  OTHER_PIN,
  outcomeOf,
  RECEIVED_CSV,
  showsDraft,
  startEmpty,
  WIPE_ANSWERS,
  WRONG_PIN,
} from "./phones.js";

let phone;
beforeEach(async () => {
  phone = await fullPhone();
});
const wipe = (answers) => outcomeOf(phone.services.session.wipe({ ...WIPE_ANSWERS, ...answers }));

test("Wipe needs the PIN and the word DELETE", async () => {
  expect(await wipe({ word: "delete" })).toBe("invalid");
  expect(await wipe({ word: "" })).toBe("invalid");
  expect(await wipe({ currentPin: WRONG_PIN })).toBe("wrong_pin");
  expect(await showsDraft(phone)).toBe(true);
});

test("nothing is left: side files, data set aside, keys, counts, settings or cache", async () => {
  const id = await startEmpty(phone);
  await outcomeOf(phone.services.session.reopen(id, { currentPin: WRONG_PIN }));
  for (const ending of ["-journal", "-wal", "-shm"])
    fs.writeFileSync((await databaseUri(phone)) + ending, "");
  await phone.device.settings.set("last-background-at", "1");
  await phone.pick("received.csv", RECEIVED_CSV);
  await phone.device.printer.toPdf("<p>A list</p>");

  expect(await wipe({ currentPin: OTHER_PIN })).toBe("ok");
  expect(everythingOn(phone)).toEqual([]);
  expect(await phone.restart()).toEqual({ isSetUp: false, loss: null });
  expect(everythingOn(phone)).toEqual([]);
});

test("a save that was waiting brings nothing back", async () => {
  phone.services.households.saveSoon(DRAFT.id, typedHousehold(DRAFT));
  await wipe();
  await startEmpty(phone);
  await phone.services.autosave.flush();
  expect(await showsDraft(phone)).toBe(false);
});

test("a wipe that could not begin leaves the app working", async () => {
  phone.faults.failNext("files.move");
  expect(await wipe()).toBe("failed");
  expect(await showsDraft(phone)).toBe(true);
});

describe("a wipe that was cut short", () => {
  beforeEach(async () => {
    await startEmpty(phone);
    phone.faults.failNext("files.remove");
    expect(await wipe({ currentPin: OTHER_PIN })).toBe("wipe_unfinished");
  });

  test("does not open the data that was set aside", async () => {
    expect(await outcomeOf(phone.services.profile.get())).toBe("database_closed");
  });

  test.each([
    ["the next start", () => phone.restart()],
    ["wiping again", () => wipe()],
  ])("is finished by %s", async (_, finish) => {
    await finish();
    expect(everythingOn(phone)).toEqual([]);
  });

  test("never takes data that was made after it", async () => {
    expect(await startEmpty(phone)).toBeUndefined();
    expect(await phone.restart()).toEqual({ isSetUp: true, loss: null });
  });
});
