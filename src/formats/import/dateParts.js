import { calendarDate, DAY_MS, yearOf } from "../../utils/dates.js";
import { toAsciiDigits } from "../../utils/text.js";
import { numberOf } from "./numbers.js";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const ORDINAL = /(\d)(st|nd|rd|th)\b/;
const GAP = "[-/.,\\\\ \\u2010-\\u2015]{1,3}";
const DATE = new RegExp(
  `^(\\d{1,4}|[a-z]{3,9})${GAP}(\\d\\d?|[a-z]{3,9})${GAP}(\\d{1,4})\\.?(.*)$`,
);
const DATES_WITHOUT_GAPS = [
  /^((?:19|20)\d\d)(\d\d)(\d\d)(.*)$/,
  /^(\d\d?)([a-z]{3})(\d{2,4})(.*)$/,
];
const TIME =
  /^(?:t|,? (?:at )?)(\d\d?)[:.]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
const OFFSET = /^(?:gmt|utc)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const UTC = /^(z|utc|gmt)$/;
const INDIA = { name: "ist", offset: 330 };

// Spreadsheets count days from 30 December 1899. Fewer than five digits is a year or an age.
const SERIAL = { epoch: Date.UTC(1899, 11, 30), min: 10_000, max: 99_999 };
// A spreadsheet shows a cell that is zero, or a small number, as a day in 1899 or 1900.
const YEARS = { min: 1901, max: 2099 };
const DAY_SECONDS = DAY_MS / 1000;

function zoneOf(text) {
  if (text === "") return {};
  if (UTC.test(text)) return { offset: 0, isUtc: true };
  if (text === INDIA.name) return { offset: INDIA.offset };
  const [, sign, hours, minutes = 0] = OFFSET.exec(text) ?? [];
  return sign ? { offset: (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) } : null;
}

function timeOf(text) {
  if (text === "") return { seconds: 0 };
  const [, hour, minute, second = 0, half, zoneText] = TIME.exec(text) ?? [];
  const zone = hour <= (half ? 12 : 23) && zoneOf(zoneText);
  if (!zone) return null;
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return { seconds: hours * 3600 + minute * 60 + Number(second), ...zone };
}

/** A spreadsheet's serial number as "2015-03-04", with "T10:32:00" unless it is midnight. */
export function serialText(serial) {
  if (!(serial >= SERIAL.min && serial <= SERIAL.max)) return null;
  const seconds = Math.round(serial * DAY_SECONDS);
  return new Date(SERIAL.epoch + seconds * 1000)
    .toISOString()
    .slice(0, seconds % DAY_SECONDS ? 19 : 10);
}

function fromSerial(serial, thisYear) {
  const text = serialText(serial);
  return text && yearOf(text) <= thisYear + 1 ? dateParts(text, thisYear) : null;
}

function fullYear(digits, thisYear) {
  if (digits.length !== 2) return Number(digits);
  // One year of grace, for an officer's clock that is behind.
  const latest = thisYear + 1;
  return latest - ((latest - digits) % 100);
}

const isName = (part) => part >= "a";

function dateOf(year, month, day, thisYear) {
  const yearNumber = fullYear(year, thisYear);
  if (day.length > 2 || yearNumber < YEARS.min || yearNumber > YEARS.max) return null;
  const monthNumber = isName(month)
    ? MONTHS.findIndex((name) => name.startsWith(month)) + 1
    : month;
  return calendarDate(yearNumber, Number(monthNumber), Number(day));
}

function readingsOf(first, second, third, thisYear) {
  const only = (date) => ({ dayFirst: date, monthFirst: date });
  if (isName(first)) return only(dateOf(third, first, second, thisYear));
  if (first.length === 4) return only(dateOf(first, second, third, thisYear));
  if (isName(second)) return only(dateOf(third, second, first, thisYear));
  return {
    dayFirst: dateOf(third, second, first, thisYear),
    monthFirst: dateOf(third, first, second, thisYear),
    yearFirst: dateOf(first, second, third, thisYear),
  };
}

/**
 * Every way to read a date, or null if there is none: `{ dayFirst, monthFirst, yearFirst, time }`.
 * The first two are the same calendar date where the order does not matter, and one is null where
 * a part above 12 rules it out. `yearFirst` is there for the likes of 15-03-04. `time` is
 * `{ seconds, offset, isUtc }`, with an offset in minutes only if the text has one.
 */
export function dateParts(text, thisYear) {
  const plain = toAsciiDigits(text)
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(WEEKDAY, "")
    .replace(ORDINAL, "$1");
  const match =
    DATE.exec(plain) ?? DATES_WITHOUT_GAPS[0].exec(plain) ?? DATES_WITHOUT_GAPS[1].exec(plain);
  if (!match) return fromSerial(numberOf(plain), thisYear);
  const parts = readingsOf(match[1], match[2], match[3], thisYear);
  parts.time = timeOf(match[4]);
  return parts.time && (parts.dayFirst || parts.monthFirst) ? parts : null;
}
