import { DEVICE_TAG_LENGTH } from "../config/limits.js";

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Letters alone, which no spreadsheet takes for a number. */
export const newDeviceTag = async (crypto) =>
  Array.from(
    await crypto.randomBytes(DEVICE_TAG_LENGTH),
    (byte) => LETTERS[byte % LETTERS.length],
  ).join("");
