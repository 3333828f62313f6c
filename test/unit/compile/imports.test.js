import fs from "node:fs";
import { csvOf } from "../../../dev/sample/rows.js";
import { injectFaults } from "../../stand-ins/faults.js";
import { day, DRAFT, DROPOUT, newOfficer, row, sampleRows } from "./officer.js";

const SEVERAL_PIECES = sampleRows({ children: 2500 });
const fileOf = (name, rows) => ({ name, content: csvOf(rows) });

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

describe("duplicates", () => {
  test("the same file again is all duplicates, and no total changes", async () => {
    expect(await officer.receive(SEVERAL_PIECES)).toMatchObject({ accepted: 2500, duplicates: 0 });
    const totals = await officer.totals();
    expect(await officer.receive(SEVERAL_PIECES)).toMatchObject({
      accepted: 0,
      duplicates: 2500,
      changed: 0,
    });
    expect(await officer.totals()).toEqual(totals);
  });

  test("a repeated row takes no second copy, whatever its letters", async () => {
    const rows = [row("a", { ChildName: 'সুনীতা "Tuli"\\ 😀', Village: "Ward\t1\nEast\u0001" })];
    await officer.receive(rows);
    await officer.receive(rows);
    expect(await officer.db.read((sql) => sql.all("SELECT seq FROM versions"))).toHaveLength(1);
  });

  test("a ChildID that one file holds several times counts once, as it first stood", async () => {
    const result = await officer.receive([
      row("a"),
      row("a"),
      row("A", { ChildName: "Child a", ...DROPOUT }),
    ]);
    expect(result).toMatchObject({ accepted: 1, duplicates: 2, changed: 1 });
    expect(await officer.totals()).toMatchObject({ children: 1, enrolled: 1 });
  });

  test("a rejected row does not make its ChildID known", async () => {
    await officer.receive([row("a", { Status: "Absent" })]);
    expect(await officer.receive([row("a")])).toMatchObject({ accepted: 1, duplicates: 0 });
  });
});

test("a row without SurveyedAt is accepted and marked as from a draft", async () => {
  await officer.receive([row("a", { SurveyedAt: DRAFT }), row("b", { HouseholdID: "h2" })]);
  expect(await officer.exports.preview({})).toMatchObject({ childCount: 2, fromDrafts: 1 });
});

test("files picked together go in newest first, and those without a time last", async () => {
  const names = [
    "copy.csv",
    "survey_1_AAAAAA_20261210_1800.csv",
    "survey_9_ZZZZZZ_20261220_0900 (1).csv",
    "another.csv",
    "survey 1 AAAAAA 20261220 0859.csv",
  ];
  const newest = row("a", { ...DROPOUT, SurveyedAt: day(19) });
  const results = await officer.pick(
    names.map((name, at) => fileOf(name, [at === 2 ? newest : row("a")])),
  );
  expect(results.map(({ fileName }) => names.indexOf(fileName))).toEqual([2, 4, 1, 0, 3]);
  expect(await officer.compile.overview()).toMatchObject({ totals: { dropout: 1 }, changed: 0 });
});

