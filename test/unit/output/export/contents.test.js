import fs from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import XLSX from "xlsx";
import { csvOf } from "../../../../dev/sample/rows.js";
import { REASONS } from "../../../../src/config/reasons.js";
import { AT, HEADER } from "../../../../src/domain/columns.js";
import { phoneOf } from "../../../support/phone.js";
import {
  cellsOf,
  exportOf,
  FIRST_PAGE,
  FORMATS,
  phoneWithSample,
  receive,
  record,
  textOf,
  workbookOf,
} from "./exporting.js";

async function phoneWithOneChild(typed) {
  const phone = await phoneOf("surveyor");
  const child = {
    name: "முருகன்",
    gender: "male",
    educationStatus: "dropout",
    lastClass: 3,
    leftYear: 2024,
    reason: "school_far",
    isCwsn: true,
    disabilityType: "parkinsons_disease",
    hasCertificate: false,
  };
  await record(phone, {
    householdNo: "007",
    headName: "सुनीता देवी",
    religion: "other",
    religionOther: "সারনা",
    children: [child],
    ...typed,
  });
  return phone;
}

describe("a CSV", () => {
  test("is spelt exactly so", async () => {
    const file = await exportOf(await phoneWithOneChild());
    const text = textOf(file)
      .replace(/[\da-f-]{36}/g, "ID")
      .replace(/[A-Z]{6}\r\n$/, "TAG\r\n");

    expect(text).toBe(
      "\uFEFFHouseholdID,ChildID,District,Block,Village,Habitation,HouseholdNo,HeadName,Religion," +
        "Community,MotherTongue,ChildName,Gender,DOB,Age,Status,School,Class,LastClass,LeftYear," +
        "Reason,CWSN,DisabilityType,Certificate,Support,SurveyedAt,SurveyorName,DeviceTag\r\n" +
        "ID,ID,Purulia,Hura,Dubra,,007,सुनीता देवी,Other: সারনা,OBC,Bengali,முருகன்,Male,2015-03-04," +
        `11,Dropout,,,3,2024,"School too far, or no transport",Yes,Parkinson's disease,No,,` +
        "2027-01-05T10:32:00+05:30,Anima Roy,TAG\r\n",
    );
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["+91", "'+91"],
    ["-", "'-"],
    ["@home", "'@home"],
    ["'=1", "''=1"],
    ["'Tola", "'Tola"],
    ["a=b", "a=b"],
    ['=A("b")\nc', `"'=A(""b"")\nc"`],
    ["a;=1", '"a;=1"'],
    ["a\t=1", '"a\t=1"'],
  ])("writes %j as %j", async (village, cell) => {
    expect(textOf(await exportOf(await phoneWithOneChild({ village })))).toContain(
      `,Hura,${cell},,007,`,
    );
  });
});

