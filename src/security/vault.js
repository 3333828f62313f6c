import { findProfile, updateProfile } from "../db/account/profile.js";
import { createConnector } from "../db/core/connection.js";
import { AppError } from "../utils/errors.js";

/*
 * A database file is named <stage>_<id>.db. Its stage is "building", "wiping" or a number, and the
 * highest number is the one in use; the rest are set aside. So each change of which data is in use
 * is a single rename, and an interruption leaves either the old state or the new.
 */
const FILE_NAME = /^(building|wiping|\d+)_([0-9a-f-]+)\.db$/;

const numbered = (found) =>
  found.filter(({ stage }) => Number(stage)).sort((a, b) => b.stage - a.stage);
const inStage = (found, wanted) => found.filter(({ stage }) => stage === wanted);

/** The database files on this phone. */
export function createVault({ device, keyring, lockout }) {
  const { crypto, database, files } = device;
  const connect = createConnector(database);
  const uriOf = (stage, id) => `${files.documentsDir}${stage}_${id}.db`;

  async function everyFile() {
    return (await files.list(files.documentsDir)).flatMap(({ name, modifiedAt }) => {
      const [, stage, id] = FILE_NAME.exec(name) ?? [];
      return id ? [{ stage, id, uri: uriOf(stage, id), modifiedAt }] : [];
    });
  }

  /** The one in use first. None counts once a wipe has begun. */
  async function list() {
    const found = await everyFile();
    return inStage(found, "wiping").length > 0 ? [] : numbered(found);
  }

  async function restage({ id, uri }, stage) {
    await files.move(uri, uriOf(stage, id)).catch(async (error) => {
      // To the caller, a failure must mean that nothing has changed.
      if (!(await files.exists(uriOf(stage, id))) || (await files.exists(uri))) throw error;
    });
  }

  /** The file goes last, since its name is the only record of the rest. */
  async function destroy({ id, uri }) {
    await keyring.forget(id);
    await lockout.forget(id);
    // A journal that a killed app left keeps the name that the file had then.
    for (const entry of await files.list(files.documentsDir))
      if (entry.name.includes(`_${id}.db-`)) await files.remove(entry.uri);
    await files.remove(uri);
  }

  return {
    list,
    destroy,
    inUse: async () => (await list())[0],
    putInUse: async (file) => restage(file, Number((await list())[0]?.stage ?? 0) + 1),
    beginWipe: (file) => restage(file, "wiping"),

    /** Throws `no_cipher` in a build that cannot encrypt. */
    async requireCipher() {
      const uri = uriOf("building", crypto.uuid());
      try {
        await (await database.open(uri, await keyring.newKey())).close();
      } finally {
        await files.remove(uri);
      }
    },

    async open({ id, uri }) {
      const key = await keyring.keyOf(id);
      if (!key) throw new AppError("lost_key", "The key to this data is no longer on this phone.");
      const connection = await connect(uri, key);
      try {
        if (!(await findProfile(connection)))
          throw new AppError("unreadable", "This data has no profile. It is damaged.");
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },

    /** Makes a database, ready to put in use: by `copy(uri, key)`, if given, and then `fill(sql)`. */
    async build({ pin, copy, fill }) {
      const id = crypto.uuid();
      const uri = uriOf("building", id);
      try {
        const key = await keyring.newKey();
        const pinCopy = await keyring.hashPin(pin);
        await copy?.(uri, key);
        const connection = await connect(uri, key, { isNew: !copy });
        await fill(connection)
          .then(() => updateProfile(connection, { pinCopy }))
          .finally(() => connection.close());
        await keyring.setKey(id, key);
        await keyring.setHashedPin(id, pinCopy);
        return { id, uri };
      } catch (error) {
        await destroy({ id, uri });
        throw error;
      }
    },

    async dropHalfBuilt() {
      for (const file of inStage(await everyFile(), "building")) await destroy(file);
    },

    /** The marked file goes last, so that the next start finishes a wipe that was cut short. */
    async finishWipe(eraseTheRest) {
      const found = await everyFile();
      const [marked] = inStage(found, "wiping");
      if (!marked) return;
      await keyring.forget(marked.id);
      for (const file of found) if (file !== marked) await destroy(file);
      await eraseTheRest();
      await destroy(marked);
    },
  };
}
