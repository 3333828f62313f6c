import fs from "node:fs";
import { TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { firstValue } from "../../../src/db/core/sql.js";
import { MIGRATIONS } from "../../../src/db/migrations/index.js";
import { typedHousehold } from "../../../src/domain/schemas/household.js";
import { EARLIER_VERSIONS, leaveEarlierDatabase } from "../../support/earlierRelease.js";
import { everythingOn } from "../../support/fallible.js";
import {
  databaseUri,
  DRAFT,
  emptyPhone,
  fullPhone,
  HOUSEHOLDS,
  outcomeOf,
  showsDraft,
  startEmpty,
  stateOf,
  usedPhone,
} from "./phones.js";

const PAGE = 4096;

function flipByte(uri, at) {
  const bytes = fs.readFileSync(uri);
  bytes[at] ^= 0xff;
  fs.writeFileSync(uri, bytes);
}

const DAMAGE = {
  "with a damaged first page": (uri) => flipByte(uri, 200),
  "cut short": (uri) => fs.truncateSync(uri, 5 * PAGE),
  "cut to nothing": (uri) => fs.truncateSync(uri, 0),
};

test.each(Object.keys(DAMAGE))("a database %s is set aside, never written over", async (kind) => {
  const phone = await usedPhone();
  DAMAGE[kind](await databaseUri(phone));
  const before = stateOf(phone);
  expect(await phone.restart()).toEqual({ isSetUp: false, loss: "damaged" });
  const id = await startEmpty(phone);
  expect(await outcomeOf(phone.services.session.reopen(id, { currentPin: TEST_PIN }))).toBe(
    "unreadable",
  );
  expect(await phone.services.profile.get()).toMatchObject({ role: "officer" });
  expect(stateOf(phone)).toMatchObject(before);
});

test("after one damaged page, the rest is read on a new connection", async () => {
  const phone = await fullPhone();
  const page = await phone.services.db.read((sql) =>
    firstValue(sql, "SELECT rootpage FROM sqlite_schema WHERE name = 'export_logs'"),
  );
  flipByte(await databaseUri(phone), (page - 1) * PAGE + 50);
  await phone.restart();
  const open = jest.spyOn(phone.device.database, "open");
  expect(await outcomeOf(phone.services.exports.history(EVERY_ROW))).toBe("unreadable");
  expect(await showsDraft(phone)).toBe(true);
  expect(open).toHaveBeenCalledTimes(1);
});

test("a database from a newer release is not a lost key, and is left alone", async () => {
  const phone = await usedPhone();
  await phone.services.db.write((sql) =>
    sql.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  );
  const before = stateOf(phone);
  expect(await outcomeOf(phone.restart())).toBe("newer_database");
  expect(stateOf(phone)).toEqual(before);
});

test.each(["disk_full", "no_cipher"])("%s at the start is not a lost key", async (fault) => {
  const phone = await usedPhone();
  const before = stateOf(phone);
  phone.faults.failNext("database.open", fault);
  expect(await outcomeOf(phone.restart())).toBe(fault);
  expect(stateOf(phone)).toEqual(before);
  await phone.services.session.start();
  expect(await showsDraft(phone)).toBe(true);
});

test("a build that cannot encrypt says so before first run, and stores nothing", async () => {
  const phone = await emptyPhone();
  phone.faults.intercept(({ name, args, proceed, fail }) => {
    if (name !== "database.open") return proceed();
    fs.writeFileSync(args[0], "");
    return fail("no_cipher");
  });
  expect(await outcomeOf(phone.restart())).toBe("no_cipher");
  expect(await outcomeOf(phone.services.session.setUp(TEST_LOGINS.surveyor.profile))).toBe(
    "no_cipher",
  );
  expect(everythingOn(phone)).toEqual([]);
});

test("a cache that cannot be cleared does not shut the user out", async () => {
  const phone = await usedPhone();
  phone.faults.failAlways("files.remove");
  await phone.restart();
  expect(await showsDraft(phone)).toBe(true);
});

test.each(EARLIER_VERSIONS)(
  "a filled database at version %i is migrated whole",
  async (version) => {
    const phone = await usedPhone();
    async function contents() {
      const { uri } = await phone.services.exports.create({ format: "csv" });
      const schema = "SELECT group_concat(sql) FROM sqlite_schema";
      return [
        fs.readFileSync(uri, "utf8"),
        await phone.services.db.read((sql) => firstValue(sql, schema)),
      ];
    }
    const current = await contents();
    await leaveEarlierDatabase(phone, version, HOUSEHOLDS);
    await phone.restart();
    expect(await contents()).toEqual(current);
  },
);

test("a migration that could neither roll back nor close can be tried again", async () => {
  const phone = await usedPhone();
  await leaveEarlierDatabase(phone, EARLIER_VERSIONS[0], HOUSEHOLDS);
  phone.faults.intercept((call) =>
    call.name === "connection.close" || /^(COMMIT|ROLLBACK)$/.test(call.args[0])
      ? call.fail()
      : call.proceed(),
  );
  expect(await outcomeOf(phone.restart())).toBe("failed");
  phone.faults.clear();
  await phone.services.session.start();
  expect(await showsDraft(phone)).toBe(true);
});

test("nobody sees half-done work after a rollback has failed too", async () => {
  const phone = await usedPhone();
  const halfDone = phone.services.db.write(async (sql) => {
    await sql.run("DELETE FROM households");
    phone.faults.failAlways("connection.exec");
  });
  expect(await outcomeOf(halfDone)).toBe("failed");
  phone.faults.clear();
  expect(await showsDraft(phone)).toBe(true);
});

test("starting again in the same process keeps what was waiting to be saved", async () => {
  const { autosave, households, session } = (await usedPhone()).services;
  households.saveSoon(DRAFT.id, { ...typedHousehold(DRAFT), village: "Still ty" });
  await session.start();
  await autosave.flush();
  expect(await households.get(DRAFT.id)).toMatchObject({ village: "Still ty" });
});

test("screens are told to read again when other data comes into use", async () => {
  const phone = await usedPhone();
  const id = await startEmpty(phone);
  const onWrite = jest.fn();
  phone.services.db.onWrite(onWrite);
  await phone.services.session.reopen(id, { currentPin: TEST_PIN });
  expect(onWrite).toHaveBeenCalled();
});
