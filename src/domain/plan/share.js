import { foldName } from "../names.js";

// A share is the part of a plan that one surveyor's forms need.

/** For `places` of one block. It keeps their schools, and those that name no village. */
export function shareOf({ schools }, places) {
  const villages = new Set(["", ...places.map(({ village }) => foldName(village))]);
  const prefixes = new Set(places.map(({ prefix }) => prefix));
  return {
    places,
    prefix: prefixes.size === 1 ? places[0].prefix : "",
    schools: schools.filter(({ village }) => villages.has(foldName(village))),
  };
}

/** Where the next door is: as the `last` one, unless a village is `chosen` or the plan has to say. */
export function addressAfter(last, share, chosen) {
  const isIn = ({ village }) => chosen === undefined || foldName(village) === foldName(chosen);
  const { village, habitation } = (last && isIn(last) ? last : share?.places.find(isIn)) ?? {};
  return { village, habitation };
}

export const withPlannedPlaces = (suggestions, share) => ({
  ...suggestions,
  places: [...(share?.places ?? []), ...suggestions.places],
});

/** The plan's schools in this village come first, then those used before, then the plan's others. */
export function withPlannedSchools(suggestions, share, village) {
  const key = foldName(village);
  const isHere = (school) => school.village !== "" && foldName(school.village) === key;
  const planned = share?.schools ?? [];
  return {
    ...suggestions,
    schools: [
      ...planned.filter(isHere),
      ...suggestions.schools,
      ...planned.filter((school) => !isHere(school)),
    ],
  };
}
