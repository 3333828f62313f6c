import Papa from "papaparse";
import { sampleHouseholds } from "../../../../dev/sample/households.js";
import { csvOf, rowsOf } from "../../../../dev/sample/rows.js";
import { AT, HEADER } from "../../../../src/domain/columns.js";
import { readSurveyFile } from "../../../../src/formats/import/readSurveyFile.js";

export const OFFICER = { today: "2027-01-05", utcOffsetMinutes: 330 };
export const HEADER_LINE = HEADER.join();

export const sampleRows = (children, seed = 1) =>
  [...sampleHouseholds({ seed, children })].flatMap(rowsOf);

const [FIRST_ROW] = sampleRows(1);

/** A valid row, but for the cells given by column name. */
export const rowWith = (cells = {}) => HEADER.map((name, index) => cells[name] ?? FIRST_ROW[index]);

export const lineOf = (cells, options) => Papa.unparse([cells], options);

/** A file in memory that counts how often it is opened and closed. */
export function fileOf(content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  const file = {
    size: bytes.length,
    opened: 0,
    closed: 0,
    async open(position = 0) {
      file.opened++;
      return {
        read: async (maxBytes) => bytes.subarray(position, (position += maxBytes)),
        close: async () => void file.closed++,
      };
    },
  };
  return file;
}

/** `{ rows, lines, rejected, cutShort }` for text or bytes, or `{ refused }` with the message. */
export async function read(content, options) {
  const pieces = [];
  const onPiece = async (piece) => void pieces.push(piece);
  try {
    const file = content.open ? content : fileOf(content);
    const { cutShort } = await readSurveyFile(file, { ...OFFICER, onPiece, ...options });
    const rows = pieces.flatMap((piece) => piece.rows);
    return {
      rows: rows.map((row) => row.slice(0, -1)),
      lines: rows.map((row) => row.at(-1)),
      rejected: pieces.flatMap((piece) => piece.rejected),
      cutShort,
    };
  } catch (error) {
    if (error.code !== "file_refused") throw error;
    return { refused: error.message };
  }
}

/** A file with one row for each cell of a column: what each was read as, or `{ reason }`. */
export async function readColumn(name, cells, { others, ...options } = {}) {
  const file = csvOf(
    cells.map((cell, at) =>
      rowWith({ HouseholdID: `a${at}`, ChildID: `c${at}`, Age: "", ...others, [name]: cell }),
    ),
  );
  const { rows, lines, rejected } = await read(file, options);
  return [
    ...rows.map((row, index) => [lines[index], row[AT[name]]]),
    ...rejected.map(({ line, reason }) => [line, { reason }]),
  ]
    .sort(([one], [other]) => one - other)
    .map(([, outcome]) => outcome);
}

export const rejectedFor = (pattern) => ({ reason: expect.stringMatching(pattern) });
export const refusedFor = (pattern) => ({ refused: expect.stringMatching(pattern) });

export const wholly = (rows) => ({ rows, lines: expect.any(Array), rejected: [], cutShort: false });
