import { EDUCATION_STATUSES, GENDERS, SPECIAL_NEEDS } from "../config/answers.js";
import { AGE_BANDS, OVER_AGE } from "../config/childLists.js";
import { MAX_CHILD_AGE, SCHOOL_AGE } from "../config/limits.js";
import { foldName } from "../domain/names.js";
import { NOT_GIVEN } from "../domain/wording.js";
import { countOf, formatCount, formatRate } from "../utils/text.js";
import { markup } from "./markup.js";
import { sheetsOf } from "./sheets.js";
import { tableOf } from "./table.js";
import { profileArea } from "./wording.js";

// No row wraps, so these counts hold the summary to one page.
const MOST_ROWS = { blocks: 40, blocksAtEase: 16, reasons: 11, blocksAndReasons: 28 };

const SCHOOL_AGES = `${SCHOOL_AGE}–${MAX_CHILD_AGE}`;

const count = ({ label, total }) => ({ heading: label, cell: (row) => formatCount(row[total]) });
const CHILDREN = count({ label: "Children", total: "children" });
const OF_SCHOOL_AGE = count({ label: `Aged ${SCHOOL_AGES}`, total: "ofSchoolAge" });
const OUT_OF_SCHOOL = count({ label: "Out of school", total: "outOfSchool" });
const RATE = { heading: "Rate", cell: (row) => formatRate(row.outOfSchool, row.ofSchoolAge) };
const BY_STATUS = [CHILDREN, ...[...EDUCATION_STATUSES.options, SPECIAL_NEEDS].map(count)];

const sumOf = (rows, name, totals) => ({
  name,
  ...Object.fromEntries(
    Object.keys(totals).map((total) => [total, rows.reduce((sum, row) => sum + row[total], 0)]),
  ),
});

/** Gathers the rows that do not fit into the last, so that the table still adds up. */
function atMost(most, rows, noun, totals) {
  if (rows.length <= most) return rows;
  const rest = rows.slice(most - 1);
  return [...rows.slice(0, most - 1), sumOf(rest, countOf(rest.length, `more ${noun}`), totals)];
}

function figuresOf([heading, share], figures, rows, totals) {
  const columns = figures.map((figure) => ({
    heading: figure.heading,
    share: Math.max(figure.heading.length, 6) + 2,
    style: "number",
  }));
  const cellsOf = (row) => [row.name || NOT_GIVEN, ...figures.map(({ cell }) => cell(row))];
  const groups = [rows, [{ ...totals, name: "Total" }]].map((part) => ({
    rows: part.map(cellsOf),
  }));
  return markup`<div class="figures">${tableOf([{ heading, share }, ...columns], groups)}</div>`;
}

export function officerSummary({ totals, blocks, ages, reasons }, about) {
  const byEach = (heading, options, isIn) =>
    figuresOf(
      [heading, 13],
      [CHILDREN, OF_SCHOOL_AGE, OUT_OF_SCHOOL, RATE],
      options.map((option) =>
        sumOf(
          ages.filter((row) => isIn(row, option)),
          option.label,
          totals,
        ),
      ),
      totals,
    );
  const overAge = ages.some(({ name }) => name === OVER_AGE.code) ? [OVER_AGE] : [];
  const byAge = byEach(
    "Age",
    [...AGE_BANDS.options, ...overAge],
    ({ name }, { code }) => name === code,
  );
  const byGender = byEach("Gender", GENDERS.options, ({ within }, { label }) => within === label);
  const withOtherDistrict = (block) =>
    block.district && foldName(block.district) !== foldName(about.profile.activeDistrictName)
      ? { ...block, name: `${block.name} (${block.district})` }
      : block;
  const byBlock = figuresOf(
    ["Block, highest rate first", 26],
    [...BY_STATUS, OF_SCHOOL_AGE, OUT_OF_SCHOOL, RATE],
    atMost(MOST_ROWS.blocks, blocks.map(withOtherDistrict), "block", totals),
    totals,
  );
  const byReason = figuresOf(
    ["Why children are out of school", 48],
    [{ ...OUT_OF_SCHOOL, heading: "Children" }],
    atMost(
      Math.max(MOST_ROWS.reasons, MOST_ROWS.blocksAndReasons - blocks.length),
      reasons,
      "reason",
      totals,
    ),
    totals,
  );
  const tiles = [
    ...BY_STATUS,
    OUT_OF_SCHOOL,
    { ...RATE, heading: `Of those aged ${SCHOOL_AGES}` },
  ].map(({ heading, cell }) => markup`<div><b>${cell(totals)}</b>${heading}</div>`);

  const body = markup`<main class="${blocks.length > MOST_ROWS.blocksAtEase ? "crowded" : ""}">
<div class="tiles">${tiles}</div>
${byBlock}
<div class="pair"><div>${byAge}${byGender}</div><div>${byReason}</div></div>
<p class="note">Out of school: aged ${SCHOOL_AGES}, dropout or never enrolled, and neither past class 12 nor in another course. The rate is their share of all aged ${SCHOOL_AGES}. Children with special needs are also counted under their status.</p>
<div class="signing"><p>Place</p><p>Date</p><p>Signature and seal</p></div>
</main>`;
  const heading = {
    title: "Child education survey: summary",
    area: profileArea(about.profile),
    scope: countOf(blocks.length, "block"),
  };
  return sheetsOf([body], { ...heading, landscape: false }, about);
}
