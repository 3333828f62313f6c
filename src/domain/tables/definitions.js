import { COMMUNITIES, EDUCATION_STATUSES, GENDERS, SPECIAL_NEEDS } from "../../config/answers.js";
import { AGE_BANDS } from "../../config/childLists.js";
import { STAGES } from "../../config/followUps.js";
import { HEADINGS } from "./headings.js";

// A table counts the children that pass `only`, with a row for each mix of the dimensions in `rows`.
// A column counts those that have its `keys`, or is a `rate` of two columns before it.

const columnsOf = (dimension, list, keyOf = ({ label }) => label) =>
  list.options.map((option) => ({ label: option.label, keys: { [dimension]: keyOf(option) } }));

const TOTAL = { label: "Total", keys: {} };
const GENDER_COLUMNS = [TOTAL, ...columnsOf("gender", GENDERS)];
const OUT_OF_SCHOOL = { outOfSchool: "yes" };

const RATE_COLUMNS = [
  { label: "Out of school", keys: OUT_OF_SCHOOL },
  { label: "Aged 6–18", keys: { ofSchoolAge: "yes" } },
  { label: "Rate", rate: [0, 1] },
  { ...TOTAL, label: "All children" },
];

const STATUS_COLUMNS = columnsOf("status", EDUCATION_STATUSES);

const PLACE_COLUMNS = [
  ...RATE_COLUMNS,
  ...STATUS_COLUMNS,
  {
    label: "Of whom under 6",
    keys: { ...STATUS_COLUMNS.at(-1).keys, ageBand: AGE_BANDS.codes[0] },
  },
  { label: SPECIAL_NEEDS.label, keys: { specialNeeds: "yes" } },
];

const FUNNEL_COLUMNS = [
  { ...TOTAL, label: "Identified" },
  ...columnsOf("stage", STAGES, ({ code }) => code),
];

const byCommunity = ([code, choice, only]) => ({
  code: `community_${code}`,
  family: "Age, gender and community",
  choice,
  sheet: choice,
  only,
  rows: ["ageBand", "gender"],
  columns: [TOTAL, ...columnsOf("community", COMMUNITIES)],
  openColumns: "community",
});

const funnel = ([choice, rows, onlyFor]) => ({
  code: `funnel_${rows.at(-1)}`,
  family: "Follow-up",
  choice: `By ${choice}`,
  sheet: `Follow-up by ${choice}`,
  only: OUT_OF_SCHOOL,
  rows,
  columns: FUNNEL_COLUMNS,
  isFollowUp: true,
  onlyFor,
});

/** Tables of one `family` share a card, and differ by its `choice`. `openColumns` adds a column for each other value found. */
export const TABLES = [
  ...[
    ["out_of_school", "Out of school", OUT_OF_SCHOOL],
    ["all", "All children", {}],
    ["dropouts", "Dropouts", { status: "dropout" }],
    ["never_enrolled", "Never enrolled", { status: "never_enrolled" }],
    ["special_needs", "Special needs", { specialNeeds: "yes" }],
  ].map(byCommunity),
  {
    code: "blocks",
    family: "Blocks",
    rows: ["block"],
    columns: PLACE_COLUMNS,
    order: "rate",
    onlyFor: "officer",
  },
  {
    code: "villages",
    family: "Villages",
    rows: ["block", "village"],
    columns: PLACE_COLUMNS,
    order: "rate",
  },
  {
    code: "reasons",
    family: "Why they are out of school",
    sheet: "Reasons",
    only: OUT_OF_SCHOOL,
    rows: ["reason"],
    columns: GENDER_COLUMNS,
    order: "count",
  },
  {
    code: "communities",
    family: "Out of school by community",
    sheet: "Communities",
    rows: ["community"],
    columns: RATE_COLUMNS,
  },
  {
    code: "religions",
    family: "Out of school by religion",
    sheet: "Religions",
    rows: ["religion"],
    columns: RATE_COLUMNS,
  },
  {
    code: "motherTongues",
    family: "Out of school by mother tongue",
    sheet: "Mother tongues",
    rows: ["motherTongue"],
    columns: RATE_COLUMNS,
    order: "count",
  },
  {
    code: "ages",
    family: "Single ages, gender and status",
    sheet: "Single ages",
    rows: ["age", "gender"],
    columns: [TOTAL, ...STATUS_COLUMNS],
  },
  {
    code: "disabilities",
    family: "Disabilities",
    only: { specialNeeds: "yes" },
    rows: ["disability"],
    columns: [
      ...GENDER_COLUMNS,
      { label: "With certificate", keys: { certificate: "yes" } },
      { label: "With support", keys: { support: "yes" } },
    ],
    order: "count",
  },
  {
    code: "schools",
    family: "Schools and classes",
    only: { status: "enrolled" },
    rows: ["school"],
    columns: [TOTAL],
    openColumns: "class",
  },
  {
    code: "lastClasses",
    family: "The class after which they left",
    sheet: "Last classes",
    only: { ...OUT_OF_SCHOOL, status: "dropout" },
    rows: ["lastClass"],
    columns: GENDER_COLUMNS,
  },
  ...[
    ["block", ["block"], "officer"],
    ["village", ["block", "village"]],
    ["surveyor", ["surveyor"], "officer"],
    ["gender", ["gender"]],
    ["age", ["ageBand"]],
  ].map(funnel),
  {
    code: "specialNeedsFollowUp",
    family: "Special needs follow-up",
    only: { specialNeeds: "yes" },
    rows: ["disability"],
    columns: [
      TOTAL,
      ...["assessed", "certified", "supported"].map((name) => ({
        label: HEADINGS[name].title,
        keys: { [name]: "yes" },
      })),
    ],
    order: "count",
    isFollowUp: true,
  },
].map((table) => ({
  sheet: table.family,
  ...table,
  title: table.choice ? `${table.family}: ${table.choice.toLowerCase()}` : table.family,
}));

/** The further tables of the one-page summary. */
const SUMMARY_TABLES = [
  { code: "ageBands", rows: ["ageBand"], columns: RATE_COLUMNS },
  { code: "genders", rows: ["gender"], columns: RATE_COLUMNS },
];

export const tableWithCode = (code) =>
  [...TABLES, ...SUMMARY_TABLES].find((table) => table.code === code);

export const tablesFor = (role, hasFollowUps) =>
  TABLES.filter(
    ({ onlyFor = role, isFollowUp }) => onlyFor === role && (hasFollowUps || !isFollowUp),
  );

/** The dimensions by which children must be counted to fill a table. */
export const dimensionsOf = ({ rows, columns, openColumns = [] }) => [
  ...new Set(
    [...rows, ...columns.flatMap(({ keys = {} }) => Object.keys(keys))].concat(openColumns),
  ),
];

/** A period narrows only what follow-up says. */
export const filterOfTable = ({ only, isFollowUp }, { period, ...scope }) => ({
  ...scope,
  ...only,
  ...(isFollowUp && period && { period }),
});
