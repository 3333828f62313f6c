import assert from "node:assert";
import { EVERY_ROW } from "../../src/config/limits.js";
import { answersOf, asModelRow, isLeftOutIn, sendersTo, shouldCount } from "./model.js";

/** A file that shows when it was made. */
const isDated = (file) => !file.hasWrongClock && (file.isWorkbook || !file.isRenamed);

/** Whether the files themselves show that they have one sender. */
function showOneSender(files) {
  const isSigned = (file) =>
    file.isWorkbook ||
    !file.isRenamed ||
    (file.sender.role === "surveyor" && file.phoneNumber === 0);
  const { phoneNumber } = files.at(-1);
  const onLastPhone = files.filter((file) => file.phoneNumber === phoneNumber);
  return (
    files.every(isSigned) &&
    (onLastPhone.length === files.length || onLastPhone.some(({ isWorkbook }) => isWorkbook))
  );
}

/** Whether `file` shows that the child of `row`, last sent in `before`, is gone. */
function showsDeletion(file, before, row) {
  if (file.isWorkbook) return !file.stillSent.includes(row.id);
  const has = ({ householdId }) => file.rows.some((other) => other.householdId === householdId);
  if (has(row)) return true;
  if (!before.rows.some(has)) return false;
  const tookPart = (column) =>
    file.rows
      .map((other) => other[column])
      .filter(Boolean)
      .sort();
  if (file.sender.role === "officer")
    return new Set(tookPart("surveyor")).size > 1 && tookPart("block").includes(row.block);
  return (
    row.surveyedAt !== "" &&
    tookPart("surveyedAt")[0] <= row.surveyedAt &&
    row.surveyedAt <= tookPart("surveyedAt").at(-1)
  );
}

function checkChild(id, files, { officer, counted, asked }) {
  const holding = files.filter(({ rows }) => rows.some((row) => row.id === id));
  const last = holding.at(-1);
  const row = last.rows.find((each) => each.id === id);
  if (isLeftOutIn(officer.year, row))
    return assert(!counted.has(id), `${officer.name} counts ${id}, who was left out`);
  if (!last.year.dropped.has(id))
    assert(counted.has(id), `${officer.name} dropped a real child, ${id}`);
  if (!counted.has(id) || asked.has(id) || !showOneSender(files) || !isDated(last))
    return undefined;

  assert.equal(
    answersOf(counted.get(id)),
    answersOf(row),
    `A correction of ${id} did not reach ${officer.name}`,
  );
  const later = files.filter((file) => file.order > last.order && isDated(file));
  const sinceWorkbook = later.slice(
    Math.max(
      0,
      later.findLastIndex(({ isWorkbook }) => isWorkbook),
    ),
  );
  const isShownGone =
    last.year.dropped.has(id) && sinceWorkbook.some((file) => showsDeletion(file, last, row));
  return assert(
    !isShownGone || officer.year.keptThoughMissing.has(id),
    `${officer.name} was not asked about the deletion of ${id}`,
  );
}

/** After a sender's workbook, the officer counts exactly whom that sender has sent and still counts, or is told. */
function checkPromise(files, { officer, counted, askedRemoved, toldAbout }) {
  const { isWorkbook, sender, stillSent } = files.at(-1);
  if (!isWorkbook || toldAbout.includes(sender.name)) return;
  const rows = new Map(files.flatMap((file) => file.rows.map((row) => [row.id, row])));
  assert.deepEqual(
    [...rows.keys()].filter((id) => counted.has(id) && !askedRemoved.has(id)).sort(),
    stillSent.filter((id) => !rows.has(id) || !isLeftOutIn(officer.year, rows.get(id))).sort(),
    `${officer.name} counts other children than ${sender.name} has sent, and is not told`,
  );
}

/** What must hold of an officer's count after any Accept all. */
export async function checkTotals(world, officer) {
  const { lists, decisions, reporters } = officer.services;
  const askedAbout = async (kind) =>
    (await decisions.questions(EVERY_ROW, { kind })).map(({ row }) => row.ChildID);
  const askedRemoved = new Set(await askedAbout("removed"));
  const seen = {
    officer,
    askedRemoved,
    asked: new Set([...askedRemoved, ...(await askedAbout("missing"))]),
    counted: new Map(
      (await lists.page(EVERY_ROW, {})).map((row) => [row.ChildID, asModelRow(row)]),
    ),
    toldAbout: (await reporters.withProblems()).map(({ name }) => name),
  };
  const unexplained = new Set(seen.counted.keys());
  for (const sender of sendersTo(world, officer)) {
    const files = officer.year.received
      .filter((file) => file.sender === sender)
      .sort((a, b) => a.order - b.order);
    if (files.length === 0) continue;
    for (const id of new Set(files.flatMap(({ rows }) => rows.map((row) => row.id)))) {
      checkChild(id, files, seen);
      unexplained.delete(id);
    }
    checkPromise(files, seen);
  }
  assert.deepEqual([...unexplained], [], `${officer.name} counts children whom nobody sent`);
}

/** Once every sender's last file is a workbook of all records. */
export async function checkExactly(world, person, which) {
  const counted = (await person.services.lists.page(EVERY_ROW, {})).map(asModelRow);
  const expected = shouldCount(world, person, which);
  assert.deepEqual(counted.map(answersOf).sort(), expected.map(answersOf).sort());
  assert.equal(
    (await person.services.reports.totals()).children,
    expected.length,
    `${person.name}'s total is not that of the list`,
  );
}
