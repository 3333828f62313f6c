import { TextEncoder } from "@exodus/bytes/encoding-lite.js";
import { MAX_IMPORT_CELL_LENGTH, MAX_IMPORT_ROW_BYTES } from "../../config/limits.js";
import { typedText } from "./cellText.js";

const MOST_BYTES_A_CHARACTER = 3;

export const isOverLimit = (rowText) =>
  rowText.length * MOST_BYTES_A_CHARACTER > MAX_IMPORT_ROW_BYTES &&
  new TextEncoder().encode(rowText).length > MAX_IMPORT_ROW_BYTES;

export const isTooLong = (cell) => Array.from(typedText(cell)).length > MAX_IMPORT_CELL_LENGTH;
