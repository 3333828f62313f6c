import { csvOf } from "../../../../dev/sample/rows.js";
import { readSurveyFile } from "../../../../src/formats/import/readSurveyFile.js";
import { fileOf, OFFICER, read, rowWith, sampleRows } from "./reading.js";

const ROWS = sampleRows(30);
const NEEDS_ORDER = csvOf([
  rowWith({ DOB: "03/04/2015" }),
  ...ROWS,
  rowWith({ DOB: "14/03/2015" }),
]);

const readInPieces = (file, onPiece) =>
  readSurveyFile(file, { ...OFFICER, pieceBytes: 1000, onPiece });

test.each([
  ["our own file", csvOf(ROWS), 1],
  ["a file whose dates need an order", NEEDS_ORDER, 2],
])("%s comes in small pieces, with progress that rises to its size", async (_, text, passes) => {
  const file = fileOf(text);
  const pieces = [];
  await readInPieces(file, (piece) => pieces.push(piece));
  const progress = pieces.map(({ bytesRead }) => bytesRead);
  expect(progress).toHaveLength(passes * Math.ceil(file.size / 1000));
  expect(progress).toEqual(progress.toSorted((one, other) => one - other));
  expect(progress.at(-1)).toBe(file.size);
  expect(Math.max(...pieces.map(({ rows }) => rows.length))).toBeLessThan(6);
  expect(file).toMatchObject({ opened: passes, closed: passes });
});

test.each([1, 3, 15])(
  "throwing from piece %i stops the reading and closes the file",
  async (stopAt) => {
    const file = fileOf(NEEDS_ORDER);
    const cancelled = new TypeError("Cancelled");
    let calls = 0;
    const reading = readInPieces(file, async () => {
      await new Promise(setImmediate);
      if (++calls === stopAt) throw cancelled;
    });
    await expect(reading).rejects.toBe(cancelled);
    expect([calls, file.closed]).toEqual([stopAt, file.opened]);
  },
);

test("a refused file is closed", async () => {
  const file = fileOf("%PDF-1.7");
  await read(file);
  expect(file.closed).toBe(1);
});

test("a failure of the storage is not blamed on the file", async () => {
  const failure = new Error("I/O error");
  const reader = { read: () => Promise.reject(failure), close: jest.fn() };
  await expect(read({ size: 9, open: async () => reader })).rejects.toBe(failure);
  expect(reader.close).toHaveBeenCalledTimes(1);
});
