import { readFile, writeFile } from "../stand-ins/wholeFiles.js";
import { expectEqual, expectFailure } from "./assertions.js";

export const FILE_CHECKS = {
  async "the two folders exist, on a disk with room"({ files }) {
    for (const uri of [files.documentsDir, files.cacheDir]) {
      expectEqual([uri.endsWith("/"), await files.exists(uri)], [true, true]);
    }
    expectEqual((await files.freeSpace()) > 0, true);
  },

  async "a writer takes text as UTF-8 and part of a buffer, and counts the bytes"({
    files,
    folder,
  }) {
    const writer = await files.openWriter(`${folder}a`);
    expectEqual(await writer.write("\uFEFFद"), 6);
    expectEqual(await writer.write(new Uint8Array([1, 2, 0, 4]).subarray(1, 3)), 2);
    await writer.close();
    expectEqual([...(await readFile(files, `${folder}a`))], [239, 187, 191, 224, 164, 166, 2, 0]);
  },

  async "a reader gives the file in pieces, then nothing"({ files, folder }) {
    await writeFile(files, `${folder}a`, new Uint8Array([1, 2, 3]));
    const reader = await files.openReader(`${folder}a`);
    const pieces = [await reader.read(2), await reader.read(2), await reader.read(2)];
    await reader.close();
    expectEqual(
      pieces.map((piece) => [...piece]),
      [[1, 2], [3], []],
    );
  },

  async "a reader can start at any byte"({ files, folder }) {
    await writeFile(files, `${folder}a`, new Uint8Array([1, 2, 3]));
    const reader = await files.openReader(`${folder}a`, 2);
    const piece = await reader.read(9);
    await reader.close();
    expectEqual([...piece], [3]);
  },

  async "copy leaves the original, and names a missing one; release deletes the app's own copy"({
    files,
    folder,
  }) {
    await expectFailure(files.copy(`${folder}a`, `${folder}b`), "missing_file");
    await writeFile(files, `${folder}a`, "123");
    await files.copy(`${folder}a`, `${folder}b`);
    expectEqual([await files.sizeOf(`${folder}a`), await files.sizeOf(`${folder}b`)], [3, 3]);
    for (const name of ["b", "b"]) await files.release(folder + name);
    expectEqual(await files.exists(`${folder}b`), false);
  },

  async "a writer needs its folder and replaces no file"({ files, folder }) {
    await expectFailure(files.openWriter(`${folder}missing/a`));
    await writeFile(files, `${folder}a`, "kept");
    await expectFailure(files.openWriter(`${folder}a`));
    expectEqual(await files.sizeOf(`${folder}a`), 4);
  },

  async "a missing file has no size and no reader"({ files, folder }) {
    await expectFailure(files.sizeOf(`${folder}a`));
    await expectFailure(files.openReader(`${folder}a`));
    expectEqual(await files.exists(`${folder}a`), false);
  },

  async "a folder lists its own entries, with their times"({ files, clock, folder }) {
    await files.makeFolder(`${folder}b/deep/`);
    await files.makeFolder(`${folder}b/deep/`);
    await writeFile(files, `${folder}a.csv`, "x");
    const entries = (await files.list(folder)).sort((a, b) => (a.name < b.name ? -1 : 1));
    expectEqual(
      entries.map(({ name, uri, isFolder }) => [name, isFolder, uri.endsWith("/")]),
      [
        ["a.csv", false, false],
        ["b", true, true],
      ],
    );
    expectEqual(await files.sizeOf(entries[0].uri), 1);
    expectEqual(Math.abs(entries[0].modifiedAt - clock.now()) < 60_000, true);
    expectEqual(typeof entries[1].modifiedAt, "number");
    expectEqual(await files.list(`${folder}missing/`), []);
  },

  async "move takes a file or a folder, and replaces neither"({ files, folder }) {
    await files.makeFolder(`${folder}old/`);
    await writeFile(files, `${folder}a`, "1");
    await writeFile(files, `${folder}b`, "22");
    await expectFailure(files.move(`${folder}a`, `${folder}b`));
    await files.move(`${folder}a`, `${folder}old/c`);
    await files.move(`${folder}old/`, `${folder}new/`);
    await files.makeFolder(`${folder}old/`);
    await expectFailure(files.move(`${folder}new/`, `${folder}old/`));
    expectEqual(await files.exists(`${folder}a`), false);
    expectEqual([await files.sizeOf(`${folder}new/c`), await files.sizeOf(`${folder}b`)], [1, 2]);
  },

  async "remove takes a file, a full folder, and what is not there"({ files, folder }) {
    await files.makeFolder(`${folder}b/deep/`);
    for (const name of ["a", "a-journal", "b/deep/c"]) await writeFile(files, folder + name, "x");
    for (const name of ["a", "b/", "a", "b/"]) await files.remove(folder + name);
    expectEqual(
      (await files.list(folder)).map(({ name }) => name),
      ["a-journal"],
    );
  },
};
