import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { MAX_PLAN_BYTES } from "../config/limits.js";
import { findHeadings } from "../domain/plan/readPlanRows.js";
import { formatOf } from "./fileKinds.js";
import { readBytes } from "./readBytes.js";
import { openWorkbook } from "./xlsx/openWorkbook.js";

const SAMPLE_BYTES = 64 * 1024;
const FIRST_ROWS = 60;
const NAMES_A_CHILD = /child\W?(id|name)/i;

async function firstRowsOfText(file) {
  const start = await readBytes(file, 0, SAMPLE_BYTES);
  const text = new TextDecoder(getBOMEncoding(start) ?? "utf-8").decode(start);
  return [text.split(/[\r\n]+/, FIRST_ROWS).map((line) => ({ cells: line.split(/[,;\t|]/) }))];
}

async function firstRowsOfSheets(file, entries) {
  const sheets = [];
  for (const { read } of (await openWorkbook(file, entries)).sheets) {
    const rows = [];
    const enough = new Error("Enough rows");
    await read((piece) => {
      if (rows.push(...piece.slice(0, FIRST_ROWS)) >= FIRST_ROWS) throw enough;
    }).catch((error) => {
      if (error !== enough) throw error;
    });
    sheets.push(rows.map(({ cells }) => ({ cells: cells.map(String) })));
  }
  return sheets;
}

/** "survey", "plan" or "backup", by a file's content. What is none of them goes as a survey file, to be refused with its cause. */
export async function kindOfFile(file) {
  const { format, entries } = await formatOf(file);
  if (format === "backup") return { kind: "backup", format };
  if (format === "zip" || file.size > MAX_PLAN_BYTES) return { kind: "survey", format };
  const sheets = await (format === "text"
    ? firstRowsOfText(file)
    : firstRowsOfSheets(file, entries));
  const namesChildren = sheets.some((rows) =>
    rows.some(({ cells }) => cells.some((cell) => NAMES_A_CHILD.test(cell))),
  );
  return {
    kind: !namesChildren && sheets.some(findHeadings) ? "plan" : "survey",
    format,
    namesChildren,
  };
}
