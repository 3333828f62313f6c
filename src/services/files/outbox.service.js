import { SHARED_FILE_LIFE_MS } from "../../config/limits.js";
import { mimeTypeOf } from "../../formats/fileNames.js";
import { createStrayCopies } from "../../security/strayCopies.js";
import { DAY_MS } from "../../utils/dates.js";
import { diskFullError } from "../../utils/errors.js";

/** Files on their way out. They are not encrypted, so none stays longer than sharing needs. */
export function createOutboxService({ device, db }) {
  const { clock, crypto, files, sharing } = device;
  const outbox = `${files.cacheDir}outbox/`;
  const leases = new Map();

  // Either way round, so that a clock set back keeps nothing for ever.
  const hasRunOut = ({ since, life = SHARED_FILE_LIFE_MS }) =>
    !(Math.abs(clock.now() - since) < life);

  // An import that slept in the background still needs the files that were picked for it.
  const strays = createStrayCopies(device, (since) => hasRunOut({ since }) && db.isIdle());

  async function sweep() {
    for (const { name, uri } of await files.list(outbox)) {
      if (!hasRunOut(leases.get(name) ?? { since: parseInt(name, 10) })) continue;
      await files.remove(uri);
      leases.delete(name);
    }
    await strays.sweep();
  }

  /**
   * Has `write(uri)` make a file, and names it only when it is whole. Each file has its own
   * folder, so a second one in the same minute never replaces one that is being shared.
   */
  async function produce(fileName, write) {
    const name = `${clock.now()}_${crypto.uuid()}`;
    const folder = `${outbox}${name}/`;
    // Writing and sharing can both wait behind the lock screen.
    leases.set(name, { since: clock.now(), life: DAY_MS });
    await files.makeFolder(folder);
    try {
      await write(`${folder}unfinished`);
      await files.move(`${folder}unfinished`, folder + fileName);
    } catch (error) {
      leases.delete(name);
      await files.remove(folder);
      throw error;
    }
    return { uri: folder + fileName, fileName };
  }

  return {
    sweep,
    produce,

    /** Makes a file from the text or bytes that `fill(append)` appends. */
    write: (fileName, fill) =>
      produce(fileName, async (uri) => {
        const writer = await files.openWriter(uri);
        let size = 0;
        try {
          await fill(async (...pieces) => {
            for (const piece of pieces) size += await writer.write(piece);
          });
        } finally {
          await writer.close();
        }
        if ((await files.sizeOf(uri)) !== size) throw diskFullError();
      }),

    /** The receiving app's time to read the file runs from now. */
    share({ uri, fileName }) {
      leases.set(uri.split("/").at(-2), { since: clock.now() });
      return sharing.share(uri, { mimeType: mimeTypeOf(fileName), title: fileName });
    },

    /** Gives whether the user chose a folder and the file is now there. */
    saveToFolder: ({ uri }) => sharing.saveToFolder(uri),

    async sweepAtStart() {
      await strays.clear();
      await sweep();
    },

    async clear() {
      await strays.clear();
      await files.remove(outbox);
    },
  };
}
