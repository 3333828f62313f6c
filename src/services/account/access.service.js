import { findRecoveryKey, updateProfile } from "../../db/account/profile.js";
import { databaseClosed } from "../../db/core/database.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { digitText, parseOrRefuse } from "../../domain/schemas/rules.js";
import { newRecoveryCode, plainCode, recoveryKeyOf } from "../../security/recoveryCode.js";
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

  async function checkPin(pin, setAsideId) {
    const id = setAsideId ?? (await idInUse());
    await lockout.attempt(id, () => keyring.isPin(id, digitText.parse(pin)), WRONG_PIN);
  }

  return {
    checkPin,

    /** How long until the next try at the data in use, or at data that was set aside. */
    async waitMs(setAsideId) {
      const id = setAsideId ?? (await vault.inUse())?.id;
      return id ? lockout.waitMs(id) : 0;
    },

    async changePin(answers) {
      const { pin } = parseOrRefuse(accessSchema("newPin"), answers);
      await checkPin(answers.currentPin);
      await keyring.setPin(await idInUse(), pin);
    },

    async resetPin(answers) {
      const { code, pin } = parseOrRefuse(accessSchema("code", "newPin"), answers);
      const isRight = async () =>
        (await recoveryKeyOf(crypto, code)) === (await db.read(findRecoveryKey));
      const id = await idInUse();
      await lockout.attempt(id, isRight, WRONG_CODE);
      await keyring.setPin(id, pin);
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
