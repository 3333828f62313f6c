import { insertProfile } from "../../src/db/account/profile.js";
import { insertRecord, updateRecord } from "../../src/db/core/sql.js";
import { inTransaction } from "../../src/db/core/transaction.js";
import { MIGRATIONS } from "../../src/db/migrations/index.js";

/** Those that hold households. */
export const EARLIER_VERSIONS = [2, 3, 4];

const PROFILE_FIELDS =
  "id name designation role deviceTag activeDistrictCode activeDistrictName activeBlockCode activeBlockName";

async function storeAsThen(sql, { children, state, completedAt, surveyorName, ...household }) {
  await insertRecord(sql, "households", {
    ...household,
    saveOrder: Date.parse(household.updatedAt) / 1000,
  });
  for (const child of children) await insertRecord(sql, "children", child);
  await updateRecord(sql, "households", household.id, { state, completedAt });
}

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
    await insertProfile(
      sql,
      Object.fromEntries(PROFILE_FIELDS.split(" ").map((field) => [field, profile[field]])),
    );
    for (const household of households) await storeAsThen(sql, household);
  });
  await connection.close();
}
