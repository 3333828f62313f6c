import { parseArgs } from "node:util";
import { inRamFolder } from "../support/ramFolder.js";
import { soak } from "./soak.js";

const USAGE = "Usage: npm run soak -- [--seed N] [--interruptions N]";
const OPTIONS = {
  seed: { type: "string", default: "1" },
  interruptions: { type: "string", default: "10500" },
};
const TRAIL_SHOWN = 12;

// A killed process loses nothing that it has written, so waiting for a real disk proves nothing.

function readArguments() {
  try {
    const { seed, interruptions } = parseArgs({ options: OPTIONS }).values;
    if (!/^\d+$/.test(seed) || !/^[1-9]\d*$/.test(interruptions))
      throw new Error("The seed is a whole number, and there is at least one interruption.");
    return { seed: Number(seed), interruptions: Number(interruptions) };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

const inWords = (counts) =>
  Object.entries(counts)
    .sort(([, a], [, b]) => b - a)
    .map(([name, count]) => `${count} ${name}`)
    .join(", ");

const { seed, interruptions } = readArguments();
const report = await inRamFolder((folder) => soak({ folder, seed, interruptions }));

if (report.loss) {
  console.error(`The last steps:\n  ${report.trail.slice(-TRAIL_SHOWN).join("\n  ")}`);
  console.error(report.loss);
  process.exitCode = 1;
}
console.log(`Interrupted: ${inWords(report.byStep)}`);
console.log(
  `seed ${seed}: ${report.interruptions} interruptions (${inWords(report.byKind)}) in ${report.steps} steps, ${report.loss ? 1 : 0} lost`,
);
