import { spawnSync } from "node:child_process";
import fs from "node:fs";
import fc from "fast-check";
import { csvOf } from "../../../../dev/sample/rows.js";
import { scratchFolder } from "../../../support/phone.js";
import { newOfficer, row } from "../../compile/officer.js";
import { exportOf, phoneWithSample } from "../../output/export/exporting.js";
import { rowXml, workbookParts, zipOf, zipWithPacked } from "./workbooks.js";

const MB = 1024 * 1024;
const WORKBOOK = zipOf(workbookParts(rowXml(row("a"))));

/** Changes the first entry of a zip's directory. */
function withEntry(zip, change) {
  const bytes = Buffer.from(zip);
  change(bytes.subarray(bytes.indexOf("PK\x01\x02")));
  return bytes;
}

test.each([
  ["a cut workbook", () => WORKBOOK.subarray(0, -30), /cut short/],
  ["a wrong checksum", () => withEntry(WORKBOOK, (entry) => entry[16]++), /damaged/],
  ["a password", () => withEntry(WORKBOOK, (entry) => (entry[8] |= 1)), /password/],
  [
    "over 1 GB unpacked",
    () => withEntry(WORKBOOK, (entry) => entry.writeUInt32LE(1025 * MB, 24)),
    /1 GB/,
  ],
  [
    "more than it declares",
    () => withEntry(WORKBOOK, (entry) => entry.writeUInt32LE(100, 24)),
    /damaged/,
  ],
  [
    "2,001 files",
    () => zipOf(Object.fromEntries(Array.from({ length: 2001 }, (_, at) => [`${at}.csv`, "x"]))),
    /2,000 files/,
  ],
  [
    "a zip in a zip",
    () => zipOf({ "a.csv": csvOf([row("a")]), "b.zip": zipOf({ "c.csv": "x" }) }),
    /another zip inside/,
  ],
  [
    "a Word document",
    () => zipOf({ "[Content_Types].xml": "", "word/document.xml": "" }),
    /another kind of document/,
  ],
  [
    "a cell of 1,001 characters",
    () => zipOf(workbookParts(rowXml(row("a", { School: "s".repeat(1001) })))),
    /line 2 .* 1,000 characters/,
  ],
  [
    "a missing shared string",
    () => zipOf(workbookParts(rowXml(row("a"), { School: '<c t="s"><v>7</v></c>' }))),
    /damaged/,
  ],
])("%s is refused by name, with nothing stored", async (_, content, cause) => {
  const officer = await newOfficer();
  expect(await officer.pick([{ name: "file.xlsx", content: content() }])).toMatchObject([
    { refusal: expect.stringMatching(cause) },
  ]);
  expect(await officer.countedIds()).toEqual([]);
});

test.each([
  ["a cell", "xl/worksheets/data.xml", "</sheetData>", '<row><c t="str"><v>', "x", /64 KB/],
  ["a row", "xl/worksheets/data.xml", "</sheetData>", "<row>", "<c/>", /64 KB/],
  ["an attribute", "xl/worksheets/data.xml", "</sheetData>", '<row r="', "1", /64 KB/],
  ["a shared string", "xl/sharedStrings.xml", "</sst>", "<si><t>", "x", /1,000 characters/],
])(
  "%s that swells without end is refused within seconds in a 200 MB heap",
  (_, part, before, opening, filler, cause) => {
    const parts = workbookParts("");
    const file = `${scratchFolder()}/swelling.xlsx`;
    const swollen = Buffer.concat([
      Buffer.from(parts[part].split(before)[0] + opening),
      Buffer.alloc(250 * MB, filler),
    ]);
    fs.writeFileSync(file, zipWithPacked({ ...parts, [part]: swollen }));
    const { stdout } = spawnSync(
      process.execPath,
      ["--max-old-space-size=200", "dev/compile.js", file, "--json"],
      { encoding: "utf8", timeout: 30_000 },
    );
    expect(JSON.parse(stdout)).toMatchObject({
      files: [{ refused: expect.stringMatching(cause) }],
      totals: [],
    });
  },
);

test("our own workbook, damaged at random, is refused or else gives exactly its children", async () => {
  const workbook = fs.readFileSync(
    (await exportOf(await phoneWithSample("surveyor", 30), { format: "xlsx" })).uri,
  );
  const officer = await newOfficer();
  async function countedFrom(content) {
    const results = await officer.pick([{ name: "survey.xlsx", content }]);
    const counted = await officer.counted();
    for (const { seq } of results) await officer.imports.undo(seq);
    return { counted, isRefused: results.every(({ refusal }) => refusal) };
  }
  const whole = (await countedFrom(workbook)).counted;
  expect(whole).toHaveLength(30);

  const place = fc.noBias(
    fc.oneof(
      fc.nat(workbook.length - 1),
      fc.integer({ min: workbook.length - 900, max: workbook.length - 1 }),
    ),
  );
  const damaged = fc
    .tuple(
      place,
      fc.constantFrom(0, 1, 1, 4, 512, workbook.length),
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      fc.boolean(),
    )
    .map(([at, removed, added, isInPlace]) =>
      Buffer.concat([
        workbook.subarray(0, at),
        added,
        workbook.subarray(at + (isInPlace ? added.length : removed)),
      ]),
    );
  await fc.assert(
    fc.asyncProperty(damaged, async (content) => {
      const { counted, isRefused } = await countedFrom(content);
      expect(counted).toEqual(isRefused ? [] : whole);
    }),
    { seed: 14, numRuns: 150, endOnFailure: true },
  );
});
