import { fieldsSql, firstRow } from "../core/sql.js";

const FIELDS = fieldsSql(["seq", "id", "name", "startedAt", "isOpen"]);

export const listSurveys = (sql) => sql.all(`SELECT ${FIELDS} FROM surveys ORDER BY seq`);

export const findOpenSurvey = (sql) => firstRow(sql, `SELECT ${FIELDS} FROM surveys WHERE is_open`);

export const openSurvey = (sql, seq) => sql.run("UPDATE surveys SET is_open = (seq = ?)", [seq]);

/** Runs `work` with another survey open. Inside a transaction, whose rollback covers a failure. */
export async function withinSurvey(sql, seq, work) {
  const open = await findOpenSurvey(sql);
  if (open.seq === seq) return work();
  await openSurvey(sql, seq);
  const result = await work();
  await openSurvey(sql, open.seq);
  return result;
}
