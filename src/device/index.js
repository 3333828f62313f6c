import { appState } from "./appState.js";
import { createClock } from "./clock.js";
import { crypto } from "./crypto.js";
import { database } from "./database.js";
import { datePicker } from "./datePicker.js";
import { filePicker } from "./filePicker.js";
import { files } from "./files.js";
import { haptics } from "./haptics.js";
import { printer } from "./printer.js";
import { secrets } from "./secrets.js";
import { settings } from "./settings.js";
import { createSharedFiles } from "./sharedFiles.js";
import { sharing } from "./sharing.js";

export const createPhoneDevice = () => ({
  database,
  secrets,
  settings,
  files,
  sharing,
  filePicker,
  sharedFiles: createSharedFiles(),
  datePicker,
  printer,
  crypto,
  haptics,
  clock: createClock(appState),
  appState,
});
