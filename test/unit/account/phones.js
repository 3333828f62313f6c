import { createHash } from "node:crypto";
import fs from "node:fs";
import { setUpLogin, TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import { sampleHouseholds } from "../../../dev/sample/households.js";
import { csvOf, rowsOf } from "../../../dev/sample/rows.js";
import { storeHouseholds } from "../../../dev/sample/store.js";
import { typedChild } from "../../../src/domain/schemas/child.js";
import { filesUnder, makeFallible } from "../../support/fallible.js";
import { freshPhone } from "../../support/phone.js";

export const OTHER_PIN = "1357";
export const WRONG_PIN = "0000";
export const WIPE_ANSWERS = { currentPin: TEST_PIN, word: "DELETE" };

const vary = (number) => (number === 1 ? { state: "draft" } : {});
export const HOUSEHOLDS = [...sampleHouseholds({ households: 8, vary })];
export const [DRAFT] = HOUSEHOLDS;
export const RECEIVED = [...sampleHouseholds({ seed: 2, households: 4 })];
export const RECEIVED_CSV = csvOf(RECEIVED.flatMap(rowsOf));

export async function emptyPhone() {
  const phone = makeFallible(freshPhone());
  await phone.services.session.start();
  return phone;
}

export async function usedPhone() {
  const phone = await emptyPhone();
  await setUpLogin(phone.services, TEST_LOGINS.surveyor);
  await storeHouseholds(phone.services.db, HOUSEHOLDS);
  return phone;
}

export async function makeRecoveryCode({ services }) {
  const { code, confirm } = await services.access.offerRecoveryCode(TEST_PIN);
  await confirm(code);
  return code;
}

/** With a draft, a half-typed child, locks, history, an import and a recovery `code`. */
export async function fullPhone() {
  const phone = await usedPhone();
  const { services } = phone;
  const halfTyped = { ...typedChild(RECEIVED[0].children[0]), dob: "04/0" };
  await services.children.keepUnfinished({ householdId: DRAFT.id, id: "half-typed" }, halfTyped);
  await services.exports.create({ format: "csv", scope: "new", finalise: true });
  await services.imports.addPicked([await phone.pick("received.csv", RECEIVED_CSV)]);
  return Object.assign(phone, { code: await makeRecoveryCode(phone) });
}

/** Goes through first run again, under `OTHER_PIN`. Gives the id of the data that is set aside. */
export async function startEmpty({ services: { session } }) {
  await session.setUp({ ...TEST_LOGINS.officer.profile, pin: OTHER_PIN });
  return (await session.storage()).setAside[0]?.id;
}

/** The code of the error that `work` fails with, or "ok". */
export const outcomeOf = (work) =>
  work.then(
    () => "ok",
    (error) => error.code ?? "failed",
  );

export const showsDraft = async ({ services }) =>
  (await services.households.get(DRAFT.id))?.headName === DRAFT.headName;

export const databaseUri = async ({ services }) => (await services.vault.inUse()).uri;

export const secretNames = ({ device }, start) =>
  [...device.secrets.entries.keys()].filter((name) => name.startsWith(start)).sort();

export const hashOf = (data) => createHash("sha256").update(data).digest("hex");

/** Equal before and after only if nothing was written. */
export const stateOf = ({ folder, device }) =>
  Object.fromEntries([
    ...filesUnder(folder).map((path) => [path, hashOf(fs.readFileSync(path))]),
    ...device.secrets.entries,
    ...device.settings.entries,
  ]);
