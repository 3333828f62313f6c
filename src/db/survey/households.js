import { inSameBlock } from "../../domain/areas.js";
import { doorKeyOf, numberKeyOf, numberOrderOf } from "../../domain/householdNumbers.js";
import { foldName } from "../../domain/names.js";
import { IN_OPEN_SURVEY, insertInSurvey, updateInSurvey } from "../core/openSurvey.js";
import {
  fieldsSql,
  firstJson,
  firstRow,
  firstValue,
  forEachPage,
  updateRecords,
} from "../core/sql.js";
import { NOT_YET_VISITED } from "../surveys/toConfirm.js";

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
  "unsentSince",
  "surveyorId",
  "deviceTag",
]);

// "Last saved" is a count and not a time, so that it holds when the phone's clock is changed.
const nextSaveOrder = (sql) =>
  firstValue(sql, `SELECT ifnull(max(save_order), 0) + 1 FROM households WHERE ${IN_OPEN_SURVEY}`);

const householdKeys = ({ village, habitation, householdNo, headName }) => ({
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
      page.map((household) => ({ seq: household.seq, ...householdKeys(household) })),
    ),
  );

export const findHousehold = (sql, id) =>
  firstRow(sql, `SELECT ${FIELDS} FROM households WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

export async function insertHousehold(sql, household) {
  const saveOrder = household.saveOrder ?? (await nextSaveOrder(sql));
  await insertInSurvey(sql, "households", {
    ...household,
    ...householdKeys(household),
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
    ...householdKeys(after),
    saveOrder,
    ...(!keepsNumber && { numberedInSave: saveOrder }),
  });
}

export const deleteHousehold = (sql, id) =>
  sql.run(`DELETE FROM households WHERE id = ? AND ${IN_OPEN_SURVEY}`, [id]);

const hasNumber = (key) =>
  `number_key = ${key} AND ${IN_OPEN_SURVEY} AND district_code = $district AND block_code = $block`;

/**
 * The household of that block which had this number first, unless it is the one with this `id`. A
 * household that is still to confirm keeps its number.
 */
export async function findNumberOwner(sql, { id, districtCode, blockCode }, number) {
  const params = { $number: numberKeyOf(number), $district: districtCode, $block: blockCode };
  const owner = await firstRow(
    sql,
    `SELECT ${FIELDS} FROM households WHERE ${hasNumber("$number")} ORDER BY state = 'draft', numbered_in_save LIMIT 1`,
    params,
  );
  if (owner && (owner.id !== id || owner.state !== "draft")) return owner.id === id ? null : owner;
  const awaited = await firstJson(
    sql,
    `SELECT record FROM ${NOT_YET_VISITED} AND ${hasNumber("$number")}`,
    params,
  );
  return awaited && awaited.id !== id ? { ...awaited, isToConfirm: true } : null;
}

export async function firstFreeNumber(sql, { districtCode, blockCode }, numbers) {
  const at = await firstValue(
    sql,
    `SELECT key FROM json_each($keys) WHERE NOT EXISTS (SELECT 1 FROM households WHERE ${hasNumber("value")})
      AND NOT EXISTS (SELECT 1 FROM ${NOT_YET_VISITED} AND ${hasNumber("value")}) LIMIT 1`,
    { $keys: JSON.stringify(numbers.map(numberKeyOf)), $district: districtCode, $block: blockCode },
  );
  return numbers[at] ?? null;
}

/** The number of the household last saved in that village, of those that have one. */
export const lastNumberIn = (sql, village) =>
  firstValue(
    sql,
    `SELECT household_no FROM households WHERE village_key = ? AND ${IN_OPEN_SURVEY} AND household_no <> '' ORDER BY save_order DESC LIMIT 1`,
    [foldName(village)],
  );

export const findLastSaved = (sql) =>
  firstRow(
    sql,
    `SELECT ${FIELDS} FROM households WHERE ${IN_OPEN_SURVEY} ORDER BY save_order DESC LIMIT 1`,
  );

export const forEachHouseholdPage = (sql, onPage) =>
  forEachPage(sql, `SELECT seq, ${FIELDS} FROM households WHERE +${IN_OPEN_SURVEY}`, onPage);
