import { Buffer } from "node:buffer";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { csvOf } from "../../../dev/sample/rows.js";
import { scratchFolder } from "../../support/phone.js";
import { row } from "./officer.js";

const MB = 1024 * 1024;
const START = csvOf([row("a")]);

const append100Mb = (text) => (file) => fs.appendFileSync(file, Buffer.alloc(100 * MB, text));

test.each([
  ["a file past the limit", START, (file) => fs.truncateSync(file, 251 * MB), /250 MB/],
  ["one endless line", START, append100Mb("x"), /line 3 .* 64 KB/],
  ["an unclosed quote", `${START}"`, append100Mb(`${row("b")}\r\n`), /line 3 .*quote/],
])("%s is refused within seconds in a 200 MB heap", (_, start, grow, cause) => {
  const file = path.join(scratchFolder(), "huge.csv");
  fs.writeFileSync(file, start);
  grow(file);

  const { status, stdout } = spawnSync(
    process.execPath,
    ["--max-old-space-size=200", "dev/compile.js", file, "--json"],
    { encoding: "utf8", timeout: 30_000 },
  );
  fs.rmSync(file);

  expect(status).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({
    files: [{ accepted: 0, refused: expect.stringMatching(cause) }],
    totals: [],
  });
});
