import { ROLES } from "../config/answers.js";
import { refuse } from "./import/refusals.js";

// The About sheet of a survey workbook: a name and a value in each row.

export const ABOUT_SHEET = "About";

/** 1 had no About sheet. A reader refuses a later format than its own. */
const FORMAT = 2;

const text = { write: (value) => value ?? "", read: (cell) => cell };
const number = {
  write: (value) => value,
  read: (cell) => (/^\d{1,15}$/.test(cell) ? Number(cell) : undefined),
};
const tags = {
  write: (value) => value.join(" "),
  read: (cell) => cell.toUpperCase().match(/\w+/g) ?? [],
};

const ROWS = [
  ["name", "Sender", text],
  ["role", "Role", { write: ROLES.labelOf, read: (cell) => ROLES.withLabel(cell)?.code }],
  ["district", "District", text],
  ["block", "Block", text],
  ["tag", "Device tag", { ...text, read: (cell) => tags.read(cell)[0] }],
  ["earlierTags", "Earlier device tags", tags],
  ["nameInPlan", "Name in the plan", text],
  ["number", "Export number", number],
  ["madeAt", "Exported at", { ...text, read: (cell, readTime) => readTime(cell) || undefined }],
  ["scope", "Scope", text],
  ["place", "Only for", text],
  ["surveyId", "Survey ID", text],
  ["surveyName", "Survey name", text],
  ["childCount", "Children in this file", number],
  ["sentCount", "Children sent and still counted", number],
  ["sentCheck", "Check number", number],
];

export const aboutSheet = (about) => ({
  name: ABOUT_SHEET,
  widths: [34, 40],
  cells: [
    ["Dehleez survey format", FORMAT],
    ...ROWS.map(([field, label, { write }]) => [label, write(about[field])]),
  ],
});

/** Null where the rows are not ours. `readTime` gives a cell as a timestamp. */
export function readAbout(rows, readTime) {
  const cells = new Map(rows);
  const format = cells.get("Dehleez survey format");
  if (!format) return null;
  if (Number(format) > FORMAT) throw refuse.laterFormat();
  return Object.fromEntries(
    ROWS.map(([field, label, { read }]) => {
      const value = read(cells.get(label) ?? "", readTime);
      if (value === undefined) throw refuse.alteredSheet(ABOUT_SHEET, `"${label}"`);
      return [field, value];
    }),
  );
}
