import { createHash, randomBytes, randomUUID } from "node:crypto";
import { asKeystore, createKeyValue } from "../keyValue.js";
import { createSharedFiles } from "../sharedFiles.js";
import { writeToCache } from "../wholeFiles.js";
import { createRunningClock, createStoppedClock } from "./clock.js";
import { createDatabase } from "./database.js";
import { createFiles } from "./files.js";

/**
 * The device for Node, with its files under `folder`. Its clock stands at the timestamp `now`, or
 * is the real one when that is left out.
 */
export function createNodeDevice({ folder, now }) {
  const clock = now ? createStoppedClock(now) : createRunningClock();
  const files = createFiles(folder, clock);
  const [shared, printed, picks, dates, buzzes] = [[], [], [], [], []];
  const listeners = new Set();
  const cacheCopy = (folder, content) =>
    writeToCache(files, { folder, name: randomUUID(), content });
  return {
    database: createDatabase(),
    secrets: asKeystore(createKeyValue()),
    settings: createKeyValue(),
    // A copy, so that a fault put on the app's files spares the picker and the printer.
    files: { ...files },
    sharing: {
      shared,
      share: async (uri, options) => void shared.push({ uri, ...options }),
      shareText: async (text) => void shared.push({ text }),
      saveToFolder: async (uri) => Boolean(shared.push({ uri, isSaved: true })),
    },
    sharedFiles: createSharedFiles(async ({ name, content }) => ({
      name,
      ...(await cacheCopy("expo-sharing", content)),
    })),
    filePicker: {
      /** What the user picks next: `[{ name, content }]`. */
      willPick: (chosen) => picks.push(chosen),
      pick: () =>
        Promise.all(
          (picks.shift() ?? []).map(async ({ name, content }) => ({
            name,
            ...(await cacheCopy("DocumentPicker", content)),
          })),
        ),
    },
    datePicker: { willPick: (date) => dates.push(date), pick: async () => dates.shift() ?? null },
    printer: {
      printed,
      toPdf: async (html) => (await cacheCopy("Print", html)).uri,
      print: async (html) => void printed.push(html),
    },
    crypto: {
      randomBytes: async (count) => new Uint8Array(randomBytes(count)),
      sha256: async (text) => createHash("sha256").update(text).digest("hex"),
      uuid: () => randomUUID(),
    },
    haptics: {
      buzzes,
      success: async () => void buzzes.push("success"),
      error: async () => void buzzes.push("error"),
    },
    clock,
    appState: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      changeTo: (state) => Promise.all([...listeners].map((listener) => listener(state))),
      hideFromSwitcher: async () => {},
      keepAwake: async () => {},
    },
  };
}
