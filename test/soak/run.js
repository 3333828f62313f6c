import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { soak } from "./soak.js";

const USAGE = "Usage: npm run soak -- [--seed N] [--interruptions N]";
const OPTIONS = {
  seed: { type: "string", default: "1" },
  interruptions: { type: "string", default: "10500" },
};
const TRAIL_SHOWN = 12;

// A killed process loses nothing that it has written, so waiting for a real disk proves nothing.
const LINUX_RAM_DISK = "/dev/shm";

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
const root = fs.existsSync(LINUX_RAM_DISK) ? LINUX_RAM_DISK : os.tmpdir();
const folder = fs.mkdtempSync(path.join(root, "dehleez-soak-"));
const report = await soak({ folder, seed, interruptions }).finally(() =>
  fs.rmSync(folder, { recursive: true }),
);

if (report.loss) {
  console.error(`The last steps:\n  ${report.trail.slice(-TRAIL_SHOWN).join("\n  ")}`);
  console.error(report.loss);
  process.exitCode = 1;
}
console.log(`Interrupted: ${inWords(report.byStep)}`);
console.log(
  `seed ${seed}: ${report.interruptions} interruptions (${inWords(report.byKind)}) in ${report.steps} steps, ${report.loss ? 1 : 0} lost`,
);
