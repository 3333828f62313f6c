import { fileURLToPath } from "node:url";
import { bound, openCipherFile } from "../node/database.js";

const EXPORT = /SELECT sqlcipher_export\('(\w+)'\);?/;

function asOnAndroid(work) {
  try {
    return work();
  } catch (error) {
    const message = `Call to function 'NativeDatabase' has been rejected.\n→ Caused by: ${error.message}`;
    throw Object.assign(new Error(message), { code: "ERR_INTERNAL_SQLITE_ERROR" });
  }
}

/** What SQLCipher's function of that name does: schema and rows, but not `user_version`. */
function sqlcipherExport(file, target) {
  const objects = file.prepare("SELECT * FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'").all();
  for (const { type, name, sql } of objects) {
    file.exec(sql.replace(/^CREATE (UNIQUE )?\w+ /, `$&${target}.`));
    if (type === "table") file.exec(`INSERT INTO ${target}.${name} SELECT * FROM main.${name}`);
  }
}

/** The native side of expo-sqlite. With `build.hasCipher` off it is plain SQLite, as in Expo Go. */
export function createExpoSQLite(build) {
  class NativeDatabase {
    constructor(uri) {
      this.file = openCipherFile(fileURLToPath(uri));
    }
    async initAsync() {}
    async closeAsync() {
      this.file.close();
    }
    async isInTransactionAsync() {
      return this.file.inTransaction;
    }
    async execAsync(sql) {
      if (!build.hasCipher && sql.startsWith("PRAGMA key")) return;
      asOnAndroid(() => {
        if (EXPORT.test(sql)) sqlcipherExport(this.file, sql.match(EXPORT)[1]);
        this.file.exec(sql.replace(EXPORT, ""));
      });
    }
    async prepareAsync(statement, sql) {
      const asksVersion = build.hasCipher && sql === "PRAGMA cipher_version";
      const source = asksVersion ? "SELECT '4.7.0 community' AS cipher_version" : sql;
      statement.prepared = asOnAndroid(() => this.file.prepare(source));
    }
  }

  class NativeStatement {
    rows = [];
    async runAsync(_database, values, _blobs, isArray) {
      const params = bound(isArray ? Object.values(values) : values);
      if (this.prepared.reader) {
        this.rows = asOnAndroid(() => this.prepared.raw().all(params));
        return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
      }
      const { changes, lastInsertRowid } = asOnAndroid(() => this.prepared.run(params));
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    async stepAsync() {
      return this.rows.shift() ?? null;
    }
    async getAllAsync() {
      return this.rows.splice(0);
    }
    async getColumnNamesAsync() {
      return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
    }
    async finalizeAsync() {}
  }

  return { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: async () => {} };
}
