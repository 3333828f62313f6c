import { AT, COLUMNS } from "../../domain/columns.js";
import { firstJson } from "../core/sql.js";
import { firstKeyOf, LINE } from "./places.js";
import { unsettleRows } from "./settle.js";
import { unsettleRevisited } from "./visits.js";

const CELLS = COLUMNS.map(({ column }) => column).join(", ");
const FIRST_KEY = firstKeyOf("$import");

// A repeat of an older version is stored as one more, which takes room but changes no result.
const VERSIONS_COMPARED = 8;

/** The OFFSET keeps SQLite from working a column out again each time that it is named. */
const once = (select) => `(${select} LIMIT -1 OFFSET 0)`;

const ARRIVED = once("SELECT value AS arrived FROM json_each($rows)");
const cellAt = (at) => `json_extract(arrived, '$[${at}]')`;

const ARRIVALS = once(
  `SELECT arrived, ${cellAt(AT.ChildID)} AS child, ${cellAt(LINE)} AS line FROM ${ARRIVED}`,
);

const SAME_VERSION = `SELECT seq FROM (
  SELECT seq, json_array(${CELLS}, line) AS stored FROM imported_rows
  WHERE child_id = child ORDER BY seq DESC LIMIT ${VERSIONS_COMPARED}) WHERE stored = arrived`;

const INSERT_REPEATS = `
  INSERT INTO repeated_rows SELECT ${FIRST_KEY} + line, version
  FROM ${once(`SELECT line, (${SAME_VERSION}) AS version FROM ${ARRIVALS}`)} WHERE version IS NOT NULL`;

// OR FAIL spares a journal for the statement: the whole file is rolled back anyway.
const INSERT_VERSIONS = `
  INSERT OR FAIL INTO imported_rows (seq, ${CELLS})
  SELECT ${FIRST_KEY} + ${cellAt(LINE)}, ${COLUMNS.map((_, at) => cellAt(at)).join(", ")}
  FROM ${once("SELECT jsonb(value) AS arrived FROM json_each($rows)")}`;

const INSERT_NEW_CHILDREN = `${INSERT_VERSIONS}
  WHERE NOT EXISTS (SELECT 1 FROM imported_rows WHERE child_id = ${cellAt(AT.ChildID)})`;

const STORED_LINES = `
  SELECT json_group_array(seq - ${FIRST_KEY})
  FROM (SELECT seq FROM imported_rows UNION ALL SELECT seq FROM repeated_rows)
  WHERE seq >= ${FIRST_KEY} + $line`;

const pieceOf = (rows) => ({ rows, json: JSON.stringify(rows) });

/** Runs an `insert` that takes only some rows of a piece, and gives the rest. */
async function insertSome(sql, insert, $import, piece) {
  const { rows, json } = piece;
  if (rows.length === 0) return piece;
  const { changes } = await sql.run(insert, { $import, $rows: json });
  if (changes === 0) return piece;
  if (changes === rows.length) return pieceOf([]);
  const stored = new Set(await firstJson(sql, STORED_LINES, { $import, $line: rows[0][LINE] }));
  return pieceOf(rows.filter((row) => !stored.has(row[LINE])));
}

/** Stores a piece of the newest import, and marks what `settle` must judge. Most rows need nothing. */
export async function storeRows(sql, $import, rows) {
  const known = await insertSome(sql, INSERT_NEW_CHILDREN, $import, pieceOf(rows));
  const differing = await insertSome(sql, INSERT_REPEATS, $import, known);
  if (differing.rows.length > 0) await sql.run(INSERT_VERSIONS, { $import, $rows: differing.json });
  await unsettleRevisited(sql, $import, rows);

  const hasChildTwice = new Set(rows.map((row) => row[AT.ChildID])).size < rows.length;
  const lines = (hasChildTwice ? rows : differing.rows).map((row) => row[LINE]);
  if (lines.length === 0) return;
  await unsettleRows(sql, `seq IN (SELECT ${FIRST_KEY} + value FROM json_each($lines))`, {
    $import,
    $lines: JSON.stringify(lines),
  });
}
