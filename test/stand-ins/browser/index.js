import { Asset } from "expo-asset";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import sqliteWasm from "sql.js/dist/sql-wasm-browser.wasm";
import { createClock } from "../../../src/device/clock.js";
import { asKeystore } from "../keyValue.js";
import { createSharedFiles } from "../sharedFiles.js";
import { crypto } from "./crypto.js";
import { createDatabase } from "./database.js";
import { datePicker } from "./datePicker.js";
import { createFilePicker } from "./filePicker.js";
import { createDisk } from "./files.js";
import { createPrinter } from "./printer.js";
import { createSharing } from "./sharing.js";
import { openShelves } from "./storage.js";

/** Removes all that the device has stored. Reload the page afterwards. */
export { emptyShelves as eraseBrowserDevice } from "./storage.js";

const keyValueOn = (shelf) => ({
  get: async (name) => (await shelf.get(name)) ?? null,
  set: (name, text) => shelf.update({ put: { [name]: text } }),
  remove: (name) => shelf.update({ remove: [name] }),
  clear: async () => shelf.update({ remove: await shelf.keys() }),
});

const appState = {
  subscribe(listener) {
    const onChange = () => listener(document.hidden ? "background" : "active");
    document.addEventListener("visibilitychange", onChange);
    return () => document.removeEventListener("visibilitychange", onChange);
  },
  hideFromSwitcher: async () => {},
  keepAwake: async () => {},
};

/** Dropping files on the page stands for sharing them to the app. */
function createDroppedFiles(disk) {
  const sharedFiles = createSharedFiles(disk.offer);
  window.addEventListener("dragover", (event) => event.preventDefault());
  window.addEventListener("drop", (event) => {
    event.preventDefault();
    sharedFiles.arrive([...event.dataTransfer.files]);
  });
  return sharedFiles;
}

/** The device for a browser. It keeps its data over a reload, and encrypts none of it. */
export async function createBrowserDevice() {
  const [shelves, SQL] = await Promise.all([
    openShelves(),
    initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri }),
  ]);
  const disk = createDisk(shelves.files);
  return {
    database: createDatabase(SQL, disk),
    secrets: asKeystore(keyValueOn(shelves.secrets)),
    settings: keyValueOn(shelves.settings),
    files: disk.files,
    sharing: createSharing(disk),
    sharedFiles: createDroppedFiles(disk),
    filePicker: createFilePicker(disk),
    datePicker,
    printer: createPrinter(disk.files),
    crypto,
    haptics: { success: async () => {}, error: async () => {} },
    clock: createClock(appState),
    appState,
  };
}
