import fc from "fast-check";
import { openWorkbook } from "../../../../src/formats/xlsx/openWorkbook.js";
import { readDirectory } from "../../../../src/formats/zip/directory.js";
import { fileOf } from "../import/reading.js";
import { workbookParts, zipOf } from "./workbooks.js";

async function rowsOf(rowsXml, sharedXml) {
  const file = fileOf(zipOf(workbookParts(rowsXml, sharedXml)));
  const rows = [];
  const { sheets } = await openWorkbook(file, await readDirectory(file));
  await sheets[0].read((piece) => rows.push(...piece));
  return rows.slice(1);
}

/** The same XML, with closing tags that leave all of it to saxen. */
const withoutShortcuts = (xml) => xml.replace(/<\/(row|si)>/g, "</$1 >");

const texts = fc
  .array(
    fc.constantFrom("Rupa", "রূপা", "7", " ", ">", '"', "\n", "\r\n", "&amp;", "&#65;", "_x0041_"),
    { maxLength: 2 },
  )
  .map((parts) => parts.join(""));

const cellEndings = fc.oneof(
  texts.map((text) => ` t="str"><v>${text}</v></c>`),
  texts.map((text) => ` s="2" t="inlineStr"><is><t>${text}</t></is></c>`),
  fc.nat(2).map((index) => ` s="0" t="s"><v>${index}</v></c>`),
  fc.constantFrom(
    ' s="1"><v>42067.5</v></c>',
    ' t="n"><v>0</v></c>',
    ' t="b"><v>0</v></c>',
    ' t="s" s="4"><v>1</v></c>',
    ' s="3"/>',
    "><v></v></c>",
    "><f>1+1</f><v>2</v></c>",
    null,
  ),
);

const sheets = fc
  .array(
    fc.record({
      line: fc.nat(30),
      attributes: fc.constantFrom("", ' spans="1:28" x14ac:dyDescent="0.25"', " hidden='1'"),
      endings: fc.array(cellEndings, { maxLength: 4 }),
      after: fc.constantFrom("", "", "", "\n", '<row r="9"/>'),
    }),
  )
  .map((rows) =>
    rows
      .map(({ line, attributes, endings, after }) => {
        const cells = endings.map(
          (end, at) => end && `<c r="${["A", "B", "Z", "AB"][at]}${line}"${end}`,
        );
        return `<row r="${line}"${attributes}>${cells.join("")}</row>${after}`;
      })
      .join(""),
  );

const sharedTexts = fc
  .array(
    fc.oneof(
      texts.map((text) => `<t>${text}</t>`),
      texts.map((text) => `<t xml:space="preserve">${text}</t>`),
      texts.map((text) => `<r><t>${text}</t></r><r><t>!</t></r>`),
    ),
    { minLength: 3, maxLength: 3 },
  )
  .map((items) => items.map((item) => `<si>${item}</si>`).join(""));

test("rows and texts that the patterns take read the same as through saxen", async () => {
  await fc.assert(
    fc.asyncProperty(sheets, sharedTexts, async (sheet, shared) => {
      expect(await rowsOf(sheet, shared)).toEqual(
        await rowsOf(withoutShortcuts(sheet), withoutShortcuts(shared)),
      );
    }),
    { seed: 14, numRuns: 300 },
  );
});

const plainRow = (line, text) =>
  `<row r="${line}"><c r="A${line}" t="str"><v>${text}</v></c></row>`;

test("a row inside a comment is no row", async () => {
  const xml = `${plainRow(2, "a")}<!--${plainRow(3, "b")}${plainRow(4, "c")}-->${plainRow(5, "d")}`;
  expect(await rowsOf(xml)).toEqual([
    { line: 2, cells: ["a"] },
    { line: 5, cells: ["d"] },
  ]);
});

test.each([
  ["plain rows", (xml) => xml],
  [
    "every third row left to saxen, and the last",
    (xml, at) => (at % 3 === 1 ? withoutShortcuts(xml) : xml),
  ],
  [
    "a long comment between rows",
    (xml, at) => (at === 2000 ? `${xml}<!--${xml.repeat(3000)}-->` : xml),
  ],
])("no row is lost or repeated where one piece of the sheet ends: %s", async (_, respell) => {
  const rows = Array.from({ length: 5000 }, (_row, at) => ({ line: at + 2, cells: [`রূপা ${at}`] }));
  const xml = rows.map(({ line, cells }) => plainRow(line, cells[0])).map(respell);
  expect(await rowsOf(xml.join(""))).toEqual(rows);
});
