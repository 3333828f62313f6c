import { foldName } from "../names.js";
import { surveyorIdOf } from "./plan.js";

// I and O would be read as digits, and X stands for a slash in a mended number.
const LETTERS = "ABCDEFGHJKLMNPQRSTUVWYZ";

const prefixAt = (index) =>
  (index < LETTERS.length ? "" : prefixAt(Math.floor(index / LETTERS.length) - 1)) +
  LETTERS[index % LETTERS.length];

/**
 * Gives each surveyor letters of their own in their block, to put before household numbers. One that
 * the sheet or the plan `before` gave stays, and one that was ever given is not given to another.
 */
export function withPrefixes(plan, before) {
  const prefixes = new Map();
  const taken = new Set();
  function claim(id, block, prefix) {
    const seat = `${foldName(block)} ${prefix}`;
    if (!prefix || prefixes.has(id) || taken.has(seat)) return;
    prefixes.set(id, { id, block, prefix });
    taken.add(seat);
  }

  const assigned = plan.places.filter(({ surveyor }) => surveyor !== "");
  for (const place of assigned) claim(surveyorIdOf(place), place.block, place.prefix);
  for (const { id, block, prefix } of before?.prefixes ?? []) claim(id, block, prefix);
  for (const place of assigned) {
    const id = surveyorIdOf(place);
    for (let index = 0; !prefixes.has(id); index++) claim(id, place.block, prefixAt(index));
  }
  const places = plan.places.map((place) => ({
    ...place,
    prefix: prefixes.get(surveyorIdOf(place))?.prefix ?? "",
  }));
  return { ...plan, places, prefixes: [...prefixes.values()] };
}
