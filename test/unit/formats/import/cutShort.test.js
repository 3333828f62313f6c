import { csvOf } from "../../../../dev/sample/rows.js";
import { HEADER_LINE, lineOf, read, refusedFor, rowWith, sampleRows, wholly } from "./reading.js";

const WHOLE_ROWS = sampleRows(2, 3);
const LAST_ROW = rowWith({ Village: 'The "old" well,\r\nlane 2', ChildName: "কবিতা 🙂" });

describe.each([
  ["UTF-8", "utf8", false],
  ["UTF-8 with every cell quoted", "utf8", true],
  ["UTF-16", "utf16le", false],
])("%s", (_, encoding, quotes) => {
  const above = Buffer.from(csvOf(WHOLE_ROWS), encoding);
  const file = Buffer.concat([above, Buffer.from(lineOf(LAST_ROW, { quotes }), encoding)]);

  test("cut at any byte of the last row keeps the rows above and says so", async () => {
    for (let length = above.length + 1; length < file.length; length++) {
      const { rows, cutShort } = await read(file.subarray(0, length));
      expect({ length, rows, cutShort }).toEqual({ length, rows: WHOLE_ROWS, cutShort: true });
    }
  });

  test.each(["", "\r"])("is whole when the last row ends in %j", async (end) => {
    const content = Buffer.concat([file, Buffer.from(end, encoding)]);
    expect(await read(content)).toEqual(wholly([...WHOLE_ROWS, LAST_ROW]));
  });
});

test("the row that was cut is rejected with its line and child", async () => {
  const { rejected } = await read(csvOf([...WHOLE_ROWS, LAST_ROW]).slice(0, -4));
  expect(rejected).toMatchObject([
    { line: 4, child: "কবিতা 🙂", reason: expect.stringContaining("cut short"), detail: "" },
  ]);
});

test.each([0, 50])("a file that is zeros from %i letters into a row is cut short", async (kept) => {
  const text = csvOf(WHOLE_ROWS) + lineOf(LAST_ROW).slice(0, kept) + "\0".repeat(500);
  expect(await read(text)).toMatchObject({ rows: WHOLE_ROWS, cutShort: true });
});

test("a file cut at any letter of its header is refused as cut short", async () => {
  for (let length = 1; length < HEADER_LINE.length; length++) {
    expect(await read(`\uFEFF${HEADER_LINE.slice(0, length)}`)).toEqual(refusedFor(/cut short/));
  }
});
