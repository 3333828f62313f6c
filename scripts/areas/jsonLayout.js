import fs from "node:fs";
import path from "node:path";
import { readText } from "./readText.js";

function parseJson(file) {
  const text = readText(file);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${path.basename(file)} is not JSON (${cause.message}).`, { cause });
  }
}

function readRecords(file, fields) {
  const name = path.basename(file);
  if (!fs.existsSync(file)) {
    throw new Error(
      `${name} is missing. Keep blocks.json, districts.json and states.json together.`,
    );
  }
  const records = parseJson(file);
  if (!Array.isArray(records)) throw new Error(`${name} is not a list of {${fields.join(", ")}}.`);
  return records.map((record, index) => {
    const place = `Record ${index + 1} of ${name}`;
    const missing = fields.find((field) => record?.[field] == null);
    if (missing) throw new Error(`${place} has no ${missing}.`);
    return { ...record, place };
  });
}

function findParent(record, field, parents) {
  const parent = parents.find(({ code }) => String(code) === String(record[field]));
  if (!parent) throw new Error(`${record.place} has the unknown ${field} "${record[field]}".`);
  return parent;
}

/** This layout alone also lists the districts that have no block. */
export function readJsonEntries(blocksFile) {
  const beside = (name) => path.join(path.dirname(blocksFile), name);
  const blocks = readRecords(blocksFile, ["code", "name", "district_code"]);
  const states = readRecords(beside("states.json"), ["code", "name"]);
  const districts = readRecords(beside("districts.json"), ["code", "name", "state_code"]).map(
    (district) => ({ ...district, state: findParent(district, "state_code", states).name }),
  );
  return [
    ...districts.map((district) => ({ place: district.place, district })),
    ...blocks.map((block) => ({
      place: block.place,
      district: findParent(block, "district_code", districts),
      block,
    })),
  ];
}
