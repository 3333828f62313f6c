import fs from "node:fs";
import Papa from "papaparse";
import { EDUCATION_STATUSES } from "../../../../src/config/answers.js";
import { AT } from "../../../../src/domain/columns.js";
import { read, refusedFor, wholly } from "./reading.js";

const fixture = (name) => fs.readFileSync(`test/fixtures/csv/${name}`);
const EXPECTED = Object.entries(JSON.parse(fixture("expected.json")));
const [, ...CLEAN_ROWS] = Papa.parse(String(fixture("clean.csv")), { skipEmptyLines: true }).data;

function totalsOf(rows) {
  const totals = {};
  for (const row of rows) {
    const block = row[AT.Block].toLowerCase();
    totals[block] ??= { enrolled: 0, dropout: 0, neverEnrolled: 0, specialNeeds: 0 };
    totals[block][EDUCATION_STATUSES.withLabel(row[AT.Status]).total]++;
    if (row[AT.CWSN] === "Yes") totals[block].specialNeeds++;
  }
  return totals;
}

test.each(EXPECTED.filter(([, { totals }]) => totals))(
  "%s gives its totals",
  async (name, expected) => {
    const { rows, rejected } = await read(fixture(name));
    const accepted = new Set(rows.map((row) => row[AT.ChildID])).size;
    expect({
      accepted,
      duplicates: rows.length - accepted,
      rejectedLines: rejected.map(({ line }) => line),
      totals: totalsOf(rows),
    }).toEqual(expected);
  },
);

test.each(EXPECTED.filter(([, { totals }]) => !totals))("%s is refused", async (name, expected) => {
  expect(await read(fixture(name))).toEqual(refusedFor(expected.refusalNames));
});

test.each([
  "clean.csv",
  "semicolons.csv",
  "unicode-text.txt",
  "title-and-empty-rows.csv",
  "day-first-dates.csv",
  "retyped-values.csv",
  "libreoffice/saved-again.csv",
  "libreoffice/en-IN-short-dates.csv",
  "libreoffice/en-US-short-dates.csv",
  "libreoffice/bn-IN-short-dates.csv",
])("%s gives every cell of the clean file", async (name) => {
  expect(await read(fixture(name))).toEqual(wholly(CLEAN_ROWS));
});

test("a file saved without Indian scripts keeps only the names that survived", async () => {
  const { rows, rejected } = await read(fixture("libreoffice/windows-1252.csv"));
  expect(rows.map((row) => row[AT.ChildName])).toEqual(["Budhan Soren", "Phulmani Soren"]);
  expect(rejected.filter(({ reason }) => reason.includes("???"))).toHaveLength(10);
});
