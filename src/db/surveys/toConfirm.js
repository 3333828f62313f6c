import { doorKeyOf, numberKeyOf, numberSearchedFor } from "../../domain/householdNumbers.js";
import { foldName } from "../../domain/names.js";
import { cleanText } from "../../utils/text.js";
import { IN_OPEN_SURVEY, insertInSurvey, updateInSurvey } from "../core/openSurvey.js";
import { allOf, firstColumn, firstRow, firstValue, holdsWords, pageSql } from "../core/sql.js";

const ITS_HOUSEHOLD =
  "SELECT 1 FROM households h WHERE h.id = to_confirm.id AND h.survey = to_confirm.survey";

export const NOT_YET_VISITED = `to_confirm WHERE ${IN_OPEN_SURVEY} AND NOT has_moved_away AND NOT EXISTS (${ITS_HOUSEHOLD})`;

// A visit that was begun stays on the list until its household is done with.
const WAITING = `NOT has_moved_away AND NOT EXISTS (${ITS_HOUSEHOLD} AND (state <> 'draft' OR visit_outcome = 'no_children'))`;

const HOUSE_ORDER = "village_key, door_key, id";

export const insertToConfirm = (sql, record) =>
  insertInSurvey(sql, "to_confirm", {
    id: record.id,
    districtCode: record.districtCode,
    blockCode: record.blockCode,
    villageKey: foldName(record.village),
    doorKey: doorKeyOf(record.habitation, record.householdNo),
    numberKey: numberKeyOf(record.householdNo),
    headKey: foldName(record.headName),
    record: JSON.stringify(record),
  });

export async function findToConfirm(sql, id) {
  const row = await firstRow(
    sql,
    `SELECT record, has_moved_away AS moved FROM to_confirm WHERE id = ? AND ${IN_OPEN_SURVEY}`,
    [id],
  );
  return row && { ...JSON.parse(row.record), hasMovedAway: Boolean(row.moved) };
}

export const countToConfirm = (sql) =>
  firstRow(
    sql,
    `SELECT count(*) FILTER (WHERE ${WAITING}) AS waiting, count(*) FILTER (WHERE has_moved_away) AS movedAway FROM to_confirm WHERE ${IN_OPEN_SURVEY}`,
  );

export async function listToConfirm(sql, page, { hasMovedAway, search = "" }) {
  const [holdsName, words] = holdsWords("head_key", search);
  const { where, params } = allOf([
    [IN_OPEN_SURVEY],
    [hasMovedAway ? "has_moved_away" : WAITING],
    cleanText(search) && [
      `${holdsName} OR number_key = $number`,
      { ...words, $number: numberSearchedFor(search) },
    ],
  ]);
  const records = await firstColumn(
    sql,
    `SELECT record FROM to_confirm WHERE ${where} ORDER BY ${HOUSE_ORDER} ${pageSql(page)}`,
    params,
  );
  return records.map((record) => JSON.parse(record));
}

/** The ID of the next door that is waiting, going round to the first. Null if there is none. */
export const nextToConfirm = (sql, $id) =>
  firstValue(
    sql,
    `SELECT id FROM to_confirm WHERE ${IN_OPEN_SURVEY} AND ${WAITING} AND id <> $id
    ORDER BY (${HOUSE_ORDER}) < (SELECT ${HOUSE_ORDER} FROM to_confirm WHERE id = $id AND ${IN_OPEN_SURVEY}), ${HOUSE_ORDER} LIMIT 1`,
    { $id },
  );

export const setMovedAway = (sql, id, hasMovedAway) =>
  updateInSurvey(sql, "to_confirm", id, { hasMovedAway });
