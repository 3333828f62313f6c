import { firstColumn, firstValue } from "../sql.js";
import { unsettle, unsettleImport } from "./settle.js";

const ROWS_AT_A_TIME = 5000;

const IN_PAGE = "(SELECT value FROM json_each($page))";

const HAND_ON = `
  UPDATE imported_rows SET (import_seq, line) = (
    SELECT import_seq, line FROM repeated_rows WHERE row_seq = seq ORDER BY import_seq, line)
  WHERE seq IN (SELECT row_seq FROM repeated_rows WHERE row_seq IN ${IN_PAGE})`;

const DROP_HEIRS = `
  DELETE FROM repeated_rows WHERE row_seq IN ${IN_PAGE}
  AND (import_seq, line) = (SELECT import_seq, line FROM imported_rows WHERE seq = row_seq)`;

const WITH_SEVERAL_VERSIONS = `child_id IN (
  SELECT child_id FROM imported_rows later
  WHERE import_seq IN (SELECT seq FROM imports) AND arrival IN ('same', 'change') AND EXISTS (
    SELECT 1 FROM imported_rows own WHERE own.child_id = later.child_id AND (own.import_seq = $import
      OR EXISTS (SELECT 1 FROM repeated_rows WHERE row_seq = own.seq AND import_seq = $import))))`;

const lacks = (column, id) => `NOT EXISTS (SELECT 1 FROM imported_rows WHERE ${column} = ${id})`;
const BROKEN_PAIRS = `pair_verdicts WHERE ${lacks("child_id", "child_a")} OR ${lacks("child_id", "child_b")}`;

/** Removes a file and the decisions on what only it brought. The caller then settles. */
export async function removeImport(sql, seq, checkpoint) {
  const file = { $import: seq };
  await unsettleImport(sql, seq);
  await unsettle(sql, WITH_SEVERAL_VERSIONS, file);
  const total = await firstValue(
    sql,
    "DELETE FROM imports WHERE seq = $import RETURNING row_count",
    file,
  );

  for (let done = 0; ; done += ROWS_AT_A_TIME) {
    const keys = await firstColumn(
      sql,
      `SELECT seq FROM imported_rows WHERE import_seq = $import LIMIT ${ROWS_AT_A_TIME}`,
      file,
    );
    if (keys.length === 0) break;
    await checkpoint(done, total);
    const page = { $page: JSON.stringify(keys) };
    await sql.run(HAND_ON, page);
    await sql.run(DROP_HEIRS, page);
    await sql.run(`DELETE FROM imported_rows WHERE seq IN ${IN_PAGE} AND +import_seq = $import`, {
      ...page,
      ...file,
    });
  }

  await unsettle(sql, `child_id IN (SELECT dropped_child FROM ${BROKEN_PAIRS})`);
  await sql.exec(`
    DELETE FROM ${BROKEN_PAIRS};
    DELETE FROM decisions WHERE iif(kind = 'household', ${lacks("household_id", "id")}, ${lacks("child_id", "id")})`);
}
