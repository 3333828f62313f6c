/** For the app's own constants. What users enter is always bound as a parameter. */
export const literal = (value) =>
  typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(Number(value));

/** The label of the code in `column`, or '' where there is none. */
export const labelSql = (column, list) =>
  `CASE ${column} ${list.options
    .map(({ code, label }) => `WHEN ${literal(code)} THEN ${literal(label)}`)
    .join(" ")} ELSE '' END`;

/**
 * The same for two names that differ only in spaces or the case of A to Z. The indexes of villages
 * repeat this text. `foldName` folds more, so never compare the result of one with the other's.
 */
export const foldSql = (column) => `replace(lower(${column}), ' ', '')`;

/** Whether `column` holds the text bound as `containing(text)`, in any case. */
export const containsSql = (column, param) => `${column} LIKE ${param} ESCAPE '!'`;
export const containing = (text) => `%${text.replace(/[%_!]/g, "!$&")}%`;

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

export function insertRecord(sql, table, record) {
  const columns = Object.keys(record).map(columnOf);
  return sql.run(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${columns.map(() => "?").join(", ")})`,
    storedValues(record),
  );
}

export function updateRecord(sql, table, id, changes) {
  const assignments = Object.keys(changes).map((field) => `${columnOf(field)} = ?`);
  return sql.run(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?`, [
    ...storedValues(changes),
    id,
  ]);
}
