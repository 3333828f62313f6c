import { AppState, Platform } from "react-native";
import { createClock } from "../../src/device/clock.js";
import { CONTRACT } from "../contract/index.js";
import { installNativeModules } from "../stand-ins/native/index.js";
import { writeFile } from "../stand-ins/wholeFiles.js";
import { scratchFolder } from "../support/phone.js";

// The space is percent-encoded in a URI, so a URI that is used as a path fails.
const native = installNativeModules(`${scratchFolder()}/Application Support`);
const device = require("../../src/device/index.js").createPhoneDevice();
const { files } = device;

const changeAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

test.each(CONTRACT)("the phone's $part: $name", ({ expectOf }) => expectOf(device));

test("a build without SQLCipher is refused before anything is stored", async () => {
  const uri = `${files.documentsDir}plain.db`;
  const build = jest.replaceProperty(native.build, "hasCipher", false);
  const opening = device.database.open(uri, "ab".repeat(32)).finally(() => build.restore());
  await expect(opening).rejects.toMatchObject({ code: "no_cipher" });
  expect(await files.sizeOf(uri)).toBe(0);
});

test("a failure that names no cause is disk_full only when no space is left", async () => {
  const failingWrite = () => files.openWriter(`${files.cacheDir}missing/a`);
  await expect(failingWrite()).rejects.not.toMatchObject({ code: "disk_full" });
  native.ExponentFileSystem.getFreeDiskStorageAsync.mockResolvedValueOnce(4096);
  await expect(failingWrite()).rejects.toMatchObject({ code: "disk_full" });
});

test("each secret has a keychain service of its own and stays on this phone", async () => {
  await device.secrets.set("one", "a");
  await device.secrets.set("two", "b");
  const keychainAccessible = native.ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  expect(native.ExpoSecureStore.setValueWithKeyAsync.mock.calls.slice(-2)).toEqual([
    ["a", "one", { keychainService: "dehleez.one", keychainAccessible }],
    ["b", "two", { keychainService: "dehleez.two", keychainAccessible }],
  ]);
});

test("a keystore that throws is not a missing secret", async () => {
  native.ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error("Could not decrypt"));
  await expect(device.secrets.get("one")).rejects.toMatchObject({ code: "keystore" });
});

test("settings are cleared", async () => {
  await device.settings.set("one", "a");
  await device.settings.clear();
  expect(await device.settings.get("one")).toBeNull();
});

test("the share sheet gets the file's type and a title", async () => {
  await device.sharing.share("file:///a.csv", { mimeType: "text/csv", title: "Send" });
  expect(native.ExpoSharing.shareAsync).toHaveBeenCalledWith("file:///a.csv", {
    mimeType: "text/csv",
    dialogTitle: "Send",
  });
});

