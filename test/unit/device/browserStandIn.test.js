import initSqlJs from "sql.js";
import { realTime } from "../../../src/device/clock.js";
import { diskFullError } from "../../../src/utils/errors.js";
import { CONTRACT } from "../../contract/index.js";
import { crypto } from "../../stand-ins/browser/crypto.js";
import { createDatabase } from "../../stand-ins/browser/database.js";
import { createDisk } from "../../stand-ins/browser/files.js";

globalThis.navigator = { storage: { estimate: async () => ({ quota: 2 ** 30, usage: 0 }) } };

/** The browser's files and database, with a Map for IndexedDB. */
async function browserParts() {
  const entries = new Map();
  const shelf = {
    get: async (key) => entries.get(key),
    keys: async () => [...entries.keys()],
    update: jest.fn(async ({ remove = [], put = {} }) => {
      remove.forEach((key) => entries.delete(key));
      Object.entries(put).forEach(([key, value]) => entries.set(key, value));
    }),
  };
  const disk = createDisk(shelf);
  const database = createDatabase(await initSqlJs(), disk);
  return { shelf, files: disk.files, database, crypto, clock: realTime };
}

test.each(CONTRACT.filter(({ part }) => ["files", "database"].includes(part)))(
  "the browser's $part: $name",
  async ({ expectOf }) => expectOf(await browserParts()),
);

test("a commit that the browser cannot store is undone", async () => {
  const { shelf, files, database } = await browserParts();
  const sql = await database.open(`${files.documentsDir}a.db`, "ab".repeat(32));
  await sql.exec("PRAGMA foreign_keys = ON; CREATE TABLE t(n)");
  await sql.exec("BEGIN; INSERT INTO t VALUES (1)");
  shelf.update.mockRejectedValueOnce(diskFullError());
  await expect(sql.exec("COMMIT")).rejects.toMatchObject({ code: "disk_full" });
  expect(await sql.all("SELECT * FROM t")).toEqual([]);
  expect(await sql.all("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
});
