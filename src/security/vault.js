import { openConnection } from "../db/connection.js";
import { findProfile } from "../db/profile.js";
import { AppError } from "../utils/errors.js";

/*
 * A database file is named <stage>_<id>.db. Its stage is "building", "wiping" or a number, and the
 * highest number is the one in use; the rest are set aside. So each change of which data is in use
 * is a single rename, and an interruption leaves either the old state or the new.
 */
const FILE_NAME = /^(building|wiping|\d+)_([0-9a-f-]+)\.db$/;
const SIDE_FILES = ["-journal", "-wal", "-shm"];

/** The database files on this phone. */
export function createVault({ device, keyring }) {
  const { files, crypto } = device;
  const uriOf = (stage, id) => `${files.documentsDir}${stage}_${id}.db`;

  async function everyFile() {
    return (await files.list(files.documentsDir)).flatMap(({ name, modifiedAt }) => {
      const [, stage, id] = FILE_NAME.exec(name) ?? [];
      return id ? [{ stage, id, uri: uriOf(stage, id), modifiedAt }] : [];
    });
  }
  const inStage = async (wanted) => (await everyFile()).filter(({ stage }) => stage === wanted);

  /** The one in use first. */
  const list = async () =>
    (await everyFile()).filter(({ stage }) => Number(stage)).sort((a, b) => b.stage - a.stage);

  async function destroy({ id, uri }) {
    await keyring.forget(id);
    for (const ending of [...SIDE_FILES, ""]) await files.remove(uri + ending);
  }

  async function putInUse({ id, uri }) {
    const [inUse] = await list();
    await files.move(uri, uriOf(Number(inUse?.stage ?? 0) + 1, id));
  }

  return {
    list,
    putInUse,

    async open({ id, uri }) {
      const key = await keyring.keyOf(id);
      if (!key) throw new AppError("lost_key", "The key to this data is no longer on this phone.");
      const connection = await openConnection(device, uri, key);
      try {
        // A file cut to nothing opens as a new database.
        if (!(await findProfile(connection)))
          throw new AppError("unreadable", "This data is damaged.");
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },

    /** Makes a database and puts it in use: `copyFrom` another, if given, and then `fill(sql)`. */
    async add({ pin, copyFrom, fill }) {
      const id = crypto.uuid();
      const building = { id, uri: uriOf("building", id) };
      try {
        const key = await keyring.newKey();
        await copyFrom?.copyTo(building.uri, key);
        const connection = await openConnection(device, building.uri, key);
        await fill(connection).finally(() => connection.close());
        await keyring.setKey(id, key);
        await keyring.setPin(id, pin);
        await putInUse(building);
      } catch (error) {
        await destroy(building);
        throw error;
      }
    },

    async dropHalfBuilt() {
      for (const file of await inStage("building")) await destroy(file);
    },

    beginWipe: ({ id, uri }) => files.move(uri, uriOf("wiping", id)),

    /** The marked file goes last, so that the next start finishes a wipe that was cut short. */
    async finishWipe(eraseTheRest) {
      const [marked] = await inStage("wiping");
      if (!marked) return;
      await keyring.forget(marked.id);
      for (const file of await list()) await destroy(file);
      await eraseTheRest();
      await destroy(marked);
    },
  };
}
