import { parseArgs } from "node:util";
import { inRamFolder } from "../support/ramFolder.js";
import { playSeason } from "./season.js";

const USAGE = "Usage: npm run season -- [--seed N] [--weeks N] [--csv-only]";
const OPTIONS = {
  seed: { type: "string", default: "1" },
  weeks: { type: "string", default: "6" },
  "csv-only": { type: "boolean" },
};
const MOST_WEEKS = 8;

function readArguments() {
  try {
    const { seed, weeks, "csv-only": isCsvOnly } = parseArgs({ options: OPTIONS }).values;
    if (!/^\d+$/.test(seed + weeks) || weeks < 1 || weeks > MOST_WEEKS)
      throw new Error(`The seed is a whole number, and the weeks are 1 to ${MOST_WEEKS}.`);
    return { seed: Number(seed), weeks: Number(weeks), isCsvOnly };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

const options = readArguments();
const difference = await inRamFolder((folder) =>
  playSeason({ ...options, folder, print: console.log }),
);
if (difference) {
  console.error(difference);
  process.exitCode = 1;
}
