import { storeHouseholds } from "../../dev/sample/store.js";
import { insertProfile } from "../../src/db/account/profile.js";
import { inTransaction } from "../../src/db/core/transaction.js";
import { MIGRATIONS } from "../../src/db/migrations/index.js";

/** Those that hold households. */
export const EARLIER_VERSIONS = [...MIGRATIONS.keys()].slice(2);

/** Closes the app, and swaps its database for one at `version` with the same profile and key. */
export async function leaveEarlierDatabase(phone, version, households) {
  const { database, files } = phone.device;
  const { keyring, vault } = phone.services;
  const profile = await phone.services.profile.get();
  const { id, uri } = await vault.inUse();
  await phone.kill();
  await files.remove(uri);
  const connection = await database.open(uri, await keyring.keyOf(id));
  await inTransaction(connection, async (sql) => {
    await sql.exec(`${MIGRATIONS.slice(0, version).join(";")}; PRAGMA user_version = ${version}`);
    await insertProfile(sql, profile);
    await storeHouseholds({ write: (work) => work(sql) }, households);
  });
  await connection.close();
}
