import { removeSecret } from "./removeSecret.js";

const copyOf = (name) => `${name}-copy`;

/** Keeps each secret twice, since Android deletes an entry that it once fails to decrypt. */
export const createTwinSecrets = (secrets) => ({
  /** Null only when the keystore has answered that both are missing. */
  async get(name) {
    const names = [name, copyOf(name)];
    const reads = await Promise.allSettled(names.map((each) => secrets.get(each)));
    const value = reads.find((read) => read.value)?.value ?? null;
    const failed = reads.find((read) => read.status === "rejected");
    if (failed && !value) throw failed.reason;
    if (value && !failed) {
      // A mend that fails is tried again at the next read. It must not shut the user out now.
      const stale = names.filter((_, index) => reads[index].value !== value);
      await Promise.allSettled(stale.map((each) => secrets.set(each, value)));
    }
    return value;
  },

  /** The copy goes first, so the old value stands until both are written. */
  async set(name, value) {
    await secrets.set(copyOf(name), value);
    await secrets.set(name, value).catch(async (error) => {
      // A user who is told that a new PIN failed goes on using the old one.
      if ((await secrets.get(name)) !== value) throw error;
    });
  },

  async remove(name) {
    await removeSecret(secrets, name);
    await removeSecret(secrets, copyOf(name));
  },
});
