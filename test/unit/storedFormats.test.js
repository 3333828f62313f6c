import fs from "node:fs";
import Papa from "papaparse";
import XLSX from "xlsx";
import { EVERY_ROW } from "../../src/config/limits.js";
import { MIGRATIONS } from "../../src/db/migrations/index.js";
import { freshPhone, phoneOf } from "../support/phone.js";
import { contentsOf, FORMATS_FOLDER, fromSchema4 } from "../support/storedFormat.js";

const FORMATS = fs.readdirSync(FORMATS_FOLDER);

const readJson = (file) => JSON.parse(fs.readFileSync(file, "utf8"));

const schemaOf = async ({ db }) =>
  (
    await db.read((sql) =>
      sql.all("SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name"),
    )
  ).map(({ sql }) => sql);

test("this release's format has its fixtures (npm run stored-format)", () => {
  expect(FORMATS).toContain(`schema-${MIGRATIONS.length}`);
});

describe.each(FORMATS)("what was stored with %s", (format) => {
  const path = (name) => `${FORMATS_FOLDER}/${format}/${name}`;
  const { pin, code, keystore } = readJson(path("keys.json"));
  const noted = readJson(path("contents.json"));
  const contents = format === "schema-4" ? fromSchema4(noted) : noted;
  const { data: exportedRows } = Papa.parse(fs.readFileSync(path("survey.csv"), "utf8"), {
    header: true,
    skipEmptyLines: true,
  });

  function pick({ filePicker }, name) {
    filePicker.willPick([{ name, content: fs.readFileSync(path(name)) }]);
    return filePicker.pick({});
  }

  test("the database opens whole, with the schema of a new install", async () => {
    const { device, services } = freshPhone();
    fs.cpSync(path("documents"), device.files.documentsDir, { recursive: true });
    for (const [name, secret] of keystore) await device.secrets.set(name, secret);

    expect(await services.session.start()).toMatchObject({ isSetUp: true });
    expect(await contentsOf(services, pin)).toMatchObject(contents);
    expect(await schemaOf(services)).toEqual(await schemaOf((await phoneOf("officer")).services));
  });

  test("the backup restores whole", async () => {
    const { device, services } = freshPhone();
    await services.session.start();
    const [backup] = await pick(
      device,
      fs.readdirSync(path("")).find((name) => name.startsWith("backup")),
    );
    await services.backups.restore(backup, { code, pin });

    expect(await contentsOf(services, pin)).toMatchObject(contents);
  });

  test.each(["survey.csv", "survey.xlsx"])("%s imports whole", async (name) => {
    const { device, services } = await phoneOf("officer");
    await services.imports.addPicked(await pick(device, name));

    expect(exportedRows).toHaveLength(
      contents.surveyor.households.flatMap(({ children }) => children).length,
    );
    expect(await services.lists.page(EVERY_ROW, {})).toMatchObject(exportedRows);
  });

  test("the xlsx holds the CSV's cells", () => {
    const { Children } = XLSX.read(fs.readFileSync(path("survey.xlsx"))).Sheets;
    expect(XLSX.utils.sheet_to_json(Children, { raw: false, defval: "" })).toEqual(exportedRows);
  });
});

test.each(FORMATS.filter((format) => format !== "schema-4"))(
  "the plan shared with %s reads whole",
  async (format) => {
    const { device, services } = await phoneOf("officer");
    device.filePicker.willPick([
      { name: "plan.xlsx", content: fs.readFileSync(`${FORMATS_FOLDER}/${format}/plan.xlsx`) },
    ]);
    const { prefixes: _everGiven, ...plan } = readJson(`${FORMATS_FOLDER}/${format}/contents.json`)
      .officer.plan;
    expect((await services.plans.read((await services.inbox.pick())[0])).plan).toEqual(plan);
  },
);
