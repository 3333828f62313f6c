// Bundles the app for Android and iOS, and checks what a release would hold. Needs no phone SDK.
import { execFile } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { bundleFaults, configFaults } from "./bundles/faults.js";

const ROOT = path.dirname(import.meta.dirname);
const PLATFORMS = ["android", "ios"];
// React Native ships none for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
const { resolve } = createRequire(import.meta.url);

async function run(program, ...args) {
  const { stdout } = await promisify(execFile)(process.execPath, [resolve(program), ...args], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    maxBuffer: Infinity,
  });
  return stdout;
}

const expo = (...args) => run("expo/bin/cli", ...args);
const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts), "utf8"));

/** Gradle merges each library's own manifest into the app's. */
function permissionsOfLibraries() {
  return Object.keys(readJson(ROOT, "package-lock.json").packages)
    .map((folder) => path.join(ROOT, folder, "android/src/main/AndroidManifest.xml"))
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => fs.readFileSync(file, "utf8").match(/android\.permission\.\w+/g) ?? []);
}

function readBundle(folder, platform) {
  const { bundle, assets } = readJson(folder, "metadata.json").fileMetadata[platform];
  const assetMap = Object.values(readJson(folder, "assetmap.json"));
  const nameOf = (asset) =>
    assetMap.find(({ fileHashes }) => fileHashes.includes(path.basename(asset.path))).name;
  return {
    platform,
    form: bundle.endsWith(".hbc") ? "Hermes bytecode" : "JavaScript",
    sources: readJson(folder, `${bundle}.map`).sources,
    fonts: assets.filter(({ ext }) => ["ttf", "otf"].includes(ext)).map(nameOf),
  };
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "dehleez-bundles-"));
try {
  const [config] = await Promise.all([
    expo("config", "--type", "introspect", "--json"),
    expo(
      "export",
      "--output-dir",
      folder,
      ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
      "--no-minify",
      "--source-maps",
      "--dump-assetmap",
    ),
  ]);
  const bundles = PLATFORMS.map((platform) => readBundle(folder, platform));
  for (const { platform, form, sources, fonts } of bundles) {
    console.log(`${platform}: ${sources.length} modules as ${form}, fonts ${fonts.join(", ")}`);
  }
  const faults = [
    ...configFaults(JSON.parse(config), permissionsOfLibraries()),
    ...bundles.flatMap(bundleFaults),
  ];
  console.log(
    faults.join("\n") || "No dev or test code. SQLCipher is on, backup off, the internet blocked.",
  );
  process.exitCode = faults.length > 0 ? 1 : 0;
} catch (error) {
  console.error(error.stderr || error);
  process.exitCode = 1;
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
