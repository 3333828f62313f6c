/** Stands in for both the secure store and AsyncStorage. */
export function createKeyValue(entries = new Map()) {
  return {
    entries,
    get: async (name) => entries.get(name) ?? null,
    set: async (name, text) => void entries.set(name, text),
    remove: async (name) => void entries.delete(name),
    clear: async () => entries.clear(),
  };
}
