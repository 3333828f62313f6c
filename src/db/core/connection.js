import { AppError } from "../../utils/errors.js";
import { MIGRATIONS } from "../migrations/index.js";
import { refreshDerived } from "./derived.js";
import { FULL_CACHE } from "./pageCache.js";
import { firstRow } from "./sql.js";
import { inTransaction } from "./transaction.js";

// Temporary tables stay in memory, since their files would not be encrypted.
const SETTINGS = `
  PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL;
  ${FULL_CACHE}; PRAGMA temp_store = MEMORY`;

/** How many migrations a database that Dehleez made has had. */
export async function versionOf(connection) {
  const { user_version: version } = await firstRow(connection, "PRAGMA user_version");
  // A file cut to nothing opens as a new database.
  if (version < 1) throw new AppError("unreadable", "This data is damaged.");
  if (version > MIGRATIONS.length) {
    throw new AppError(
      "newer_database",
      "A newer release of Dehleez wrote this data. Update the app to open it.",
    );
  }
  return version;
}

async function migrate(connection, version) {
  if (version === MIGRATIONS.length) return;
  await inTransaction(connection, async (sql) => {
    await sql.exec(
      `${MIGRATIONS.slice(version).join(";")}; PRAGMA user_version = ${MIGRATIONS.length}`,
    );
    if (version > 0) await refreshDerived(sql);
  });
}

/** Gives the function that opens a database file and brings it up to this release's schema. */
export function createConnector(database) {
  // One that would not close may still hold its file's lock, so each opening tries it again.
  const unclosed = new Set();

  async function close(opened) {
    unclosed.delete(opened);
    await opened.close().catch((error) => {
      unclosed.add(opened);
      throw error;
    });
  }

  return async (uri, key, { isNew = false } = {}) => {
    await Promise.allSettled([...unclosed].map(close));
    const opened = await database.open(uri, key);
    try {
      await opened.exec(SETTINGS);
      await migrate(opened, isNew ? 0 : await versionOf(opened));
      return { ...opened, close: () => close(opened) };
    } catch (error) {
      await close(opened);
      throw error;
    }
  };
}

/** Reads every page, so that damage anywhere in the file shows. */
export async function isWhole(connection) {
  const { quick_check: verdict } = await firstRow(connection, "PRAGMA quick_check(1)");
  return verdict === "ok";
}
