import path from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { countOf } from "../src/utils/text.js";
import { buildOfficialList } from "./areas/officialList.js";
import { buildStarterList } from "./areas/starterList.js";
import { writeList } from "./areas/writeList.js";

const BUNDLED_LIST = fileURLToPath(new URL("../assets/areas.json", import.meta.url));
const USAGE = `Usage: npm run areas -- [FILE...] [--out FILE]

  FILE   A block list of the Local Government Directory: .csv, .xls or .xlsx, or a folder
         with blocks.json, districts.json and states.json. Without one, builds the starter list.
  --out  Where to write, in place of assets/areas.json.`;

// npm runs a script in the project's root, wherever the command was typed.
const asTyped = (file) => path.resolve(process.env.INIT_CWD ?? ".", file);

function describe({ districts, blocks }) {
  const whole = blocks.filter((block) => block.wholeDistrict).length;
  const states = new Set(districts.map((district) => district.state)).size;
  return (
    `${countOf(blocks.length - whole, "block")} and ${countOf(districts.length, "district")} ` +
    `in ${countOf(states, "state")}` +
    (whole > 0 ? `; ${countOf(whole, "district")} without blocks can be chosen whole` : "")
  );
}

function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: "string", default: BUNDLED_LIST }, help: { type: "boolean" } },
  });
  if (values.help) return USAGE;

  const files = positionals.map(asTyped);
  const out = asTyped(values.out);
  if (files.includes(out)) throw new Error(`${out} is being read. Give --out another file.`);
  const list = files.length > 0 ? buildOfficialList(files) : buildStarterList();
  writeList(out, list);
  return `Wrote ${out}: ${describe(list)}.`;
}

try {
  console.log(run());
} catch (error) {
  console.error(`${error.message}\nNothing was written. See docs/areas.md.`);
  process.exitCode = 1;
}
