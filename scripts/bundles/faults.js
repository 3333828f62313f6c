const ALLOWED_PERMISSIONS = [
  "android.permission.VIBRATE",
  "android.permission.DETECT_SCREEN_CAPTURE",
];
const FONTS = ["Ionicons", "Inter_400Regular", "Inter_600SemiBold", "Inter_700Bold"];

// expo-router imports this one for its native tabs on Android, and has no setting to leave it out.
const ALLOWED_FONTS = [...FONTS, "MaterialSymbols_400Regular"];

// Its appLifecycle shows that the sources are spelt as the search for dev code expects.
const ADAPTER = "/src/device/database.js";

const failing = (checks) => Object.keys(checks).filter((fault) => !checks[fault]);

/** What is wrong with one platform's bundle, as sentences. */
export const bundleFaults = ({ platform, sources, fonts }) =>
  [
    ...sources
      .filter((file) => /^\/(dev|test|bench|scripts)\//.test(file))
      .map((file) => `holds ${file}`),
    ...fonts
      .filter((font) => !ALLOWED_FONTS.includes(font))
      .map((font) => `holds the unused font ${font}`),
    ...FONTS.filter((font) => !fonts.includes(font)).map((font) => `lacks the font ${font}`),
    ...(sources.includes(ADAPTER) ? [] : [`lacks ${ADAPTER}`]),
  ].map((fault) => `The ${platform} bundle ${fault}`);

/** What is wrong with the native projects, from the output of `expo config --type introspect`. */
export function configFaults(config, libraryPermissions) {
  const { android, ios } = config._internal.modResults;
  const { application, "uses-permission": declared } = android.manifest.manifest;
  const nameOf = (permission) => permission.$["android:name"];
  const blocked = declared.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
  const asked = new Set([
    "android.permission.INTERNET",
    ...declared.map(nameOf),
    ...libraryPermissions,
  ]);
  const cipher = "expo.sqlite.useSQLCipher";
  return [
    ...failing({
      "SQLCipher is off on Android": android.gradleProperties.some(
        ({ key, value }) => key === cipher && value === "true",
      ),
      "SQLCipher is off on iOS": ios.podfileProperties[cipher] === "true",
      "Android's backup is on": application[0].$["android:allowBackup"] === "false",
      "Android's transfer to a new phone has no rules":
        "android:dataExtractionRules" in application[0].$,
    }),
    ...[...asked]
      .filter((name) => !blocked.includes(name) && !ALLOWED_PERMISSIONS.includes(name))
      .map((name) => `${name} is not blocked`),
  ];
}
