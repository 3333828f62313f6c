import zlib from "node:zlib";
import { strToU8, Zip, zipSync } from "fflate";
import { HEADER } from "../../../../src/domain/columns.js";

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

export const inlineCell = (text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

/** A row with no addresses, whose cells are inline text but for those given as XML by column name. */
export const rowXml = (cells, byName = {}) =>
  `<row>${HEADER.map((name, at) => byName[name] ?? inlineCell(cells[at])).join("")}</row>`;

/** The parts of the smallest workbook that holds the header and then `rows`. */
export const workbookParts = (rows, sharedStrings = "") => ({
  "xl/worksheets/data.xml": `<worksheet><sheetData>${rowXml(HEADER)}${rows}</sheetData></worksheet>`,
  "xl/sharedStrings.xml": `<sst>${sharedStrings}</sst>`,
  "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="a" Type="${RELATIONSHIPS}/worksheet" Target="/xl/worksheets/data.xml"/><Relationship Id="b" Type="${RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
  "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Sheet1" r:id="a"/></sheets></workbook>`,
});

export const zipOf = (parts, options) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(parts).map(([path, content]) => [
          path,
          typeof content === "string" ? strToU8(content) : new Uint8Array(content),
        ]),
      ),
      options,
    ),
  );

/** `zipOf` for parts of hundreds of megabytes, which Node's own zlib packs far quicker. */
export function zipWithPacked(parts) {
  const pieces = [];
  const zip = new Zip((_error, bytes) => pieces.push(bytes));
  for (const [filename, content] of Object.entries(parts)) {
    const entry = {
      filename,
      compression: 8,
      size: Buffer.byteLength(content),
      crc: zlib.crc32(content),
    };
    zip.add(entry);
    entry.ondata(null, zlib.deflateRawSync(content, { level: 1 }), true);
  }
  zip.end();
  return Buffer.concat(pieces);
}
