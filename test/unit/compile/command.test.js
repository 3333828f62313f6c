import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import XLSX from "xlsx";
import { csvOf } from "../../../dev/sample/rows.js";
import { sumBy } from "../../../src/utils/sum.js";
import EXPECTED from "../../fixtures/csv/expected.json";
import { scratchFolder } from "../../support/phone.js";
import { plantGroups } from "../domain/matching/planted.js";
import { REGIONS } from "../domain/matching/regions.js";
import { row } from "./officer.js";

const fixture = (name) => path.join("test/fixtures/csv", name);
const CLEAN = fixture("clean.csv");
const READABLE = Object.entries(EXPECTED).filter(([, { refusalNames }]) => !refusalNames);

const run = (args, env) =>
  spawnSync(process.execPath, ["dev/compile.js", ...args], {
    encoding: "utf8",
    env: { ...process.env, ...env },
  });

function runForJson(...args) {
  const { status, stdout } = run([...args, "--json"]);
  return { status, ...JSON.parse(stdout) };
}

test.each(READABLE)(
  "%s gives what expected.json says",
  (name, { rejectedLines, totals, ...counts }) => {
    const { totals: blocks, ...result } = runForJson(fixture(name));
    const rejected = rejectedLines.map((line) => ({ line, reason: expect.any(String) }));
    expect(result).toEqual({
      status: 0,
      files: [{ name, ...counts, changed: 0, rejected, refused: null }],
      waiting: { changed: 0, removed: 0, missing: 0 },
      possibleDuplicates: [],
    });
    expect(blocks.map((one) => ({ ...one, block: one.block.toLowerCase() }))).toEqual(
      Object.keys(totals)
        .sort()
        .map((block) => ({
          district: expect.any(String),
          block,
          ...totals[block],
          outOfSchool: expect.any(Number),
        })),
    );
  },
);

test("no respelling of the clean file is a change", () => {
  const respelt = READABLE.filter(([, { rejectedLines }]) => rejectedLines.length === 0);
  const { files } = runForJson(CLEAN, ...respelt.map(([name]) => fixture(name)));
  expect(files.slice(1)).toMatchObject(
    respelt.map(() => ({ accepted: 0, duplicates: 12, changed: 0 })),
  );
});

test("a refused file exits 1, and the others still go into --out", () => {
  const out = path.join(scratchFolder(), "combined.csv");
  const { status, files, totals } = runForJson(fixture("renamed-column.csv"), CLEAN, "--out", out);
  expect(status).toBe(1);
  expect(files[0].refused).toContain(EXPECTED["renamed-column.csv"].refusalNames);
  expect(runForJson(out)).toMatchObject({ status: 0, files: [{ accepted: 12 }], totals });
});

test("--data keeps the officer's files between runs, and the two flags answer what waits", () => {
  const data = ["--data", path.join(scratchFolder(), "officer")];
  const filesOf = (round) =>
    fs
      .readdirSync(`test/fixtures/rounds/${round}`)
      .map((name) => `test/fixtures/rounds/${round}/${name}`);
  const childrenIn = ({ totals }) =>
    sumBy(totals, (block) => block.enrolled + block.dropout + block.neverEnrolled);
  const [first, second] = filesOf("deleted-household").map((file) => runForJson(file, ...data));
  expect([first.waiting.missing, second.waiting.missing > 0]).toEqual([0, true]);
  expect(runForJson(...data, "--accept-all").waiting.missing).toBe(second.waiting.missing);
  const dropped = runForJson(...data, "--drop-missing");
  expect([dropped.waiting.missing, childrenIn(dropped)]).toEqual([
    0,
    childrenIn(second) - second.waiting.missing,
  ]);
});

test("takes a workbook, and each file of a zip", () => {
  expect(runForJson("test/fixtures/xlsx/libreoffice.xlsx").totals).toEqual(
    runForJson(CLEAN).totals,
  );
  expect(runForJson("test/fixtures/xlsx/two-files.zip")).toMatchObject({
    status: 0,
    files: [{ refused: null }, { refused: null }],
  });
});

test("writes a workbook, reports in words and leaves no temporary file", () => {
  const [out, TMPDIR] = [path.join(scratchFolder(), "combined.xlsx"), scratchFolder()];
  expect(run([CLEAN, "--out", out], { TMPDIR }).stdout).toContain("clean.csv: 12 accepted");
  const { Sheets, SheetNames } = XLSX.read(fs.readFileSync(out));
  expect(XLSX.utils.sheet_to_json(Sheets[SheetNames[0]])).toHaveLength(12);
  expect(fs.readdirSync(TMPDIR)).toEqual([]);
});

test.each([
  [[], "Usage"],
  [[CLEAN, "--out", "combined.pdf"], "Usage"],
  [["missing.csv"], "missing.csv"],
  [[fixture("unsettled-date.csv"), "--out", "combined.csv"], "Nothing to export."],
])("%j exits 2 and says why", (args, why) => {
  expect(run(args)).toMatchObject({ status: 2, stderr: expect.stringContaining(why) });
});

test("finds 95 in 100 repeats planted among twins and namesakes, with at most 5 false", () => {
  const groups = Object.values(REGIONS).flatMap((region, seed) => plantGroups(region, seed, 100));
  const rows = groups.flatMap((group, at) =>
    group.map((child) =>
      row(child.childId, {
        HouseholdID: child.householdId,
        Village: child.householdNo % 2 ? `Ward ${at}` : `WARD  ${at}`,
        Habitation: child.habitation,
        HouseholdNo: child.householdNo,
        HeadName: child.headName,
        ChildName: child.childName,
      }),
    ),
  );
  const file = path.join(scratchFolder(), "planted.csv");
  fs.writeFileSync(file, csvOf(rows));

  const persons = new Map(groups.flat().map(({ childId, person }) => [childId, person]));
  const planted = persons.size - new Set(persons.values()).size;
  const pairs = runForJson(file).possibleDuplicates;
  const found = pairs.filter(([a, b]) => persons.get(a) === persons.get(b)).length;
  expect(found / planted).toBeGreaterThanOrEqual(0.95);
  expect((pairs.length - found) / planted).toBeLessThanOrEqual(0.05);
});
