import { fieldsSql, insertRecord, updateRecord } from "../core/sql.js";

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
  const rows = await sql.all(`SELECT ${FIELDS} FROM children WHERE household_id = ? ORDER BY seq`, [
    householdId,
  ]);
  return rows.map((row) => ({
    ...row,
    isCwsn: asBoolean(row.isCwsn),
    hasCertificate: asBoolean(row.hasCertificate),
    receivingSupport: asBoolean(row.receivingSupport),
  }));
}

export const insertChild = (sql, child) => insertRecord(sql, "children", child);

export const updateChild = (sql, id, changes) => updateRecord(sql, "children", id, changes);

export const deleteChild = (sql, id) => sql.run("DELETE FROM children WHERE id = ?", [id]);

export const deleteChildren = (sql, householdId) =>
  sql.run("DELETE FROM children WHERE household_id = ?", [householdId]);