test("a picked file is not copied on the main thread, and a cancelled pick is empty", async () => {
  const uri = `${files.cacheDir}picked.csv`;
  native.ExpoDocumentPicker.getDocumentAsync
    .mockResolvedValueOnce({ canceled: false, assets: [{ name: "सर्वे.csv", uri, size: null }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await device.filePicker.pick({ multiple: true })).toEqual([
    { name: "सर्वे.csv", uri, size: 0 },
  ]);
  expect(native.ExpoDocumentPicker.getDocumentAsync.mock.lastCall[0]).toMatchObject({
    copyToCacheDirectory: false,
  });
  expect(await device.filePicker.pick({ multiple: true })).toEqual([]);
});

test("a file is saved to the chosen folder, never over another, and a cancelled choice saves none", async () => {
  const [uri, folder] = [`${files.cacheDir}backup.zip`, `${files.cacheDir}card/`];
  await writeFile(files, uri, "12345");
  await files.makeFolder(folder);
  native.FileSystem.pickDirectoryAsync
    .mockResolvedValue({ uri: folder })
    .mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" });
  expect([await device.sharing.saveToFolder(uri), await device.sharing.saveToFolder(uri)]).toEqual([
    false,
    true,
  ]);
  expect(await files.sizeOf(`${folder}backup.zip`)).toBe(5);
  await expect(device.sharing.saveToFolder(uri)).rejects.toMatchObject({ code: "name_taken" });
});

test("shared files are copied only when taken, and are taken once", async () => {
  const { getSharedPayloads, getResolvedSharedPayloadsAsync, clearSharedPayloads } =
    native.ExpoSharing;
  const { areWaiting, take, clear } = device.sharedFiles;
  getSharedPayloads.mockReturnValue([{ value: "content://media/1" }]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([
    { originalName: "a.xlsx", contentUri: "file:/data/cache/a.xlsx", contentSize: 9 },
  ]);
  expect([areWaiting(), getResolvedSharedPayloadsAsync.mock.calls]).toEqual([true, []]);
  expect(await take()).toEqual([{ name: "a.xlsx", uri: "file:///data/cache/a.xlsx", size: 9 }]);
  expect([areWaiting(), await take()]).toEqual([false, []]);
  await clear();
  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

test("releasing deletes a copy in the cache, and never the user's own file", async () => {
  const uris = [`${files.cacheDir}copy.csv`, `${files.documentsDir}own.csv`];
  for (const uri of uris) await writeFile(files, uri, "x").then(() => files.release(uri));
  expect(await Promise.all(uris.map(files.exists))).toEqual([false, true]);
});

test("a PDF is A4, whatever the phone's text size", async () => {
  native.ExpoPrint.printToFileAsync.mockResolvedValue({ uri: "file:///a.pdf" });
  expect(await device.printer.toPdf("<p>", { landscape: true })).toBe("file:///a.pdf");
  expect(native.ExpoPrint.printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    textZoom: 100,
    width: 842,
    height: 595,
  });
});

test("closing the print dialog is no failure, and a failed job is one", async () => {
  native.ExpoPrint.print
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce({ code: "ERR_PRINTING_JOB_FAILED" });
  await expect(device.printer.print("<p>")).resolves.toBeUndefined();
  await expect(device.printer.print("<p>")).rejects.toEqual({ code: "ERR_PRINTING_JOB_FAILED" });
});

test("Android's date dialog takes and gives days of the phone's own zone", async () => {
  const { open } = native.RNCDatePicker;
  open.mockResolvedValueOnce({ action: "dateSetAction", timestamp: +new Date(2016, 1, 29, 0, 30) });
  const asked = { value: "2030-01-01", max: "2027-01-05", startOnYear: true };
  expect(await device.datePicker.pick(asked)).toBe("2016-02-29");
  const lastDay = +new Date(2027, 0, 5);
  expect(open.mock.lastCall[0]).toMatchObject({
    value: lastDay,
    maximumDate: lastDay,
    startOnYearSelection: true,
  });

  open.mockResolvedValueOnce({ action: "dismissedAction" });
  expect(await device.datePicker.pick({})).toBeNull();
});

test("only leaving the app and coming back are reported", () => {
  const states = [];
  device.appState.subscribe((state) => states.push(state));
  ["inactive", "active", "inactive", "background", "active"].forEach(changeAppState);
  expect(states).toEqual(["background", "active"]);
});

test("long work waits for the screen only now and then", async () => {
  jest.useFakeTimers();
  const { yieldToScreen } = createClock({ subscribe() {} });
  const waits = [0, 30, 30, 30, 30].map((worked) => {
    jest.advanceTimersByTime(worked);
    yieldToScreen();
    const timers = jest.getTimerCount();
    jest.runOnlyPendingTimers();
    return timers;
  });
  jest.useRealTimers();
  expect(waits).toEqual([1, 0, 0, 1, 0]);
});

test("long work goes on in the background, where timers stop", async () => {
  jest.useFakeTimers();
  const underWay = device.clock.yieldToScreen();
  changeAppState("background");
  await expect(underWay).resolves.toBeUndefined();
  await expect(device.clock.yieldToScreen()).resolves.toBeUndefined();
  changeAppState("active");
  jest.useRealTimers();
});

test("every new Android window is hidden from the switcher, and iOS is blurred", async () => {
  await device.appState.hideFromSwitcher();
  await device.appState.hideFromSwitcher();
  expect(native.ExpoScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);

  const os = jest.replaceProperty(Platform, "OS", "ios");
  await device.appState.hideFromSwitcher().finally(() => os.restore());
  expect(native.ExpoScreenCapture.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});
