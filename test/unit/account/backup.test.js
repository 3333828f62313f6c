import { Buffer } from "node:buffer";
import fs from "node:fs";
import { unzipSync } from "fflate";
import { TEST_PIN } from "../../../dev/logins.js";
import { createRandom } from "../../../dev/sample/random.js";
import { firstColumn } from "../../../src/db/core/sql.js";
import { MIGRATIONS } from "../../../src/db/migrations/index.js";
import { DAY_MS } from "../../../src/utils/dates.js";
import { EARLIER_VERSIONS, leaveEarlierDatabase } from "../../support/earlierRelease.js";
import { NOW, scratchFolder } from "../../support/phone.js";
import {
  emptyPhone,
  fullPhone,
  hashOf,
  HOUSEHOLDS,
  makeRecoveryCode,
  OTHER_PIN,
  outcomeOf,
  RECEIVED_CSV,
  showsDraft,
  stateOf,
  usedPhone,
} from "./phones.js";

const PAGE = 4096;

let original, zipped, backup, backupKey;
beforeAll(async () => {
  original = await fullPhone();
  zipped = fs.readFileSync((await original.services.backups.create()).uri);
  backup = Buffer.from(unzipSync(zipped)["backup.dehleez"]);
  backupKey = hashOf(original.code.replaceAll("-", ""));
});

const recordsOf = ({ services }) =>
  services.db.read(async (sql) => {
    const tables = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'profile'";
    const records = {};
    for (const table of await firstColumn(sql, tables))
      records[table] = await sql.all(`SELECT * FROM ${table}`);
    return records;
  });

/** Gives the outcome, having seen that a refusal changed nothing. */
async function restore(phone, content, { code = original.code, progress } = {}) {
  const picked = await phone.pick("backup.dehleez", content);
  const before = stateOf(phone);
  const outcome = await outcomeOf(
    phone.services.backups.restore(picked, { code, pin: OTHER_PIN }, progress),
  );
  if (outcome !== "ok") expect(stateOf(phone)).toEqual(before);
  return outcome;
}

test("a restored phone holds every record, under a new PIN and a new device tag", async () => {
  const phone = await emptyPhone();
  expect(await restore(phone, zipped)).toBe("ok");
  await phone.restart();

  const records = await recordsOf(phone);
  expect(records).toEqual(await recordsOf(original));
  for (const table of ["children", "unfinished_children", "export_logs", "versions"])
    expect(records[table]).not.toEqual([]);
  expect(
    await outcomeOf(phone.services.db.write((sql) => sql.run("DELETE FROM households"))),
  ).not.toBe("ok");

  const { deviceTag, ...kept } = await original.services.profile.get();
  const restored = await phone.services.profile.get();
  expect(restored).toEqual({
    ...kept,
    deviceTag: expect.stringMatching(/^[A-Z]{6}$/),
    earlierTags: deviceTag,
    lastBackupAt: NOW,
    lastBackupWay: "restored",
  });
  expect(restored.deviceTag).not.toBe(deviceTag);

  const { access } = phone.services;
  expect(await outcomeOf(access.checkPin(TEST_PIN))).toBe("wrong_pin");
  expect(await outcomeOf(access.checkPin(OTHER_PIN))).toBe("ok");
  expect(await outcomeOf(access.resetPin({ code: original.code, pin: TEST_PIN }))).toBe("ok");
});

test.each(EARLIER_VERSIONS)(
  "a backup at version %i is migrated as it is restored",
  async (version) => {
    const old = await usedPhone();
    await leaveEarlierDatabase(old, version, HOUSEHOLDS);
    const { id, uri } = await old.services.vault.inUse();
    const connection = await old.device.database.open(uri, await old.services.keyring.keyOf(id));
    await connection.copyTo(`${uri}.copy`, backupKey);
    await connection.close();

    const phone = await emptyPhone();
    expect(await restore(phone, fs.readFileSync(`${uri}.copy`))).toBe("ok");
    expect(await showsDraft(phone)).toBe(true);
    expect(await phone.services.compile.blocks()).toEqual([]);
  },
);

