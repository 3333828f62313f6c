import { Buffer } from "node:buffer";
import fs from "node:fs";
import { TEST_LOGINS } from "../../../dev/logins.js";
import { typedChild } from "../../../src/domain/schemas/child.js";
import { typedHousehold } from "../../../src/domain/schemas/household.js";
import { filesUnder } from "../../support/fallible.js";
import { DRAFT, fullPhone, HOUSEHOLDS, RECEIVED, RECEIVED_CSV, usedPhone } from "./phones.js";

const { profile } = TEST_LOGINS.surveyor;

const NAMES = [
  profile.name,
  ...[...HOUSEHOLDS, ...RECEIVED].flatMap(({ headName, children }) => [
    headName,
    ...children.flatMap(({ name, motherName }) => [name, motherName]),
  ]),
];

const foundIn = (bytes, texts = NAMES) =>
  texts.filter((text) => bytes.includes(text) || bytes.includes(Buffer.from(text, "utf16le")));

const wordsOf = (error) =>
  error ? error.message + JSON.stringify(error) + wordsOf(error.cause) : "";

function storedBytes({ folder, device: { secrets, settings } }) {
  const paths = filesUnder(folder);
  const labels = JSON.stringify([paths, [...secrets.entries], [...settings.entries]]);
  return Buffer.concat([Buffer.from(labels), ...paths.map((path) => fs.readFileSync(path))]);
}

test("apart from an exported file, no stored byte holds a name or the recovery code", async () => {
  const phone = await fullPhone();
  await phone.services.backups.create();
  expect(foundIn(storedBytes(phone))).toContain(HOUSEHOLDS[1].headName);

  fs.rmSync(filesUnder(phone.folder).find((path) => /survey_.*\.csv$/.test(path)));
  const secret = [...NAMES, phone.code, phone.code.replaceAll("-", "")];
  expect(foundIn(storedBytes(phone), secret)).toEqual([]);
});

test("nor does the journal of a write under way", async () => {
  const phone = await usedPhone();
  await phone.services.db.write(async (sql) => {
    await sql.run("DELETE FROM households");
    expect(filesUnder(phone.folder).join()).toContain("-journal");
    expect(foundIn(storedBytes(phone))).toEqual([]);
  });
});

const WORK = {
  "first run": ({ session }) => session.setUp(profile),
  "saving a household": ({ households }) => households.saveDraft("new", typedHousehold(DRAFT)),
  "saving a child": ({ children }) =>
    children.save({ householdId: DRAFT.id, id: "new" }, typedChild(DRAFT.children[0])),
  completing: ({ households }) => households.complete(DRAFT.id),
  "an export": (services) => services.exports.create({ format: "csv", finalise: true }),
  "an import": ({ imports }, picked) => imports.addFiles([picked]),
};

test.each(Object.keys(WORK))("no failure at any call of %s holds a name", async (work) => {
  const phone = await usedPhone();
  const picked = await phone.pick(`${profile.name}.csv`, RECEIVED_CSV);
  const errors = [];
  for (let place = 0; place === errors.length; place++) {
    let made = 0;
    const stop = phone.faults.intercept((call) =>
      made++ === place ? call.fail() : call.proceed(),
    );
    await WORK[work](phone.services, picked).catch((error) => {
      if (made <= place) throw error;
      errors.push(error);
    });
    stop();
  }
  expect(errors.length).toBeGreaterThan(3);
  expect(foundIn(Buffer.from(errors.map(wordsOf).join()))).toEqual([]);
});

test("the database's own refusals hold no name", async () => {
  const { db } = (await fullPhone()).services;
  const refusal = await db
    .write((sql) => sql.run("UPDATE households SET head_name = ?", [DRAFT.headName]))
    .catch(wordsOf);
  expect(refusal).toContain("read-only");
  expect(foundIn(Buffer.from(refusal))).toEqual([]);
});
