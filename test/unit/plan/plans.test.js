import fs from "node:fs";
import * as XLSX from "xlsx";
import { csvOf } from "../../../dev/sample/rows.js";
import { DAY_MS } from "../../../src/utils/dates.js";
import { OFFICE_SHEET } from "../../support/officeSheet.js";
import { newOfficer, row, sentBy } from "../compile/officer.js";
import { surveyor } from "../survey/surveyor.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

async function read(content, { device, inbox, plans } = officer) {
  device.filePicker.willPick([{ name: "plan", content }]);
  return plans.read((await inbox.pick())[0]);
}
const inWords = ({ places }) =>
  places.map(
    ({ block, village, surveyor: name, expected }) => `${block} ${village} ${name} ${expected}`,
  );
const useOfficeSheet = async () => officer.plans.replace((await read(OFFICE_SHEET)).plan);

test("an office's sheet gives its villages and schools, names its bad row, and points out alike villages", async () => {
  const { plan, problems, alike } = await read(OFFICE_SHEET);
  expect(inWords(plan)).toEqual([
    "Hura Dubra Anima Roy 120",
    "Hura Ladhurka Anima Roy 80",
    "Hura Ladurka Biplab Gorai 45",
    "Nutandi Palma Kajal Hansda 2",
  ]);
  expect(plan.schools).toHaveLength(3);
  expect(problems).toMatchObject([
    { name: "Rakhera", message: expect.stringContaining("whole number") },
  ]);
  expect(alike).toMatchObject([[{ village: "Ladhurka" }, { village: "Ladurka" }]]);
  expect((await officer.plans.get()).places).toEqual([]);
});

test.each([
  ["semicolons", OFFICE_SHEET.replaceAll(",", ";")],
  ["a sep= line", `sep=;\r\n${OFFICE_SHEET.replaceAll(",", ";")}`],
  ["tabs in UTF-16", Buffer.from(`\uFEFF${OFFICE_SHEET.replaceAll(",", "\t")}`, "utf16le")],
  ["capital headings", OFFICE_SHEET.replace(/^Sl.*/m, (line) => line.toUpperCase())],
  ["empty rows and CR", OFFICE_SHEET.replaceAll("\n", "\r,,,\r\r")],
  ["spaces around cells", OFFICE_SHEET.replaceAll(",", " ,\u00A0")],
  ["numbers as decimals", OFFICE_SHEET.replace(",120,", ",120.00,")],
  [
    "a workbook around it",
    XLSX.write(XLSX.read(OFFICE_SHEET, { type: "string" }), { type: "buffer" }),
  ],
])("a sheet with %s gives the same plan", async (_, content) => {
  expect((await read(content)).plan).toEqual((await read(OFFICE_SHEET)).plan);
});

test.each([
  ["another table", "Name,Age\nRupa,9\n", /needs a row of headings such as "Block", "Village"/],
  ["a survey file", csvOf([row("a")]), /survey file, not a plan/],
  ["an open quote", OFFICE_SHEET.replace("Dubra", '"Dubra'), /quote .* is not closed/],
  ["too many rows", `Village\n${"a\n".repeat(20_001)}`, /20,000 rows/],
])("%s is refused with its cause", async (_, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test("a shared plan reads back the same, and so does the empty template", async () => {
  const readBack = async () =>
    (await read(fs.readFileSync((await officer.plans.writeWorkbook()).uri))).plan;
  expect(await readBack()).toEqual(await officer.plans.get());
  await useOfficeSheet();
  await officer.plans.setPlace(null, { block: "Hura", village: "=Fufundi" });
  expect(await officer.plans.get()).toMatchObject(await readBack());
});

test("a surveyor's prefix stays through a new plan, and is never given to another", async () => {
  await useOfficeSheet();
  await officer.plans.replace(
    (await read("Block,Village,Teacher\nHura,Dubra,Papiya Sen\nHura,Ladurka,Biplab Gorai")).plan,
  );
  expect((await officer.plans.get()).places.map(({ prefix }) => prefix)).toEqual(["C", "B"]);
});

test("a surveyor's share sets an unlisted block, and has the village, number and school ready", async () => {
  const teacher = await surveyor();
  const before = await teacher.completed();
  await teacher.plans.takeShare((await read(OFFICE_SHEET, teacher)).plan, {
    block: "Nutandi",
    surveyor: "Kajal Hansda",
  });
  const { blockName, typed } = await teacher.households.open("new");
  expect([blockName, typed.village, typed.householdNo]).toEqual(["Nutandi", "Palma", "A1"]);
  const { suggestions } = await teacher.children.open(teacher.newChild(await teacher.draft(typed)));
  expect(suggestions.schools[0].name).toBe("Palma Primary School");
  expect(await teacher.households.get(before)).toMatchObject({
    blockName: "Hura",
    state: "completed",
  });
});

test("coverage names who has sent nothing and who has gone quiet, and a village outside the plan can join it", async () => {
  await useOfficeSheet();
  await officer.receive(
    [row("a"), row("b", { HouseholdID: "h2", Village: "Dubbra" })],
    sentBy("CWVGNM", 12),
  );
  const statuses = async () => (await officer.coverage.get()).surveyors.map(({ status }) => status);
  expect(await statuses()).toEqual(["working", "nothing", "nothing"]);
  officer.device.clock.advance(7 * DAY_MS);
  expect(await statuses()).toEqual(["quiet", "nothing", "nothing"]);

  const { outsidePlan, likely } = await officer.places.list();
  expect([outsidePlan, likely]).toMatchObject([
    [{ village: "Dubbra" }],
    [{ into: { village: "Dubra" } }],
  ]);
  await officer.places.merge(likely[0].from, likely[0].into);
  expect((await officer.coverage.get()).villages[0]).toMatchObject({
    name: "Dubra",
    done: 2,
    expected: 120,
  });
});

test("a plan is started from the files received, and adding them again adds nothing", async () => {
  await officer.receive([row("a")]);
  await officer.plans.addFromFiles();
  await officer.plans.addFromFiles();
  const plan = await officer.plans.get();
  expect([inWords(plan), plan.schools]).toMatchObject([
    ["Hura Dubra Anima Roy null"],
    [{ name: "Dubra High School" }],
  ]);
});
