import { execFileSync } from "node:child_process";
import path from "node:path";

export const SITE_FOLDER = path.resolve("dev/dist");

/** The browser entry as a static site, which starts far quicker than the development server. */
export default function buildSite() {
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "export", "dev", "--platform", "web"],
    { env, stdio: "pipe", encoding: "utf8" },
  );
}
