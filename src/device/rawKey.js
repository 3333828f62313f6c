/** A key as SQLCipher spells it. It would take any other text for a passphrase, and say nothing. */
export function rawKey(key) {
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new TypeError("A database key is 64 hex digits");
  return `x'${key}'`;
}
