import { AT } from "../../domain/columns.js";
import { firstKeyOf, importsOf, inHousehold, LINE } from "./places.js";

export const HOUSEHOLDS_AT_A_TIME = 2000;

const NEXT = `SELECT id FROM unsettled_households ORDER BY rowid LIMIT ${HOUSEHOLDS_AT_A_TIME}`;
const THEIR_ROWS = `CROSS JOIN imported_rows own ON ${inHousehold("id")}`;

const FIND_LATEST_VISITS = `
  DELETE FROM latest_visits WHERE id IN (${NEXT});
  INSERT INTO latest_visits SELECT id, min(surveyed_at), group_concat(DISTINCT ${importsOf("own")})
  FROM (SELECT id, max(unixepoch(surveyed_at)) AS time FROM (${NEXT}) ${THEIR_ROWS} GROUP BY id)
  ${THEIR_ROWS} WHERE unixepoch(surveyed_at) IS time GROUP BY id;
  INSERT OR IGNORE INTO unsettled_rows SELECT seq FROM (${NEXT}) ${THEIR_ROWS};
  DELETE FROM unsettled_households WHERE id IN (${NEXT})`;

export const hasLatestVisit = (id) => `${id} IN (SELECT id FROM latest_visits)`;

/** `select` gives the IDs of households whose rows or decisions have changed. */
export const unsettleHouseholds = (sql, select, params) =>
  sql.run(`INSERT OR IGNORE INTO unsettled_households ${select}`, params);

const REVISITED = `
  SELECT household_id FROM json_each($lines)
  LEFT JOIN repeated_rows again ON again.seq = ${firstKeyOf("$import")} + value
  CROSS JOIN imported_rows own ON own.seq = ifnull(row_seq, ${firstKeyOf("$import")} + value)
  WHERE ${hasLatestVisit("household_id")} OR surveyed_at <> (
    SELECT surveyed_at FROM imported_rows WHERE ${inHousehold("own.household_id")} ORDER BY seq)`;

/** Marks the households among these stored rows that have been surveyed at another time too. */
export function unsettleRevisited(sql, $import, rows) {
  const { HouseholdID, SurveyedAt } = AT;
  const firstLines = [];
  let above = [];
  rows.forEach((row) => {
    if (row[HouseholdID] !== above[HouseholdID] || row[SurveyedAt] !== above[SurveyedAt])
      firstLines.push(row[LINE]);
    above = row;
  });
  return unsettleHouseholds(sql, REVISITED, { $import, $lines: JSON.stringify(firstLines) });
}

/** Finds the latest visit to each of the next unsettled households, and marks their rows in turn. */
export const settleNextHouseholds = (sql) => sql.exec(FIND_LATEST_VISITS);
