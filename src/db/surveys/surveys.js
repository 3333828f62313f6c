import { IN_OPEN_SURVEY, SURVEY_BEFORE } from "../core/openSurvey.js";
import { fieldsSql, firstRow, firstValue, insertRecord, updateRecord } from "../core/sql.js";

const FIELDS = fieldsSql(["seq", "id", "name", "startedAt", "isOpen"]);

export const listSurveys = (sql) => sql.all(`SELECT ${FIELDS} FROM surveys ORDER BY seq`);

export const findOpenSurvey = (sql) => firstRow(sql, `SELECT ${FIELDS} FROM surveys WHERE is_open`);

export const openSurvey = (sql, seq) => sql.run("UPDATE surveys SET is_open = (seq = ?)", [seq]);

/** Runs `work` with another survey open. Inside a transaction, whose rollback covers a failure. */
export async function withinSurvey(sql, seq, work) {
  const open = await findOpenSurvey(sql);
  if (open.seq === (seq ?? open.seq)) return work();
  await openSurvey(sql, seq);
  const result = await work();
  await openSurvey(sql, open.seq);
  return result;
}

export const findSurveyBefore = (sql) =>
  firstRow(sql, `SELECT ${FIELDS} FROM surveys WHERE seq = ${SURVEY_BEFORE}`);

export const isLatestSurveyOpen = async (sql) =>
  Boolean(await firstValue(sql, "SELECT is_open FROM surveys ORDER BY seq DESC LIMIT 1"));

export const renameSurvey = (sql, id, name) => updateRecord(sql, "surveys", id, { name });

/** The year in which the open survey's first record was made, or null. */
export const firstYearOfSurvey = (sql) =>
  firstValue(
    sql,
    `SELECT substr(ifnull(
    (SELECT min(completed_at) FROM households WHERE ${IN_OPEN_SURVEY}),
    (SELECT min(imported_at) FROM imports WHERE ${IN_OPEN_SURVEY})), 1, 4)`,
  );

/** Opens a new survey. The merges of the one before hold for it too. */
export async function insertSurvey(sql, survey) {
  const { lastInsertRowId: seq } = await insertRecord(sql, "surveys", { ...survey, isOpen: false });
  await sql.run(
    `INSERT INTO decisions (survey, kind, subject, other, decided_at)
    SELECT ?, kind, subject, other, decided_at FROM decisions WHERE kind = 'merge' AND ${IN_OPEN_SURVEY} ORDER BY seq`,
    [seq],
  );
  await openSurvey(sql, seq);
}

export const isSurveyUnused = async (sql, $seq) =>
  !(await firstValue(
    sql,
    `SELECT EXISTS (SELECT 1 FROM households WHERE survey = $seq)
    OR EXISTS (SELECT 1 FROM imports WHERE survey = $seq AND refusal IS NULL)
    OR EXISTS (SELECT 1 FROM export_logs WHERE survey = $seq)`,
    { $seq },
  ));

/** For an unused survey. It opens the latest of the others. */
export async function deleteSurvey(sql, seq) {
  for (const table of ["to_confirm", "decisions", "imports", "places", "follow_ups"])
    await sql.run(`DELETE FROM ${table} WHERE survey = ?`, [seq]);
  await sql.run("DELETE FROM surveys WHERE seq = ?", [seq]);
  await openSurvey(sql, await firstValue(sql, "SELECT max(seq) FROM surveys"));
}
