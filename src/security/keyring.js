import { toHex } from "@exodus/bytes/hex.js";
import { diskFullError } from "../utils/errors.js";
import { createTwinSecrets } from "./twinSecrets.js";

const KEY_BYTES = 32;
const SALT_BYTES = 16;
export const ROOM_FOR_A_SECRET = 1024 * 1024;

/** Each database's key and PIN, under its own id, so a new database never writes over an old key. */
export function createKeyring({ device: { secrets, crypto, files } }) {
  const twins = createTwinSecrets(secrets);
  const randomHex = async (count) => toHex(await crypto.randomBytes(count));

  // With a full disk Android accepts a secret, and then loses it when the app closes.
  async function keep(name, value) {
    if ((await files.freeSpace()) < ROOM_FOR_A_SECRET) throw diskFullError();
    await twins.set(name, value);
  }

  return {
    newKey: () => randomHex(KEY_BYTES),
    keyOf: (id) => twins.get(`key-${id}`),
    setKey: (id, key) => keep(`key-${id}`, key),

    /** A PIN as it is stored: a salt and a hash. */
    async hashPin(pin) {
      const pinSalt = await randomHex(SALT_BYTES);
      return JSON.stringify({ pinSalt, pinHash: await crypto.sha256(pinSalt + pin) });
    },
    hashedPinOf: (id) => twins.get(`pin-${id}`),
    setHashedPin: (id, hashed) => keep(`pin-${id}`, hashed),

    /** `findCopy` gives the database's own copy of its PIN, for when the keystore has lost both of its. */
    async isPin(id, pin, findCopy) {
      const stored = JSON.parse((await twins.get(`pin-${id}`)) ?? (await findCopy()));
      return stored !== null && (await crypto.sha256(stored.pinSalt + pin)) === stored.pinHash;
    },

    async forget(id) {
      await twins.remove(`key-${id}`);
      await twins.remove(`pin-${id}`);
    },
  };
}
