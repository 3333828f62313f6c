import { cellText, isRanked } from "../../domain/tables/fillTable.js";

function cellOf(value) {
  if (typeof value === "number") return value;
  return isRanked(value) ? { t: "n", v: value.part / value.whole, z: "0.0%" } : cellText(value);
}

/** A table of the report as a sheet, under its title and the `caption` that says whose it is. */
export const tableSheet = ({ sheet, title, headings, columns, rows }, caption) => ({
  name: sheet,
  widths: [...headings.map(() => 30), ...columns.map(({ label }) => Math.max(9, label.length + 2))],
  cells: [
    [title],
    [caption],
    [],
    [...headings, ...columns.map(({ label }) => label)],
    ...rows.map(({ labels, values }) => [
      ...headings.map((_, at) => labels[at] ?? ""),
      ...values.map(cellOf),
    ]),
  ],
});
