import { EDUCATION_STATUSES, SPECIAL_NEEDS } from "../config/answers.js";
import { areaOf } from "../domain/areas.js";
import { cellText, withRates } from "../domain/tables/fillTable.js";
import { scopeTitle } from "../domain/tables/headings.js";
import { sumBy } from "../utils/sum.js";
import { countOf } from "../utils/text.js";
import { markup } from "./markup.js";
import { DEFINITIONS, printedTable, SIGNING } from "./reportParts.js";
import { sheetsOf } from "./sheets.js";
import { tableOf } from "./table.js";
import { profileArea } from "./wording.js";

// No row wraps, so these counts hold the summary to one page.
const MOST_ROWS = { places: 32, placesAtEase: 12, blocks: 26, reasons: 15 };

const TILES = [
  ["Children", "children"],
  ...EDUCATION_STATUSES.options.map(({ label, total }) => [label, total]),
  ["Of whom under 6", "underSchoolAge"],
  [SPECIAL_NEEDS.label, SPECIAL_NEEDS.total],
  ["Out of school", "outOfSchool"],
];

/** Gathers the rows that do not fit into the last, so that the table still adds up. */
function atMost(most, noun, table) {
  const [shown, rest] = [table.rows.slice(0, most - 1), table.rows.slice(most - 1, -1)];
  if (rest.length < 2) return table;
  const counts = table.columns.map(
    ({ rate }, at) => rate ?? sumBy(rest, ({ values }) => values[at]),
  );
  const gathered = {
    labels: [countOf(rest.length, `more ${noun}`)],
    values: withRates(counts, table.columns),
  };
  return { ...table, rows: [...shown, gathered, table.rows.at(-1)] };
}

function figuresOf(table, share) {
  const { columns, groups } = printedTable(table, share);
  return markup`<div class="figures">${tableOf(columns, groups)}</div>`;
}

const onlyTotals = (table) => ({
  ...table,
  columns: table.columns.slice(0, 1),
  rows: table.rows.map((row) => ({ ...row, values: row.values.slice(0, 1) })),
});

export function onePageSummary({ totals, tables, scope }, about) {
  const blocks = atMost(MOST_ROWS.blocks, "block", tables.blocks);
  const hasSeveralBlocks = blocks.rows.length > 2;
  const villages = atMost(
    MOST_ROWS.places - (hasSeveralBlocks ? blocks.rows.length + 1 : 0),
    "village",
    tables.villages,
  );
  const places = [...(hasSeveralBlocks ? [blocks] : []), villages];
  const tiles = [
    ...TILES.map(([label, total]) => [label, totals[total]]),
    ["Of those aged 6–18", { part: totals.outOfSchool, whole: totals.ofSchoolAge }],
  ].map(([label, value]) => markup`<div><b>${cellText(value)}</b>${label}</div>`);

  const body = markup`<main class="${sumBy(places, ({ rows }) => rows.length) > MOST_ROWS.placesAtEase ? "crowded" : ""}">
<div class="tiles">${tiles}</div>
${places.map((table) => figuresOf(table, 30))}
<div class="pair"><div>${[tables.ageBands, tables.genders, tables.communities].map((table) => figuresOf(table, 13))}</div>
<div>${figuresOf(onlyTotals(atMost(MOST_ROWS.reasons, "reason", tables.reasons)), 48)}</div></div>
${DEFINITIONS}${SIGNING}
</main>`;
  const heading = {
    title: "Child education survey: summary",
    area: profileArea(about.profile),
    scope: scopeTitle(scope, areaOf(about.profile)),
  };
  return sheetsOf([body], { ...heading, landscape: false }, about);
}
