import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { buildStarterList } from "../../../../scripts/areas/starterList.js";
import { LIST, rows2026, save, toCsv } from "./layouts.js";

const FILES = { "blocks.csv": toCsv(rows2026()), "notes.csv": "Name,Age", "old.json": "earlier" };

/** Runs the command as npm does when it is typed in another folder, and reads that folder back. */
function run(...args) {
  const folder = path.dirname(save(FILES)[0]);
  const result = spawnSync(process.execPath, ["scripts/areas.js", ...args], {
    encoding: "utf8",
    env: { ...process.env, INIT_CWD: folder },
  });
  const read = (name) => [name, fs.readFileSync(path.join(folder, name), "utf8")];
  return { ...result, files: Object.fromEntries(fs.readdirSync(folder).map(read)) };
}

test("replaces the list and says what it holds", () => {
  const { status, stdout, files } = run("blocks.csv", "--out", "old.json");
  expect(status).toBe(0);
  expect(stdout).toContain("3 blocks and 2 districts in 1 state");
  expect(JSON.parse(files["old.json"])).toEqual(LIST);
});

test("builds the starter list when given no file", () => {
  expect(JSON.parse(run("--out", "new.json").files["new.json"])).toEqual(buildStarterList());
});

test.each([
  ["notes.csv: This is not a list of blocks", ["blocks.csv", "notes.csv"]],
  ["lost.csv: There is no such file", ["lost.csv"]],
  ["old.json is being read", ["old.json"]],
  ["Unknown option '--state'", ["blocks.csv", "--state"]],
])("writes nothing and says: %s", (message, args) => {
  const { status, stderr, files } = run(...args, "--out", "old.json");
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(files).toEqual(FILES);
});
