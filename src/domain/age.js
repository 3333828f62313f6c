import { yearOf } from "../utils/dates.js";

/** Whole years. A child born on 29 February gains a year on 1 March. */
export const ageOn = (dob, day) =>
  yearOf(day) - yearOf(dob) - (day.slice(5, 10) < dob.slice(5) ? 1 : 0);
