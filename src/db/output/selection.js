import { sumBy } from "../../utils/sum.js";
import { COMPILED_ROWS } from "../compile/compiledRows.js";
import { allOf, firstRow, firstValue, literal } from "../core/sql.js";
import { TOTALS } from "./rowSource.js";

// A selection is `{ source, where, params }`: some of a row source's children.

const FILE_ORDER = "entry_order, row_key";

/**
 * All that an officer counts, or one block of it. Whole blocks are ready counted in the tallies, and
 * their file order is that of their keys.
 */
export const blockSelection = (blockKey = null) => ({
  source: COMPILED_ROWS,
  isWholeBlocks: true,
  ...allOf([blockKey && ["block_key = $block", { $block: blockKey }]]),
});

export const selectedSql = ({ source, where }) => `(${source.rows}) child WHERE (${where})`;

/**
 * The selected rows' `keys` in order, with their counts and any other `aggregates`, which may name
 * added `fields`. All in one pass, since each pass decrypts the table again.
 */
export async function scanSelection(
  sql,
  { order = FILE_ORDER, ...selection },
  { fields = [], aggregates = [] } = {},
) {
  const figures = [
    "count(*) AS childCount",
    "count(DISTINCT household_id) AS householdCount",
    ...aggregates,
  ];
  const scan = await firstRow(
    sql,
    `SELECT json_group_array(row_key ORDER BY ${order}) AS keys, ${figures.join(", ")}
    FROM (SELECT ${["*", ...fields].join(", ")} FROM ${selectedSql(selection)})`,
    selection.params,
  );
  return { ...scan, keys: JSON.parse(scan.keys) };
}

async function scannedCursor(sql, selection) {
  const { keys, childCount, householdCount } = await scanSelection(sql, selection);
  return {
    childCount,
    nextKeys: async (limit) => keys.splice(0, limit),
    householdCount: () => householdCount,
  };
}

/** Needs no pass beforehand, so a district's rows are decrypted once and progress starts at once. */
async function talliedCursor(sql, selection) {
  const blocks = await totalsByBlock(sql, selection);
  const households = new Set();
  let lastKey = 0;
  return {
    childCount: sumBy(blocks, ({ children }) => children),
    async nextKeys(limit) {
      const page = await firstRow(
        sql,
        `SELECT json_group_array(row_key) AS keys, json_group_array(household_id) AS households FROM (
          SELECT row_key, household_id FROM ${selectedSql(selection)} AND row_key > $lastKey
          ORDER BY row_key LIMIT ${literal(limit)})`,
        { ...selection.params, $lastKey: lastKey },
      );
      JSON.parse(page.households).forEach((id) => households.add(id));
      const keys = JSON.parse(page.keys);
      lastKey = keys.at(-1);
      return keys;
    },
    householdCount: () => households.size,
  };
}

/** Hands out a selection's keys in order, a page at a time. `householdCount` is right after the last. */
export const openCursor = (sql, selection) =>
  (selection.isWholeBlocks ? talliedCursor : scannedCursor)(sql, selection);

export const selectionOfKeys = (source, keys) => ({
  source,
  where: "row_key IN (SELECT value FROM json_each($keys))",
  params: { $keys: JSON.stringify(keys) },
  order: FILE_ORDER,
});

/**
 * The rows with these keys as one value, each spelt by `lineSql`, so that the interpreter touches no
 * cell. `lineSql` may also name a row's `place` in the file, from 0.
 */
export const joinRows = (sql, rows, { keys, firstPlace }, { lineSql, pageType }) =>
  firstValue(
    sql,
    `SELECT CAST(group_concat(${lineSql}, '') AS ${pageType}) AS page FROM (
      SELECT CAST(? + k.key AS INTEGER) AS place, r.*
       FROM json_each(?) k CROSS JOIN (${rows}) r ON r.row_key = k.value)`,
    [firstPlace, JSON.stringify(keys)],
  );

export const totalsByBlock = (sql, { source, where, params, isWholeBlocks }) =>
  sql.all(
    `SELECT block_key AS blockKey, district, block, ${TOTALS}
    FROM (${isWholeBlocks ? source.tallies : source.rows}) child WHERE ${where}
    GROUP BY block_key ORDER BY district COLLATE NOCASE, block COLLATE NOCASE`,
    params,
  );

export const grandTotals = (sql, source) =>
  firstRow(sql, `SELECT ${TOTALS} FROM (${source.tallies})`);
