import fs from "node:fs";
import path from "node:path";
import appConfig from "../../app.config.js";

const { android, icon, plugins, updates } = appConfig({ projectRoot: "." });
const optionsOf = Object.fromEntries(plugins);

const SOURCES = ["app", "src"]
  .flatMap((top) => fs.readdirSync(top, { recursive: true }).map((name) => path.join(top, name)))
  .filter((file) => file.endsWith(".js"))
  .concat("index.js", "App.js");

const sourcesWith = (pattern) =>
  SOURCES.filter((file) => pattern.test(fs.readFileSync(file, "utf8")));

test("a release has no way to the network", () => {
  expect(android.blockedPermissions).toContain("android.permission.INTERNET");
  expect(updates.enabled).toBe(false);
  expect(
    sourcesWith(/\bfetch\(|XMLHttpRequest|WebSocket|openURL|(down|up)load(File)?Async/),
  ).toEqual([]);
});

test("a release has SQLCipher on and Android's backup off", () => {
  expect(optionsOf["expo-sqlite"].useSQLCipher).toBe(true);
  expect(android.allowBackup).toBe(false);
});

test("the app writes no log", () => {
  expect(sourcesWith(/\bconsole\.\w/)).toEqual([]);
});

test("the icon, adaptive icon and splash screen are pictures of the project's own", () => {
  const { image: splash } = optionsOf["expo-splash-screen"];
  for (const file of [icon, android.adaptiveIcon.foregroundImage, splash]) {
    expect(file).toMatch(/^\.\/assets\//);
    expect(fs.readFileSync(file).toString("latin1", 1, 4)).toBe("PNG");
  }
});
