import fc from "fast-check";
import { csvOf } from "../../../../dev/sample/rows.js";
import { AT, HEADER } from "../../../../src/domain/columns.js";
import { cleanText } from "../../../../src/utils/text.js";
import { lineOf, read, sampleRows, wholly } from "./reading.js";

const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 28, numRuns: 300 });

const AWKWARD = [
  ..."\"',;|\t\r\n =+-@a1é\u0301কি🙂\u200D\u200B\uFEFF\0",
  "\r\n",
  '","',
  "HouseholdID",
];
const typed = fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 12 }).map(cleanText);
const pieceBytes = fc.integer({ min: 1, max: 400 });

const withCells = (row, cells) => HEADER.map((name, index) => cells[name] ?? row[index]);
const exportedRow = fc
  .tuple(
    fc.constantFrom(...sampleRows(50)),
    fc.record(
      {
        Village: typed,
        ChildName: typed.filter(Boolean),
        School: typed,
        SurveyorName: typed,
        MotherTongue: typed.map((text) => (text ? `Other: ${text}` : "Other")),
      },
      { requiredKeys: [] },
    ),
    fc.option(fc.record({ HouseholdNo: typed, HeadName: typed }), { freq: 2 }),
  )
  .map(([row, answers, draft]) =>
    withCells(row, { ...answers, ...(draft && { ...draft, Religion: "", SurveyedAt: "" }) }),
  );
const exportedRows = fc.array(exportedRow, { minLength: 1, maxLength: 4 });

const exportOf = (rows) =>
  csvOf(rows.map((row) => row.map((cell) => cell.replace(/^'*[=+\-@\t\r]/, "'$&"))));

test("an exported file imports whole, cell for cell, in pieces of any size", () =>
  holds(exportedRows, pieceBytes, async (rows, size) => {
    expect(await read(exportOf(rows), { pieceBytes: size })).toEqual(wholly(rows));
  }));

test("every row is counted once, on its own line, however the file is laid out", () => {
  const entry = fc.record({
    row: exportedRow,
    spoil: fc.constantFrom(
      null,
      null,
      (row) => row.slice(3),
      (row) => [...row, "extra"],
      (row) => row.with(AT.Status, "Left"),
      (row) => row.with(AT.DOB, "03/04/2015"),
    ),
    end: fc.constantFrom("\n", "\r", "\r\n", "\n\n", "\r\r\n", "\n \r"),
  });
  const layout = fc.record({ delimiter: fc.constantFrom(",", ";", "\t"), quotes: fc.boolean() });
  const encoding = fc.constantFrom("utf8", "utf16le");

  return holds(
    fc.array(entry, { maxLength: 6 }),
    layout,
    encoding,
    pieceBytes,
    async (entries, options, as, size) => {
      let text = `\uFEFF${lineOf(HEADER, options)}\n`;
      const expected = { accepted: [], rejected: [] };
      for (const { row, spoil, end } of entries) {
        expected[spoil ? "rejected" : "accepted"].push(text.split(/\r\n|\r|\n/).length);
        text += lineOf(spoil?.(row) ?? row, options) + end;
      }
      const { lines, rejected } = await read(Buffer.from(text, as), { pieceBytes: size });
      expect({ accepted: lines, rejected: rejected.map(({ line }) => line) }).toEqual(expected);
    },
  );
});

describe("a file damaged at random", () => {
  const edit = fc.record({
    at: fc.noBias(fc.nat(9999)),
    removed: fc.constantFrom(0, 0, 1, 1, 2, 30, 9999),
    added: fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom("", HEADER.join(), ...AWKWARD) },
      { weight: 1, arbitrary: fc.uint8Array({ maxLength: 3 }) },
    ),
  });
  const apply = (bytes, { at, removed, added }) =>
    bytes.toSpliced(
      Math.floor(bytes.length * Math.sqrt(at / 9999)),
      removed,
      ...Buffer.from(added),
    );
  const damaged = fc
    .tuple(exportedRows, fc.array(edit, { minLength: 1, maxLength: 4 }))
    .map(([rows, edits]) => edits.reduce(apply, [...Buffer.from(exportOf(rows))]));

  test("is read or refused alike in pieces of any size", () =>
    holds(damaged, pieceBytes, async (bytes, size) => {
      const whole = await read(bytes);
      // Of two reasons to refuse, a smaller piece may meet the other first.
      const expected = whole.refused ? { refused: expect.any(String) } : whole;
      expect(await read(bytes, { pieceBytes: size })).toEqual(expected);
    }));

  test("gives only rows that the next officer reads the same", () =>
    holds(damaged, async (bytes) => {
      const { rows } = await read(bytes);
      fc.pre(rows?.length > 0);
      expect(await read(exportOf(rows))).toEqual(wholly(rows));
    }));
});