describe("a restore that changes nothing", () => {
  test("a wrong code, after which the right one works", async () => {
    const phone = await emptyPhone();
    expect(await restore(phone, backup, { code: "0000-0000-0000-0000-0000" })).toBe("wrong_code");
    expect(await restore(phone, backup)).toBe("ok");
  });

  test.each([
    ["an empty file", () => "", "bad_backup"],
    ["a CSV file", () => RECEIVED_CSV, "bad_backup"],
    ["a cut zip", () => zipped.subarray(0, -100), "bad_backup"],
    [
      "a zip with one wrong byte",
      () => Buffer.from(zipped).fill(~zipped[9000], 9000, 9001),
      "bad_backup",
    ],
    ["a file cut in a page", () => backup.subarray(0, -100), "wrong_code"],
    ["a file cut between pages", () => backup.subarray(0, -PAGE), "wrong_code"],
  ])("%s", async (_, content, code) => {
    expect(await restore(await emptyPhone(), content())).toBe(code);
  });

  test("a backup from a newer release", async () => {
    const uri = `${scratchFolder()}/newer`;
    fs.writeFileSync(uri, backup);
    const connection = await original.device.database.open(uri, backupKey);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await connection.close();
    expect(await restore(await emptyPhone(), fs.readFileSync(uri))).toBe("newer_database");
  });

  test("a copy that fills the disk, so that the keystore fails too", async () => {
    const phone = await emptyPhone();
    phone.faults.failAlways("secrets.remove");
    phone.faults.intercept(async ({ name, proceed, fail }) => {
      const result = await proceed();
      return name === "connection.copyTo" ? fail("disk_full") : result;
    });
    expect(await restore(phone, backup)).toBe("disk_full");
  });

  test.each([0, 1, 2])("Cancel at stage %i", async (stage) => {
    const controller = new AbortController();
    const onProgress = ({ done }) => done === stage && controller.abort();
    const progress = { signal: controller.signal, onProgress };
    expect(await restore(await emptyPhone(), zipped, { progress })).toBe("cancelled");
  });

  test("each of 150 seeded mutations", async () => {
    const random = createRandom(4);
    const anyPlace = () => random.between(0, backup.length - 1);
    const anyLaterPage = () => PAGE * random.between(1, backup.length / PAGE - 1);
    const mutations = [
      (bytes, at = anyPlace()) => bytes.fill(bytes[at] ^ (1 << random.between(0, 7)), at, at + 1),
      (bytes) => bytes.subarray(0, anyPlace()),
      (bytes) => bytes.subarray(0, anyLaterPage()),
      (bytes, at = anyLaterPage()) => bytes.fill(0, at, at + PAGE),
      (bytes, at = anyLaterPage()) => bytes.copyWithin(at - PAGE, at, at + PAGE),
      (bytes, at = anyLaterPage()) =>
        Buffer.concat([bytes.subarray(0, at), bytes.subarray(at - PAGE)]),
    ];
    const phone = await emptyPhone();
    for (let round = 0; round < 150; round++) {
      const mutated = mutations[round % mutations.length](Buffer.from(backup));
      expect(["bad_backup", "wrong_code"]).toContain(await restore(phone, mutated));
      await phone.services.outbox.clear();
    }
  });
});

describe("making a backup", () => {
  test("needs a recovery code", async () => {
    expect(await outcomeOf((await usedPhone()).services.backups.create())).toBe("no_recovery_code");
  });

  test("counts only once it has been kept, is due after a week's work, and is void with a new code", async () => {
    const phone = await fullPhone();
    const { backups, households } = phone.services;
    await backups.create();
    expect(await backups.status()).toMatchObject({ lastBackupAt: null, isDue: true });
    await backups.noteKept("saved");
    phone.device.clock.advance(8 * DAY_MS);
    expect(await backups.status()).toMatchObject({
      lastBackupAt: NOW,
      lastBackupWay: "saved",
      isDue: false,
    });
    await households.saveDraft("new", { headName: "Tapan" });
    expect(await backups.status()).toMatchObject({ isDue: true });
    await makeRecoveryCode(phone);
    expect(await backups.status()).toMatchObject({ lastBackupAt: null });
  });

  test("a picked backup that has since gone is to be chosen again", async () => {
    const phone = await emptyPhone();
    const picked = await phone.pick("backup.zip", zipped);
    fs.rmSync(picked.uri);
    await expect(
      phone.services.backups.restore(picked, { code: original.code, pin: OTHER_PIN }),
    ).rejects.toThrow(/choose it again/);
  });

  test("a copy that fails its check is neither kept nor dated", async () => {
    const phone = await usedPhone();
    await makeRecoveryCode(phone);
    const before = stateOf(phone);
    phone.faults.intercept(async ({ name, args, proceed }) => {
      const result = await proceed();
      if (name === "connection.copyTo") fs.truncateSync(args[0], 8 * PAGE);
      return result;
    });
    await expect(phone.services.backups.create()).rejects.toThrow("did not come out whole");
    expect(stateOf(phone)).toEqual(before);
  });
});
