import { AT, COLUMNS } from "../../domain/columns.js";
import { doorKeyOf } from "../../domain/householdNumbers.js";
import { foldName } from "../../domain/names.js";
import { groupBy } from "../../utils/groupBy.js";
import { memoize } from "../../utils/memoize.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { firstRow, forEachPage, jsonRows, updateRecords } from "../core/sql.js";
import { markChildren } from "./marks.js";
import { storePlaces } from "./places.js";

const CELLS = COLUMNS.map(({ column }) => column);
const KEYS = ["place", "nameKey", "doorKey", "schoolKey", "surveyorKey"];

/** A row that has just been read has its line number after its cells. */
const LINE = COLUMNS.length;

/** For each row of cells, the values of `KEYS`, by which it is grouped, sorted and searched. */
async function keysOf(sql, rows) {
  const { District, Block, Village, Habitation, HouseholdNo, ChildName, School, SurveyorName } = AT;
  const foldRepeated = memoize(foldName);
  const spellings = [];
  let above = [];
  let doorKey;
  // Most rows share their place and door with the row above.
  const keys = rows.map((row) => {
    if (
      row[Village] !== above[Village] ||
      row[Block] !== above[Block] ||
      row[District] !== above[District]
    )
      spellings.push(JSON.stringify([row[District], row[Block], row[Village]]));
    if (row[HouseholdNo] !== above[HouseholdNo] || row[Habitation] !== above[Habitation])
      doorKey = doorKeyOf(row[Habitation], row[HouseholdNo]);
    above = row;
    return [
      spellings.at(-1),
      foldRepeated(row[ChildName]),
      doorKey,
      foldRepeated(row[School]),
      foldRepeated(row[SurveyorName]),
    ];
  });
  const places = await storePlaces(sql, [...new Set(spellings)]);
  keys.forEach((values) => (values[0] = places.get(values[0])));
  return keys;
}

/** Awaits `onRows(rows, seqs)` for the cells of all of `versions`, a page at a time. */
export const forEachStoredPage = (sql, versions, onRows) =>
  forEachPage(sql, `SELECT seq, json_array(${CELLS}) AS cells FROM ${versions}`, (page) =>
    onRows(
      page.map(({ cells }) => JSON.parse(cells)),
      page.map(({ seq }) => seq),
    ),
  );

export const refreshVersionKeys = (sql) =>
  forEachStoredPage(sql, `versions WHERE ${IN_OPEN_SURVEY}`, async (rows, seqs) => {
    const named = (values, at) => ({
      seq: seqs[at],
      ...Object.fromEntries(KEYS.map((key, index) => [key, values[index]])),
    });
    await updateRecords(sql, "versions", (await keysOf(sql, rows)).map(named));
  });

const GIVEN = [...CELLS, "seq", "place", "name_key", "door_key", "school_key", "surveyor_key"];

// OR FAIL spares a journal for the statement, and the OFFSET has SQLite parse each row only once.
const INSERT = `
  INSERT OR FAIL INTO versions (survey, ${GIVEN})
  SELECT ${OPEN_SURVEY}, ${GIVEN.map((_, at) => `cells ->> ${at}`)}
  FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0)`;

const KNOWN = `
  SELECT (SELECT ifnull(max(seq), 0) FROM versions) AS lastSeq,
    json_group_array(seq) AS seqs,
    json_group_array(child_id) AS childIds,
    json_group_array(child_id) FILTER (WHERE has_history) AS withHistory,
    group_concat(json_array(${CELLS}), char(10)) AS spellings
  FROM json_each(?) CROSS JOIN versions ON child_id = value AND ${IN_OPEN_SURVEY}`;

/** The stored versions of these children, as a list of `{ seq, text }` for each ChildID. */
async function findKnown(sql, childIds) {
  const found = await firstRow(sql, KNOWN, [JSON.stringify([...new Set(childIds)])]);
  const [seqs, texts] = [JSON.parse(found.seqs), found.spellings?.split("\n")];
  const versions = JSON.parse(found.childIds).map((id, at) => ({
    id,
    seq: seqs[at],
    text: texts[at],
  }));
  return {
    known: groupBy(versions, ({ id }) => id),
    lastSeq: found.lastSeq,
    withHistory: JSON.parse(found.withHistory),
  };
}

const textOf = (row) => JSON.stringify(row.slice(0, LINE));

function sameVersion(versions, row) {
  const text = textOf(row);
  return versions.find((version) => (version.text ??= textOf(version.row)) === text);
}

/**
 * Stores a piece of a file: a copy for each row, and a version for each that is spelt in a new way.
 * It marks the children who now have several versions or already had a history, and gives the
 * number who are new. A new version's row is changed in place, to what `GIVEN` names.
 */
export async function storeRows(sql, importSeq, rows) {
  const { known, lastSeq, withHistory } = await findKnown(
    sql,
    rows.map((row) => row[AT.ChildID]),
  );
  const knownBefore = known.size;
  const added = [];
  const copies = rows.map((row) => {
    const id = row[AT.ChildID];
    const line = row[LINE];
    const versions = known.get(id);
    let version = versions && sameVersion(versions, row);
    if (!version) {
      version = { seq: lastSeq + added.push(row), row };
      row[LINE] = version.seq;
      if (versions) {
        versions.push(version);
        withHistory.push(id);
      } else known.set(id, [version]);
    }
    return [version.seq, line];
  });

  if (added.length > 0) {
    (await keysOf(sql, added)).forEach((keys, at) => added[at].push(...keys));
    await sql.run(INSERT, [JSON.stringify(added)]);
  }
  await sql.run(
    `INSERT OR IGNORE INTO copies SELECT ?, * FROM (${jsonRows("?", ["seq", "line"])})`,
    [importSeq, JSON.stringify(copies)],
  );
  if (withHistory.length > 0) await markChildren(sql, withHistory);
  return known.size - knownBefore;
}
