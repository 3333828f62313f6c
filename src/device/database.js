import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { noCipherError, translatingErrors } from "./errors.js";
import { rawKey } from "./rawKey.js";
import { createStatementCache } from "./statementCache.js";
import { phoneStorageError, storageCalls } from "./storageCalls.js";

const pathOf = (uri) => decodeURIComponent(new URL(uri).pathname);

async function unlock(file, key) {
  await file.execAsync(`PRAGMA key = "${rawKey(key)}"`);
  // SQLite without SQLCipher, as in Expo Go, accepts a key and then stores plain text.
  if (!(await file.getFirstAsync("PRAGMA cipher_version"))) throw noCipherError();
  // A wrong key shows only at the first read.
  await file.execAsync("SELECT count(*) FROM sqlite_schema");
}

async function copyTo(file, uri, key) {
  const { user_version: version } = await file.getFirstAsync("PRAGMA user_version");
  await file.runAsync("ATTACH DATABASE ? AS copy KEY ?", [pathOf(uri), rawKey(key)]);
  try {
    await file.execAsync(`SELECT sqlcipher_export('copy'); PRAGMA copy.user_version = ${version}`);
  } finally {
    await file.execAsync("DETACH DATABASE copy");
  }
}

function connectionTo(file) {
  // After one damaged page, SQLCipher fails every call on the connection as "out of memory".
  let damage = null;
  async function translate(failure) {
    const error = damage ?? (await phoneStorageError(failure));
    if (error.code === "unreadable") damage = error;
    return error;
  }
  const statements = createStatementCache({
    prepare: (sql) => file.prepareAsync(sql),
    finalize: (statement) => statement.finalizeAsync(),
  });
  // A statement holds its lock until its last row has been read.
  const runToEnd = (sql, params = []) =>
    statements.withStatement(sql, async (statement) => {
      const result = await statement.executeAsync(params);
      return { result, rows: await result.getAllAsync() };
    });
  return translatingErrors(translate, {
    exec: (sql) => file.execAsync(sql),
    async run(sql, params) {
      const { changes, lastInsertRowId } = (await runToEnd(sql, params)).result;
      return { changes, lastInsertRowId };
    },
    all: async (sql, params) => (await runToEnd(sql, params)).rows,
    isInTransaction: () => file.isInTransactionAsync(),
    copyTo: (uri, key) => copyTo(file, uri, key),
    close: () => statements.clear().finally(() => file.closeAsync()),
  });
}

export const database = storageCalls({
  async open(uri, key) {
    const options = { useNewConnection: true };
    const file = await openDatabaseAsync(Paths.basename(uri), options, Paths.dirname(uri));
    try {
      await unlock(file, key);
      return connectionTo(file);
    } catch (error) {
      await file.closeAsync();
      throw error;
    }
  },
});
