// Only what knip cannot find from package.json, the app config and the Jest config.
export default {
  entry: [
    "app/**/*.js",
    "dev/{index,compile}.js",
    "dev/device-check/index.js",
    "dev/**/metro.config.cjs",
    "bench/jobs/*.js",
    "bench/harness/side.js",
    "bench/baselines/plainImportCommand.js",
  ],
  // A released migration is never edited, not even to drop an export.
  ignoreIssues: { "src/db/migrations/**": ["exports"] },
  ignoreDependencies: [
    // Named in the options of Jest's transforms.
    "@babel/plugin-transform-dynamic-import",
    "@babel/plugin-transform-modules-commonjs",
    // Jest and Expo bring these, at the versions that they need.
    "babel-jest",
    "expo-modules-core",
  ],
};
