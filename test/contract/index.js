import { DATABASE_CHECKS, ENCRYPTION_CHECKS } from "./database.js";
import { ENGINE_CHECKS } from "./engine.js";
import { FILE_CHECKS } from "./files.js";
import { CLOCK_CHECKS, CRYPTO_CHECKS, SECRET_CHECKS, SETTING_CHECKS } from "./smallParts.js";

const PARTS = {
  files: FILE_CHECKS,
  database: DATABASE_CHECKS,
  encryption: ENCRYPTION_CHECKS,
  secrets: SECRET_CHECKS,
  settings: SETTING_CHECKS,
  crypto: CRYPTO_CHECKS,
  clock: CLOCK_CHECKS,
  engine: ENGINE_CHECKS,
};

/** A check gets the device's parts, an empty `folder` in the cache, and `open` for databases in it. */
async function runCheck(check, device) {
  const folder = `${device.files.cacheDir}device-check-${device.crypto.uuid()}/`;
  const stillOpen = new Set();
  async function open(name, key) {
    const connection = await device.database.open(folder + name, key);
    stillOpen.add(connection);
    return { ...connection, close: () => stillOpen.delete(connection) && connection.close() };
  }
  await device.files.makeFolder(folder);
  try {
    await check({ ...device, folder, open });
  } finally {
    for (const connection of stillOpen) await connection.close();
    await device.files.remove(folder);
  }
}

/** What every device must do, as `{ part, name, expectOf(device) }`. */
export const CONTRACT = Object.entries(PARTS).flatMap(([part, checks]) =>
  Object.entries(checks).map(([name, check]) => ({
    part,
    name,
    expectOf: (device) => runCheck(check, device),
  })),
);
