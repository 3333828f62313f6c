import { COLUMNS } from "../../domain/columns.js";

/** A row that has just been read has its line number after its cells. */
export const LINE = COLUMNS.length;

// A row's key is its import and then its line, so keys are in order of arrival and a file is a range.
const LINE_BITS = 32;

export const firstKeyOf = (importSeq) => `(${importSeq} << ${LINE_BITS})`;

export const keyAfter = (importSeq) => firstKeyOf(`(${importSeq} + 1)`);

export const importOf = (key) => `(${key} >> ${LINE_BITS})`;

export const inImport = (importSeq) =>
  `seq >= ${firstKeyOf(importSeq)} AND seq < ${keyAfter(importSeq)}`;

const packedId = (id) => `ifnull(unhex(${id}, '-'), ${id})`;

/** The plus keeps SQLite on the index of packed IDs. */
export const inHousehold = (id) =>
  `${packedId("household_id")} = ${packedId(id)} AND +household_id = ${id}`;

/** The imports that held the version `row`, with commas between. */
export const importsOf = (row) => `concat_ws(',', ${importOf(`${row}.seq`)},
  (SELECT group_concat(${importOf("seq")}) FROM repeated_rows WHERE row_seq = ${row}.seq))`;
