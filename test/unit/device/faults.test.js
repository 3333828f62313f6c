import { injectFaults } from "../../stand-ins/faults.js";
import { freshPhone } from "../../support/phone.js";

const KEY = "ab".repeat(32);

let device, faults, uri;
beforeEach(() => {
  device = freshPhone().device;
  faults = injectFaults(device);
  uri = `${device.files.cacheDir}a`;
});

async function openWithUncommittedRow() {
  const sql = await device.database.open(uri, KEY);
  await sql.exec("CREATE TABLE t(n); BEGIN; INSERT INTO t VALUES (1)");
  return sql;
}

test("failNext fails one call, after those that it skips", async () => {
  faults.failNext("secrets.get", "keystore", { skip: 1 });
  expect(await device.secrets.get("a")).toBeNull();
  await expect(device.secrets.get("a")).rejects.toMatchObject({ code: "keystore" });
  expect(await device.secrets.get("a")).toBeNull();
});

test("a full disk leaves half of each write, until it is cleared", async () => {
  const writer = await device.files.openWriter(uri);
  faults.failAlways("writer.write", "disk_full");
  await expect(writer.write("1234")).rejects.toMatchObject({ code: "disk_full" });
  await expect(writer.write("12")).rejects.toMatchObject({ code: "disk_full" });
  expect(await device.files.sizeOf(uri)).toBe(3);
  faults.clear();
  expect(await writer.write("12")).toBe(2);
  await writer.close();
});

test("a full disk rolls the transaction back, as SQLite does", async () => {
  const sql = await openWithUncommittedRow();
  faults.failNext("connection.exec", "disk_full");
  await expect(sql.exec("COMMIT")).rejects.toMatchObject({ code: "disk_full" });
  expect(await sql.isInTransaction()).toBe(false);
  expect(await sql.all("SELECT * FROM t")).toEqual([]);
});

test("a lost keystore entry stays lost", async () => {
  await device.secrets.set("a", "text");
  faults.failNext("secrets.get", "lost_entry");
  expect([await device.secrets.get("a"), await device.secrets.get("a")]).toEqual([null, null]);
});

test("an interceptor sees calls on handles, and a killed process frees the database", async () => {
  const names = [];
  const stop = faults.intercept(({ name, proceed }) => names.push(name) && proceed());
  await openWithUncommittedRow();
  stop();
  await faults.closeHandles();

  const sql = await device.database.open(uri, KEY);
  await sql.run("INSERT INTO t VALUES (2)");
  expect(await sql.all("SELECT * FROM t")).toEqual([{ n: 2 }]);
  expect(names).toEqual(["database.open", "connection.exec"]);
});
