import { searchWordsOf } from "../../domain/names.js";

/** For the app's own constants. What users enter is always bound as a parameter. */
export const literal = (value) =>
  typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(Number(value));

/** The label of the code in `column`, or '' where there is none. */
export const labelSql = (column, list) =>
  `CASE ${column} ${list.options
    .map(({ code, label }) => `WHEN ${literal(code)} THEN ${literal(label)}`)
    .join(" ")} ELSE '' END`;

/** The condition, for `allOf`, that the folded name in `column` holds every word of `search`. */
export function holdsWords(column, search) {
  const words = searchWordsOf(search).map((word, at) => [`$word${at}`, word]);
  return [
    words.map(([param]) => `instr(${column}, ${param})`).join(" AND ") || "0",
    Object.fromEntries(words),
  ];
}

/** The values of the JSON array bound to `param`, for IN. */
export const listed = (param) => `(SELECT value FROM json_each(${param}))`;

/** Selects the JSON array of arrays bound to `param`, with its values under `names`. */
export const jsonRows = (param, names) =>
  `SELECT ${names.map((name, at) => `value ->> ${at} AS ${name}`).join(", ")} FROM json_each(${param})`;

/** `expression`, in which each of `values` has its name and is worked out only once. */
export const withValues = (values, expression) =>
  `(SELECT ${expression} FROM (SELECT ${Object.entries(values).map(([name, value]) => `${value} AS ${name}`)}))`;

/** Joins those of `[condition, params]` that are given into `{ where, params }`. */
export function allOf(conditions) {
  const given = conditions.filter(Boolean);
  return {
    where: given.map(([condition]) => `(${condition})`).join(" AND ") || "1",
    params: Object.assign({}, ...given.map(([, params]) => params)),
  };
}

export const pageSql = ({ offset, limit }) => `LIMIT ${literal(limit)} OFFSET ${literal(offset)}`;

const columnOf = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** "head_name AS headName, ..." for the given fields of a record. */
export const fieldsSql = (fields) =>
  fields.map((field) => `${columnOf(field)} AS ${field}`).join(", ");

export const firstRow = async (sql, query, params) => (await sql.all(query, params))[0] ?? null;

export const firstColumn = async (sql, query, params) =>
  (await sql.all(query, params)).map((row) => Object.values(row)[0]);

export const firstValue = async (sql, query, params) =>
  (await firstColumn(sql, query, params))[0] ?? null;

/** Many values cross from SQLite far quicker as one JSON text than as rows. */
export const firstJson = async (sql, query, params) =>
  JSON.parse(await firstValue(sql, query, params));

const storedValues = (record) =>
  Object.values(record).map((value) => (typeof value === "boolean" ? Number(value) : value));

/** `computed` gives further columns as SQL. */
export function insertRecord(sql, table, record, computed = {}) {
  const columns = Object.keys({ ...record, ...computed }).map(columnOf);
  const values = [...Object.keys(record).map(() => "?"), ...Object.values(computed)];
  return sql.run(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${values.join(", ")})`,
    storedValues(record),
  );
}

export function updateRecord(sql, table, id, changes, condition = "1") {
  const assignments = Object.keys(changes).map((field) => `${columnOf(field)} = ?`);
  return sql.run(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ? AND ${condition}`, [
    ...storedValues(changes),
    id,
  ]);
}

/** Stores `records`, which all have a `seq` and then the same fields, in one statement. */
export async function updateRecords(sql, table, records) {
  if (records.length === 0) return;
  const columns = Object.keys(records[0]).map(columnOf);
  const assignments = columns.slice(1).map((column) => `${column} = given.${column}`);
  await sql.run(
    `UPDATE ${table} SET ${assignments.join(", ")} FROM (${jsonRows("?", columns)}) given WHERE ${table}.seq = given.seq`,
    [JSON.stringify(records.map(Object.values))],
  );
}

const RECORDS_AT_A_TIME = 2000;

/** Awaits `onPage(records)` for all that `select` gives, in order of their `seq`. */
export async function forEachPage(sql, select, onPage) {
  const pageAfter = (seq) =>
    sql.all(`SELECT * FROM (${select}) WHERE seq > ? ORDER BY seq LIMIT ${RECORDS_AT_A_TIME}`, [
      seq,
    ]);
  for (let page = await pageAfter(0); page.length > 0; page = await pageAfter(page.at(-1).seq))
    await onPage(page);
}

/** Aggregates that tell two sets of IDs apart, even where they are of one size. The check is part of the workbook. */
export const countAndCheck = (id) =>
  `count(*) AS count, ifnull(sum(unicode(${id}) + 131 * unicode(substr(${id}, -1)) + 17161 * unicode(substr(${id}, -2))), 0) AS "check"`;
