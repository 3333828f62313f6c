import { readableName } from "./names.js";

// Spreadsheets turn the code 6498 into 6498.0, 6,498 or '6498.
const CODE = /^'?(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/;
// What a wrong encoding, a pasted web page or a broken formula leaves in a name.
const DAMAGED = /[\uFFFD?<>\p{Cc}]|^#/u;

function cleanCode(written, what, place) {
  const text = String(written ?? "").trim();
  if (text === "") throw new Error(`${place} has no ${what} code.`);
  const digits = CODE.exec(text)?.[1];
  if (!digits) {
    throw new Error(
      `${place} has the ${what} code "${text}", not a whole number. ` +
        "If a spreadsheet changed it, give the file as it was downloaded.",
    );
  }
  return String(BigInt(digits.replaceAll(",", "")));
}

function cleanName(written, what, place) {
  const name = readableName(String(written ?? ""));
  if (name === "") throw new Error(`${place} has no ${what} name.`);
  if (DAMAGED.test(name) || !/[a-z]/i.test(name)) {
    throw new Error(
      `${place} has "${written}" for the ${what}'s name in English. Correct it, and save a CSV as UTF-8.`,
    );
  }
  return name;
}

/** Turns a district, and a block if there is one, from a file's spelling into the list's. */
export function cleanEntry({ place, district, block }) {
  const districtCode = cleanCode(district.code, "district", place);
  const districtName = cleanName(district.name, "district", place);
  const cleanBlock = block && {
    code: cleanCode(block.code, "block", place),
    districtCode,
    name: cleanName(block.name, "block", place),
  };
  if (district.state === undefined) {
    throw new Error(
      `${place} has no state. Keep the title "All Blocks of ..." or add a State Name column.`,
    );
  }
  const state = cleanName(district.state, "state", place);
  return { place, district: { code: districtCode, name: districtName, state }, block: cleanBlock };
}
