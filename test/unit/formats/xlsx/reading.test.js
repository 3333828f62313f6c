import fs from "node:fs";
import { csvOf } from "../../../../dev/sample/rows.js";
import { EVERY_ROW } from "../../../../src/config/limits.js";
import { filesUnder } from "../../../support/fallible.js";
import { newOfficer, row } from "../../compile/officer.js";
import { inlineCell, rowXml, workbookParts, zipOf } from "./workbooks.js";

const fixture = (name) => ({ name, content: fs.readFileSync(`test/fixtures/${name}`) });
let officer;
beforeEach(async () => {
  officer = await newOfficer();
});
const pickParts = async (parts) =>
  (await officer.pick([{ name: "survey.xlsx", content: zipOf(parts) }]))[0];

test.each(fs.readdirSync("test/fixtures/xlsx"))(
  "%s gives the children of the clean CSV",
  async (name) => {
    const results = await officer.pick([fixture(`xlsx/${name}`)]);
    expect(results).toMatchObject(results.map(() => ({ refusal: null, rejected: 0 })));
    const fromCsv = await newOfficer();
    await fromCsv.pick([fixture("csv/clean.csv")]);
    expect((await officer.everythingShown()).counted).toEqual(
      (await fromCsv.everythingShown()).counted,
    );
  },
);

test.each([
  [
    "rich text with a phonetic note",
    "ChildName",
    '<c t="inlineStr"><is><r><rPr><b/></rPr><t>Ru</t></r><r><t>pa</t></r><rPh><t>x</t></rPh></is></c>',
    "Rupa",
  ],
  ["a shared string in runs", "ChildName", '<c t="s"><v>1</v></c>', "রূপা Das"],
  [
    "a formula's stored text",
    "ChildName",
    '<c t="str"><f>A1&amp;"x"</f><v>Rupa &amp; Co</v></c>',
    "Rupa & Co",
  ],
  ["a formula's stored number", "Class", "<c><f>2+3</f><v>5</v></c>", "5"],
  ["a boolean", "CWSN", '<c t="b"><v>1</v></c>', "Yes"],
  ["a date", "DOB", "<c><v>42067</v></c>", "2015-03-04"],
  ["an ISO date", "DOB", '<c t="d"><v>2015-03-04T00:00:00</v></c>', "2015-03-04"],
  ["a time", "SurveyedAt", "<c><v>46372.5319444444</v></c>", "2026-12-16T12:46:00+05:30"],
  [
    "the format's escapes",
    "School",
    inlineCell("a_x000A_b_x005F_x0041_&#x1F600;"),
    "a\nb_x0041_😀",
  ],
  ["an apostrophe before a formula", "School", inlineCell("'=1"), "'=1"],
])("%s is read", async (_, column, xml, expected) => {
  await pickParts(
    workbookParts(
      rowXml(row("a"), { [column]: xml }),
      '<si><t>x</t></si><si><r><t>রূপা</t></r><r><t xml:space="preserve"> Das</t></r></si>',
    ),
  );
  expect(await officer.counted()).toMatchObject([{ [column]: expected, DeviceTag: "CWVGNM" }]);
});

test("a child counts in its block though its village's name has half an emoji", async () => {
  await pickParts(workbookParts(rowXml(row("a"), { Village: inlineCell("Dubra_xD83D_") })));
  expect(await officer.compile.blocks()).toMatchObject([{ block: "Hura", children: 1 }]);
});

test("every name may have a namespace's prefix", async () => {
  const prefixed = Object.entries(workbookParts(rowXml(row("a")))).map(([path, xml]) => [
    path,
    xml.replace(/<(\/?)(\w)/g, "<$1x:$2"),
  ]);
  expect(await pickParts(Object.fromEntries(prefixed))).toMatchObject({ accepted: 1 });
});

test("a rejection names the sheet's own row", async () => {
  const { seq, reasons } = await pickParts(
    workbookParts(rowXml(row("a", { Status: "Absent" })).replace("<row>", '<row r="40">')),
  );
  expect(await officer.receivedFiles.rejections(EVERY_ROW, { seq, ...reasons[0] })).toEqual([
    [40, "Child a", "Absent", "Dubra", "7"],
  ]);
});

test("each file of a zip gets its own result, and folders and litter get none", async () => {
  const content = zipOf({
    "week/": "",
    "week/a.csv": csvOf([row("a")]),
    "week/b.xlsx": zipOf(workbookParts(rowXml(row("b", { HouseholdID: "h2" })))),
    "week/scan.pdf": "%PDF-1.7",
    "__MACOSX/week/._a.csv": "x",
    ".DS_Store": "x",
    "week/Thumbs.db": "x",
    "week/~$b.xlsx": "x",
  });
  expect(await officer.pick([{ name: "week.zip", content }])).toMatchObject([
    { fileName: "a.csv", accepted: 1 },
    { fileName: "b.xlsx", accepted: 1 },
    { fileName: "scan.pdf", refusal: expect.stringContaining("PDF") },
  ]);
  expect(filesUnder(officer.device.files.cacheDir)).toEqual([]);
});
