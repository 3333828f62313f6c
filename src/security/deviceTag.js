const LENGTH = 6;
const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Letters alone, which no spreadsheet takes for a number. */
export const newDeviceTag = async (crypto) =>
  Array.from(await crypto.randomBytes(LENGTH), (byte) => LETTERS[byte % LETTERS.length]).join("");
