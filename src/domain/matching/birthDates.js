import { yearOf } from "../../utils/dates.js";
import { groupBy } from "../../utils/groupBy.js";

const dayOf = (dob) => dob.slice(5);

// What the form fills in where only the age is known.
const isFromAge = (dob) => dayOf(dob) === "01-01";

/** Allows for a year that is wrong by one, and for a date that was given as an age. */
export const canBeOneBirth = (a, b) =>
  Math.abs(yearOf(a) - yearOf(b)) <= 1 && (dayOf(a) === dayOf(b) || isFromAge(a) || isFromAge(b));

/** Groups of children, such that any two whose `dob` can be one birth share a group. */
export function birthGroups(children) {
  const byDate = groupBy(children, ({ dob }) => dob);
  const byYear = groupBy(children, ({ dob }) => yearOf(dob));
  return Array.from(byDate, ([dob, sameDate]) => {
    const year = yearOf(dob);
    if (!isFromAge(dob)) return sameDate.concat(byDate.get(`${year + 1}-${dayOf(dob)}`) ?? []);
    // A 1 January of the year before has a group that already spans both years.
    const years = byDate.has(`${year - 1}-${dayOf(dob)}`)
      ? [year, year + 1]
      : [year - 1, year, year + 1];
    return years.flatMap((each) => byYear.get(each) ?? []);
  }).filter((group) => group.length > 1);
}
