import { toAsciiDigits } from "../utils/text.js";

/** Forgives what copying by hand changes: case, spacing, O for 0, I or L for 1. */
export const plainCode = (typed) =>
  toAsciiDigits(typed)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
