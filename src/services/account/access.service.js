import { findPinCopy, findRecoveryKey, updateProfile } from "../../db/account/profile.js";
import { databaseClosed } from "../../db/core/database.js";
import { plainCode } from "../../domain/recoveryCode.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { digitText, parseOrRefuse } from "../../domain/schemas/rules.js";
import { newRecoveryCode, recoveryKeyOf } from "../../security/recoveryCode.js";
import { AppError } from "../../utils/errors.js";

const WRONG_PIN = { code: "wrong_pin", message: "Wrong PIN." };
const WRONG_CODE = { code: "wrong_code", message: "That is not the recovery code." };

/** The PIN and the recovery code. */
export function createAccessService({ device: { crypto }, db, keyring, lockout, vault }) {
  async function idInUse() {
    const inUse = await vault.inUse();
    if (!inUse) throw databaseClosed();
    return inUse.id;
  }

  // Each of these is for the data in use, or for `{ id, read }` of some that was set aside.
  const dataInUse = async () => ({ id: await idInUse(), read: db.read });

  async function checkPin(pin, data) {
    const { id, read } = data ?? (await dataInUse());
    await lockout.attempt(
      id,
      () => keyring.isPin(id, digitText.parse(pin), () => read(findPinCopy)),
      WRONG_PIN,
    );
  }

  /** The keystore goes last, so that a failure leaves the old PIN in force. */
  async function setPin(pin, data) {
    const { id, read } = data ?? (await dataInUse());
    const pinCopy = await keyring.hashPin(pin);
    await read((sql) => updateProfile(sql, { pinCopy }));
    await keyring.setHashedPin(id, pinCopy);
  }

  return {
    checkPin,

    /** Brings the database's copy of the PIN up to the keystore's, or else the other way round. */
    async mendPinCopies(id) {
      const [stored, pinCopy] = [await keyring.hashedPinOf(id), await db.read(findPinCopy)];
      if (stored && stored !== pinCopy)
        await db.write((sql) => updateProfile(sql, { pinCopy: stored }));
      if (!stored && pinCopy) await keyring.setHashedPin(id, pinCopy);
    },

    /** How long until the next try at the data in use, or at data that was set aside. */
    async waitMs(setAsideId) {
      const id = setAsideId ?? (await vault.inUse())?.id;
      return id ? lockout.waitMs(id) : 0;
    },

    async changePin(answers) {
      const { pin } = parseOrRefuse(accessSchema("newPin"), answers);
      await checkPin(answers.currentPin);
      await setPin(pin);
    },

    async resetPin(answers, data) {
      const { code, pin } = parseOrRefuse(accessSchema("code", "newPin"), answers);
      const { id, read } = data ?? (await dataInUse());
      const isRight = async () =>
        (await recoveryKeyOf(crypto, code)) === (await read(findRecoveryKey));
      await lockout.attempt(id, isRight, WRONG_CODE);
      await setPin(pin, data);
    },

    hasRecoveryCode: async () => (await db.read(findRecoveryKey)) !== null,

    /** The code counts, and replaces any earlier one, only once `confirm` has had it typed back. */
    async offerRecoveryCode(pin) {
      await checkPin(pin);
      const code = await newRecoveryCode(crypto);
      return {
        code,
        async confirm(typed) {
          if (plainCode(typed) !== plainCode(code)) {
            throw new AppError(
              WRONG_CODE.code,
              "That differs from the code. Check what you wrote down.",
            );
          }
          const recoveryKey = await recoveryKeyOf(crypto, code);
          await db.write((sql) => updateProfile(sql, { recoveryKey, lastBackupAt: null }));
        },
      };
    },
  };
}
