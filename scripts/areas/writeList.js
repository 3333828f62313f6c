import fs from "node:fs";
import path from "node:path";

// One area a line, so that the difference between two lists can be read.
const toLines = (areas) => `[\n${areas.map((area) => JSON.stringify(area)).join(",\n")}\n]`;

/** A write that fails leaves the earlier list as it was. */
export function writeList(file, { districts, blocks }) {
  const unfinished = `${file}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  try {
    fs.writeFileSync(
      unfinished,
      `{"districts":${toLines(districts)},"blocks":${toLines(blocks)}}\n`,
    );
    fs.renameSync(unfinished, file);
  } finally {
    fs.rmSync(unfinished, { force: true });
  }
}
