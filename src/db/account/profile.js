import { fieldsSql, firstRow, firstValue, insertRecord, updateRecord } from "../core/sql.js";

const FIELDS = fieldsSql([
  "id",
  "name",
  "designation",
  "role",
  "deviceTag",
  "activeDistrictCode",
  "activeDistrictName",
  "activeBlockCode",
  "activeBlockName",
  "lastBackupAt",
]);

export const findProfile = (sql) => firstRow(sql, `SELECT ${FIELDS} FROM profile`);

export const insertProfile = (sql, profile) => insertRecord(sql, "profile", profile);

export async function updateProfile(sql, changes) {
  const profile = await findProfile(sql);
  await updateRecord(sql, "profile", profile.id, changes);
  return { ...profile, ...changes };
}

export const findRecoveryKey = (sql) => firstValue(sql, "SELECT recovery_key FROM profile");
