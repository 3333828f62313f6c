import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";

// A half-typed child, or a half-typed change to a saved one, under that child's id.

export async function listUnfinished(sql, householdId) {
  const rows = await sql.all(
    `SELECT id, typed FROM unfinished_children WHERE household_id = ? AND ${IN_OPEN_SURVEY} ORDER BY seq`,
    [householdId],
  );
  return rows.map(({ id, typed }) => ({ id, typed: JSON.parse(typed) }));
}

export const putUnfinished = (sql, householdId, id, typed) =>
  sql.run(
    `INSERT OR REPLACE INTO unfinished_children (survey, id, household_id, typed) VALUES (${OPEN_SURVEY}, ?, ?, ?)`,
    [id, householdId, JSON.stringify(typed)],
  );

export const deleteUnfinished = (sql, id) =>
  sql.run(`DELETE FROM unfinished_children WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

export const deleteAllUnfinished = (sql, householdId) =>
  sql.run(`DELETE FROM unfinished_children WHERE household_id = ? AND ${IN_OPEN_SURVEY}`, [
    householdId,
  ]);