describe("whole or not at all", () => {
  test("a file refused near its end leaves no row, and does not stop the next", async () => {
    const [refused, next] = await officer.pick([
      fileOf("long.csv", [
        row("x", { DOB: "?" }),
        ...SEVERAL_PIECES,
        row("a", { School: "s".repeat(1001) }),
      ]),
      fileOf("good.csv", [row("b")]),
    ]);
    expect(refused).toMatchObject({
      accepted: 0,
      rejected: 0,
      reasons: [],
      refusal: expect.stringContaining("1,000"),
    });
    expect(next).toMatchObject({ accepted: 1, refusal: null });
    expect(await officer.countedIds()).toEqual(["b"]);
  });

  test("refusals among small files keep the files before and after them, in order", async () => {
    const results = await officer.pick([
      fileOf("1.csv", [row("a")]),
      fileOf("2.csv", [row("a"), row("b")]),
      { name: "3.pdf", content: "%PDF-1.7" },
      fileOf("4.csv", [row("c")]),
      { name: "5.csv", content: "" },
    ]);
    expect(results).toMatchObject([
      { fileName: "1.csv", accepted: 1 },
      { fileName: "2.csv", accepted: 1, duplicates: 1 },
      { fileName: "3.pdf", refusal: expect.stringContaining("PDF") },
      { fileName: "4.csv", accepted: 1 },
      { fileName: "5.csv", refusal: expect.stringContaining("empty") },
    ]);
    expect(await officer.receivedFiles.list()).toHaveLength(5);
    expect(await officer.countedIds()).toEqual(["a", "b", "c"]);
  });

  test("a later file of a pick that is refused near its end leaves no trace beside the others", async () => {
    const first = fileOf("1.csv", [row("a"), row("b")]);
    const tooLong = row("z", { School: "s".repeat(1001) });
    const results = await officer.pick([
      first,
      fileOf("2.csv", [row("a", DROPOUT), ...SEVERAL_PIECES.slice(0, 1200), tooLong]),
    ]);
    expect(results).toMatchObject([{ accepted: 2 }, { refusal: expect.stringContaining("1,000") }]);
    await officer.imports.undo(results[1].seq);
    const withFirstAlone = await newOfficer();
    await withFirstAlone.pick([first]);
    expect(await officer.everythingShown()).toEqual(await withFirstAlone.everythingShown());
  });

  test("a full disk in a later file of a pick is told as such, and a second try takes them all", async () => {
    const faults = injectFaults(officer.device);
    await officer.session.start();
    const files = ["a", "b"].map((id) => fileOf(`${id}.csv`, [row(id, { HouseholdID: `h${id}` })]));
    const onProgress = ({ detail }) =>
      detail === "File 2 of 2" && faults.failNext("connection.run", "disk_full");
    await expect(officer.pick(files, { onProgress })).rejects.toMatchObject({ code: "disk_full" });
    expect(await officer.receivedFiles.list()).toEqual([]);
    await officer.pick(files);
    expect(await officer.countedIds()).toEqual(["a", "b"]);
  });

  test("a file that cannot be opened keeps the files before it", async () => {
    const faults = injectFaults(officer.device);
    const onProgress = ({ detail }) =>
      detail === "File 1 of 3" && faults.failNext("files.openReader", "error");
    const files = ["a", "b", "c"].map((id) => fileOf(`${id}.csv`, [row(id)]));
    await expect(officer.pick(files, { onProgress })).rejects.toThrow("native function");
    expect(await officer.countedIds()).toEqual(["a"]);
  });

  test("cancel keeps the files that were done, and no plain copy of any", async () => {
    const files = [
      fileOf("1.csv", [row("a")]),
      fileOf("2.csv", SEVERAL_PIECES),
      fileOf("3.csv", [row("c")]),
    ];
    const controller = new AbortController();
    const onProgress = ({ detail }) => detail === "File 2 of 3" && controller.abort();
    await expect(
      officer.pick(files, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(await officer.countedIds()).toEqual(["a"]);
    expect(await officer.receivedFiles.list()).toMatchObject([{ fileName: "1.csv" }]);
    const { list, cacheDir } = officer.device.files;
    expect(await list(`${cacheDir}DocumentPicker/`)).toEqual([]);
  });

  test("a full disk at any statement leaves everything as it was", async () => {
    const faults = injectFaults(officer.device);
    await officer.session.start();
    await officer.receive([row("a"), row("b"), row("c", { HouseholdID: "h2" })]);
    const before = await officer.everythingShown();
    const later = [row("a", { ...DROPOUT, SurveyedAt: day(12) }), row("c", { HouseholdID: "h2" })];
    for (let skip = 0; ; skip++) {
      faults.failNext("connection.run", "disk_full", { skip });
      const outcome = await officer.receive(later).catch((error) => error);
      if (outcome.fileName) break;
      expect(outcome.code).toBe("disk_full");
      expect(await officer.everythingShown()).toEqual(before);
    }
    expect(await officer.decisions.waiting()).toMatchObject({ changed: 1, removed: 1 });
  });
});

test("progress never falls, and ends at the size of all the files", async () => {
  const reports = [];
  await officer.pick([fileOf("1.csv", SEVERAL_PIECES), fileOf("2.csv", [row("a")])], {
    onProgress: (report) => reports.push(report),
  });
  const done = reports.map((report) => report.done);
  expect(done).toEqual([...done].sort((a, b) => a - b));
  expect(reports).toContainEqual({ done: done.at(-1), total: done.at(-1), detail: "File 2 of 2" });
});

describe("a file's result", () => {
  const textOf = async ({ seq }) =>
    fs.readFileSync((await officer.receivedFiles.writeResult(seq)).uri, "utf8");

  test("thousands of rejections are grouped by reason, and paged across pieces", async () => {
    const rows = Array.from({ length: 4000 }, (_, at) =>
      row(`c${at}`, at % 4 ? { Status: "Absent" } : { DOB: "?" }),
    );
    const { seq, rejected, reasons } = await officer.receive(rows);
    expect([rejected, ...reasons.map(({ count }) => count)]).toEqual([4000, 3000, 1000]);
    const page = await officer.receivedFiles.rejections(
      { offset: 300, limit: 600 },
      { seq, ...reasons[1] },
    );
    expect(page).toEqual(
      Array.from({ length: 600 }, (_, at) => [
        1202 + at * 4,
        `Child c${1200 + at * 4}`,
        "?",
        "Dubra",
        "7",
      ]),
    );
  });

  test("leads with being cut short, and gives each rejection's line and child", async () => {
    const content = csvOf([row("a"), row("b", { Status: "Absent" }), row("c")]).slice(0, -60);
    const [result] = await officer.pick([{ name: "cut.csv", content }]);
    expect(await textOf(result)).toMatch(
      /cut short: ask for it again\.\s+Accepted: 1[^]*Line 3 · Dubra · No\. 7 · Child b · "Absent"/,
    );
    expect(await officer.reporters.withProblems()).toMatchObject([
      { problem: { kind: "cutShort" } },
    ]);

    await officer.pick([{ name: "cut.csv", content: csvOf([row("a"), row("c")]) }]);
    expect(await officer.reporters.withProblems()).toEqual([]);
  });

  test("gives a name once where the name is what is wrong", async () => {
    const result = await officer.receive([row("a", { ChildName: "??? ???" })]);
    expect(await textOf(result)).toContain("Line 2 · Dubra · No. 7 · ??? ???\r\n");
  });

  test("says why a file was refused", async () => {
    const [result] = await officer.pick([{ name: "scan.pdf", content: "%PDF-1.7" }]);
    expect(await textOf(result)).toContain("Refused. This is a PDF");
  });

  test("names whom it is from", async () => {
    const rows = ["Anima", "", "Bela", "Chitra", "Anima"].map((SurveyorName, at) =>
      row(`c${at}`, { SurveyorName }),
    );
    expect((await officer.receive(rows)).senders).toBe("Anima, Bela and 1 more");
  });
});
