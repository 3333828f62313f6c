import fs from "node:fs";
import Papa from "papaparse";
import XLSX from "xlsx";
import { readText } from "./readText.js";

const WORKBOOK = /\.(xls[xmb]?|xml|ods)$/i;
const DELIMITERS = [",", ";", "\t", "|"];

// SheetJS alone reads both the portal's XML ".xls" and the binary one that Excel saves it as.
function readSheets(file) {
  const bytes = fs.readFileSync(file);
  try {
    const sheets = Object.values(XLSX.read(bytes).Sheets);
    if (sheets.length === 0) throw new Error("it has no complete sheet");
    return sheets.map((sheet) =>
      XLSX.utils.sheet_to_json(sheet, { header: 1, range: 0, defval: "" }),
    );
  } catch (cause) {
    throw new Error(`The workbook is damaged (${cause.message}). Download it again.`, { cause });
  }
}

function readDelimited(file) {
  const text = readText(file).replace(/\r\n?/g, "\n");
  // Title rows mislead papaparse's own guess, which looks at the first lines alone.
  const [delimiter] = DELIMITERS.toSorted((a, b) => text.split(b).length - text.split(a).length);
  const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
  if (errors.length > 0) {
    throw new Error(`Row ${errors[0].row + 1} cannot be read as CSV. ${errors[0].message}.`);
  }
  return data;
}

/** Each sheet of a workbook, or the one table of a text file, as rows of trimmed text. */
export function readTables(file) {
  const tables = WORKBOOK.test(file) ? readSheets(file) : [readDelimited(file)];
  return tables.map((rows) => rows.map((row) => row.map((cell) => String(cell).trim())));
}
