import { readFile, writeFile } from "../stand-ins/wholeFiles.js";
import { expectEqual, expectFailure } from "./assertions.js";

const KEY = "0123456789abcdef".repeat(4);
const OTHER_KEY = "fedcba9876543210".repeat(4);
const NAME = "Sunita सुनीता முருகன் 🙂";

const ADD_MANY = `
  WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 2000)
  INSERT INTO people(name) SELECT 'Sunita ' || n FROM numbers`;

/** The database "a.db", with one person in it. */
async function openFilled(open) {
  const sql = await open("a.db", KEY);
  await sql.exec("CREATE TABLE people(id INTEGER PRIMARY KEY, name TEXT); PRAGMA user_version = 7");
  await sql.run("INSERT INTO people(name) VALUES (?)", [NAME]);
  return sql;
}

const expectOnePerson = async (sql) =>
  expectEqual(await sql.all("SELECT * FROM people"), [{ id: 1, name: NAME }]);

/** The bytes of a database of many pages. */
async function largeFile({ open, files, folder }) {
  const sql = await openFilled(open);
  await sql.exec(ADD_MANY);
  await sql.close();
  return readFile(files, `${folder}a.db`);
}

export const DATABASE_CHECKS = {
  async "parameters bind by position and by name"({ open }) {
    const sql = await open("a.db", KEY);
    const row = { a: NAME, b: 1_800_000_000_000, c: 1.5, d: null };
    expectEqual(await sql.all("SELECT ? a, ? b, ? c, ? d", Object.values(row)), [row]);
    expectEqual(await sql.all("SELECT $a + $a AS sum LIMIT $b", { $a: 2, $b: 1, $spare: 0 }), [
      { sum: 4 },
    ]);
    expectEqual(await sql.all("SELECT 1 WHERE 0"), []);
  },

  async "text cast to a BLOB comes as UTF-8 bytes that a writer accepts"({ open, files, folder }) {
    const sql = await open("a.db", KEY);
    // expo-sqlite fetches the first row apart from the rest.
    const rows = await sql.all("SELECT CAST('द' AS BLOB) AS bytes FROM json_each('[1, 2]')");
    const writer = await files.openWriter(`${folder}a.csv`);
    for (const { bytes } of rows) expectEqual(await writer.write(bytes), 3);
    await writer.close();
    const written = await readFile(files, `${folder}a.csv`);
    expectEqual([...written], [0xe0, 0xa4, 0xa6, 0xe0, 0xa4, 0xa6]);
  },

  async "it has JSONB, and ORDER BY inside an aggregate"({ open }) {
    const sql = await open("a.db", KEY);
    const query =
      "SELECT json_group_array(jsonb(value) ->> 0 ORDER BY key DESC) AS firsts FROM json_each(?)";
    expectEqual(await sql.all(query, ["[[1], [2]]"]), [{ firsts: "[2,1]" }]);
  },

  async "run reports what it changed"({ open }) {
    const sql = await openFilled(open);
    const add = "INSERT INTO people(name) SELECT value FROM json_each(?)";
    expectEqual(await sql.run(add, ['["a", "b"]']), { changes: 2, lastInsertRowId: 3 });
    expectEqual((await sql.run("DELETE FROM people WHERE id = ?", [9])).changes, 0);
  },

  async "a statement runs again after other values, a failure, a new schema and many others"({
    open,
  }) {
    const sql = await openFilled(open);
    const add = (id) => sql.run("INSERT INTO people(id) VALUES (?)", [id]);
    const find = (id) => sql.all("SELECT * FROM people WHERE id = ?", [id]);
    await expectFailure(add(1));
    await add(2);
    expectEqual(await Promise.all([find(1), find(2)]), [
      [{ id: 1, name: NAME }],
      [{ id: 2, name: null }],
    ]);
    await sql.exec("ALTER TABLE people DROP COLUMN name");
    expectEqual(await find(2), [{ id: 2 }]);
    for (let other = 0; other < 40; other++) await sql.all(`SELECT ${other}`);
    expectEqual(await find(1), [{ id: 1 }]);
  },

  async "an insert can return its rows, and a savepoint takes back only its own"({ open }) {
    const sql = await openFilled(open);
    await sql.exec("BEGIN");
    expectEqual(await sql.all("INSERT INTO people(name) VALUES ('a') RETURNING id"), [{ id: 2 }]);
    await sql.exec("SAVEPOINT part; DELETE FROM people; ROLLBACK TO part; COMMIT");
    expectEqual(await sql.all("SELECT id FROM people"), [{ id: 1 }, { id: 2 }]);
  },

  async "it knows its own size"({ open, files, folder }) {
    const sql = await openFilled(open);
    const query = "SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size";
    const [{ size }] = await sql.all(query);
    expectEqual([size > 0, size <= (await files.sizeOf(`${folder}a.db`))], [true, true]);
  },

  async "a commit outlives its connection, and an open transaction does not"({ open }) {
    const sql = await openFilled(open);
    expectEqual(await sql.isInTransaction(), false);
    await sql.exec("BEGIN IMMEDIATE; DELETE FROM people");
    expectEqual(await sql.isInTransaction(), true);
    await sql.close();
    await expectOnePerson(await open("a.db", KEY));
  },

  async "foreign keys start off; pragmas and temporary tables outlive a commit"({ open }) {
    const sql = await openFilled(open);
    expectEqual(await sql.all("PRAGMA foreign_keys"), [{ foreign_keys: 0 }]);
    await sql.exec("PRAGMA foreign_keys = ON; CREATE TEMP TABLE held AS SELECT name FROM people");
    await sql.exec("BEGIN; CREATE TABLE pets(owner REFERENCES people); COMMIT");
    await expectFailure(sql.run("INSERT INTO pets VALUES (9)"));
    expectEqual(await sql.all("SELECT * FROM temp.held"), [{ name: NAME }]);
  },

  async "a wrong key is unreadable and harms nothing"({ open }) {
    await (await openFilled(open)).close();
    await expectFailure(open("a.db", OTHER_KEY), "unreadable");
    await expectOnePerson(await open("a.db", KEY));
  },

  async "what is not a key is refused"({ open, folder }) {
    await expectFailure(open("b.db", null));
    await expectFailure((await openFilled(open)).copyTo(`${folder}c.db`, ""));
  },

  async "a file of another kind, or one cut short, is unreadable"(context) {
    const { open, files, folder } = context;
    await writeFile(files, `${folder}text.db`, "HouseholdID,ChildID\r\n".repeat(400));
    await expectFailure(open("text.db", KEY), "unreadable");
    await writeFile(files, `${folder}cut.db`, (await largeFile(context)).subarray(0, 20_000));
    const reading = open("cut.db", KEY).then((sql) => sql.all("SELECT * FROM people"));
    await expectFailure(reading, "unreadable");
  },

  async "a database with no room fails as disk_full and keeps what it had"({ open }) {
    const sql = await openFilled(open);
    await sql.exec("PRAGMA max_page_count = 4");
    await expectFailure(sql.run(ADD_MANY), "disk_full");
    await expectFailure(sql.exec(ADD_MANY), "disk_full");
    await expectOnePerson(sql);
  },

  async "a copy has the rows and the version, under its own key, wherever it is moved"({
    open,
    files,
    folder,
  }) {
    const sql = await openFilled(open);
    await sql.copyTo(`${folder}copy.tmp`, OTHER_KEY);
    await sql.exec("DELETE FROM people");
    await files.move(`${folder}copy.tmp`, `${folder}copy.db`);
    await expectFailure(open("copy.db", KEY), "unreadable");
    const copy = await open("copy.db", OTHER_KEY);
    await expectOnePerson(copy);
    expectEqual(await copy.all("PRAGMA user_version"), [{ user_version: 7 }]);
  },
};

export const ENCRYPTION_CHECKS = {
  async "neither a database nor its copy holds readable text"({ open, files, folder }) {
    await (await openFilled(open)).copyTo(`${folder}copy.db`, OTHER_KEY);
    for (const name of ["a.db", "copy.db"]) {
      const text = String.fromCharCode(...(await readFile(files, folder + name)));
      expectEqual([text.length > 0, /Sunita|people|SQLite format/.test(text)], [true, false]);
    }
  },

  async "one changed bit in a later page is unreadable, on each call that meets it"(context) {
    const bytes = await largeFile(context);
    bytes[bytes.length - 1000] ^= 1;
    await writeFile(context.files, `${context.folder}changed.db`, bytes);
    const sql = await context.open("changed.db", KEY);
    await expectFailure(sql.all("SELECT * FROM people"), "unreadable");
    await expectFailure(sql.run("UPDATE people SET name = ''"), "unreadable");
  },
};
