import { keystoreError, translatingErrors } from "../../src/device/errors.js";

export function createKeyValue(entries = new Map()) {
  return {
    entries,
    get: async (name) => entries.get(name) ?? null,
    async set(name, text) {
      if (typeof text !== "string") throw new TypeError("Only text can be stored");
      entries.set(name, text);
    },
    remove: async (name) => void entries.delete(name),
    clear: async () => entries.clear(),
  };
}

function secretName(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
  return name;
}

/** `store` under the keystore's rules: plain names, one error code, and no way to clear it. */
export const asKeystore = (store) => ({
  entries: store.entries,
  ...translatingErrors(keystoreError, {
    get: (name) => store.get(secretName(name)),
    set: (name, text) => store.set(secretName(name), text),
    remove: (name) => store.remove(secretName(name)),
  }),
});
