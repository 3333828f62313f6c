import { SHARED_FILE_LIFE_MS } from "../config/limits.js";
import { mimeTypeOf } from "../formats/fileNames.js";
import { diskFullError } from "../utils/errors.js";

// Where the file picker and the printer leave their plain copies.
const LIBRARY_FOLDERS = ["DocumentPicker/", "Print/"];

/** Files on their way out. They are not encrypted, so none stays longer than sharing needs. */
export function createOutboxService({ device: { clock, crypto, files, sharing } }) {
  const outbox = `${files.cacheDir}outbox/`;

  async function sweep() {
    for (const { name, uri } of await files.list(outbox)) {
      // Either way round, so that a clock set back keeps nothing for ever.
      const isFresh = Math.abs(clock.now() - parseInt(name, 10)) < SHARED_FILE_LIFE_MS;
      if (!isFresh) await files.remove(uri);
    }
  }

  async function clearLibraryFolders() {
    for (const folder of LIBRARY_FOLDERS) await files.remove(files.cacheDir + folder);
  }

  /**
   * Has `write(uri)` make a file, and names it only when it is whole. Each file has its own
   * folder, so a second one in the same minute never replaces one that is being shared.
   */
  async function produce(fileName, write) {
    const folder = `${outbox}${clock.now()}_${crypto.uuid()}/`;
    await files.makeFolder(folder);
    try {
      await write(`${folder}unfinished`);
      await files.move(`${folder}unfinished`, folder + fileName);
    } catch (error) {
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

    share: ({ uri, fileName }) =>
      sharing.share(uri, { mimeType: mimeTypeOf(fileName), title: fileName }),

    async sweepAtStart() {
      await clearLibraryFolders();
      await sweep();
    },

    async clear() {
      await clearLibraryFolders();
      await files.remove(outbox);
    },
  };
}
