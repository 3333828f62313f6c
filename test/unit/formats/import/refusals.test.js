import { csvOf } from "../../../../dev/sample/rows.js";
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_BYTES } from "../../../../src/config/limits.js";
import { AT, HEADER } from "../../../../src/domain/columns.js";
import {
  fileOf,
  HEADER_LINE,
  lineOf,
  read,
  refusedFor,
  rowWith,
  sampleRows,
  wholly,
} from "./reading.js";

const ROW = rowWith({ HeadName: "Tapan Das", ChildName: "Rupa Das", Reason: "" });
const ROW_LINE = lineOf(ROW);
const TEXT = `${HEADER_LINE}\r\n${ROW_LINE}\r\n`;
const bytes = (text) => Buffer.from(text, "latin1");

test.each([
  ["no bytes", "", /empty/],
  ["only a mark and empty rows", "\uFEFF\r\n,,,\r\n ", /empty/],
  ["an xls", bytes("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"), /\.xls\)/],
  ["a PDF", "%PDF-1.7\n", /PDF/],
  ["a PNG", bytes("\x89PNG\r\n\x1A\n"), /picture/],
  ["a JPEG", bytes("\xFF\xD8\xFF\xE0"), /picture/],
  ["a WebP", bytes("RIFF\n\0\0\0WEBPVP8 "), /picture/],
  ["Windows-1252", bytes(TEXT.replace("Rupa", "Renée")), /UTF-8/],
  ["UTF-16 without its mark", Buffer.from(TEXT, "utf16le"), /UTF-8/],
  ["UTF-32", bytes(`\xFF\xFE\0\0${TEXT.replace(/[^]/g, "$&\0\0\0")}`), /UTF-8/],
])("%s is refused with what to ask for", async (_, content, cause) => {
  const { refused } = await read(content, { pieceBytes: 3 });
  expect(refused).toMatch(cause);
  expect(refused).toMatch(/Ask for .*Dehleez export/);
});

