import { COLUMNS } from "../../domain/columns.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { DETAIL_FIELDS, ROW_FIELDS } from "../core/rowFields.js";
import { listed } from "../core/sql.js";

// Subqueries and not joins, so that a query pays only for those that it names.
const ofPlace = (column) => `(SELECT ${column} FROM places WHERE places.seq = place)`;
const DETAILS =
  "(SELECT cells FROM extras WHERE kind = 'details' AND id = child_id AND extras.survey = versions.survey AND NOT is_outdated)";

const cellSql = ({ column }) =>
  ["district", "block", "village"].includes(column)
    ? `${ofPlace(`shown_${column}`)} AS ${column}`
    : column;

export const versionRowsWhere = (condition) => `
  SELECT seq AS row_key, seq AS entry_order, 1 AS n, survey, state, is_counted, ${COLUMNS.map(cellSql)},
    ${ofPlace("block_key")} AS block_key, ${ofPlace("village_key")} AS village_key,
    name_key, door_key, school_key, surveyor_key,
    ${DETAILS} ->> 1 AS mother_name, ${DETAILS} ->> 2 AS father_name,
    ${DETAILS} ->> 3 AS school_type, ${DETAILS} ->> 4 AS member_count
  FROM versions WHERE ${condition}`;

/** The version that stands for each child, counted or not. */
export const CURRENT_ROWS = versionRowsWhere(`state IS NOT NULL AND ${IN_OPEN_SURVEY}`);

// A tally's columns have no type, and its key is searched only for a number that has none either.
const BLOCKS = `
  SELECT DISTINCT +survey AS survey, district, block, block_key, shown_district, shown_block
  FROM places JOIN place_tallies ON place = +seq WHERE ${IN_OPEN_SURVEY} AND n > 0`;

// Left to itself, SQLite would go through every counted row to find one child. With likely(), it
// would read every survey's whole rows to find one village.
const rowsIn = (survey) =>
  versionRowsWhere(`likelihood(is_counted = 1, 0.5) AND likelihood(survey = ${survey}, 0.5)`);

/** The officer's row source. Its tallies also carry the block, the gender and the community. */
export const COMPILED_ROWS = {
  role: "officer",
  rowsIn,
  rows: rowsIn(OPEN_SURVEY),
  tallies: `
    SELECT block_key, shown_district AS district, shown_block AS block, status, cwsn, age, reason, gender, community, n
    FROM (${BLOCKS}) CROSS JOIN version_tallies USING (survey, district, block) WHERE is_counted = 1 AND n > 0`,
};

/** The current row of each of these children, by ChildID. */
export async function findCurrent(sql, childIds) {
  const rows = await sql.all(
    `SELECT state, ${ROW_FIELDS}, ${DETAIL_FIELDS} FROM (${CURRENT_ROWS}) WHERE child_id IN ${listed("?")}`,
    [JSON.stringify(childIds)],
  );
  return new Map(rows.map((row) => [row.ChildID, row]));
}
