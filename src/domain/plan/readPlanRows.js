import { compareBy, lastBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { foldName, hasLostScript, NO_VALUE } from "../names.js";
import { planPlaceSchema, planSchoolSchema, storedPlanPlace } from "./plan.js";

// Headings as offices word them, folded. The first that fits a cell wins.
const HEADINGS = [
  [
    null,
    /code|mobile|phone|contact|udise|population|signature|designation|officer|panchayat|^(sl|sr|s|serial)(no|number)?$|(noof|numberof|total)(school|teacher|village|child|habitation|ward)/,
  ],
  ["prefix", /prefix/],
  ["type", /schooltype|typeofschool|^type$|management/],
  [
    "expected",
    /expected|households?|houses|families|doors|^hhs?$|(of|total)hh|target|परिवार|পরিবার/,
  ],
  ["surveyor", /surveyor|teacher|enumerator|assignedto|शिक्षक|শিক্ষক/],
  ["school", /school|विद्यालय|বিদ্যাল/],
  ["habitation", /habitation|hamlet|tola|mohalla|^para(name)?$|locality|टोला/],
  ["village", /village|ward|mouza|^gram(name)?$|ग्राम|गाँव|गांव|গ্রাম/],
  ["block", /block|mandal|taluk|tehsil|प्रखंड|प्रखण्ड|ब्लॉक|ব্লক/],
  ["district", /district|जिला|জেলা/],
];
const LONGEST_HEADING = 40;
const MOST_TITLE_ROWS = 50;

export const NOT_ASSIGNED = "Not assigned";

const TYPES = [
  ["aided", /^(?!.*unaided).*(aided|sponsored)/],
  ["private", /private|pvt|unaided/],
  ["government", /gov|zp|municipal/],
  ["other", /./],
];

/** Which column holds what, if these cells are headings. */
function columnsIn(cells) {
  const columns = {};
  cells.forEach((cell, at) => {
    const name = foldName(cell);
    const [field] =
      (name.length <= LONGEST_HEADING && HEADINGS.find(([, pattern]) => pattern.test(name))) || [];
    if (field) columns[field] ??= at;
  });
  return ["village", "block", "school"].some((field) => field in columns) ? columns : {};
}

/** A title may name a block too, so the headings are the row with the most of them. */
export function findHeadings(rows) {
  const candidates = rows
    .slice(0, MOST_TITLE_ROWS)
    .map(({ cells }, at) => ({ at, cells, columns: columnsIn(cells) }));
  const isBare = ({ cells }) =>
    cells.some((cell) => /^(nameof(the)?)?(village|block|school)s?(name)?$/.test(foldName(cell)));
  const best = lastBy(
    candidates,
    compareBy(
      ({ columns }) => Object.keys(columns).length,
      isBare,
      ({ at }) => -at,
    ),
  );
  return best && (Object.keys(best.columns).length > 1 || isBare(best)) ? best : null;
}

const isTotalOrNumbering = (cells) =>
  cells.some((cell) => /^(grand|sub|block)?total$/.test(foldName(cell))) ||
  cells.every((cell) => /^\d{0,2}$/.test(foldName(cell)));

/** A block or a teacher written once holds for the rows below, as does a village for its habitations. */
function filledDown(row, above) {
  const block = row.block || above.block;
  const isSameBlock = foldName(block) === foldName(above.block);
  const surveyor = row.surveyor || (isSameBlock ? above.surveyor : "");
  return {
    ...row,
    block,
    village: row.village || (row.habitation && isSameBlock ? above.village : ""),
    surveyor,
  };
}

const unlessNone = (value) =>
  NO_VALUE.test(value) || foldName(value) === foldName(NOT_ASSIGNED) ? "" : value;

/**
 * Adds one sheet's rows to `plan`, and each that cannot be read to `problems`. `block` is for a sheet
 * that names none, and `readNumber` spells a number plainly. Gives whether the sheet had headings.
 */
export function readPlanRows({ name: sheet, rows }, { plan, problems, block, readNumber }) {
  const headings = findHeadings(rows);
  if (!headings) return false;
  const { columns } = headings;
  const listsPlaces =
    !("school" in columns) ||
    ["surveyor", "expected", "habitation"].some((field) => field in columns);
  let above = { block, village: "", surveyor: "" };

  for (const { cells, line } of rows.slice(headings.at + 1)) {
    if (isTotalOrNumbering(cells) || foldName(cells.join()) === foldName(headings.cells.join()))
      continue;
    const row = Object.fromEntries(
      HEADINGS.slice(1).map(([field]) => [field, cells[columns[field]] ?? ""]),
    );
    function take(schema, values, add) {
      const { data, error } = schema.safeParse(values);
      const message = Object.values(row).some(hasLostScript)
        ? "A spreadsheet has lost its letters, and left ???"
        : error?.issues[0].message;
      if (message)
        problems.push({ sheet, line, name: row.village || row.school || row.block, message });
      else add(data);
    }

    plan.district ||= row.district;
    const filled = filledDown(row, above);
    above = { ...filled, village: filled.village || above.village };
    const namesPlace =
      "village" in columns
        ? row.village || row.habitation || row.expected || (row.block && !row.school)
        : row.block;
    if (listsPlaces && namesPlace) {
      const values = {
        ...filled,
        habitation: unlessNone(row.habitation),
        surveyor: unlessNone(filled.surveyor),
        expected: readNumber(unlessNone(row.expected)),
      };
      const prefix = /^[a-z]{1,3}$/i.test(row.prefix) ? row.prefix.toUpperCase() : "";
      if (filled.village === "" && row.block === "")
        problems.push({ sheet, line, name: row.surveyor, message: "The row names no village" });
      else
        take(planPlaceSchema, values, (place) =>
          plan.places.push({ ...storedPlanPlace(place), prefix }),
        );
    }
    if (unlessNone(row.school)) {
      const [type = null] = TYPES.find(([, pattern]) => pattern.test(foldName(row.type))) ?? [];
      take(
        planSchoolSchema,
        { name: row.school, type, village: listsPlaces ? above.village : unlessNone(row.village) },
        (school) => plan.schools.push(school),
      );
    }
  }
  return true;
}

/** Without a school that stands twice, or a block that only headed its villages. */
export function tidyPlan(plan) {
  const withVillages = new Set(
    plan.places.filter(({ village }) => village !== "").map(({ block }) => foldName(block)),
  );
  return {
    ...plan,
    places: plan.places.filter(
      ({ block, village, expected }) =>
        village !== "" || expected !== null || !withVillages.has(foldName(block)),
    ),
    schools: Array.from(
      groupBy(
        plan.schools,
        ({ name, village }) => `${foldName(name)} ${foldName(village)}`,
      ).values(),
      ([school]) => school,
    ),
  };
}
