import { TOTALS } from "./rowSource.js";
import { firstRow, firstValue } from "./sql.js";

// A selection is `{ source, where, params }`: some of a row source's children.

export const FILE_ORDER = "entry_order, row_key";

export const selectedSql = ({ source, where }) => `(${source.rows}) WHERE (${where})`;

/**
 * The selected rows' `keys` in order, which are the unchanging set that a file is written from, with
 * their counts and any other `aggregates`, which may name added `fields`. All in one pass, since
 * each pass decrypts the table again.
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
    `SELECT json_group_array(row_key) AS keys, ${figures.join(", ")}
    FROM (SELECT ${["*", ...fields].join(", ")} FROM ${selectedSql(selection)} ORDER BY ${order})`,
    selection.params,
  );
  return { ...scan, keys: JSON.parse(scan.keys) };
}

export const selectionOfKeys = (source, keys) => ({
  source,
  where: "row_key IN (SELECT value FROM json_each($keys))",
  params: { $keys: JSON.stringify(keys) },
  order: FILE_ORDER,
});

/**
 * The rows with these keys as one value, each spelt by `lineSql`, so that the interpreter touches no
 * cell. `lineSql` may also name a row's `place` in the file, from 0. The LIMIT keeps SQLite from
 * working a cell out again each time that it is named.
 */
export const joinRows = (sql, source, { keys, firstPlace }, columns, { lineSql, pageType }) =>
  firstValue(
    sql,
    `SELECT CAST(group_concat(${lineSql}, '') AS ${pageType}) AS page FROM (
      SELECT CAST(? + k.key AS INTEGER) AS place, ${columns.map(({ column }) => `r.${column}`).join(", ")}
      FROM json_each(?) k CROSS JOIN (${source.rows}) r ON r.row_key = k.value LIMIT -1)`,
    [firstPlace, JSON.stringify(keys)],
  );

/** A selection that says `isTallied` chooses by nothing that the tallies lack. */
export const totalsByBlock = (sql, { source, where, params, isTallied }) =>
  sql.all(
    `SELECT block_key AS blockKey, district, block, ${TOTALS}
    FROM (${isTallied ? source.tallies : source.rows}) WHERE ${where}
    GROUP BY block_key ORDER BY district COLLATE NOCASE, block COLLATE NOCASE`,
    params,
  );

export const grandTotals = (sql, source) =>
  firstRow(sql, `SELECT ${TOTALS} FROM (${source.tallies})`);
