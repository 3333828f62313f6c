import { firstValue, pageSql } from "../core/sql.js";
import { ROW_FIELDS } from "../output/rowSource.js";
import { inHousehold } from "./places.js";
import { unsettleRows } from "./settle.js";
import { unsettleHouseholds } from "./visits.js";

// A decision on a child who had gone rests while the child is back.
const LEFT_OUT = `decisions WHERE kind IN ('child', 'household')
  OR kind = 'gone' AND EXISTS (SELECT 1 FROM imported_rows WHERE child_id = id AND is_gone)`;

const unsettleSubject = (sql, { kind, id }) =>
  kind === "household"
    ? unsettleHouseholds(sql, `SELECT $id FROM imported_rows WHERE ${inHousehold("$id")}`, {
        $id: id,
      })
    : unsettleRows(sql, "child_id = ?", [id]);

/** `subject` is `{ kind: "child" | "household", id }`. One that no file holds is ignored. */
export async function leaveOut(sql, subject) {
  const { changes } = await unsettleSubject(sql, subject);
  if (changes > 0)
    await sql.run("INSERT OR IGNORE INTO decisions (kind, id) VALUES (?, ?)", [
      subject.kind,
      subject.id,
    ]);
}

export async function takeBack(sql, subject) {
  await unsettleSubject(sql, subject);
  const change =
    subject.kind === "gone" ? "UPDATE decisions SET kind = 'gone_kept'" : "DELETE FROM decisions";
  await sql.run(`${change} WHERE kind = ? AND id = ?`, [subject.kind, subject.id]);
}

export const countLeftOut = (sql) => firstValue(sql, `SELECT count(*) FROM ${LEFT_OUT}`);

export const listLeftOut = (sql, page) =>
  sql.all(`
    SELECT kind, id, ${ROW_FIELDS}
    FROM (SELECT rowid AS place, kind, id FROM ${LEFT_OUT} ORDER BY rowid DESC ${pageSql(page)})
    CROSS JOIN imported_rows ON seq = iif(kind = 'household',
      (SELECT seq FROM imported_rows WHERE ${inHousehold("id")} ORDER BY is_held DESC, seq),
      (SELECT seq FROM imported_rows WHERE child_id = id AND is_held))
    ORDER BY place DESC`);
