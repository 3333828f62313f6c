import fs from "node:fs";
import path from "node:path";
import { COLORS } from "./src/theme/colors.js";

// A development build needs the network to reach Metro. It installs as another app, so it never
// sees a survey's data.
const isDevelopment = process.env.DEHLEEZ_BUILD === "development";
const APP_ID = isDevelopment ? "org.dehleez.survey.dev" : "org.dehleez.survey";

// What libraries ask for and the app does not use. VIBRATE stays for haptics, and
// DETECT_SCREEN_CAPTURE because expo-screen-capture cannot start without it on Android 14.
const BLOCKED_PERMISSIONS = [
  ...(isDevelopment ? [] : ["INTERNET"]),
  "ACCESS_NETWORK_STATE",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

// Apps label a CSV in many ways. text/plain is left out: expo-sharing drops such a file.
const RECEIVED_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
  "application/zip",
  "application/x-zip-compressed",
  "application/octet-stream",
  "application/csv",
  "text/csv",
  "text/comma-separated-values",
];

/** 1.2.3 is 1002003, so that a later version always installs over an earlier one. */
const buildNumberOf = (version) =>
  version.split(".", 3).reduce((number, part) => number * 1000 + parseInt(part, 10), 0);

export default function appConfig({ projectRoot }) {
  const { version } = JSON.parse(fs.readFileSync(path.join(projectRoot, "package.json"), "utf8"));
  return {
    name: isDevelopment ? "Dehleez Dev" : "Dehleez",
    slug: "dehleez",
    scheme: isDevelopment ? "dehleez-dev" : "dehleez",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    icon: "./assets/icon.png",
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(buildNumberOf(version)),
      supportsTablet: true,
      userInterfaceStyle: "light",
    },
    android: {
      package: APP_ID,
      versionCode: buildNumberOf(version),
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: [
        {
          action: "VIEW",
          category: ["DEFAULT"],
          data: RECEIVED_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
        },
      ],
      adaptiveIcon: {
        backgroundColor: COLORS.primary,
        foregroundImage: "./assets/android-icon-foreground.png",
        monochromeImage: "./assets/android-icon-monochrome.png",
      },
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      ["expo-sqlite", { useSQLCipher: true }],
      [
        "expo-sharing",
        {
          android: {
            enabled: true,
            singleShareMimeTypes: RECEIVED_TYPES,
            multipleShareMimeTypes: RECEIVED_TYPES,
          },
          ios: {
            enabled: true,
            appGroupId: `group.${APP_ID}`,
            activationRule: { supportsFileWithMaxCount: 200 },
          },
        },
      ],
      // From Android 12, allowBackup does not stop a transfer to a new phone. This plugin's rules
      // do: they leave out all files and the keystore's entries.
      ["expo-secure-store", { configureAndroidBackup: true, faceIDPermission: false }],
      [
        "@react-native-community/datetimepicker",
        { android: { datePicker: { colorAccent: { light: COLORS.primary } } } },
      ],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: COLORS.primary },
      ],
    ],
  };
}
