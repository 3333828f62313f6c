import path from "node:path";
import { readableName } from "../../../../scripts/areas/names.js";
import { buildOfficialList } from "../../../../scripts/areas/officialList.js";
import {
  BLOCKS,
  JSON_FILES,
  LIST,
  rows2022,
  rows2026,
  save,
  stateRows,
  toCsv,
  toSpreadsheetMl,
  toWorkbook,
} from "./layouts.js";

const build = (files) => buildOfficialList(save(files));
const CSV = toCsv(rows2026());
const withBlock = (...block) => ({ "a.csv": toCsv(rows2026([...BLOCKS, block])) });

test.each([
  ["the CSV of 2022", "a.csv", toCsv(rows2022())],
  ["the CSV of 2026", "a.csv", CSV],
  ["the xlsx of 2026", "a.xlsx", toWorkbook([["All Blocks of India"], ...rows2026()], "xlsx")],
  ["a state's xls", "a.xls", toSpreadsheetMl(stateRows())],
  [
    "a state's xls of development blocks",
    "a.xls",
    toSpreadsheetMl(stateRows({ term: "Development Block" })),
  ],
  ["a state's file saved as binary xls", "A.XLS", toWorkbook(stateRows(), "biff8")],
  ["a state's file saved as ods", "a.ods", toWorkbook(stateRows(), "ods")],
  ["a state's file saved with semicolons", "a.csv", toCsv(stateRows(), ";")],
  ["Excel's Unicode text", "a.txt", Buffer.from(`\uFEFF${toCsv(rows2026(), "\t")}`, "utf16le")],
  ["a BOM, mixed line ends and empty rows", "a.csv", `\uFEFF${CSV.replace("\n", "\r\n")}\r,,,\n\n`],
  [
    "codes written as decimals",
    "a.csv",
    CSV.replace("9001", "9001.0").replace("9002", '"9,002.00"'),
  ],
  ["columns in another order", "a.csv", toCsv(rows2026().map((row) => row.toReversed()))],
  ["one file pasted under another", "a.csv", `${CSV}\n${toCsv(rows2022())}`],
])("reads %s", (_, name, content) => {
  expect(build({ [name]: content })).toEqual(LIST);
});

test("reads JSON by its folder or its blocks.json, and keeps a district without blocks", () => {
  const [blocksFile] = save(JSON_FILES);
  const list = buildOfficialList([blocksFile]);
  expect(list).toEqual({
    districts: [...LIST.districts, { code: "903", name: "Shahar", state: "Nadi Pradesh" }],
    blocks: [
      ...LIST.blocks,
      { code: "903-ALL", districtCode: "903", name: "Shahar", wholeDistrict: true },
    ],
  });
  expect(buildOfficialList([path.dirname(blocksFile)])).toEqual(list);
});

test("joins the files of several states, which may share a district's name", () => {
  const hills = stateRows({ state: "Giri Anchal", blocks: [[950, "Amrai", 9500, "Chir Ghati"]] });
  const list = build({ "a.xls": toSpreadsheetMl(stateRows()), "b.xls": toSpreadsheetMl(hills) });
  expect(list.districts).toEqual(
    LIST.districts.toSpliced(1, 0, { code: "950", name: "Amrai", state: "Giri Anchal" }),
  );
  expect(list.blocks).toEqual([
    { code: "9500", districtCode: "950", name: "Chir Ghati" },
    ...LIST.blocks,
  ]);
});

test("keeps a block code that stands under two districts", () => {
  const { blocks } = build(withBlock(902, "Bargad Nagar", 9001, "Peepal Ganj"));
  expect(blocks).toEqual([
    ...LIST.blocks,
    { code: "9001", districtCode: "902", name: "Peepal Ganj" },
  ]);
});

test("tells apart two blocks of one name in a district", () => {
  const { blocks } = build(withBlock(901, "Amrai", 9009, "PEEPAL GANJ"));
  expect(blocks.slice(2).map((block) => block.name)).toEqual([
    "Peepal Ganj (9001)",
    "Peepal Ganj (9009)",
  ]);
});

test.each([
  ["K.V.AMRAI(RURAL)", "K.V.Amrai(Rural)"],
  ["NEEM  TALA_III", "Neem Tala III"],
  ["Neemtala-Ii **", "Neemtala-II"],
  ["DEODAR CD BLOCK", "Deodar CD Block"],
  ["McLeod ka Bagh", "McLeod ka Bagh"],
])("%s reads %s", (written, readable) => {
  expect(readableName(written)).toBe(readable);
});

test.each([
  ["a.csv: This is not a list of blocks: no row has the headings", { "a.csv": "" }],
  [
    "it has no column for Block Code, Block Name",
    { "a.csv": CSV.replaceAll("Development Block", "Village") },
  ],
  ["b.csv: It lists no blocks", { "a.csv": CSV, "b.csv": toCsv(rows2026([])) }],
  ['Row 5 has the block code "../9"', withBlock(901, "Amrai", "../9", "Imli")],
  ['Row 5 has the block code "9.004"', withBlock(901, "Amrai", "9.004", "Imli")],
  ["Row 5 has no block name", withBlock(901, "Amrai", 9004, "")],
  ["Row 5 has no district code", { "a.csv": `${CSV}\n4,91` }],
  [`Row 5 has "Iml?" for the block's name`, withBlock(901, "Amrai", 9004, "Iml?")],
  ["Row 5 cannot be read as CSV", withBlock(901, "Amrai", 9004, '"Imli')],
  ['Row 5 gives the code 9001 to "Imli", but "Peepal Ganj"', withBlock(901, "Amrai", 9001, "Imli")],
  ['Row 5 gives the code 901 to "Jamun, Nadi Pradesh"', withBlock(901, "Jamun", 9004, "Imli")],
  ["Row 3 has no state", { "a.csv": toCsv(stateRows().slice(3)) }],
  ["The workbook is damaged", { "a.xls": toSpreadsheetMl(stateRows()).slice(0, -400) }],
  ["Unpack it", { "a.zip": "PK" }],
  ["states.json is missing", { "blocks.json": JSON_FILES["blocks.json"] }],
  ["blocks.json is not JSON", { "blocks.json": "[{" }],
  ["areas.json is not a list", { "areas.json": JSON.stringify(LIST) }],
])("refuses with: %s", (message, files) => {
  expect(() => build(files)).toThrow(message);
});

test("refuses a JSON block whose district is not listed", () => {
  const [blocksFile] = save({ ...JSON_FILES, "districts.json": "[]" });
  expect(() => buildOfficialList([blocksFile])).toThrow(
    'Record 1 of blocks.json has the unknown district_code "902"',
  );
});
