import fs from "node:fs";
import * as XLSX from "xlsx";
import { surveyor } from "../survey/surveyor.js";
import { newOfficer } from "./officer.js";

let teacher, block;
beforeEach(async () => {
  [teacher, block] = [await surveyor(), await newOfficer()];
});

async function fileFrom({ exports, device }, request) {
  device.clock.advance(3_600_000);
  const { fileName, uri } = await exports.create({ format: "xlsx", scope: "new", ...request });
  return { name: fileName, content: fs.readFileSync(uri) };
}
const send = async (from, to, request) => (await to.pick([await fileFrom(from, request)]))[0];
const house = (householdNo, children) => teacher.completed({ householdNo }, children);
const problemsOf = async ({ reporters }) =>
  (await reporters.withProblems()).map(({ problem }) => problem);

function edited({ name, content }, edit) {
  const book = XLSX.read(content);
  edit(book.Sheets);
  return { name, content: XLSX.write(book, { type: "buffer" }) };
}

test("parents' names reach the district, and a later CSV erases none", async () => {
  const details = { motherName: "Rekha", fatherName: "Sujit" };
  await house("1", [{ ...details, schoolType: "aided" }]);
  await send(teacher, block);
  await send(teacher, block, { format: "csv" });
  const district = await newOfficer();
  await send(block, district);
  expect(await district.counted()).toMatchObject([
    { ...details, schoolType: "Aided", memberCount: "6" },
  ]);
});

test("a door goes up with no name and no note, and goes once its children have come", async () => {
  await house("1");
  const id = await teacher.draft({ householdNo: "2", headName: "Private Name" });
  await teacher.households.markVisit(id, { visitOutcome: "refused", visitNote: "Private note" });
  const file = await fileFrom(teacher);
  expect(JSON.stringify(XLSX.read(file.content).Sheets)).not.toContain("Private");
  await block.pick([file]);
  expect(await block.reporters.bySurveyor()).toMatchObject([
    { households: 1, doors: { refused: 1 } },
  ]);
  await teacher.addChild(id);
  await send(teacher, block, { format: "csv", scope: "all" });
  expect(await block.reporters.bySurveyor()).toMatchObject([
    { households: 2, doors: { refused: 0 } },
  ]);
});

test("a household that went as CSV and was then deleted is removed at the block, and then at the district", async () => {
  const [gone, district] = [await house("1", [{}, {}]), await newOfficer()];
  await send(teacher, block, { format: "csv" });
  await send(block, district, { format: "csv" });
  await teacher.households.remove(gone);
  await house("2");
  for (const [from, to] of [
    [teacher, block],
    [block, district],
  ]) {
    expect(await send(from, to)).toMatchObject({ accepted: 1, removed: 2 });
    await to.decisions.acceptAll();
    expect([(await to.totals()).children, await problemsOf(to)]).toEqual([1, []]);
  }
});

test("a lost file shows as lacking, until All records come", async () => {
  await house("1", [{}, {}]);
  await fileFrom(teacher, { finalise: true });
  await house("2");
  await send(teacher, block);
  expect(await problemsOf(block)).toEqual([{ kind: "lacking", count: 2 }]);
  await send(teacher, block, { scope: "all" });
  expect(await problemsOf(block)).toEqual([]);
});

test("a workbook from which rows were deleted is cut short, and removes nobody", async () => {
  await house("1", [{}, {}]);
  await send(teacher, block);
  const [result] = await block.pick([
    edited(await fileFrom(teacher), ({ Children }) => (Children["!ref"] = "A1:AB2")),
  ]);
  expect(result).toMatchObject({ isStillCutShort: true, removed: 0 });
});

test("a workbook of a later format is refused with: update the app", async () => {
  await house("1");
  const [result] = await block.pick([
    edited(await fileFrom(teacher), ({ About }) => (About.B1 = { t: "n", v: 3 })),
  ]);
  expect([result.refusal, await block.countedIds()]).toEqual([
    expect.stringContaining("update the app"),
    [],
  ]);
});

test("an officer's workbook for one village removes nobody elsewhere", async () => {
  await house("1");
  await teacher.completed({ householdNo: "2", village: "Rakhera" });
  await send(teacher, block);
  const district = await newOfficer();
  await send(block, district);
  expect(await send(block, district, { village: "Rakhera" })).toMatchObject({
    duplicates: 1,
    removed: 0,
    missing: 0,
  });
});
