import { createHash, randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs";
import { createKeyValue } from "../keyValue.js";
import { createDatabase } from "./database.js";
import { createFiles } from "./files.js";

/** A clock that stands still until it is set or advanced. */
function createClock(start) {
  let now, offset;
  let elapsed = 0;
  const clock = {
    now: () => now,
    utcOffsetMinutes: () => offset,
    monotonic: () => elapsed,
    yieldToScreen: async () => {},
    /** As a user sets the phone's clock and zone: no time passes. */
    set(timestamp) {
      now = Date.parse(timestamp);
      offset = (Date.parse(`${timestamp.slice(0, 19)}Z`) - now) / 60_000;
    },
    advance(milliseconds) {
      now += milliseconds;
      elapsed += milliseconds;
    },
  };
  clock.set(start);
  return clock;
}

/** The device for Node, with its files under `folder`. */
export function createNodeDevice({ folder, now }) {
  const files = createFiles(folder);
  const [shared, printed, picks, dates, buzzes] = [[], [], [], [], []];
  const listeners = new Set();
  function writeToCache(subfolder, content) {
    const uri = `${files.cacheDir}${subfolder}/${randomUUID()}`;
    fs.mkdirSync(files.cacheDir + subfolder, { recursive: true });
    fs.writeFileSync(uri, content);
    return uri;
  }
  return {
    database: createDatabase(),
    secrets: createKeyValue(),
    settings: createKeyValue(),
    files,
    sharing: { shared, share: async (uri, options) => void shared.push({ uri, ...options }) },
    filePicker: {
      /** What the user picks next: `[{ name, content }]`. */
      willPick: (chosen) => picks.push(chosen),
      pick: async () =>
        (picks.shift() ?? []).map(({ name, content }) => {
          const uri = writeToCache("DocumentPicker", content);
          return { name, uri, size: fs.statSync(uri).size };
        }),
    },
    datePicker: { willPick: (date) => dates.push(date), pick: async () => dates.shift() ?? null },
    printer: {
      printed,
      toPdf: async (html) => writeToCache("Print", html),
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
    clock: createClock(now),
    appState: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      changeTo: (state) => Promise.all([...listeners].map((listener) => listener(state))),
      hideFromSwitcher: async () => {},
    },
  };
}
