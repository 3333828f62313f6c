import * as Crypto from "expo-crypto";

export const crypto = {
  randomBytes: (count) => Crypto.getRandomBytesAsync(count),
  sha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  uuid: () => Crypto.randomUUID(),
};
