import { toHex } from "@exodus/bytes/hex.js";
import { openConnection } from "../db/connection.js";
import { findProfile, insertProfile } from "../db/profile.js";
import { AppError } from "../utils/errors.js";

export function createSessionService({ device, db }) {
  const { crypto, files, secrets } = device;
  const uri = `${files.documentsDir}dehleez.db`;

  return {
    /** Opens the stored data. Gives its profile, or null on a first run. */
    async start() {
      if (!(await files.exists(uri))) return { profile: null };
      await db.attach(await openConnection(device, uri, await secrets.get("database-key")));
      return { profile: await db.read(findProfile) };
    },

    async setUp({ name, designation, role, pin }) {
      const key = toHex(await crypto.randomBytes(32));
      const salt = toHex(await crypto.randomBytes(16));
      await secrets.set("database-key", key);
      await secrets.set("pin", JSON.stringify({ salt, hash: await crypto.sha256(salt + pin) }));
      await db.attach(await openConnection(device, uri, key));
      const deviceTag = String.fromCharCode(
        ...(await crypto.randomBytes(6)).map((byte) => 65 + (byte % 26)),
      );
      await db.write((sql) =>
        insertProfile(sql, { id: crypto.uuid(), name, designation, role, deviceTag }),
      );
    },

    async checkPin(pin) {
      const { salt, hash } = JSON.parse(await secrets.get("pin"));
      if ((await crypto.sha256(salt + pin)) !== hash) throw new AppError("wrong_pin", "Wrong PIN.");
    },
  };
}
