import { execFileSync } from "node:child_process";
import fs from "node:fs";
import ExcelJS from "exceljs";
import Papa from "papaparse";
import { HEADER } from "../../../../src/domain/columns.js";
import { NOW, phoneOf, scratchFolder } from "../../../support/phone.js";
import { cellsOf, exportOf, phoneWithSample, receive, textOf } from "./exporting.js";

let workbook, csv, lines;
beforeAll(async () => {
  const phone = await phoneWithSample("officer", 6000);
  [workbook, csv] = [await exportOf(phone, { format: "xlsx" }), await exportOf(phone)];
  lines = cellsOf(csv).map((cells) => cells.join("|"));
});

function savedByLibreOffice(filter) {
  const folder = scratchFolder();
  execFileSync(
    "soffice",
    [
      `-env:UserInstallation=file://${scratchFolder()}`,
      "--headless",
      "--convert-to",
      filter,
      "--outdir",
      folder,
      workbook.uri,
    ],
    { stdio: "pipe" },
  );
  return fs.readFileSync(`${folder}/${fs.readdirSync(folder)[0]}`);
}

test("exceljs reads 6,000 rows cell for cell as the CSV has them", async () => {
  const sheet = (await new ExcelJS.Workbook().xlsx.readFile(workbook.uri)).getWorksheet("Children");
  const asText = (value) => value?.toISOString?.().slice(0, 10) ?? value;
  const read = sheet
    .getRows(1, sheet.rowCount)
    .map((row) => HEADER.map((_, at) => asText(row.getCell(at + 1).value)).join("|"));
  expect(read).toEqual(lines);
});

test("so does LibreOffice", () => {
  const { data } = Papa.parse(
    String(savedByLibreOffice("csv:Text - txt - csv (StarCalc):44,34,76")),
    { skipEmptyLines: true },
  );
  expect(data.map((cells) => cells.join("|"))).toEqual(lines);
});

test("saved again by LibreOffice, it imports as the same children from the same sender", async () => {
  const officer = await phoneOf("officer");
  expect(await receive(officer, savedByLibreOffice("xlsx"))).toMatchObject({
    accepted: 6000,
    senders: "Debasish Sen",
    madeAt: NOW,
  });
  expect(textOf(await exportOf(officer))).toBe(textOf(csv));
});
