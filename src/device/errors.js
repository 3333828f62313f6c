import { AppError, diskFullError } from "../utils/errors.js";

// The native modules give one code for every failure, so only the text, which is SQLite's or the C
// library's, tells them apart.
const DISK_FULL = /database or disk is full|ENOSPC|No space left on device/;

// A bare "SQL logic error" is SQLCipher's answer to an integrity check that meets a damaged page.
const DAMAGED = /file is not a database|disk image is malformed|malformed database|SQL logic error/;

export const unreadableError = (cause) =>
  new AppError("unreadable", "The survey data cannot be read. It may be damaged.", { cause });

export const missingFileError = () =>
  new AppError("missing_file", "This file is no longer there. Choose it again.");

export const nameTakenError = (cause) =>
  new AppError(
    "name_taken",
    "That folder already has a file of this name. Choose another folder.",
    { cause },
  );

export const noCipherError = () =>
  new AppError("no_cipher", "This copy of Dehleez cannot encrypt, so it stores nothing.");

export const keystoreError = (cause) =>
  new AppError("keystore", "The phone's secure storage did not answer. Please try again.", {
    cause,
  });

/** The `AppError` that a failure of storage stands for, or else the failure itself. */
export function storageError(error) {
  if (DISK_FULL.test(error.message)) return diskFullError(error);
  if (DAMAGED.test(error.message)) return unreadableError(error);
  return error;
}

/** The same calls as promises, which reject with `translate(error)`. */
export const translatingErrors = (translate, calls) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      async (...args) => {
        try {
          return await call(...args);
        } catch (error) {
          throw await translate(error);
        }
      },
    ]),
  );
