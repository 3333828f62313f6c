import expo from "eslint-config-expo/flat.js";
import jest from "eslint-plugin-jest";
import globals from "globals";

// A folder imports from its own row and the rows below it.
const LAYERS = [
  ["app"],
  ["src/components", "src/hooks", "src/store", "src/theme"],
  ["src/services"],
  ["src/security", "src/db", "src/formats", "src/print"],
  ["src/domain"],
  ["src/config", "src/utils"],
];
const PLAIN_NODE = LAYERS.slice(2).flat();

const DEVICE_MODULES = {
  regex:
    "^(expo-(sqlite|secure-store|crypto|file-system|sharing|document-picker|print|haptics|screen-capture|keep-awake)" +
    "|@react-native-async-storage|@react-native-community/datetimepicker)",
  message: "Reach the phone through the device that is handed in.",
};
const INTERFACE_MODULES = {
  regex: "^(react|expo|@expo|@react-native|@tamagui|zustand)",
  message: "Services and all below them run under plain Node.",
};

const NOT_ON_HERMES = ["toSorted", "groupBy", "throwIfAborted"].map((property) => ({
  property,
  message: "The phone's JavaScript engine lacks it.",
}));

const READ_HOOK = "/^use\\w*Read(With)?$/";
const DROPPED_READ_ERRORS = [
  `MemberExpression[property.name='data'][object.callee.name=${READ_HOOK}]`,
  `VariableDeclarator[id.type='ObjectPattern'][init.callee.name=${READ_HOOK}]`,
].map((selector) => ({
  selector,
  message: "Keep the query, and hand it to Loaded or ReadFailure.",
}));

export default [
  { ignores: ["**/dist", "**/.expo", "**/android", "**/ios"] },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-empty": "error",
      "prefer-const": "error",
      "max-lines": ["error", 300],
      // These parse every imported package; the bundler and the tests find the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["App.js", "app/**", "src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...NOT_ON_HERMES],
      "no-restricted-syntax": ["error", ...DROPPED_READ_ERRORS],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYERS.slice(1).map((target, above) => ({
              target,
              from: LAYERS.slice(0, above + 1).flat(),
            })),
            { target: LAYERS.slice(0, 2).flat(), from: ["src/db", "src/security", "src/print"] },
            { target: "src/db", from: "src/formats" },
            { target: "src/formats", from: "src/db" },
            { target: "src/utils", from: "src/config" },
            {
              target: ["src/!(db)/**", "src/db/!(migrations)/**"],
              from: "src/db/migrations",
              except: ["./index.js"],
              message: "A released migration never changes, and live code must be free to.",
            },
            { target: ["App.js", ...LAYERS.flat()], from: "src/device" },
            { target: ["App.js", "app", "src"], from: ["dev", "test", "bench", "scripts"] },
          ],
        },
      ],
    },
  },
  {
    files: ["App.js", "app/**", "src/**"],
    ignores: ["src/device/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: PLAIN_NODE.map((folder) => `${folder}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: [INTERFACE_MODULES] }] },
  },
  {
    files: ["*.config.*", "bench/**", "dev/**", "scripts/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**"],
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "**.see*", "see*"] }],
      "jest/no-disabled-tests": "error",
      "jest/no-focused-tests": "error",
      "jest/valid-expect": "error",
    },
  },
];
