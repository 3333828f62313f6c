import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { AppError, diskFullError } from "../utils/errors.js";
import { storageError, translatingErrors } from "./errors.js";

const NO_ROOM_BYTES = 1024 * 1024;

// Android names no cause for a folder that it could not make, and iOS only describes one in prose,
// so a failure of unknown cause is judged by the space that is left.
export async function phoneStorageError(failure) {
  const error = storageError(failure);
  if (error instanceof AppError) return error;
  return (await getFreeDiskStorageAsync()) < NO_ROOM_BYTES ? diskFullError(error) : error;
}

/** Calls that use the phone's storage, failing with the device's own error codes. */
export const storageCalls = (calls) => translatingErrors(phoneStorageError, calls);
