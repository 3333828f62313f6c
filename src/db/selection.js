import { TOTALS } from "./rowSource.js";
import { firstRow, firstValue } from "./sql.js";

// A selection is `{ source, where, params }`: some of a row source's children.

export const FILE_ORDER = "entry_order, row_key";

export const selectedSql = ({ source, where }) => `(${source.rows}) WHERE (${where})`;

export const countSelection = (sql, selection) =>
  firstRow(
    sql,
    `SELECT count(*) AS childCount, count(DISTINCT household_id) AS householdCount FROM ${selectedSql(selection)}`,
    selection.params,
  );

/** The selected rows' keys in order: the unchanging set that a file is written from. */
export async function selectKeys(sql, { order = FILE_ORDER, ...selection }) {
  const keys = `SELECT row_key FROM ${selectedSql(selection)} ORDER BY ${order}`;
  return JSON.parse(
    await firstValue(sql, `SELECT json_group_array(row_key) FROM (${keys})`, selection.params),
  );
}

/**
 * The rows with these keys as one text, each spelt by `lineSql`, so that the interpreter touches no
 * cell. The LIMIT keeps SQLite from working a cell out again each time that `lineSql` names it.
 */
export const joinRows = (sql, source, keys, columns, lineSql) =>
  firstValue(
    sql,
    `SELECT group_concat(${lineSql}, '') FROM (
      SELECT ${columns.map(({ column }) => `r.${column}`).join(", ")}
      FROM json_each(?) k CROSS JOIN (${source.rows}) r ON r.row_key = k.value LIMIT -1)`,
    [JSON.stringify(keys)],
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
