import Papa from "papaparse";
import { MAX_IMPORT_CELL_LENGTH, MAX_PLAN_BYTES, MAX_PLAN_ROWS } from "../../config/limits.js";
import { COLUMNS } from "../../domain/columns.js";
import { emptyPlan } from "../../domain/plan/plan.js";
import { findHeadings, readPlanRows, tidyPlan } from "../../domain/plan/readPlanRows.js";
import { compareBy, lastBy } from "../../utils/compare.js";
import { AppError } from "../../utils/errors.js";
import { sumBy } from "../../utils/sum.js";
import { cleanText, formatBytes, formatCount } from "../../utils/text.js";
import { formatOf } from "../fileKinds.js";
import { isBlank, typedText } from "../import/cellText.js";
import { numberOf } from "../import/numbers.js";
import { readText } from "../import/readText.js";
import { openWorkbook } from "../xlsx/openWorkbook.js";

const TEXT_BYTES = 64 * 1024;

const refusal = (message) => new AppError("file_refused", message);

const noPlan = () =>
  refusal(
    'This file is no plan. It needs a row of headings such as "Block", "Village", "Surveyor" and "Households expected", or "School" and "Type".',
  );

const tooLarge = () =>
  refusal(
    `A plan can have ${formatCount(MAX_PLAN_ROWS)} rows and ${formatBytes(MAX_PLAN_BYTES)} at most.`,
  );

async function csvSheet(file) {
  let whole = "";
  await readText(file, TEXT_BYTES, (piece) => void (whole += piece.text));
  const text = whole.replace(/\r\n?/g, "\n");
  const rowsBy = (delimiter, preview) =>
    Papa.parse(text, { delimiter, newline: "\n", preview }).data.map((cells, at) => ({
      cells: cells.map(typedText),
      line: at + 1,
    }));
  const headingCount = (delimiter) =>
    Object.keys(findHeadings(rowsBy(delimiter, 50))?.columns ?? {}).length;
  const delimiter = lastBy(["|", "\t", ";", ","], compareBy(headingCount));
  const [unclosed] = Papa.parse(text, { delimiter, newline: "\n" }).errors.filter(
    ({ code }) => code === "MissingQuotes",
  );
  if (unclosed)
    throw refusal(
      `A quote (") in row ${unclosed.row + 1} is not closed, so rows cannot be told apart.`,
    );
  return { name: "", rows: rowsBy(delimiter).filter(({ cells }) => !cells.every(isBlank)) };
}

async function workbookSheets(file, entries) {
  const sheets = [];
  for (const { name, read } of (await openWorkbook(file, entries)).sheets) {
    const rows = [];
    await read((piece) => {
      for (const { cells, line } of piece)
        rows.push({
          cells: cells
            .slice(0, COLUMNS.length * 2)
            .map((cell) => cleanText(String(cell).slice(0, MAX_IMPORT_CELL_LENGTH))),
          line,
        });
      if (rows.length > MAX_PLAN_ROWS) throw tooLarge();
    });
    sheets.push({ name, rows });
  }
  return sheets;
}

const plainNumber = (cell) =>
  Number.isNaN(numberOf(cell)) ? cell.replace(/(\d),(?=\d\d)/g, "$1") : String(numberOf(cell));

/** The `plan` in a CSV or a workbook, and the rows that were `problems`. `area` fills in what it does not name. */
export async function readPlanFile(file, area) {
  if (file.size > MAX_PLAN_BYTES) throw tooLarge();
  const { format, entries } = await formatOf(file);
  if (format !== "workbook" && format !== "text") throw noPlan();
  const sheets = format === "text" ? [await csvSheet(file)] : await workbookSheets(file, entries);
  if (sumBy(sheets, ({ rows }) => rows.length) > MAX_PLAN_ROWS) throw tooLarge();
  if (sheets.some(({ rows }) => rows.some(({ cells }) => cells.includes("ChildID"))))
    throw refusal("This is a survey file, not a plan.");

  const reading = {
    plan: emptyPlan(""),
    problems: [],
    block: area.blockName ?? "",
    readNumber: plainNumber,
  };
  if (!sheets.map((sheet) => readPlanRows(sheet, reading)).includes(true)) throw noPlan();
  return {
    plan: tidyPlan({
      ...reading.plan,
      district: reading.plan.district || (area.districtName ?? ""),
    }),
    problems: reading.problems,
  };
}
