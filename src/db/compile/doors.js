import { latestWorkbooks } from "../../domain/compile/files.js";
import { placeMerger } from "../../domain/places.js";
import { SHEETS } from "../../domain/sheets.js";
import { listed } from "../core/sql.js";
import { listMerges } from "./places.js";

const COLUMN_NAMES = SHEETS.doors.columns.map(({ column }) => column);

/**
 * The houses without a counted child, as each sender's latest workbook lists them, in the columns
 * of the Doors sheet.
 */
export async function listReceivedDoors(sql, { files }) {
  const placed = placeMerger(await listMerges(sql));
  const doors = await sql.all(
    `SELECT ${COLUMN_NAMES.map((column, at) => `cells ->> ${at} AS ${column}`)} FROM extras
    WHERE seq IN (SELECT extra_seq FROM extra_copies WHERE import_seq IN ${listed("?")} AND kind = 'doors')
      AND NOT is_outdated
      AND NOT EXISTS (SELECT 1 FROM versions WHERE household_id = id AND survey = extras.survey AND is_counted)`,
    [JSON.stringify(latestWorkbooks(files).map(({ seq }) => seq))],
  );
  return doors.map((door) => ({ ...door, ...placed(door) }));
}
