import { createRandom } from "../../../dev/sample/random.js";
import { markAllForRecount } from "../../../src/db/compile/marks.js";
import { recount } from "../../../src/db/compile/recount.js";
import { AT } from "../../../src/domain/columns.js";
import { decideSomething, tangledFiles } from "./histories.js";
import { newOfficer, row } from "./officer.js";

// Set SEEDS to some hundreds after a change to src/db/compile.
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 8) }, (_, at) => at + 1);

const isReadable = (cells) => cells[AT.Status] !== "Absent";
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Imports, decisions and undos in any order, with `check(officer, files)` after each. */
async function live(seed, check) {
  const [random, officer] = [createRandom(seed), await newOfficer()];
  const files = tangledFiles(random, 7);
  for (const { name, rows } of files) {
    await officer.receive(rows, name);
    await check?.(officer, files);
    while (random.chance(65)) {
      const received = await officer.receivedFiles.list();
      if (received.length > 2 && random.chance(25))
        await officer.imports.undo(random.pick(received).seq);
      else await decideSomething(random, officer);
      await check?.(officer, files);
    }
  }
  return officer;
}

function scan(children) {
  const having = (name, value) => children.filter((child) => child[name] === value).length;
  return {
    children: new Set(children.map(({ ChildID }) => ChildID)).size,
    enrolled: having("Status", "Enrolled"),
    dropout: having("Status", "Dropout"),
    outOfSchool: having("Status", "Dropout"),
    specialNeeds: having("CWSN", "Yes"),
  };
}

function expectedResults(files) {
  const known = new Set();
  return files.map(({ rows }) => {
    const [readable, before] = [rows.filter(isReadable), known.size];
    for (const cells of readable) known.add(cells[AT.ChildID]);
    const accepted = known.size - before;
    return {
      accepted,
      duplicates: readable.length - accepted,
      rejected: rows.length - readable.length,
    };
  });
}

describe.each(SEEDS)("seed %i", (seed) => {
  test("every row is counted once, totals equal a scan, and judging everything again changes nothing", () =>
    live(seed, async (officer, files) => {
      const shown = await officer.everythingShown();
      const standing = files.filter(({ name }) =>
        shown.files.some(({ fileName }) => fileName === name),
      );
      expect(shown.files).toMatchObject(expectedResults(standing).reverse());

      const { totals, blocks } = shown.overview;
      expect(totals).toMatchObject(scan(shown.counted));
      expect(blocks).toMatchObject(
        blocks.map(({ block }) => scan(shown.counted.filter(({ Block }) => Block === block))),
      );
      expect(sum(blocks.map(({ children }) => children))).toBe(shown.counted.length);
      expect(shown.overview).toMatchObject({
        changed: shown.changed.length,
        removed: shown.removed.length,
        missing: shown.missing.length,
      });

      await officer.db.write(async (sql) => {
        await markAllForRecount(sql);
        await recount(sql);
      });
      expect(await officer.everythingShown()).toEqual(shown);
    }));

  test("undoing any files equals never having imported them", async () => {
    const [random, officer, other] = [createRandom(seed), await newOfficer(), await newOfficer()];
    const regretted = [];
    for (const { name, rows } of tangledFiles(random, 8)) {
      const { seq } = await officer.receive(rows, name);
      if (random.chance(50)) await other.receive(rows, name);
      else regretted.splice(random.between(0, regretted.length), 0, seq);
    }
    for (const seq of regretted) await officer.imports.undo(seq);
    expect(await officer.everythingShown()).toEqual(await other.everythingShown());
  });

  test("undoing later files leaves every earlier decision as it was", async () => {
    const [random, officer] = [createRandom(seed), await live(seed)];
    const before = await officer.everythingShown();
    const added = [];
    for (const { rows } of [...tangledFiles(random, 7).slice(0, 2), ...tangledFiles(random, 3)])
      added.splice(random.between(0, added.length), 0, await officer.receive(rows));
    for (const { seq } of added) await officer.imports.undo(seq);
    expect(await officer.everythingShown()).toEqual(before);
  });

  test("the combined file holds what Compile counts, and gives a district the same totals", async () => {
    const [block, district] = [await live(seed), await newOfficer()];
    await block.receive([
      row("only-here", { HouseholdID: "h9", Block: "Para", SurveyorName: "Bela" }),
    ]);
    const { content, rows } = await block.combined();
    expect(await block.counted()).toMatchObject(rows);
    await district.pick([{ name: "block.csv", content }]);
    const { totals, blocks } = await block.compile.overview();
    expect(await district.compile.overview()).toMatchObject({
      totals,
      blocks,
      changed: 0,
      removed: 0,
    });
    expect((await district.combined()).content).toBe(content);
  });
});
