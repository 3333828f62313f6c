import { Buffer } from "node:buffer";
import fs from "node:fs";
import { missingFileError, storageError, translatingErrors } from "../../../src/device/errors.js";

function describeEntry(folderUri, name) {
  const stats = fs.statSync(folderUri + name);
  const isFolder = stats.isDirectory();
  const uri = folderUri + name + (isFolder ? "/" : "");
  return { name, uri, isFolder, modifiedAt: Math.round(stats.mtimeMs) };
}

function openReader(uri, offset = 0) {
  const handle = fs.openSync(uri, "r");
  return translatingErrors(storageError, {
    read(maxBytes) {
      const bytes = new Uint8Array(maxBytes);
      const length = fs.readSync(handle, bytes, { position: offset });
      offset += length;
      return bytes.subarray(0, length);
    },
    close: () => fs.closeSync(handle),
  });
}

/** Real files under `folder`, where a URI is a path. What is made here is dated by `clock`. */
export function createFiles(folder, clock) {
  const documentsDir = `${folder}/documents/`;
  const cacheDir = `${folder}/cache/`;
  [documentsDir, cacheDir].forEach((dir) => fs.mkdirSync(dir, { recursive: true }));
  const stamp = (uri) => fs.utimesSync(uri, clock.now() / 1000, clock.now() / 1000);

  const calls = translatingErrors(storageError, {
    exists: (uri) => fs.existsSync(uri),
    sizeOf: (uri) => fs.statSync(uri).size,
    freeSpace() {
      const { bavail, bsize } = fs.statfsSync(folder);
      return bavail * bsize;
    },
    makeFolder(uri) {
      if (fs.mkdirSync(uri, { recursive: true })) stamp(uri);
    },
    list: (uri) =>
      fs.existsSync(uri) ? fs.readdirSync(uri).map((name) => describeEntry(uri, name)) : [],
    move(from, to) {
      if (fs.existsSync(to)) throw new Error("Destination already exists");
      fs.renameSync(from, to);
    },
    copy(from, to) {
      if (!fs.existsSync(from)) throw missingFileError();
      fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
    },
    release: (uri) => void (uri.startsWith(cacheDir) && fs.rmSync(uri, { force: true })),
    remove: (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    openWriter(uri) {
      const handle = fs.openSync(uri, "wx");
      stamp(uri);
      return translatingErrors(storageError, {
        write(data) {
          fs.writeFileSync(handle, data);
          stamp(uri);
          return Buffer.byteLength(data);
        },
        close: () => fs.closeSync(handle),
      });
    },
    openReader,
  });
  return { documentsDir, cacheDir, ...calls };
}
