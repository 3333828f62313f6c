import Database from "better-sqlite3-multiple-ciphers";

const bound = (params = []) =>
  Array.isArray(params)
    ? params
    : [
        Object.assign(
          Object.create(null),
          ...Object.entries(params).map(([name, value]) => ({ [name.slice(1)]: value })),
        ),
      ];

/** Real SQLite on a file that is really encrypted, in SQLCipher 4's format. */
export const createDatabase = () => ({
  async open(uri, key) {
    const file = new Database(uri);
    file.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${key}'"`);
    return {
      exec: async (sql) => void file.exec(sql),
      async run(sql, params) {
        const { changes, lastInsertRowid } = file.prepare(sql).run(...bound(params));
        return { changes, lastInsertRowId: lastInsertRowid };
      },
      all: async (sql, params) => file.prepare(sql).all(...bound(params)),
      isInTransaction: async () => file.inTransaction,
      close: async () => void file.close(),
    };
  },
});
