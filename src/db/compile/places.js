import { resolvePlaces } from "../../domain/places.js";
import { IN_OPEN_SURVEY, OPEN_SURVEY } from "../core/openSurvey.js";
import { firstColumn, firstJson, jsonRows, updateRecords } from "../core/sql.js";

const NAMES = ["district", "block", "village"];

/** Maps each of `spellings`, the JSON of `[district, block, village]`, to its `seq`. New ones are stored. */
export async function storePlaces(sql, spellings) {
  const params = [`[${spellings}]`];
  await sql.run(
    `INSERT OR IGNORE INTO places (survey, ${NAMES}) SELECT ${OPEN_SURVEY}, * FROM (${jsonRows("?", NAMES)})`,
    params,
  );
  const seqs = await firstColumn(
    sql,
    `SELECT seq FROM (${jsonRows("?", NAMES)}) CROSS JOIN places USING (${NAMES}) WHERE ${IN_OPEN_SURVEY}`,
    params,
  );
  return new Map(spellings.map((spelling, at) => [spelling, seqs[at]]));
}

/** Each is `{ from, into }`, oldest first. */
export const listMerges = (sql) =>
  firstJson(
    sql,
    `SELECT json_group_array(json_object('from', json(subject), 'into', json(other)) ORDER BY seq)
    FROM decisions WHERE kind = 'merge' AND ${IN_OPEN_SURVEY}`,
  );

const IN_USE = `places JOIN place_tallies ON place = +seq WHERE ${IN_OPEN_SURVEY} AND n > 0`;

/** Works out again which block and village each spelling counts as. */
export async function refreshPlaces(sql) {
  const spellings = await sql.all(`SELECT seq, ${NAMES}, n AS rows FROM ${IN_USE}`);
  const places = resolvePlaces(spellings, await listMerges(sql));
  await updateRecords(
    sql,
    "places",
    places.map(({ district, block, village, ...keys }) => ({
      ...keys,
      shownDistrict: district,
      shownBlock: block,
      shownVillage: village,
    })),
  );
}

/** The villages in the files, as they count after merging. */
export const listReceivedVillages = (sql) =>
  sql.all(`
    SELECT shown_district AS district, shown_block AS block, shown_village AS village,
      block_key AS blockKey, sum(n) AS rows
    FROM ${IN_USE} GROUP BY block_key, village_key`);
