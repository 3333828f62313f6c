import fs from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";

class NativePath {
  constructor(uri) {
    this.path = fileURLToPath(uri).replace(/\/$/, "");
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  get uri() {
    return pathToFileURL(this.path).href + (this instanceof FileSystemDirectory ? "/" : "");
  }
  get exists() {
    return this.stats?.isDirectory() === this instanceof FileSystemDirectory;
  }
  validatePath() {}
  info() {
    return { exists: this.exists, uri: this.uri, modificationTime: this.stats?.mtimeMs };
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  async move(to) {
    const path = to.stats?.isDirectory() ? `${to.path}/${this.name}` : to.path;
    if (fs.existsSync(path)) throw new Error("Destination already exists");
    fs.renameSync(this.path, path);
    this.path = path;
  }
}

class FileSystemFile extends NativePath {
  get size() {
    return this.stats?.size ?? null;
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  async copy(to) {
    fs.copyFileSync(
      this.path,
      to.stats?.isDirectory() ? `${to.path}/${this.name}` : to.path,
      fs.constants.COPYFILE_EXCL,
    );
  }

  open(mode) {
    const handle = fs.openSync(this.path, mode === "r" ? "r" : "a+");
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(handle, bytes, { position: this.offset });
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        if (!ArrayBuffer.isView(bytes)) throw new TypeError("Cannot convert to a ByteArray");
        fs.writeFileSync(handle, bytes);
      },
      close: () => fs.closeSync(handle),
    };
  }
}

class FileSystemDirectory extends NativePath {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("Unable to create: it already exists");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURI(entry.name),
    }));
  }
}

/** The native side of expo-file-system, on real files so that SQLite sees the same ones. */
export function createFileSystem(folder) {
  const [documentDirectory, cacheDirectory] = ["files", "cache"].map((name) => {
    fs.mkdirSync(`${folder}/${name}`, { recursive: true });
    return pathToFileURL(`${folder}/${name}/`).href;
  });
  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask: class {},
    FileSystemUploadTask: class {},
    documentDirectory,
    cacheDirectory,
  };
}
