import { toAsciiDigits } from "../../utils/text.js";

// 2,026 and 2.026, but 12.000 is twelve.
const GROUPED = /^([1-9]\d?)(?:[,\s'’]|\.(?!000))(\d{3})(?=$|[.,]\d+$)/;
const DECIMAL = /^\+?\d+([.,]\d*)?(e[+-]\d+)?$/i;

/** A number as a spreadsheet shows it, with either decimal mark, or NaN. None is negative. */
export function numberOf(text) {
  const plain = toAsciiDigits(text).replace(GROUPED, "$1$2");
  return DECIMAL.test(plain) ? Number(plain.replace(",", ".")) : NaN;
}
