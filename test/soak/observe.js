import { EVERY_ROW } from "../../src/config/limits.js";
import { findRecoveryKey } from "../../src/db/account/profile.js";
import { recoveryKeyOf } from "../../src/security/recoveryCode.js";

const orNullFor = (code) => (error) => {
  if (error.code !== code) throw error;
  return null;
};

export const profileOf = (services) => services.profile.get().catch(orNullFor("database_closed"));

/** As a user would: waits if told to, and tries each PIN that it could be. */
async function workingPin({ device, services: { access } }, pins) {
  for (const pin of new Set(pins)) {
    device.clock.advance(await access.waitMs());
    if (await access.checkPin(pin).then(() => true, orNullFor("wrong_pin"))) return pin;
  }
  return "none that the user knows";
}

async function workingCode({ device, services }, codes) {
  const key = await services.db.read(findRecoveryKey);
  for (const code of codes.filter(Boolean))
    if ((await recoveryKeyOf(device.crypto, code)) === key) return code;
  return key && "none that the user knows";
}

async function householdsOf({ householdList, households }) {
  const found = {};
  for (const { id } of await householdList.list(EVERY_ROW)) {
    const { headName, state, children, unfinished } = await households.get(id);
    found[id] = {
      headName,
      state,
      children: Object.fromEntries(children.map((child) => [child.id, child.name])),
      unfinished: Object.fromEntries(unfinished.map((child) => [child.id, child.typed.name])),
    };
  }
  return found;
}

async function entriesOf({ lists, followUps }) {
  const found = {};
  for (const { ChildID } of await lists.page(EVERY_ROW, { list: "out_of_school" })) {
    for (const { id, isTakenBack } of (await followUps.timeline(ChildID)).entries)
      found[id] = Boolean(isTakenBack);
  }
  return found;
}

// Read from the tables, since opening an earlier survey would itself be a write.
const EARLIER_SURVEYS = `
  SELECT (SELECT count(*) FROM children WHERE survey = surveys.seq) AS surveyed,
    (SELECT count(*) FROM versions WHERE survey = surveys.seq AND is_counted) AS compiled
  FROM surveys WHERE NOT is_open ORDER BY seq`;

/** What the services show, or null with no profile. `known` is the data that it could be. */
export async function observe(phone, known) {
  const { services } = phone;
  const profile = await profileOf(services);
  if (!profile) return null;
  const { name, role, activeBlockName: block } = profile;
  return {
    name,
    role,
    block,
    pin: await workingPin(
      phone,
      known.map(({ pin }) => pin),
    ),
    code: await workingCode(
      phone,
      known.map(({ code }) => code),
    ),
    households: await householdsOf(services),
    entries: await entriesOf(services),
    toConfirm: (await services.toConfirm.list(EVERY_ROW)).map(({ id }) => id).sort(),
    earlierSurveys: await services.db.read((sql) => sql.all(EARLIER_SURVEYS)),
    exports: (await services.exports.history(EVERY_ROW))
      .map(({ childCount, finalised }) => ({ role, childCount, finalised: Boolean(finalised) }))
      .reverse(),
    imports: (await services.receivedFiles.list())
      .map(({ fileName, accepted, duplicates }) => ({ fileName, accepted, duplicates }))
      .reverse(),
    surveyedCount: (await services.householdList.overview()).totals.children,
    compiledCount: (await services.compile.blocks()).reduce(
      (sum, { children }) => sum + children,
      0,
    ),
    setAsideCount: (await services.session.storage()).setAside.length,
  };
}