describe("an xlsx", () => {
  const sheetXmlOf = ({ uri }) =>
    strFromU8(unzipSync(fs.readFileSync(uri))["xl/worksheets/sheet1.xml"]);
  const firstRowOf = (file) => {
    const sheet = workbookOf(file).Sheets.Children;
    return Object.fromEntries(
      HEADER.map((name, c) => [name, sheet[XLSX.utils.encode_cell({ r: 1, c })]]),
    );
  };

  test("has a date, numbers, and text exactly as typed", async () => {
    const file = await exportOf(await phoneWithOneChild({ village: "=1+1" }), { format: "xlsx" });
    const row = firstRowOf(file);

    expect(row).toMatchObject({
      DOB: { t: "n", v: 42067, z: "yyyy-mm-dd", w: "2015-03-04" },
      Age: { t: "n", v: 11 },
      LastClass: { t: "n", v: 3 },
      LeftYear: { t: "n", v: 2024 },
      Class: undefined,
      HouseholdNo: { t: "s", v: "007" },
      Village: { t: "s", v: "=1+1" },
      SurveyedAt: { t: "s", v: "2027-01-05T10:32:00+05:30" },
    });
    expect(row.Village.f).toBeUndefined();
  });

  test("keeps as text what an imported file had and a spreadsheet would misread", async () => {
    const [, cells] = cellsOf(await exportOf(await phoneWithOneChild()));
    const odd = { Class: "V", LeftYear: "1234567890123456" };
    const officer = await phoneOf("officer");
    await receive(officer, csvOf([HEADER.map((name, index) => odd[name] ?? cells[index])]));

    const row = firstRowOf(await exportOf(officer, { format: "xlsx" }));

    for (const [name, v] of Object.entries(odd)) expect(row[name]).toMatchObject({ t: "s", v });
  });

  test("escapes what XML cannot hold, in the kind of cell where LibreOffice undoes it", async () => {
    const phone = await phoneWithOneChild({
      village: "a\x01\r\n\uFFFF_xA_ a_b",
    });
    const xml = sheetXmlOf(await exportOf(phone, { format: "xlsx" }));

    expect(xml.match(/t="inlineStr">.*?<\/c>/gs)).toEqual([
      't="inlineStr"><is><t xml:space="preserve">a_x0001__x000D_\n_xFFFF__x005F_xA_ a_b</t></is></c>',
    ]);
  });

  test("has filters over all its rows, a frozen header and room for each heading", async () => {
    const file = await exportOf(await phoneWithSample("surveyor", 20), { format: "xlsx" });
    const { Sheets, Workbook } = workbookOf(file);
    const xml = sheetXmlOf(file);

    expect(Sheets.Children).toMatchObject({ "!ref": "A1:AB21", "!autofilter": { ref: "A1:AB21" } });
    expect(Workbook.Names[0]).toMatchObject({ Ref: "'Children'!$A$1:$AB$21" });
    HEADER.forEach((name, index) =>
      expect(Sheets.Children["!cols"][index].width).toBeGreaterThan(name.length + 2),
    );
    expect(xml).toContain('state="frozen"');
    expect(xml).toContain('numberStoredAsText="1" sqref="A1:AB21"');
    expect(xml).not.toMatch(/<c\b(?! r=")/);
  });
});

describe.each(["surveyor", "officer"])("the %s's", (role) => {
  test("files hold every row once and in order, over several pages", async () => {
    const phone = await phoneWithSample(role, role === "officer" ? 5001 : 1000);
    for (const format of FORMATS) {
      const file = await exportOf(phone, { format });
      const householdCount = new Set(phone.rows.map((row) => row[AT.HouseholdID])).size;
      expect(file).toMatchObject({ childCount: phone.rows.length, householdCount });
      const lines = cellsOf(file).map((cells) => cells.join("|"));
      expect(lines).toEqual([HEADER, ...phone.rows].map((cells) => cells.join("|")));
    }
  });

  test("summary sheet equals a count of the file's own rows", async () => {
    const phone = await phoneWithSample(role, 400);
    const file = await exportOf(phone, { format: "xlsx", scope: "new" });
    const rows = cellsOf(file).slice(1);
    const withStatus = (status) => [status, (row) => row[AT.Status] === status];
    const figures = [
      ...["Enrolled", "Dropout", "Never enrolled"].map(withStatus),
      ["All children", () => true],
      ["Of whom special needs", (row) => row[AT.CWSN] === "Yes"],
      [
        "Of whom out of school",
        (row) =>
          row[AT.Status] !== "Enrolled" &&
          row[AT.Age] >= 6 &&
          !REASONS.withLabel(row[AT.Reason]).notOutOfSchool,
      ],
      [
        "Never enrolled, of whom under 6",
        (row) => row[AT.Status] === "Never enrolled" && row[AT.Age] < 6,
      ],
    ];
    const inBlock = (block) => [
      "Purulia",
      block,
      ...figures.map(
        ([, counts]) => rows.filter((row) => row[AT.Block] === block && counts(row)).length,
      ),
    ];

    expect(XLSX.utils.sheet_to_json(workbookOf(file).Sheets.Summary, { header: 1 })).toEqual([
      ["Status", "Children"],
      ...figures.map(([label, counts]) => [label, rows.filter(counts).length]),
      [],
      ["District", "Block", ...figures.map(([label]) => label)],
      inBlock("Arsha"),
      inBlock("Hura"),
    ]);
  });
});

test("an officer exports one block, and again, and finalises nothing", async () => {
  const officer = await phoneWithSample("officer", 40);
  const { compile, exports } = officer.services;
  const { blockKey, children } = (await compile.blocks()).find(({ block }) => block === "Arsha");
  const expected = [HEADER, ...officer.rows.filter((row) => row[AT.Block] === "Arsha")];

  expect(cellsOf(await exportOf(officer, { blockKey, finalise: true }))).toEqual(expected);

  const [log] = await exports.history(FIRST_PAGE);
  expect(log).toMatchObject({ blockKey, childCount: children, finalised: false });
  const repeated = await exports.again(log.id, { format: "xlsx" });
  expect(cellsOf(repeated)).toEqual(expected);
  expect(workbookOf(repeated).Sheets.Summary.B5.v).toBe(children);
});
