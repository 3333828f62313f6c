import { EDUCATION_STATUSES } from "../../config/answers.js";

const STATUSES = EDUCATION_STATUSES.options.map(({ label, total }) => [label, total]);
const FIGURES = [
  ...STATUSES,
  ["All children", "children"],
  ["Of whom special needs", "specialNeeds"],
  ["Of whom out of school", "outOfSchool"],
  ["Never enrolled, of whom under 6", "underSchoolAge"],
];

const WIDTHS = [32, 20, ...FIGURES.map(([label]) => label.length + 2)];

/** The counts by status, and under them the same for each block. */
const summaryCells = (blocks) => [
  ["Status", "Children"],
  ...FIGURES.map(([label, total]) => [label, blocks.reduce((sum, block) => sum + block[total], 0)]),
  [],
  ["District", "Block", ...FIGURES.map(([label]) => label)],
  ...blocks.map((row) => [row.district, row.block, ...FIGURES.map(([, total]) => row[total])]),
];

export const summarySheet = (blocks) => ({
  name: "Summary",
  cells: summaryCells(blocks),
  widths: WIDTHS,
});
