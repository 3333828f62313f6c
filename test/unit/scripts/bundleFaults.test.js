import { bundleFaults, configFaults } from "../../../scripts/bundles/faults.js";

test("dev code, a stand-in and an unused font in a bundle are each named", () => {
  const faults = bundleFaults({
    platform: "ios",
    sources: [
      "/src/device/database.js",
      "/dev/logins.js",
      "/test/a.js",
      "/node_modules/b/test/c.js",
    ],
    fonts: ["Ionicons", "Inter_400Regular", "Inter_600SemiBold", "Inter_700Bold", "Zocial"],
  });
  expect(faults).toEqual([
    "The ios bundle holds /dev/logins.js",
    "The ios bundle holds /test/a.js",
    "The ios bundle holds the unused font Zocial",
  ]);
});

test("native projects with no protection fail every check", () => {
  const manifest = {
    application: [{ $: { "android:allowBackup": "true" } }],
    "uses-permission": [],
  };
  const modResults = {
    android: { manifest: { manifest }, gradleProperties: [] },
    ios: { podfileProperties: {} },
  };
  expect(configFaults({ _internal: { modResults } }, ["android.permission.CAMERA"])).toEqual([
    "SQLCipher is off on Android",
    "SQLCipher is off on iOS",
    "Android's backup is on",
    "Android's transfer to a new phone has no rules",
    "android.permission.INTERNET is not blocked",
    "android.permission.CAMERA is not blocked",
  ]);
});
