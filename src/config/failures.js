/** What the screen says when the app cannot go on, by the error's code. */
export const FAILURES = {
  keystore: {
    title: "The phone's keystore did not answer",
    happened: "Dehleez could not read the key to your data. This usually passes.",
    safe: "All your data is still on this phone. Nothing has been changed.",
    remedy: "Try again. If that does not help, restart the phone. Do not uninstall the app.",
  },
  no_cipher: {
    title: "This build cannot encrypt",
    happened: "This copy of Dehleez was built without its encryption, so it stores nothing.",
    safe: "Any data already on this phone has not been touched.",
    remedy: "Ask your department for the official build, and install it over this one.",
  },
  newer_database: {
    title: "Dehleez needs an update",
    happened: "Your data was saved by a newer release than the one installed.",
    safe: "All your data is still on this phone. Nothing has been changed.",
    remedy: "Install the latest release over this one. Do not uninstall the app.",
  },
  disk_full: {
    title: "The phone's storage is full",
    happened: "Dehleez needs a little free space to open your data.",
    safe: "Everything that you saved is safe.",
    remedy: "Delete some photos or videos, then try again. Do not clear this app's data.",
  },
  drawing: {
    title: "This screen stopped working",
    happened: "Dehleez met a fault while drawing the screen.",
    safe: "Everything that you saved is safe, and so is what you were typing.",
    remedy: "Try again. If it keeps happening, tell your department which screen it was.",
  },
  unknown: {
    title: "Dehleez could not start",
    happened: "The phone refused something that the app needs.",
    safe: "Your data has not been touched.",
    remedy: "Try again. If that does not help, restart the phone. Do not uninstall the app.",
  },
};

const AFTER_A_LOSS = {
  safe: "Files and backups that you shared are safe. The old data stays on this phone, set aside.",
  remedy:
    "Restore a backup, or set up again. You can try the old data again in Settings, under Storage.",
};

/** Why the app has started empty. */
export const LOSSES = {
  lost_key: {
    happened:
      "The key to your earlier data is gone from this phone, so the data could not be recovered.",
    ...AFTER_A_LOSS,
  },
  damaged: {
    happened: "Your earlier data is damaged and could not be recovered.",
    ...AFTER_A_LOSS,
  },
};
