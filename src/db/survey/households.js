import { inSameBlock } from "../../domain/areas.js";
import { doorKeyOf, numberKeyOf, numberOrderOf } from "../../domain/householdNumbers.js";
import { foldName } from "../../domain/names.js";
import { IN_OPEN_SURVEY, insertInSurvey, updateInSurvey } from "../core/openSurvey.js";
import { fieldsSql, firstRow, firstValue, forEachPage, updateRecords } from "../core/sql.js";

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
  firstValue(sql, `SELECT ifnull(max(save_order), 0) + 1 FROM households WHERE ${IN_OPEN_SURVEY}`);

const keysOf = ({ village, habitation, householdNo, headName }) => ({
  villageKey: foldName(village),
  headKey: foldName(headName),
  numberKey: numberKeyOf(householdNo),
  numberOrder: numberOrderOf(householdNo),
  doorKey: doorKeyOf(habitation, householdNo),
});

export const refreshHouseholdKeys = (sql) =>
  forEachPage(sql, `SELECT seq, ${FIELDS} FROM households`, (page) =>
    updateRecords(
      sql,
      "households",
      page.map((household) => ({ seq: household.seq, ...keysOf(household) })),
    ),
  );

export const findHousehold = (sql, id) =>
  firstRow(sql, `SELECT ${FIELDS} FROM households WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

export async function insertHousehold(sql, household) {
  const saveOrder = household.saveOrder ?? (await nextSaveOrder(sql));
  await insertInSurvey(sql, "households", {
    ...household,
    ...keysOf(household),
    saveOrder,
    numberedInSave: saveOrder,
  });
}

export async function updateHousehold(sql, id, changes) {
  const before = await findHousehold(sql, id);
  const after = { ...before, ...changes };
  const saveOrder = await nextSaveOrder(sql);
  const keepsNumber =
    inSameBlock(before, after) &&
    numberKeyOf(before.householdNo) === numberKeyOf(after.householdNo);
  await updateInSurvey(sql, "households", id, {
    ...changes,
    ...keysOf(after),
    saveOrder,
    ...(!keepsNumber && { numberedInSave: saveOrder }),
  });
}

export const deleteHousehold = (sql, id) =>
  sql.run(`DELETE FROM households WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

const numbered = (key) =>
  `households WHERE number_key = ${key} AND ${IN_OPEN_SURVEY} AND district_code = ? AND block_code = ?`;

/** The household of that block which had this number first, unless it is the one with this `id`. */
export async function findNumberOwner(sql, { id, districtCode, blockCode }, number) {
  const owner = await firstRow(
    sql,
    `SELECT ${FIELDS} FROM ${numbered("?")} ORDER BY state = 'draft', numbered_in_save LIMIT 1`,
    [numberKeyOf(number), districtCode, blockCode],
  );
  return owner?.id === id ? null : owner;
}

export async function firstFreeNumber(sql, { districtCode, blockCode }, numbers) {
  const at = await firstValue(
    sql,
    `SELECT key FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM ${numbered("value")}) LIMIT 1`,
    [JSON.stringify(numbers.map(numberKeyOf)), districtCode, blockCode],
  );
  return numbers[at] ?? null;
}
