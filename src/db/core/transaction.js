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

/**
 * Inside a transaction, gives `{ result }`, or `{ error }` with only `work` taken back. Throws a
 * failure that has ended the whole transaction.
 */
export async function inSavepoint(sql, work) {
  await sql.exec("SAVEPOINT part");
  try {
    const result = await work();
    await sql.exec("RELEASE part");
    return { result };
  } catch (error) {
    if (!(await sql.isInTransaction())) throw error;
    await sql.exec("ROLLBACK TO part; RELEASE part");
    return { error };
  }
}
