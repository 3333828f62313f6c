const MOST_KEPT = 32;

/**
 * Keeps a connection's latest statements prepared. An import repeats a dozen of them for every
 * piece and file, and preparing and finalising one are two further calls into native code.
 */
export function createStatementCache({ prepare, finalize }) {
  const idle = new Map();

  async function drop(sql) {
    const statement = idle.get(sql);
    if (idle.delete(sql)) await finalize(statement);
  }

  return {
    async withStatement(sql, work) {
      // It is taken out meanwhile, so that no two callers share a statement.
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await prepare(sql));
      let result;
      try {
        result = await work(statement);
      } catch (error) {
        await finalize(statement);
        throw error;
      }
      if (idle.has(sql)) await finalize(statement);
      else if (idle.set(sql, statement).size > MOST_KEPT) await drop(idle.keys().next().value);
      return result;
    },

    async clear() {
      for (const sql of idle.keys()) await drop(sql);
    },
  };
}
