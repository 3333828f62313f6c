import fs from "node:fs";
import path from "node:path";
import { cleanEntry } from "./cleanEntry.js";
import { finishList } from "./finishList.js";
import { readJsonEntries } from "./jsonLayout.js";
import { nameKey } from "./names.js";
import { readTableEntries } from "./tableLayout.js";

function readEntries(file) {
  if (!fs.existsSync(file)) throw new Error("There is no such file.");
  if (fs.statSync(file).isDirectory()) return readJsonEntries(path.join(file, "blocks.json"));
  if (/\.(zip|7z|gz)$/i.test(file)) throw new Error("Unpack it, and give the block list inside.");
  return /\.json$/i.test(file) ? readJsonEntries(file) : readTableEntries(file);
}

const fullName = ({ name, state }) => (state ? `${name}, ${state}` : name);

function addOnce(areas, key, area, place) {
  const earlier = areas.get(key) ?? area;
  if (nameKey(fullName(earlier)) !== nameKey(fullName(area))) {
    throw new Error(
      `${place} gives the code ${area.code} to "${fullName(area)}", but "${fullName(earlier)}" ` +
        "already has it. Use downloads of one date.",
    );
  }
  areas.set(key, earlier);
}

/** One list from any number of Local Government Directory files, under the directory's codes. */
export function buildOfficialList(files) {
  const districts = new Map();
  const blocks = new Map();
  for (const file of files) {
    try {
      const entries = readEntries(file).map(cleanEntry);
      if (!entries.some(({ block }) => block)) throw new Error("It lists no blocks.");
      for (const { place, district, block } of entries) {
        addOnce(districts, district.code, district, place);
        // A block that a new district cut in two keeps its one code under both.
        if (block) addOnce(blocks, `${district.code}/${block.code}`, block, place);
      }
    } catch (cause) {
      throw new Error(`${file}: ${cause.message}`, { cause });
    }
  }
  return finishList({ districts: [...districts.values()], blocks: [...blocks.values()] });
}
