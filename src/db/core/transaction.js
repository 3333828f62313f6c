/** SQLite has already rolled back after some failures, a full disk among them. */
export async function rollBack(sql) {
  if (await sql.isInTransaction()) await sql.exec("ROLLBACK");
}

// expo-sqlite's own transactions either open a second, unkeyed connection or hide a full disk.
export async function inTransaction(sql, work) {
  try {
    await sql.exec("BEGIN IMMEDIATE");
    const result = await work(sql);
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    await rollBack(sql);
    throw error;
  }
}
