import { toAsciiDigits } from "../utils/text.js";

// Crockford's base 32 has no I, L, O or U to misread. Twenty symbols hold 100 bits.
const SYMBOLS = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const LENGTH = 20;

export async function newRecoveryCode(crypto) {
  const symbols = Array.from(
    await crypto.randomBytes(LENGTH),
    (byte) => SYMBOLS[byte % SYMBOLS.length],
  );
  return symbols.join("").match(/.{4}/g).join("-");
}

/** Forgives what copying by hand changes: case, spacing, O for 0, I or L for 1. */
export const plainCode = (typed) =>
  toAsciiDigits(typed)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");

/** The key of every backup. The phone keeps this and never the code. */
export const recoveryKeyOf = (crypto, code) => crypto.sha256(plainCode(code));
