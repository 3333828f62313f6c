import Database from "better-sqlite3-multiple-ciphers";
import { storageError, translatingErrors } from "../../../src/device/errors.js";
import { rawKey } from "../../../src/device/rawKey.js";
import { createStatementCache } from "../../../src/device/statementCache.js";
import { boundParams } from "../sqlParams.js";

const AS_ON_THE_PHONE = "PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY";

export const bound = (params) => boundParams(params, (name) => name.slice(1));

/** A file in SQLCipher 4's format, not yet keyed. */
export const openCipherFile = (path) =>
  new Database(path).exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; ${AS_ON_THE_PHONE}`);

export function openKeyed(path, key) {
  const file = openCipherFile(path);
  try {
    return file.exec(`PRAGMA key = "${rawKey(key)}"; SELECT count(*) FROM sqlite_schema`);
  } catch (error) {
    file.close();
    throw error;
  }
}

function connectionTo(file, key) {
  // better-sqlite3 finalises a statement when it is collected.
  const statements = createStatementCache({ prepare: (sql) => file.prepare(sql), finalize() {} });
  return translatingErrors(storageError, {
    exec: (sql) => void file.exec(sql),
    async run(sql, params) {
      const { changes, lastInsertRowid } = await statements.withStatement(sql, (each) =>
        each.run(bound(params)),
      );
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    all: (sql, params) => statements.withStatement(sql, (each) => each.all(bound(params))),
    isInTransaction: () => file.inTransaction,
    // This SQLite has no sqlcipher_export, and its VACUUM INTO keeps the key.
    copyTo(uri, copyKey) {
      file.prepare("VACUUM INTO ?").run(uri);
      const copy = openKeyed(uri, key);
      try {
        copy.exec(`PRAGMA rekey = "${rawKey(copyKey)}"`);
      } finally {
        copy.close();
      }
    },
    close: () => void file.close(),
  });
}

/** Real SQLite on a file that is really encrypted. */
export const createDatabase = () =>
  translatingErrors(storageError, { open: (uri, key) => connectionTo(openKeyed(uri, key), key) });
