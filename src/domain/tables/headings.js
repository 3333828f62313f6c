import { COMMUNITIES, EDUCATION_STATUSES, GENDERS, RELIGIONS } from "../../config/answers.js";
import { AGE_BANDS, CHANGES_SINCE, OVER_AGE, READY_LISTS } from "../../config/childLists.js";
import { defineCodeList } from "../../config/codeList.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import { STAGES } from "../../config/followUps.js";
import { MOTHER_TONGUES } from "../../config/languages.js";
import { MAX_CHILD_AGE, SCHOOL_CLASS } from "../../config/limits.js";
import { REASONS } from "../../config/reasons.js";
import { formatDate } from "../../utils/dates.js";
import { dotted } from "../../utils/text.js";
import { NOT_GIVEN } from "../wording.js";

// How a dimension's values are named and ordered in a table, a filter and a list's title.

function listed(title, list, labelOf = (key) => list.labelOf(key) ?? key) {
  const places = new Map(
    list.options.flatMap(({ code, label }, at) => [
      [code, at],
      [label, at],
    ]),
  );
  return {
    title,
    options: list.options,
    labelOf,
    orderOf: (key) => places.get(key) ?? places.size,
  };
}

const numbered = (title, { min, max }, prefix) => ({
  title,
  options: Array.from({ length: max - min + 1 }, (_, step) => ({
    code: String(min + step),
    label: `${prefix} ${min + step}`,
  })),
  labelOf: (key) => key && `${prefix} ${key}`,
  orderOf: (key) => (/^\d+$/.test(key) ? Number(key) : Infinity),
});

const named = (title) => ({ title, labelOf: (name) => name, orderOf: (key) => key });

const yesOrNo = (title, yes, no) =>
  listed(
    title,
    defineCodeList([
      ["yes", yes],
      ["no", no],
    ]),
  );

export const HEADINGS = {
  status: listed("Status", EDUCATION_STATUSES),
  ageBand: listed("Age", AGE_BANDS, (key) => AGE_BANDS.labelOf(key) ?? OVER_AGE.label),
  gender: listed("Gender", GENDERS),
  block: named("Block"),
  village: named("Village"),
  surveyor: named("Surveyor"),
  reason: listed("Reason", REASONS),
  specialNeeds: yesOrNo("Special needs", "Special needs", "No special needs"),
  disability: listed("Disability", DISABILITY_TYPES),
  community: listed("Community", COMMUNITIES),
  religion: listed("Religion", RELIGIONS),
  motherTongue: listed("Mother tongue", MOTHER_TONGUES),
  school: named("School"),
  class: numbered("Class", SCHOOL_CLASS, "Class"),
  lastClass: numbered("Last class", SCHOOL_CLASS, "After class"),
  age: numbered("Exact age", { min: 0, max: MAX_CHILD_AGE }, "Age"),
  certificate: yesOrNo("Certificate", "With a certificate", "Without a certificate"),
  support: yesOrNo("Support", "With support", "Without support"),
  stage: listed("Follow-up", STAGES),
  since: listed("Since the last survey", CHANGES_SINCE),
  ofSchoolAge: yesOrNo("School age", "Aged 6–18", "Not aged 6–18"),
  outOfSchool: yesOrNo("Out of school", "Out of school", "Not out of school"),
  assessed: yesOrNo("Assessed", "Assessed", "Not assessed"),
  certified: yesOrNo("Certified", "Certified", "Not certified"),
  supported: yesOrNo("Supported", "Supported", "Not supported"),
};

export const periodText = ({ from, to }) => `${formatDate(from)} to ${formatDate(to)}`;

/** The filters that are on, as `{ name, label }`. A block is named by its key, with `blockName` beside it. */
export const filterLabels = (filter) => [
  ...Object.keys(HEADINGS)
    .filter((name) => filter[name] != null)
    .map((name) => ({
      name,
      label:
        HEADINGS[name].labelOf(name === "block" ? filter.blockName : filter[name]) || NOT_GIVEN,
    })),
  ...(filter.period ? [{ name: "period", label: periodText(filter.period) }] : []),
];

export const listTitle = (filter) =>
  dotted(
    READY_LISTS.labelOf(filter.list),
    ...filterLabels(filter).map(({ label }) => label),
    filter.search && `"${filter.search}"`,
  ) || "All children";

/** A shared list names no religion or community, not even by its title. */
export const sharedListTitle = (filter) =>
  filter.religion == null && filter.community == null
    ? listTitle(filter)
    : "A selection of children";

/** What a report covers: its block, village or surveyor, or else all that the user has. */
export const scopeTitle = ({ village, blockName, surveyor, period }, area) =>
  dotted(
    village,
    blockName,
    surveyor,
    !blockName && surveyor == null && `All records, ${area.blockName ?? area.districtName}`,
    period && periodText(period),
  );
