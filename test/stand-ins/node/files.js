import fs from "node:fs";

/** Real files under `folder`, where a URI is a path. */
export function createFiles(folder) {
  const documentsDir = `${folder}/documents/`;
  const cacheDir = `${folder}/cache/`;
  [documentsDir, cacheDir].forEach((dir) => fs.mkdirSync(dir, { recursive: true }));
  return {
    documentsDir,
    cacheDir,
    exists: async (uri) => fs.existsSync(uri),
    sizeOf: async (uri) => fs.statSync(uri).size,
    async freeSpace() {
      const { bavail, bsize } = fs.statfsSync(folder);
      return bavail * bsize;
    },
    makeFolder: async (uri) => void fs.mkdirSync(uri, { recursive: true }),
    list: async (uri) =>
      (fs.existsSync(uri) ? fs.readdirSync(uri) : []).map((name) => {
        const stats = fs.statSync(uri + name);
        const isFolder = stats.isDirectory();
        return {
          name,
          uri: uri + name + (isFolder ? "/" : ""),
          isFolder,
          modifiedAt: stats.mtimeMs,
        };
      }),
    async move(from, to) {
      if (fs.existsSync(to)) throw new Error("Destination already exists");
      fs.renameSync(from, to);
    },
    remove: async (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    async openWriter(uri) {
      const handle = fs.openSync(uri, "wx");
      return {
        write: async (data) => fs.writeSync(handle, data),
        close: async () => fs.closeSync(handle),
      };
    },
    async openReader(uri) {
      const handle = fs.openSync(uri, "r");
      return {
        async read(maxBytes) {
          const bytes = new Uint8Array(maxBytes);
          return bytes.subarray(0, fs.readSync(handle, bytes));
        },
        close: async () => fs.closeSync(handle),
      };
    },
  };
}
