import expoPreset from "jest-expo/jest-preset.js";

const ES_MODULE_PACKAGES = "p-limit|yocto-queue|@exodus/bytes|pako|saxen";
const [expoPackages, ...neverTransformed] = expoPreset.transformIgnorePatterns;

const inNode = {
  testEnvironment: "node",
  transform: {
    "\\.js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

export default {
  testTimeout: 180_000,
  reporters: ["default", "<rootDir>/test/support/closingLine.cjs"],
  projects: [
    { ...inNode, displayName: "unit", testMatch: ["<rootDir>/test/unit/**/*.test.js"] },
    {
      displayName: "screens",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/test/screens/**/*.test.js"],
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["<rootDir>/test/support/screensSetup.js"],
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          {
            caller: { name: "metro", bundler: "metro", platform: "android" },
            plugins: ["@babel/plugin-transform-dynamic-import"],
          },
        ],
      },
      transformIgnorePatterns: [
        expoPackages.replace("(?!(", `(?!(@tamagui|${ES_MODULE_PACKAGES}|`),
        ...neverTransformed,
      ],
    },
    {
      ...inNode,
      displayName: "browser",
      globalSetup: "<rootDir>/test/support/buildSite.js",
      testMatch: ["<rootDir>/test/browser/**/*.test.js"],
    },
  ],
};
