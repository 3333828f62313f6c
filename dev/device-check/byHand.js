import { writeToCache } from "../../test/stand-ins/wholeFiles.js";

const NAMES = "Sunita, सुनीता, முருகன்";
const PAGE = `<!doctype html><meta charset="utf-8"><h1>${NAMES}</h1>`;

const smallCsv = async ({ files, crypto }) =>
  (
    await writeToCache(files, {
      folder: "device-check",
      name: `${crypto.uuid()}.csv`,
      content: `\uFEFF${NAMES}`,
    })
  ).uri;

/** Copies each as an import does, since another app's file may be listed and still be unreadable. */
const withCopiedSizes = ({ files, crypto }, given) =>
  Promise.all(
    given.map(async ({ name, uri }) => {
      const copy = files.cacheDir + crypto.uuid();
      await files.copy(uri, copy);
      await files.release(uri);
      return { name, size: await files.sizeOf(copy) };
    }),
  );

/** Calls whose result only a person can judge, by the label of their button. */
export const BY_HAND = {
  "Share a CSV": async (device) =>
    device.sharing.share(await smallCsv(device), { mimeType: "text/csv", title: "Device check" }),
  "Save to a folder": async (device) => device.sharing.saveToFolder(await smallCsv(device)),
  "Share a message": ({ sharing }) => sharing.shareText(NAMES),
  "Take shared files": async (device) => withCopiedSizes(device, await device.sharedFiles.take()),
  "Keep awake": ({ appState }) => appState.keepAwake(true),
  async "Share a landscape PDF"({ printer, sharing }) {
    const uri = await printer.toPdf(PAGE, { landscape: true });
    await sharing.share(uri, { mimeType: "application/pdf", title: "Device check" });
  },
  Print: ({ printer }) => printer.print(PAGE),
  "Pick files": async (device) =>
    withCopiedSizes(device, await device.filePicker.pick({ multiple: true })),
  "Pick a date": ({ datePicker }) =>
    datePicker.pick({
      value: "2016-02-29",
      min: "2010-01-01",
      max: "2020-12-31",
      startOnYear: true,
    }),
  Vibrate: ({ haptics }) => haptics.success(),
  "Hide from the app switcher": ({ appState }) => appState.hideFromSwitcher(),
};
