import fs from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => PROGRAMS.map((program) => path.join(folder, program)))
    .find((file) => fs.existsSync(file));
  const found = process.env.CHROMIUM_PATH ?? onPath;
  if (!found) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.");
  return found;
}

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] });
