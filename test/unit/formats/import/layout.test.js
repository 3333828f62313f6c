import { csvOf } from "../../../../dev/sample/rows.js";
import { AT, HEADER } from "../../../../src/domain/columns.js";
import { HEADER_LINE, lineOf, read, refusedFor, rowWith, sampleRows, wholly } from "./reading.js";

const ROWS = [
  rowWith({ Village: 'By the "old" well, "B";\tlane|2', HeadName: "सुनीता देवी" }),
  ...sampleRows(5, 2),
];
const TABLE = [HEADER, ...ROWS];

const linesOf = (options) => TABLE.map((cells) => lineOf(cells, options));
const textOf = (options) => `${linesOf(options).join("\r\n")}\r\n`;
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, "utf16le");
const padded = (space, options) =>
  TABLE.map((cells) => cells.map((cell) => space + lineOf([cell], options) + space)).join("\n");

test.each([
  ["a byte order mark", `\uFEFF${textOf()}`],
  ["two byte order marks before a quote", `\uFEFF\uFEFF${textOf({ quotes: true })}`],
  ["semicolons", textOf({ delimiter: ";" })],
  ["tabs", textOf({ delimiter: "\t" })],
  ["tabs and quotes", textOf({ delimiter: "\t", quotes: true })],
  ["a sep= line", `sep=;\r\n${textOf({ delimiter: ";" })}`],
  ["a sep= line for bars", `"sep=|"\r\n${textOf({ delimiter: "|" })}`],
  ["UTF-16, low byte first", utf16(textOf({ delimiter: "\t" }))],
  ["UTF-16, high byte first", utf16(textOf()).swap16()],
  ["LF, and none after the last row", linesOf().join("\n")],
  ["CR", linesOf({ quotes: true }).join("\r")],
  ["CR CR LF", linesOf().join("\r\r\n")],
  [
    "mixed line ends",
    linesOf()
      .map((line, at) => line + ["\r", "\n", "\r\n"][at % 3])
      .join(""),
  ],
  [
    "titles",
    `"Survey; 2026\nHouseholdID, ChildID and more\n${HEADER.map((_, at) => at + 1)}\n${textOf()}`,
  ],
  ["empty rows", linesOf().join(`\n\n \n${",".repeat(27)}\n"",""\n\u200B\n`)],
  ["empty rows of semicolons", textOf({ delimiter: ";" }) + ";".repeat(27)],
  ["an end-of-file mark", `${textOf()}\x1A`],
  [
    "empty columns at the right",
    linesOf()
      .map((line) => `${line},, ,""`)
      .join("\n"),
  ],
  ["spaces around cells", padded(" ")],
  ["other spaces around cells", padded("\u00A0\t\u2003\u3000\uFEFF")],
  ["spaces around quotes", padded(" \u200B", { quotes: true })],
])("a file with %s reads as the clean one", async (_, content) => {
  expect(await read(content)).toEqual(wholly(ROWS));
  expect(await read(content, { pieceBytes: 7 })).toEqual(wholly(ROWS));
});

describe("files pasted together", () => {
  test.each([
    ["with their marks", csvOf(ROWS) + csvOf(ROWS)],
    ["with a mark before a quote", `${textOf()}\uFEFF${textOf({ quotes: true })}`],
    ["with no line end between them", textOf().trim() + csvOf(ROWS)],
    ["in quotes, with no line end", textOf({ quotes: true }).trim().repeat(2)],
    ["with different separators", `${textOf()}sep=;\n${textOf({ delimiter: ";" })}`],
  ])("are read %s", async (_, content) => {
    expect(await read(content)).toEqual(wholly([...ROWS, ...ROWS]));
  });

  test("are refused when a later one has its columns in another order", async () => {
    const swapped = textOf().replace("District,Block", "Block,District");
    expect(await read(textOf() + swapped)).toEqual(refusedFor(/line 8.*column 3.*"District"/));
  });

  test("keep their whole rows when the first was cut short", async () => {
    const { rows, rejected, cutShort } = await read(textOf().slice(0, -20) + csvOf(ROWS));
    expect(rows).toEqual([...ROWS.slice(0, -1), ...ROWS]);
    expect([rejected.length, cutShort]).toEqual([1, true]);
  });
});

test("a row's number is the physical line that it starts on", async () => {
  const tall = lineOf(rowWith({ Village: "one\ntwo\r\nthree\rfour" }));
  const bad = lineOf(rowWith({ Village: "one\n\nthree", Status: "Left" }));
  const { lines, rejected } = await read(
    `sep=,\nTitle\r\r\n${HEADER_LINE}\n${tall}\r\n\n${bad}\r${lineOf(rowWith())}`,
  );
  expect(lines).toEqual([5, 13]);
  expect(rejected).toMatchObject([{ line: 10 }]);
});

test("a header alone gives no rows", async () => {
  expect(await read(csvOf([]))).toEqual(wholly([]));
});

test("column names inside a cell do not make a header", async () => {
  const rows = [
    rowWith({
      Village: HEADER.join(";").slice(0, 120),
      School: HEADER.slice(12).join(";").slice(0, 120),
    }),
  ];
  expect(await read(csvOf(rows))).toEqual(wholly(rows));
});

test.each([
  ["few", rowWith().slice(0, 27), "27 cells, not 28"],
  ["many", [...rowWith(), "", "note", ""], "30 cells, not 28"],
])("a row with too %s cells is rejected", async (kind, cells, detail) => {
  const { rejected, cutShort } = await read(csvOf([cells]));
  const reason = `The row has too ${kind} cells.`;
  expect(rejected).toMatchObject([{ line: 2, child: cells[AT.ChildName], reason, detail }]);
  expect(cutShort).toBe(false);
});

describe("quotes typed by hand", () => {
  const rowIn = (Village) => rowWith({ Village, Reason: "" });
  const unescaped = (...villages) => `${[HEADER, ...villages.map(rowIn)].join("\n")}\n`;

  test.each(['Near the 5" pipe', 'The "old" well', '"Old" well'])("stay in %s", async (village) => {
    expect(await read(unescaped(village, "Dubra"))).toEqual(wholly([village, "Dubra"].map(rowIn)));
  });

  test.each([
    ["the end of the file", "Dubra"],
    ["the next quoted cell", '"Dubra, east"'],
    ["another stray quote", 'Dubra"'],
  ])("refuse the file when one would swallow the rows up to %s", async (_, later) => {
    const result = await read(unescaped("Dubra", '"Dubra', later));
    expect(result).toEqual(refusedFor(/quote.*line 3 is not closed/));
  });
});
