import { Directory, File, FileMode, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { missingFileError } from "./errors.js";
import { storageCalls } from "./storageCalls.js";

const entryAt = (uri) => (uri.endsWith("/") ? new Directory(uri) : new File(uri));

const describeEntry = (entry) => ({
  name: entry.name,
  uri: entry.uri,
  isFolder: entry instanceof Directory,
  modifiedAt: entry.info().modificationTime,
});

function openWriter(uri) {
  const file = new File(uri);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return storageCalls({
    write(data) {
      const bytes = typeof data === "string" ? encoder.encode(data) : data;
      handle.writeBytes(bytes);
      return bytes.length;
    },
    close: () => handle.close(),
  });
}

/** Android's picker gives the user's own file. iOS gives a copy, as sharing does on both. */
const IOS_COPY = /\/(Application\/[\dA-F-]{36}\/(tmp|Documents\/Inbox)|AppGroup\/[\dA-F-]{36})\//;
const isOwnCopy = (uri) =>
  uri.startsWith("file:") && (uri.startsWith(Paths.cache.uri) || IOS_COPY.test(uri));

function openReader(uri, offset = 0) {
  // In the default mode Android would make a missing file.
  const handle = new File(uri).open(FileMode.ReadOnly);
  handle.offset = offset;
  return storageCalls({
    read: (maxBytes) => handle.readBytes(maxBytes),
    close: () => handle.close(),
  });
}

export const files = {
  documentsDir: Paths.document.uri,
  cacheDir: Paths.cache.uri,
  freeSpace: () => getFreeDiskStorageAsync(),
  ...storageCalls({
    exists: (uri) => entryAt(uri).exists,
    sizeOf(uri) {
      const file = new File(uri);
      if (!file.exists) throw new Error("File does not exist");
      return file.size;
    },
    makeFolder: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    list(uri) {
      const folder = new Directory(uri);
      return folder.exists ? folder.list().map(describeEntry) : [];
    },
    async move(from, to) {
      const destination = entryAt(to);
      // A folder would be moved into one that exists.
      if (destination.exists) throw new Error("Destination already exists");
      await entryAt(from).move(destination);
    },
    async copy(from, to) {
      const original = new File(from);
      if (!original.exists) throw missingFileError();
      await original.copy(new File(to));
    },
    release(uri) {
      if (isOwnCopy(uri) && new File(uri).exists) new File(uri).delete();
    },
    remove(uri) {
      const entry = entryAt(uri);
      if (entry.exists) entry.delete();
    },
    openWriter,
    openReader,
  }),
};
