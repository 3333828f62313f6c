import { isExists } from "date-fns/isExists";

// A calendar date is "2015-03-04" and a timestamp "2027-01-05T10:32:00+05:30". Both stay text,
// since a Date would move them into whatever zone the phone is in.

export const DAY_MS = 24 * 60 * 60 * 1000;
const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

export const twoDigits = (number) => String(number).padStart(2, "0");

/** Null where the calendar has no such day. `month` counts from 1. */
export const calendarDate = (year, month, day) =>
  year >= 1000 && isExists(year, month - 1, day)
    ? `${year}-${twoDigits(month)}-${twoDigits(day)}`
    : null;

export function timestampOf(clock, instant = clock.now()) {
  const offset = clock.utcOffsetMinutes(instant);
  const wallTime = new Date(instant + offset * 60_000).toISOString().slice(0, 19);
  const minutes = Math.abs(offset);
  return `${wallTime}${offset < 0 ? "-" : "+"}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export const todayOf = (clock) => timestampOf(clock).slice(0, 10);

/** What a reader of dates needs to know of the phone's own time. */
export const localTime = (clock) => ({
  today: todayOf(clock),
  utcOffsetMinutes: clock.utcOffsetMinutes(clock.now()),
});

const midnightOf = (date) => Date.parse(`${date.slice(0, 10)}T00:00:00Z`);

export const daysBetween = (from, to) => (midnightOf(to) - midnightOf(from)) / DAY_MS;

export const addDays = (date, days) =>
  timestampOf({ utcOffsetMinutes: () => 0 }, midnightOf(date) + days * DAY_MS).slice(0, 10);

export const yearOf = (date) => Number(date.slice(0, 4));

/** "5 Jan 2027", from a calendar date or a timestamp. */
export const formatDate = (date) =>
  `${Number(date.slice(8, 10))} ${MONTH_NAMES[date.slice(5, 7) - 1]} ${yearOf(date)}`;

/** "5 Jan 2027, 10:32 am", on the clock of the place where it was recorded. */
export function formatTimestamp(timestamp) {
  const hour = Number(timestamp.slice(11, 13));
  return `${formatDate(timestamp)}, ${hour % 12 || 12}:${timestamp.slice(14, 16)} ${hour < 12 ? "am" : "pm"}`;
}
