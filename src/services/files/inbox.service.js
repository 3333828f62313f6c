import { MAX_IMPORT_FILE_BYTES, MAX_UNPACKED_BYTES } from "../../config/limits.js";
import { formatOf } from "../../formats/fileKinds.js";
import { refuse } from "../../formats/import/refusals.js";
import { withoutLitter } from "../../formats/zip/directory.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";

/**
 * Files on their way in, each `{ name, uri, size }`. They are not encrypted, so no copy outlasts
 * its job. One that cannot be had comes with a `refusal` in place of its content.
 */
export function createInboxService({ device: { clock, crypto, filePicker, files } }) {
  const readable = (file) => ({ ...file, open: (offset) => files.openReader(file.uri, offset) });

  const orRefusal = ({ name }, work) =>
    work().catch((error) => {
      if (error.code !== "file_refused") throw error;
      return { name, size: 0, refusal: error.message };
    });

  // The work stands even if a copy will not go. The sweep then takes it, or reports it.
  const tidy = (removals) => Promise.allSettled(removals);

  /** Gives `work` the function that names a new file in a folder of its own. */
  async function inScratch(work) {
    const folder = `${files.cacheDir}inbox/${crypto.uuid()}/`;
    let count = 0;
    async function newUri() {
      if (count === 0) await files.makeFolder(folder);
      return `${folder}${++count}`;
    }
    return work(newUri).finally(() => tidy([files.remove(folder)]));
  }

  async function copyOf({ name, uri: original, size }, uri, maxBytes) {
    if (size > maxBytes) throw refuse.fileTooLarge();
    await files.copy(original, uri).catch((error) => {
      throw error.code === "missing_file" ? refuse.unreadable() : error;
    });
    return { name, uri, size: await files.sizeOf(uri) };
  }

  async function extract(zip, entry, uri, pause) {
    const { readEntry } = await import("../../formats/zip/readEntry.js");
    const writer = await files.openWriter(uri);
    let done = 0;
    try {
      await readEntry(zip, entry, async (bytes) =>
        pause((done += await writer.write(bytes)), entry.size),
      );
    } finally {
      await writer.close();
    }
    return readable({ name: entry.path.split("/").at(-1), uri, size: entry.size });
  }

  async function filesIn(file, newUri, pause) {
    if (file.size > MAX_IMPORT_FILE_BYTES) throw refuse.fileTooLarge();
    const { format, entries } = await formatOf(file);
    if (format !== "zip") return file;
    const inside = [];
    for (const entry of withoutLitter(entries)) {
      const unpacked = await extract(file, entry, await newUri(), pause);
      if ((await orRefusal(unpacked, () => formatOf(unpacked))).format === "zip")
        throw refuse.zipInZip();
      inside.push(unpacked);
    }
    if (inside.length === 0) throw refuse.emptyZip();
    return inside;
  }

  /** Another app's file can be copied but not read, so `work` gets copies. */
  const withCopies = (picked, { pause, maxBytes = MAX_IMPORT_FILE_BYTES }, work) =>
    inScratch(async (newUri) => {
      const copies = [];
      for (const file of picked) {
        await pause?.();
        copies.push(
          readable(await orRefusal(file, async () => copyOf(file, await newUri(), maxBytes))),
        );
      }
      return work(copies);
    });

  return {
    inScratch,
    extract,
    pick: ({ multiple = false } = {}) => filePicker.pick({ multiple }),

    /** Deletes whatever copies the phone made of picked or shared files. */
    release: (picked) => tidy(picked.map(({ uri }) => files.release(uri))),

    withCopies,

    /** `withCopies` for one file, which throws its refusal. */
    withCopy: (picked, options, work) =>
      withCopies([picked], options, ([file]) => {
        if (file.refusal) throw new AppError("file_refused", file.refusal);
        return work(file);
      }),

    /** The same files, each with the `kind` and `format` that its content shows, or else its `refusal`. */
    async identify(picked, progress) {
      const { kindOfFile } = await import("../../formats/kindOfFile.js");
      const checkpoint = createCheckpoint(clock, progress);
      const found = [];
      for (const file of picked) {
        await checkpoint(found.length, picked.length);
        const { kind, format, namesChildren, refusal } = await withCopies(
          [file],
          { maxBytes: MAX_UNPACKED_BYTES },
          ([copy]) => (copy.refusal ? copy : orRefusal(copy, () => kindOfFile(copy))),
        );
        found.push({ ...file, kind, format, namesChildren, refusal });
      }
      return found;
    },

    /** `work` gets the files, with those of each zip in its place. */
    withUnpacked: (copies, pause, work) =>
      inScratch(async (newUri) => {
        const found = [];
        for (const file of copies)
          found.push(
            file.refusal
              ? file
              : await orRefusal(file, () => filesIn(readable(file), newUri, pause)),
          );
        return work(found.flat());
      }),
  };
}
