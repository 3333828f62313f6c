import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { listed } from "../core/sql.js";
import { mergeEntries, ofRole, SAYS_TAKEN_BACK } from "../followUps/entries.js";

const RECEIVED = `kind = 'followUps' AND ${IN_OPEN_SURVEY}`;

// An entry that any file has taken back stays so.
const ENTRIES = `
  SELECT cells, EXISTS (SELECT 1 FROM extras WHERE ${RECEIVED} AND id = own.id AND ${SAYS_TAKEN_BACK}) AS is_taken_back
  FROM extras own WHERE ${RECEIVED} AND NOT is_outdated`;

export const addReceivedEntries = (sql, files) =>
  mergeEntries(
    sql,
    "officer",
    `${ENTRIES} AND id IN (
      SELECT id FROM extra_copies CROSS JOIN extras ON seq = extra_seq
      WHERE import_seq IN ${listed("?")} AND extra_copies.kind = 'followUps')`,
    [JSON.stringify(files)],
  );

/** After an undo: takes out the entries, and the takings back, that only that file brought. */
export async function rebuildReceivedEntries(sql) {
  await sql.exec(`
    DELETE FROM follow_ups WHERE ${ofRole("officer")} AND NOT is_own
      AND NOT EXISTS (SELECT 1 FROM extras WHERE ${RECEIVED} AND id = follow_ups.id)`);
  await mergeEntries(sql, "officer", ENTRIES);
}

/** The entries of a record that was dropped as a duplicate go with the child who is counted. */
export const moveEntriesToKept = (sql) =>
  sql.exec(`
    UPDATE follow_ups SET counted_id = child_id WHERE counted_id <> child_id AND ${IN_OPEN_SURVEY};
    UPDATE follow_ups SET counted_id = (SELECT kept_id FROM dropped_duplicates WHERE child_id = counted_id AND ${IN_OPEN_SURVEY})
    WHERE counted_id IN (SELECT child_id FROM dropped_duplicates WHERE ${IN_OPEN_SURVEY}) AND ${ofRole("officer")}`);
