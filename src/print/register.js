import { HOUSEHOLD_STATES, VISIT_OUTCOMES } from "../config/answers.js";
import { countOfChildren } from "../domain/wording.js";
import { formatDate } from "../utils/dates.js";
import { countOf } from "../utils/text.js";
import { pagedTables } from "./pagedTable.js";
import { sheetsOf } from "./sheets.js";
import {
  areaHolding,
  educationLines,
  joined,
  labelled,
  parentLines,
  specialNeedsLines,
} from "./wording.js";

const PAPER = { landscape: true };

const HOUSEHOLD_COLUMNS = [
  {
    heading: "House and habitation",
    share: 9.5,
    style: "name",
    cell: (home) => [home.HouseholdNo, home.Habitation],
  },
  {
    heading: "Head of household",
    share: 15,
    style: "name",
    cell: (home) => [home.HeadName, labelled("Members:", home.memberCount)],
  },
  {
    heading: "Religion, community, mother tongue",
    share: 14.5,
    cell: (home) => [joined([home.Religion, home.Community]), home.MotherTongue],
  },
  {
    heading: "Surveyed",
    share: 8.6,
    cell: ({ SurveyedAt }) =>
      SurveyedAt ? formatDate(SurveyedAt) : HOUSEHOLD_STATES.labelOf("draft"),
  },
  { heading: "Surveyor", share: 11, onlyFor: "officer", cell: (home) => home.SurveyorName },
];

const CHILD_COLUMNS = [
  {
    heading: "Child, gender, age, date of birth",
    share: 17.6,
    style: "name",
    cell: (row) => [row.ChildName, `${row.Gender}, ${row.Age} · ${formatDate(row.DOB)}`],
  },
  {
    heading: "Parents",
    share: 18,
    cell: parentLines,
  },
  { heading: "Education", share: 25, cell: educationLines },
  { heading: "Special needs", share: 12, cell: specialNeedsLines },
];

const whyNoChild = ({ visitOutcome, visitNote }) =>
  joined([VISIT_OUTCOMES.labelOf(visitOutcome) ?? "No child recorded", visitNote], ": ");

/** Each of `households` has a row's household cells, and its rows as `children`. */
export function villageRegister({ households }, about) {
  const [ofHousehold, ofChild] = [HOUSEHOLD_COLUMNS, CHILD_COLUMNS].map((columns) =>
    columns.filter(({ onlyFor = about.profile.role }) => onlyFor === about.profile.role),
  );
  const groups = households.map((household) => ({
    lead: ofHousehold.map(({ cell }) => cell(household)),
    rows: household.children.length
      ? household.children.map((row) => ofChild.map(({ cell }) => cell(row)))
      : [[whyNoChild(household)]],
  }));
  const childCount = households.reduce((sum, { children }) => sum + children.length, 0);
  const heading = {
    title: "Village education register",
    area: areaHolding(households),
    scope: `${countOf(households.length, "household")}, ${countOfChildren(childCount)}`,
  };
  return sheetsOf(
    pagedTables([{ columns: [...ofHousehold, ...ofChild], groups }], PAPER),
    { ...heading, ...PAPER },
    about,
  );
}
