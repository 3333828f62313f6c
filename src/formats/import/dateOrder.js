import { ageOn } from "../../domain/age.js";
import { AT, HEADER } from "../../domain/columns.js";
import { yearOf } from "../../utils/dates.js";
import { valueText } from "./cellText.js";
import { dateParts } from "./dateParts.js";
import { numberOf } from "./numbers.js";
import { DATE_DOUBTS } from "./rejections.js";

const STARTS_WITH_YEAR = /^\d{4}-/;
// The years by which a child may have grown since the survey.
const AGE_SLACK = 1;

/** What is known before the whole file has been looked at. */
export const UNKNOWN_ORDER = { hasDayFirst: false, hasMonthFirst: false, mayBeYearFirst: true };

/** `{ date }`, or `{ doubt }` where the file's `order` does not choose between the readings. */
export function resolveDate({ dayFirst, monthFirst, yearFirst }, order) {
  if (yearFirst && order.mayBeYearFirst) return { doubt: DATE_DOUBTS.yearFirst };
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return { date: dayFirst ?? monthFirst };
  if (order.hasDayFirst === order.hasMonthFirst) {
    return { doubt: order.hasDayFirst ? DATE_DOUBTS.conflict : DATE_DOUBTS.unsettled };
  }
  return { date: order.hasDayFirst ? dayFirst : monthFirst };
}

/** Gathers what a file's dates show about their order. */
export function createOrderScan(today) {
  const thisYear = yearOf(today);
  const order = { ...UNKNOWN_ORDER };
  let yearFirstLead = 0;

  function note(cell) {
    if (STARTS_WITH_YEAR.test(cell)) return null;
    const parts = dateParts(valueText(cell), thisYear);
    if (parts && !parts.monthFirst) order.hasDayFirst = true;
    if (parts && !parts.dayFirst) order.hasMonthFirst = true;
    return parts;
  }

  function add({ cells }) {
    if (cells.length !== HEADER.length) return;
    note(cells[AT.SurveyedAt]);
    const born = note(cells[AT.DOB]);
    if (!born?.yearFirst) return;
    // 15-03-04 has a part above 12 even if that is its year. Only the ages can show it.
    const age = numberOf(valueText(cells[AT.Age]));
    const fitsAge = (dob) => Math.abs(ageOn(dob, today) - age) <= AGE_SLACK;
    if (!fitsAge(born.yearFirst)) yearFirstLead--;
    else if (!fitsAge(born.dayFirst ?? born.monthFirst)) yearFirstLead++;
  }

  return { add, result: () => ({ ...order, mayBeYearFirst: yearFirstLead > 0 }) };
}
