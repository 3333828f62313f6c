import { RECOVERY_CODE_LENGTH } from "../config/limits.js";
import { plainCode } from "../domain/recoveryCode.js";

// Crockford's base 32 has no I, L, O or U to misread. Twenty symbols hold 100 bits.
const SYMBOLS = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export async function newRecoveryCode(crypto) {
  const symbols = Array.from(
    await crypto.randomBytes(RECOVERY_CODE_LENGTH),
    (byte) => SYMBOLS[byte % SYMBOLS.length],
  );
  return symbols.join("").match(/.{4}/g).join("-");
}

/** The key of every backup. The phone keeps this and never the code. */
export const recoveryKeyOf = (crypto, code) => crypto.sha256(plainCode(code));
