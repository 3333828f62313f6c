import { foldSql } from "../core/sql.js";
import { COMPILED_ROWS } from "./compiledRows.js";

const GROUPINGS = {
  surveyor: { name: "surveyor_name", within: "device_tag", shownWithin: "device_tag" },
  village: { name: "village", within: "block_key", shownWithin: "block" },
};

/** Who or where has reported. `within` is a surveyor's device tag, or a village's block. */
export function listReporters(sql, by) {
  const { name, within, shownWithin } = GROUPINGS[by];
  return sql.all(`
    SELECT min(${name}) AS name, ${within} AS within, ${shownWithin} AS shownWithin,
      count(DISTINCT household_id) AS households, count(*) AS children,
      max(substr(surveyed_at, 1, 10)) AS lastSurveyedOn
    FROM (${COMPILED_ROWS.rows}) GROUP BY ${foldSql(name)}, ${within}`);
}
