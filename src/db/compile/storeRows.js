import { AT, COLUMNS } from "../../formats/columns.js";
import { firstJson } from "./firstJson.js";
import { firstKeyOf, LINE } from "./places.js";
import { unsettleRows } from "./settle.js";
import { unsettleRevisited } from "./visits.js";

const CELLS = COLUMNS.map(({ column }) => column).join(", ");
const FIRST_KEY = firstKeyOf("$import");

// A repeat of an older version is stored as one more, which takes room but changes no result.
const VERSIONS_COMPARED = 8;

const KNOWN_PLACES = `
  SELECT json_group_array(key) FROM json_each(?)
  WHERE (SELECT 1 FROM imported_rows WHERE child_id = value)`;

/** The OFFSET keeps SQLite from working a column out again each time that it is named. */
const once = (select) => `(${select} LIMIT -1 OFFSET 0)`;

const ARRIVALS = once(`
  SELECT arrived, arrived ->> ${AT.ChildID} AS child, arrived ->> ${LINE} AS line
  FROM ${once("SELECT value AS arrived FROM json_each($rows)")}`);

const SAME_VERSION = `SELECT seq FROM (
  SELECT seq, json_array(${CELLS}, line) AS stored FROM imported_rows
  WHERE child_id = child ORDER BY seq DESC LIMIT ${VERSIONS_COMPARED}) WHERE stored = arrived`;

const INSERT_REPEATS = `
  INSERT INTO repeated_rows SELECT ${FIRST_KEY} + line, version
  FROM ${once(`SELECT line, (${SAME_VERSION}) AS version FROM ${ARRIVALS}`)} WHERE version IS NOT NULL`;

const INSERT_VERSIONS = `
  INSERT INTO imported_rows (seq, ${CELLS})
  SELECT ${FIRST_KEY} + (cells ->> '$[${LINE}]'), ${COLUMNS.map((_, at) => `cells ->> '$[${at}]'`).join(", ")}
  FROM ${once("SELECT jsonb(value) AS cells FROM json_each($rows)")}`;

const REPEATED_LINES = `
  SELECT json_group_array(seq - ${FIRST_KEY}) FROM repeated_rows WHERE seq >= ${FIRST_KEY} + $line`;

/** Notes those of `rows` that are already stored cell for cell, and gives their lines. */
async function insertRepeats(sql, $import, rows) {
  if (rows.length === 0) return new Set();
  const { changes } = await sql.run(INSERT_REPEATS, { $import, $rows: JSON.stringify(rows) });
  if (changes === 0) return new Set();
  return new Set(await firstJson(sql, REPEATED_LINES, { $import, $line: rows[0][LINE] }));
}

/** Stores a piece of the newest import, and marks what `settle` must judge. Most rows need nothing. */
export async function storeRows(sql, $import, rows) {
  const childIds = rows.map((row) => row[AT.ChildID]);
  const known = (await firstJson(sql, KNOWN_PLACES, [JSON.stringify(childIds)])).map(
    (at) => rows[at],
  );
  const repeated = await insertRepeats(sql, $import, known);
  const unrepeated = (some) =>
    repeated.size > 0 ? some.filter((row) => !repeated.has(row[LINE])) : some;

  if (repeated.size < rows.length)
    await sql.run(INSERT_VERSIONS, { $import, $rows: JSON.stringify(unrepeated(rows)) });
  await unsettleRevisited(sql, $import, rows);

  const hasChildTwice = new Set(childIds).size < rows.length;
  const lines = unrepeated(hasChildTwice ? rows : known).map((row) => row[LINE]);
  if (lines.length === 0) return;
  await unsettleRows(sql, `seq IN (SELECT ${FIRST_KEY} + value FROM json_each($lines))`, {
    $import,
    $lines: JSON.stringify(lines),
  });
}
