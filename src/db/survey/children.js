import { foldName } from "../../domain/names.js";
import { IN_OPEN_SURVEY, insertInSurvey, updateInSurvey } from "../core/openSurvey.js";
import { fieldsSql, firstValue, forEachPage, listed, updateRecords } from "../core/sql.js";

const FIELDS = fieldsSql([
  "id",
  "householdId",
  "name",
  "gender",
  "dob",
  "ageYears",
  "motherName",
  "fatherName",
  "educationStatus",
  "schoolName",
  "schoolType",
  "currentClass",
  "lastClass",
  "leftYear",
  "reason",
  "isCwsn",
  "disabilityType",
  "hasCertificate",
  "receivingSupport",
  "createdAt",
  "updatedAt",
]);

const asBoolean = (stored) => (stored === null ? null : Boolean(stored));

export async function listChildren(sql, householdId) {
  const rows = await sql.all(
    `SELECT ${FIELDS} FROM children WHERE household_id = ? AND ${IN_OPEN_SURVEY} ORDER BY +seq`,
    [householdId],
  );
  return rows.map((row) => ({
    ...row,
    isCwsn: asBoolean(row.isCwsn),
    hasCertificate: asBoolean(row.hasCertificate),
    receivingSupport: asBoolean(row.receivingSupport),
  }));
}

const keysOf = ({ name, schoolName }) => ({
  nameKey: foldName(name),
  schoolKey: foldName(schoolName ?? ""),
});

export const refreshChildKeys = (sql) =>
  forEachPage(sql, "SELECT seq, name, school_name AS schoolName FROM children", (page) =>
    updateRecords(
      sql,
      "children",
      page.map((child) => ({ seq: child.seq, ...keysOf(child) })),
    ),
  );

export const insertChild = (sql, child) =>
  insertInSurvey(sql, "children", { ...child, ...keysOf(child) });

export const updateChild = (sql, id, answers) =>
  updateInSurvey(sql, "children", id, { ...answers, ...keysOf(answers) });

export const deleteChild = (sql, id) =>
  sql.run(`DELETE FROM children WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

export const deleteChildren = (sql, householdId) =>
  sql.run(`DELETE FROM children WHERE household_id = ? AND ${IN_OPEN_SURVEY}`, [householdId]);

export const hasAnyChild = (sql, ids) =>
  firstValue(sql, `SELECT 1 FROM children WHERE id IN ${listed("?")} AND ${IN_OPEN_SURVEY}`, [
    JSON.stringify(ids),
  ]);
