/** For the app's own constants. What users enter is always bound as a parameter. */
export const literal = (value) =>
  typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(Number(value));

/** The label of the code in `column`, or '' where there is none. */
export const labelSql = (column, list) =>
  `CASE ${column} ${list.options
    .map(({ code, label }) => `WHEN ${literal(code)} THEN ${literal(label)}`)
    .join(" ")} ELSE '' END`;

/** The same for two names that differ only in case or spacing. */
export const foldSql = (column) => `replace(lower(${column}), ' ', '')`;

const columnOf = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** "head_name AS headName, ..." for the given fields of a record. */
export const fieldsSql = (fields) =>
  fields.map((field) => `${columnOf(field)} AS ${field}`).join(", ");

export const firstRow = async (sql, query, params) => (await sql.all(query, params))[0] ?? null;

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
