import { toHex } from "@exodus/bytes/hex.js";

const webCrypto = globalThis.crypto;

export const crypto = {
  randomBytes: async (count) => webCrypto.getRandomValues(new Uint8Array(count)),
  async sha256(text) {
    const digest = await webCrypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
    return toHex(new Uint8Array(digest));
  },
  uuid: () => webCrypto.randomUUID(),
};
