import { writeToCache } from "../../test/stand-ins/wholeFiles.js";

const NAMES = "Sunita, सुनीता, முருகன்";
const PAGE = `<!doctype html><meta charset="utf-8"><h1>${NAMES}</h1>`;

/** Calls whose result only a person can judge, by the label of their button. */
export const BY_HAND = {
  async "Share a CSV"({ files, crypto, sharing }) {
    const file = {
      folder: "device-check",
      name: `${crypto.uuid()}.csv`,
      content: `\uFEFF${NAMES}`,
    };
    const { uri } = await writeToCache(files, file);
    await sharing.share(uri, { mimeType: "text/csv", title: "Device check" });
  },
  async "Share a landscape PDF"({ printer, sharing }) {
    const uri = await printer.toPdf(PAGE, { landscape: true });
    await sharing.share(uri, { mimeType: "application/pdf", title: "Device check" });
  },
  Print: ({ printer }) => printer.print(PAGE),
  "Pick files": ({ filePicker }) => filePicker.pick({ multiple: true }),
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
