import { FEWEST_FOR_A_RATE } from "../config/limits.js";
import { cellText } from "../domain/tables/fillTable.js";
import { markup } from "./markup.js";
import { joined } from "./wording.js";

export const DEFINITIONS = markup`<p class="note">Out of school: aged 6–18, dropout or never enrolled, and neither past class 12 nor in another course. The rate is their share of all aged 6–18; for fewer than ${FEWEST_FOR_A_RATE} it is given as counts. Children with special needs are also counted under their status.</p>`;

export const SIGNING = markup`<div class="signing"><p>Place</p><p>Date</p><p>Signature and seal</p></div>`;

const longestWord = (label) => Math.max(...label.split(" ").map(({ length }) => length));

/** A table of the report as `tableOf` takes it. `share` is the width of its names, in letters. */
export const printedTable = ({ headings, columns, rows }, share) => ({
  columns: [
    { heading: joined(headings), share },
    ...columns.map(({ label }) => ({
      heading: label,
      share: Math.max(longestWord(label), 7) + 2,
      style: "number",
    })),
  ],
  groups: rows.map(({ labels, values }) => ({ rows: [[joined(labels), ...values.map(cellText)]] })),
});
