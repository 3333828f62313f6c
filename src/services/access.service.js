import { findRecoveryKey, updateProfile } from "../db/profile.js";
import { accessSchema } from "../schemas/access.js";
import { parseOrRefuse } from "../schemas/rules.js";
import { newRecoveryCode, plainCode, recoveryKeyOf } from "../security/recoveryCode.js";
import { AppError } from "../utils/errors.js";

const WRONG_PIN = { code: "wrong_pin", message: "Wrong PIN." };
const WRONG_CODE = { code: "wrong_code", message: "That is not the recovery code." };

/** The PIN and the recovery code. */
export function createAccessService({ device: { crypto }, db, keyring, lockout, vault }) {
  const idInUse = async () => (await vault.list())[0].id;
  const newPinOf = (answers) => parseOrRefuse(accessSchema("newPin"), answers).pin;

  const checkPin = (pin, id) =>
    lockout.attempt(async () => keyring.isPin(id ?? (await idInUse()), pin), WRONG_PIN);

  return {
    checkPin,
    waitMs: lockout.waitMs,

    async changePin(answers) {
      const pin = newPinOf(answers);
      await checkPin(answers.currentPin);
      await keyring.setPin(await idInUse(), pin);
    },

    async resetPin(answers) {
      const pin = newPinOf(answers);
      const isRight = async () =>
        (await recoveryKeyOf(crypto, answers.code)) === (await db.read(findRecoveryKey));
      await lockout.attempt(isRight, WRONG_CODE);
      await keyring.setPin(await idInUse(), pin);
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
