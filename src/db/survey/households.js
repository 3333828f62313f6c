import { fieldsSql, firstRow, firstValue, insertRecord, updateRecord } from "../core/sql.js";

const FIELDS = fieldsSql([
  "id",
  "districtCode",
  "districtName",
  "blockCode",
  "blockName",
  "village",
  "habitation",
  "householdNo",
  "headName",
  "religion",
  "religionOther",
  "community",
  "communityOther",
  "motherTongue",
  "motherTongueOther",
  "memberCount",
  "visitOutcome",
  "visitNote",
  "state",
  "createdAt",
  "updatedAt",
  "completedAt",
  "surveyorId",
  "deviceTag",
]);

// "Last saved" is a count and not a time, so that it holds when the phone's clock is changed.
const nextSaveOrder = (sql) =>
  firstValue(sql, "SELECT ifnull(max(save_order), 0) + 1 FROM households");

export const findHousehold = (sql, id) =>
  firstRow(sql, `SELECT ${FIELDS} FROM households WHERE id = ?`, [id]);

export const insertHousehold = async (sql, household) =>
  insertRecord(sql, "households", { ...household, saveOrder: await nextSaveOrder(sql) });

export const updateHousehold = async (sql, id, changes) =>
  updateRecord(sql, "households", id, { ...changes, saveOrder: await nextSaveOrder(sql) });

export const deleteHousehold = (sql, id) => sql.run("DELETE FROM households WHERE id = ?", [id]);

/** Another household of the same block with this number. NOCASE alone knows only A to Z. */
export const findNumberHolder = (sql, { id, districtCode, blockCode }, number) =>
  firstRow(
    sql,
    `SELECT ${FIELDS} FROM households
    WHERE district_code = ? AND block_code = ? AND household_no COLLATE NOCASE IN (?, ?, ?) AND id <> ?`,
    [districtCode, blockCode, number, number.toLowerCase(), number.toUpperCase(), id],
  );

export const firstFreeNumber = (sql, { districtCode, blockCode }, numbers) =>
  firstValue(
    sql,
    `SELECT value FROM json_each(?) WHERE NOT EXISTS (
      SELECT 1 FROM households
      WHERE district_code = ? AND block_code = ? AND household_no = value COLLATE NOCASE) LIMIT 1`,
    [JSON.stringify(numbers), districtCode, blockCode],
  );
