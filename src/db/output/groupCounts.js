import { firstRow } from "../core/sql.js";
import { filterSelection } from "./childFilter.js";
import { dimensionOf } from "./dimensions.js";
import { TOTALS } from "./rowSource.js";
import { selectedSql } from "./selection.js";

/**
 * The `count` of the children that pass `filter`, for each mix of the dimensions `by`. A group has
 * each dimension's key, and for a place, school or surveyor its name too, as in `villageName`.
 */
export async function countGroups(sql, filter, by) {
  const { source, where, params, fitsTallies } = await filterSelection(sql, filter);
  const dimensions = by.map((alias) => ({ alias, ...dimensionOf(alias, source, filter) }));
  const isTallied = fitsTallies && dimensions.every((dimension) => dimension.isTallied);
  const keys = dimensions.map(({ key, alias }) => `${key} AS "${alias}"`);
  const names = dimensions.flatMap(({ name, alias }) =>
    name ? [`min(child.${name}) AS ${alias}Name`] : [],
  );
  return sql.all(
    `SELECT ${[...keys, ...names]}, sum(n) AS count FROM (${isTallied ? source.tallies : source.rows}) child
    WHERE ${where} GROUP BY ${keys.map((_, at) => at + 1)} HAVING sum(n) > 0`,
    params,
  );
}

export async function totalsOf(sql, filter) {
  const { source, where, params, fitsTallies } = await filterSelection(sql, filter);
  return firstRow(
    sql,
    `SELECT ${TOTALS} FROM (${fitsTallies ? source.tallies : source.rows}) child WHERE ${where}`,
    params,
  );
}

export async function countHouseholdsByDay(sql, filter) {
  const selection = await filterSelection(sql, filter);
  return sql.all(
    `SELECT substr(surveyed_at, 1, 10) AS day, count(DISTINCT household_id) AS count
    FROM ${selectedSql(selection)} AND surveyed_at <> '' GROUP BY day`,
    selection.params,
  );
}
