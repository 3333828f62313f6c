import { COLUMNS } from "../../../src/domain/columns.js";
import { cancellingAt, day, DROPOUT, newOfficer, row, sampleRows } from "./officer.js";

let officer;
beforeEach(async () => {
  officer = await newOfficer();
});

test("a child that another file also brought stays, as that file had it", async () => {
  const { seq } = await officer.receive([row("a"), row("b"), row("c")]);
  await officer.receive([row("a"), row("b", DROPOUT)]);
  await officer.imports.undo(seq);
  expect(await officer.counted()).toMatchObject([
    { ChildID: "a" },
    { ChildID: "b", Status: "Dropout" },
  ]);
  expect(await officer.receivedFiles.list()).toMatchObject([
    { accepted: 2, duplicates: 0, changed: 0 },
  ]);
});

test("a version that is handed on takes its turn behind the files in between", async () => {
  const { seq } = await officer.receive([row("a")]);
  await officer.receive([row("a", DROPOUT)]);
  await officer.receive([row("a")]);
  await officer.imports.undo(seq);
  expect(await officer.totals()).toMatchObject({ enrolled: 0, dropout: 1 });
});

test("an accepted change stands while any file holds its version", async () => {
  await officer.receive([row("a")]);
  const second = await officer.receive([row("a", { ...DROPOUT, SurveyedAt: day(12) })]);
  const third = await officer.receive([row("a", { ...DROPOUT, SurveyedAt: day(12) })]);
  await officer.decisions.acceptAll();
  await officer.imports.undo(third.seq);
  expect(await officer.compile.overview()).toMatchObject({ changed: 0, totals: { dropout: 1 } });
  await officer.imports.undo(second.seq);
  expect(await officer.totals()).toMatchObject({ enrolled: 1, dropout: 0 });
});

test("a long file that repeats itself is handed on, then taken back to nothing", async () => {
  const empty = await officer.everythingShown();
  const rows = sampleRows({ children: 2200 });
  const first = await officer.receive([...rows, ...rows]);
  const second = await officer.receive(rows.slice(100).reverse());
  await officer.imports.undo(first.seq);
  expect(await officer.receivedFiles.get(second.seq)).toMatchObject({
    accepted: 2100,
    duplicates: 0,
  });
  expect((await officer.totals()).children).toBe(2100);
  await officer.imports.undo(second.seq);
  expect(await officer.everythingShown()).toEqual(empty);
});

test("a cancelled undo takes nothing back", async () => {
  const file = await officer.receive(sampleRows({ children: 2200 }));
  await expect(officer.imports.undo(file.seq, cancellingAt(3))).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(await officer.receivedFiles.get(file.seq)).toEqual(file);
  expect((await officer.totals()).children).toBe(2200);
});

test("a second undo of one file never reaches the next import", async () => {
  const { seq } = await officer.receive([row("a")]);
  await officer.imports.undo(seq);
  await officer.receive([row("b")]);
  await officer.imports.undo(seq);
  expect([await officer.receivedFiles.get(seq), await officer.countedIds()]).toEqual([null, ["b"]]);
});

test("a version that its own file replaced far below stands again once handed on", async () => {
  const moved = row("a", { HouseholdID: "h2" });
  const { seq } = await officer.receive([row("a"), ...sampleRows({ children: 2200 }), moved]);
  await officer.decisions.acceptAll();
  await officer.receive([row("a")]);
  await officer.imports.undo(seq);
  expect(await officer.counted()).toMatchObject([{ ChildID: "a", HouseholdID: "h1" }]);
});

test("undoing a very large file leaves the same schema, with whole indexes", async () => {
  const ask = (query) => officer.db.read((sql) => sql.all(query));
  const schema = () => ask("SELECT sql FROM sqlite_schema ORDER BY name");
  await officer.receive([row("kept")]);
  const { seq } = await officer.receive([row("a")]);
  const before = await schema();
  // Copies made in SQL, since reading this many rows would take seconds.
  const cells = ["survey", "place", ...COLUMNS.map(({ column }) => column)].join();
  await officer.db.write((sql) =>
    sql.exec(`
      WITH numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 50000)
      INSERT INTO versions (seq, ${cells})
      SELECT seq + n, ${cells.replace("child_id", "n")} FROM versions, numbers WHERE child_id = 'a';
      INSERT OR IGNORE INTO copies SELECT ${seq}, seq, seq FROM versions WHERE child_id <> 'kept';
      UPDATE imports SET accepted = 50001, row_count = 50001 WHERE seq = ${seq}`),
  );
  await expect(officer.imports.undo(seq, cancellingAt(10))).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(await schema()).toEqual(before);
  await officer.imports.undo(seq);
  expect([await schema(), await officer.countedIds()]).toEqual([before, ["kept"]]);
  expect(await ask("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
});
