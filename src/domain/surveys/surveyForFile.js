import { SURVEY_GAP_DAYS } from "../../config/limits.js";
import { compareBy, lastBy } from "../../utils/compare.js";
import { DAY_MS, daysBetween } from "../../utils/dates.js";
import { sumBy } from "../../utils/sum.js";

/** Gathers the days of a file's rows, and gives the middle one. */
export function createMiddleDay() {
  const counts = new Map();
  return {
    add(surveyedAt) {
      const day = surveyedAt.slice(0, 10);
      if (day) counts.set(day, (counts.get(day) ?? 0) + 1);
    },
    result() {
      let left = sumBy([...counts.values()], Number) / 2;
      return [...counts.keys()].sort().find((day) => (left -= counts.get(day)) <= 0) ?? null;
    },
  };
}

/** A survey is dated by its files, and an empty one by its start. The first has none until it is used. */
function daysAway({ middle, startedAt, isOpen }, day) {
  const days = Math.abs(Date.parse(day) - (middle ?? Date.parse(startedAt))) / DAY_MS;
  if (!Number.isNaN(days)) return Math.round(days);
  return isOpen ? 0 : Infinity;
}

/**
 * The `survey` that a file belongs to, among `surveys` with their `files`. With a `doubt`, the
 * officer must be asked first, so that two years are never added together.
 */
export function surveyForFile({ about, middleDay }, surveys) {
  const holds = (survey, isMatch) => survey.workbooks.some(isMatch);
  const known =
    about &&
    lastBy(
      surveys.filter((survey) => holds(survey, ({ surveyId }) => surveyId === about.surveyId)),
      compareBy(({ isOpen }) => isOpen),
    );
  if (known) return { survey: known, doubt: null };

  const day = middleDay ?? about?.madeAt;
  const survey = lastBy(
    surveys,
    compareBy(
      (each) => -daysAway(each, day),
      ({ isOpen }) => isOpen,
    ),
  );
  const tags = about ? [about.tag, ...about.earlierTags] : [];
  if (holds(survey, ({ tag }) => tags.includes(tag))) return { survey, doubt: "anotherOfSender" };
  if (daysAway(survey, day) > SURVEY_GAP_DAYS) return { survey, doubt: "farAway" };
  return { survey, doubt: survey.isOpen ? null : "notOpen" };
}

export const isLongAgo = (time, today) => daysBetween(time, today) > SURVEY_GAP_DAYS;
