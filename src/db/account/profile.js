import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import {
  fieldsSql,
  firstJson,
  firstRow,
  firstValue,
  insertRecord,
  updateRecord,
} from "../core/sql.js";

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
  "lastBackupWay",
  "earlierTags",
  "nameInPlan",
]);

export const findProfile = (sql) => firstRow(sql, `SELECT ${FIELDS} FROM profile`);

export const insertProfile = (sql, profile) => insertRecord(sql, "profile", profile);

export async function updateProfile(sql, changes) {
  const profile = await findProfile(sql);
  await updateRecord(sql, "profile", profile.id, changes);
  return { ...profile, ...changes };
}

export const findRecoveryKey = (sql) => firstValue(sql, "SELECT recovery_key FROM profile");

export const findPinCopy = (sql) => firstValue(sql, "SELECT pin_copy FROM profile");

/** The districts and blocks that the user has typed, as the bundled list has its own. */
export const listTypedAreas = (sql) => firstJson(sql, "SELECT typed_areas FROM profile");

const WORK_TIMES = `
  SELECT (SELECT created_at FROM households ORDER BY seq LIMIT 1) AS time
  UNION ALL SELECT (SELECT updated_at FROM households WHERE ${IN_OPEN_SURVEY} ORDER BY save_order DESC LIMIT 1)
  UNION ALL SELECT (SELECT imported_at FROM imports ORDER BY seq LIMIT 1)
  UNION ALL SELECT (SELECT imported_at FROM imports ORDER BY seq DESC LIMIT 1)
  UNION ALL SELECT (SELECT decided_at FROM decisions ORDER BY seq DESC LIMIT 1)
  UNION ALL SELECT (SELECT recorded_at FROM follow_ups WHERE is_own ORDER BY seq DESC LIMIT 1)`;

/** When the `first` and the `latest` work on this phone were done. Both are null before any. */
export const findWorkTimes = (sql) =>
  firstRow(sql, `SELECT min(time) AS first, max(time) AS latest FROM (${WORK_TIMES})`);

/** Keeps an area's typed district and block for the pickers. */
export async function keepTypedAreas(sql, { districtCode, districtName, blockCode, blockName }) {
  const known = await listTypedAreas(sql);
  const added = [
    { code: districtCode, name: districtName, districtCode: null },
    { code: blockCode, name: blockName, districtCode },
  ].filter(({ code }) => code?.startsWith("T-") && !known.some((place) => place.code === code));
  if (added.length > 0)
    await updateProfile(sql, { typedAreas: JSON.stringify([...added, ...known]) });
}

/** An officer's area may be a whole district, with no block. */
export async function setActiveArea(sql, area) {
  const { districtCode, districtName, blockCode = null, blockName = null } = area;
  await keepTypedAreas(sql, area);
  return updateProfile(sql, {
    activeDistrictCode: districtCode,
    activeDistrictName: districtName,
    activeBlockCode: blockCode,
    activeBlockName: blockName,
  });
}
