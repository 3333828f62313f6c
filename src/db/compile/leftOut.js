import { ROW_FIELDS } from "../rowSource.js";
import { firstValue, pageSql } from "../sql.js";
import { unsettle } from "./settle.js";

const LEFT_OUT = "kind <> 'gone_kept'";

const unsettleSubject = (sql, { kind, id }) =>
  unsettle(sql, `${kind === "household" ? "household_id" : "child_id"} = ?`, [id]);

/** `subject` is `{ kind: "child" | "household", id }`. */
export async function leaveOut(sql, subject) {
  await unsettleSubject(sql, subject);
  await sql.run("INSERT OR IGNORE INTO decisions VALUES (?, ?)", [subject.kind, subject.id]);
}

export async function takeBack(sql, subject) {
  await unsettleSubject(sql, subject);
  const change =
    subject.kind === "gone" ? "UPDATE decisions SET kind = 'gone_kept'" : "DELETE FROM decisions";
  await sql.run(`${change} WHERE kind = ? AND id = ?`, [subject.kind, subject.id]);
}

export const countLeftOut = (sql) =>
  firstValue(sql, `SELECT count(*) FROM decisions WHERE ${LEFT_OUT}`);

export const listLeftOut = (sql, page) =>
  sql.all(`
    SELECT kind, id, ${ROW_FIELDS} FROM decisions JOIN imported_rows ON seq = iif(kind = 'household',
      (SELECT seq FROM imported_rows WHERE household_id = id ORDER BY is_held DESC),
      (SELECT seq FROM imported_rows WHERE child_id = id AND is_held))
    WHERE ${LEFT_OUT} ORDER BY decisions.rowid DESC ${pageSql(page)}`);