describe("the header", () => {
  test.each([
    ["HouseholdID", "householdid", 'column 1 should be "HouseholdID" but is "householdid"'],
    [
      HEADER_LINE,
      HEADER_LINE.toUpperCase(),
      'column 1 should be "HouseholdID" but is "HOUSEHOLDID"',
    ],
    ["HouseholdID", "No,HouseholdID", 'column 1 should be "HouseholdID" but is "No"'],
    ["DOB,Age", "Age,DOB", 'column 14 should be "DOB" but is "Age"'],
    ["Village,", "", 'column 5 should be "Village" but is "Habitation"'],
    [",DeviceTag", "", 'column 28 should be "DeviceTag" but is missing'],
    ["DeviceTag", "DeviceTag,Remarks", 'column 29, "Remarks", is extra'],
    ["DeviceTag", "DeviceTag,,Remarks", 'column 30, "Remarks", is extra'],
  ])("is refused by its first difference (%#)", async (ours, theirs, difference) => {
    expect((await read(`Title\n${TEXT.replace(ours, theirs)}`)).refused).toContain(difference);
  });

  test("of some other table is refused without quoting it", async () => {
    const { refused } = await read("Rupa Das,9\nTapan Das,11\n");
    expect(refused).toContain('column 1 should be "HouseholdID"');
    expect(refused).not.toContain("Das");
  });

  test.each([
    ["missing", `${ROW_LINE}\n`],
    ["sorted below a row", `${ROW_LINE}\n${TEXT}`],
    ["below a row with no ID", `${lineOf(rowWith({ HouseholdID: "", ChildID: "" }))}\n${TEXT}`],
  ])("when %s loses no row in silence", async (_, content) => {
    expect(await read(content)).toEqual(refusedFor(/Line 1 is a child's row/));
  });
});

describe("limits", () => {
  /** Starts with `head` and then repeats `body` for ever. */
  function endlessFile(head, body, size) {
    const filler = Buffer.from(body.repeat(Math.ceil(200_000 / body.length)));
    const read = jest.fn(async () => filler).mockResolvedValueOnce(Buffer.from(head));
    return { size, read, open: async () => ({ read, close: async () => {} }) };
  }

  test("a file over 250 MB is refused unopened", async () => {
    const file = fileOf(TEXT);
    expect(await read({ ...file, size: MAX_IMPORT_FILE_BYTES + 1 })).toEqual(refusedFor(/250 MB/));
    expect(file.opened).toBe(0);
    expect(await read({ ...file, size: MAX_IMPORT_FILE_BYTES })).toEqual(wholly([ROW]));
  });

  test("a file of unknown size is refused once it passes 250 MB", async () => {
    const file = endlessFile(TEXT, "\n");
    file.read.mockResolvedValueOnce(new Uint8Array(MAX_IMPORT_FILE_BYTES));
    expect(await read(file)).toEqual(refusedFor(/250 MB/));
  });

  test.each([
    ["an endless first line", "x", "x", /line 1 is over the limit of 64 KB/],
    ["an endless row", TEXT, "x,", /line 3 is over the limit of 64 KB/],
    ["an unclosed quote", `${TEXT}"`, `${ROW_LINE}\r\n`, /line 3 .* 64 KB.*quote/],
    ["an unclosed quote above others", `${TEXT}"`, 'a,"b,c"\r\n', /line 3 .* 64 KB.*quote/],
    ["endless quotes", TEXT, '"', /64 KB/],
    ["endless titles", "x\n", "x\n", /HouseholdID/],
  ])("%s is refused without reading on", async (_, head, body, cause) => {
    const file = endlessFile(head, body, 100_000_000);
    expect(await read(file)).toEqual(refusedFor(cause));
    expect(file.read.mock.calls.length).toBeLessThan(5);
  });

  test.each([" ", "\u2003"])("a row may have 64 KB of UTF-8, padded with %j", async (space) => {
    const room = MAX_IMPORT_ROW_BYTES - Buffer.byteLength(ROW_LINE);
    const width = Buffer.byteLength(space);
    const longest = ROW_LINE + space.repeat(Math.floor(room / width)) + " ".repeat(room % width);
    expect(await read(`${HEADER_LINE}\r\n${longest}\r\n`)).toEqual(wholly([ROW]));
    expect(await read(`${HEADER_LINE}\r\n${longest} \r\n`)).toEqual(refusedFor(/64 KB/));
  });

  test.each(["x", "क", "🙂", '"'])("a cell may have 1,000 of %s", async (character) => {
    const withSchool = (length) => read(csvOf([rowWith({ School: character.repeat(length) })]));
    expect((await withSchool(1000)).rows).toHaveLength(1);
    expect(await withSchool(1001)).toEqual(refusedFor(/line 2 .* 1,000 characters/));
  });

  test("the formula guard does not count towards a cell's length", async () => {
    const { rows } = await read(csvOf([rowWith({ School: `'${"=".repeat(1000)}` })]));
    expect(rows[0][AT.School]).toHaveLength(1000);
  });

  test.each(["HouseholdID", "ChildID"])(
    "a %s that was filled down its column is refused",
    async (column) => {
      const filledDown = (count) =>
        read(csvOf(sampleRows(count).map((row) => row.with(AT[column], "1"))));
      expect((await filledDown(200)).rows).toHaveLength(200);
      expect(await filledDown(201)).toEqual(refusedFor(`line 202, have the same ${column}`));
    },
  );

  test("a row of many lines counts as one", async () => {
    const tall = HEADER.map(() => `${"क".repeat(99)}\n`.repeat(9));
    expect(await read(csvOf([tall]))).toEqual(refusedFor(/line 2 .* 64 KB/));
  });
});

test("a shared list is refused as that, with where the right file comes from", async () => {
  const header = HEADER_LINE.replace("Religion,Community,", "");
  expect(await read(`${header}\r\n`)).toEqual(refusedFor(/shared list.*"Religion".*Export screen/));
});
