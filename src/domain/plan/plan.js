import * as z from "zod/mini";
import { SCHOOL_TYPES } from "../../config/answers.js";
import { groupBy } from "../../utils/groupBy.js";
import { sumBy } from "../../utils/sum.js";
import { alikePlacePairs } from "../matching/alikePlaces.js";
import { foldName } from "../names.js";
import { villageIdOf } from "../places.js";
import {
  choiceOf,
  digitText,
  invalid,
  required,
  text,
  withinLength,
  withRules,
} from "../schemas/rules.js";

// A plan is `{ district, places, schools }`. A place is `{ block, village, habitation, surveyor,
// expected, prefix }`, and a school `{ name, type, village }`.

export const emptyPlan = (district) => ({ district, places: [], schools: [] });

const MOST_EXPECTED = 1_000_000;

const placeFields = z.object({
  block: text,
  village: text,
  habitation: text,
  surveyor: text,
  expected: digitText,
});

export const planPlaceSchema = withRules(
  placeFields,
  ({ block, village, habitation, surveyor, expected }) => ({
    block: required(block, "Enter the block") || withinLength(block),
    village:
      (habitation !== "" && required(village, "Enter the village of this habitation")) ||
      withinLength(village),
    habitation: withinLength(habitation),
    surveyor: withinLength(surveyor),
    expected:
      (!/^\d*$/.test(expected) || expected > MOST_EXPECTED) &&
      invalid("Households expected must be a whole number, such as 120"),
  }),
);

export const storedPlanPlace = (values) => ({
  ...values,
  expected: values.expected === "" ? null : Number(values.expected),
});

export const typedPlanPlace = (place) =>
  placeFields.parse({ ...place, expected: String(place.expected ?? "") });

export const planSchoolSchema = withRules(
  z.object({ name: text, type: choiceOf(SCHOOL_TYPES), village: text }),
  ({ name, village }) => ({
    name: required(name, "Enter the school's name") || withinLength(name),
    village: withinLength(village),
  }),
);

export const sumExpected = (places) =>
  places.some(({ expected }) => expected !== null)
    ? sumBy(places, ({ expected }) => expected ?? 0)
    : null;

/** The villages of these places, each with the households expected in all its habitations. */
export const villagesOf = (places) =>
  Array.from(
    groupBy(
      places.filter(({ village }) => village !== ""),
      ({ block, village }) => `${foldName(block)} ${foldName(village)}`,
    ).values(),
    (own) => ({ block: own[0].block, village: own[0].village, expected: sumExpected(own) }),
  );

/** The plan's surveyors, each with the `places` that they have in one block. */
export const surveyorsOf = (places) =>
  Array.from(
    groupBy(
      places.filter(({ surveyor }) => surveyor !== ""),
      surveyorIdOf,
    ).values(),
    (own) => ({ name: own[0].surveyor, block: own[0].block, places: own }),
  );

export const surveyorIdOf = ({ block, surveyor }) => `${foldName(block)} ${foldName(surveyor)}`;

const placeIdOf = ({ block, village, habitation, surveyor }) =>
  [block, village, habitation, surveyor].map(foldName).join(" ");

/** The places that stand more than once, and the pairs of villages whose names are alike. */
export function doubtsAbout({ places }) {
  const inBlocks = [...groupBy(villagesOf(places), ({ block }) => foldName(block)).values()];
  return {
    repeated: [
      ...groupBy(places, (place) =>
        placeIdOf(place.village ? { ...place, surveyor: "" } : place),
      ).values(),
    ]
      .filter(({ length }) => length > 1)
      .map(([place]) => place),
    alike: inBlocks.flatMap((villages) => alikePlacePairs(villages, ({ village }) => village)),
  };
}

/** Adds a place for each village and surveyor that has `reported` and is not yet in the plan. */
export function withReported(plan, reported) {
  const planned = new Set(plan.places.map((place) => villageIdOf({ ...place, district: "" })));
  const places = reported
    .filter((row) => !planned.has(villageIdOf({ ...row, district: "" })))
    .map(({ block, village, surveyor }) => ({
      block,
      village,
      habitation: "",
      surveyor,
      expected: null,
    }));
  return {
    ...plan,
    places: [
      ...plan.places,
      ...Array.from(groupBy(places, placeIdOf).values(), ([place]) => place),
    ],
  };
}
