import fs from "node:fs";
import { DEMOS, importBlockFiles } from "../dev/demo.js";
import { TEST_LOGINS, TEST_PIN } from "../dev/logins.js";
import { EVERY_ROW } from "../src/config/limits.js";
import { MIGRATIONS } from "../src/db/migrations/index.js";
import { BLANK_CHILD } from "../src/domain/schemas/child.js";
import { createServices } from "../src/services/index.js";
import { todayOf } from "../src/utils/dates.js";
import { createNodeDevice } from "../test/stand-ins/node/index.js";
import { contentsOf, FORMATS_FOLDER } from "../test/support/storedFormat.js";

// Keeps a database, a backup and exports of this release, which every later one must open whole.

const folder = `${FORMATS_FOLDER}/schema-${MIGRATIONS.length}`;
if (fs.existsSync(folder))
  throw new Error(`${folder} exists, and a released format is never made again.`);

const device = createNodeDevice({ folder });
const services = createServices(device);
const {
  householdList,
  children,
  exports,
  profile,
  decisions,
  followUps,
  lists,
  places,
  plans,
  possibleDuplicates,
  access,
  backups,
} = services;
const keep = (name, { uri }) => fs.copyFileSync(uri, `${folder}/${name}`);
const keepJson = (name, value) =>
  fs.writeFileSync(`${folder}/${name}`, `${JSON.stringify(value)}\n`);

async function admitOne() {
  const [{ ChildID: childId }] = await lists.page(EVERY_ROW, { list: "out_of_school" });
  await followUps.add(
    { id: device.crypto.uuid(), childId },
    { outcome: "admitted", date: todayOf(device.clock), school: "Hura High School", class: 6 },
  );
}

const PLAN = {
  district: "Purulia",
  places: [
    {
      block: "Hura",
      village: "Dubra",
      habitation: "Hat Tala",
      surveyor: "Anima Roy",
      expected: 40,
    },
  ],
  schools: [{ name: "Dubra Primary School", type: "government", village: "Dubra" }],
};

await DEMOS.thirdSurvey(services, 12);
await plans.takeShare(PLAN, PLAN.places[0]);
await admitOne();
await exports.create({ format: "csv", scope: "new" });
await services.households.remove(
  (await householdList.list(EVERY_ROW, { group: "completed" }))[0].id,
);
const [draft] = await householdList.list(EVERY_ROW, { group: "toFinish" });
await children.keepUnfinished(
  { householdId: draft.id, id: device.crypto.uuid() },
  { ...BLANK_CHILD, name: "মমতা", dob: "04/03" },
);
keep("survey.csv", await exports.create({ format: "csv", scope: "all" }));
keep("survey.xlsx", await exports.create({ format: "xlsx", scope: "all" }));

await profile.edit({ ...TEST_LOGINS.surveyor.profile, role: "officer", currentPin: TEST_PIN });
await importBlockFiles(services, 8);
await decisions.accept({
  childId: (await decisions.questions(EVERY_ROW, { kind: "changed" }))[0].row.ChildID,
});
await decisions.accept({ kind: "removed" });
const [{ from, into }] = (await places.list()).likely;
await places.merge(from, into);
await admitOne();
await plans.replace(PLAN);
keep("plan.xlsx", await plans.writeWorkbook());
await possibleDuplicates.search();
const [{ first, second }] = await possibleDuplicates.list(EVERY_ROW);
await decisions.decidePair([first.ChildID, second.ChildID], second.ChildID);

const { code, confirm } = await access.offerRecoveryCode(TEST_PIN);
await confirm(code);
keepJson("contents.json", await contentsOf(services, TEST_PIN));
keep("backup.zip", await backups.create());
await services.session.close();
keepJson("keys.json", { pin: TEST_PIN, code, keystore: [...device.secrets.entries] });
fs.rmSync(device.files.cacheDir, { recursive: true });
