import { storageError, translatingErrors, unreadableError } from "../../../src/device/errors.js";
import { rawKey } from "../../../src/device/rawKey.js";
import { boundParams } from "../sqlParams.js";
import { crypto } from "./crypto.js";

// Nothing is encrypted here. A file is the hash of its key followed by plain SQLite, which is
// enough to refuse a wrong key.
const keyMarkOf = async (key) => new TextEncoder().encode(await crypto.sha256(rawKey(key)));

const REVISION = "SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version";
const revisionOf = (db) => db.exec(REVISION)[0].values.join();

// sql.js has no call that tells.
function isInTransaction(db) {
  try {
    db.exec("BEGIN; COMMIT");
    return false;
  } catch (error) {
    if (error.message.includes("within a transaction")) return true;
    throw error;
  }
}

function rowsOf(db, sql, params) {
  const statement = db.prepare(sql);
  try {
    statement.bind(boundParams(params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite in memory through sql.js, written to `disk` whole after every commit. */
export function createDatabase(SQL, disk) {
  async function load(uri, key) {
    if (!(await disk.exists(uri))) await disk.write(uri, new Uint8Array());
    const [stored, mark] = await Promise.all([disk.read(uri), keyMarkOf(key)]);
    if (stored.length > 0 && mark.some((byte, at) => byte !== stored[at])) throw unreadableError();
    return new SQL.Database(stored.slice(mark.length));
  }

  const store = async (uri, key, bytes) =>
    disk.write(uri, new Uint8Array(await new Blob([await keyMarkOf(key), bytes]).arrayBuffer()));

  async function open(uri, key) {
    let db = await load(uri, key);
    let storedRevision = revisionOf(db);

    async function returnToStored() {
      const [{ foreign_keys: foreignKeys }] = rowsOf(db, "PRAGMA foreign_keys");
      db.close();
      db = await load(uri, key);
      db.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    }

    async function storeCommitted() {
      if (isInTransaction(db) || revisionOf(db) === storedRevision) return;
      try {
        await store(uri, key, db.export());
      } catch (error) {
        await returnToStored();
        throw error;
      } finally {
        storedRevision = revisionOf(db);
      }
    }

    const durably =
      (call) =>
      async (...args) => {
        const result = call(...args);
        await storeCommitted();
        return result;
      };

    return translatingErrors(storageError, {
      exec: durably((sql) => void db.exec(sql)),
      run: durably((sql, params) => {
        rowsOf(db, sql, params);
        return rowsOf(db, "SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId")[0];
      }),
      all: durably((sql, params) => rowsOf(db, sql, params)),
      isInTransaction: () => isInTransaction(db),
      copyTo(copyUri, copyKey) {
        if (isInTransaction(db)) throw new Error("Cannot copy within a transaction");
        return store(copyUri, copyKey, db.export());
      },
      close: () => db.close(),
    });
  }

  return translatingErrors(storageError, { open });
}
