import { createHash, randomFillSync, randomUUID } from "node:crypto";
import { AppRegistry, NativeModules } from "react-native";
import { createFileSystem } from "./fileSystem.js";
import { createExpoSQLite } from "./sqlite.js";

function createSecureStore() {
  const entries = new Map();
  const idOf = (key, options) => `${options.keychainService}-${key}`;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: jest.fn(async (key, options) => entries.get(idOf(key, options)) ?? null),
    setValueWithKeyAsync: jest.fn(
      async (text, key, options) => void entries.set(idOf(key, options), text),
    ),
    deleteValueWithKeyAsync: async (key, options) => void entries.delete(idOf(key, options)),
  };
}

function createAsyncStorage() {
  const entries = new Map();
  return {
    clear: (done) => done(entries.clear()),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, entries.get(key) ?? null]),
      ),
    multiSet: (pairs, done) => done(pairs.forEach(([key, text]) => entries.set(key, text))),
    multiRemove: (keys, done) => done(keys.forEach((key) => entries.delete(key))),
  };
}

/**
 * Replaces the Kotlin and Swift behind the Expo packages, whose own JavaScript still runs. Call it
 * before any of them is loaded. Gives the native modules by name, and the `build` that they act as.
 */
export function installNativeModules(folder) {
  const build = { hasCipher: true };
  const expoModules = {
    ExpoSQLite: createExpoSQLite(build),
    FileSystem: { ...createFileSystem(folder), pickDirectoryAsync: jest.fn() },
    ExponentFileSystem: { getFreeDiskStorageAsync: jest.fn(async () => 2 ** 30) },
    ExpoSecureStore: createSecureStore(),
    ExpoCrypto: {
      getRandomValues: (bytes) => randomFillSync(bytes),
      digestStringAsync: async (algorithm, text, { encoding }) =>
        createHash(algorithm).update(text).digest(encoding),
      randomUUID: () => randomUUID(),
    },
    ExpoSharing: {
      shareAsync: jest.fn(),
      getSharedPayloads: jest.fn(() => []),
      getResolvedSharedPayloadsAsync: jest.fn(),
      clearSharedPayloads: jest.fn(),
    },
    ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
    ExpoPrint: {
      Orientation: { portrait: "portrait", landscape: "landscape" },
      print: jest.fn(),
      printToFileAsync: jest.fn(),
    },
    ExpoHaptics: { notificationAsync: jest.fn() },
    ExpoScreenCapture: { preventScreenCapture: jest.fn(), enableAppSwitcherProtection: jest.fn() },
  };
  const core = require("expo-modules-core");
  for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
    const presetLookUp = core[lookUp];
    core[lookUp] = (name) => expoModules[name] ?? presetLookUp(name);
  }
  // The preset replaces this package whole.
  jest.dontMock("expo-file-system/legacy");

  const turboModules = {
    RNCAsyncStorage: createAsyncStorage(),
    RNCDatePicker: { open: jest.fn() },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
  for (const [name, value] of Object.entries(turboModules)) {
    Object.defineProperty(NativeModules, name, { value });
  }
  return { build, ...expoModules, ...turboModules };
}

/** The component that an entry registers for the phone to mount. */
export function rootComponentOf(loadEntry) {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  loadEntry();
  const [, getComponent] = register.mock.calls.findLast(([name]) => name === "main");
  return getComponent();
}
