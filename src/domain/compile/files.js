import { ROLES } from "../../config/answers.js";
import { compareBy } from "../../utils/compare.js";
import { calendarDate, DAY_MS } from "../../utils/dates.js";
import { groupBy } from "../../utils/groupBy.js";
import { linkedGroups } from "../../utils/linkedGroups.js";
import { formatCount } from "../../utils/text.js";

// Who sent each file that an officer has, and in what order. Times are in milliseconds.

const MINUTE_MS = 60_000;

// Some apps respell the underscores of a name that they pass on.
const TAG_AND_TIME = /(?:[ _-]([a-z\d]{6}))?[ _-](\d{4})(\d\d)(\d\d)[ _-](\d\d)(\d\d)(?!\d)/i;

/** The device tag, day and time of day in a file's name, as far as it has them. */
export function readFileName(fileName) {
  const [, tag, year, month, day, hour, minute] = TAG_AND_TIME.exec(fileName) ?? [];
  const date =
    hour < 24 && minute < 60 ? calendarDate(Number(year), Number(month), Number(day)) : null;
  return { tag: tag?.toUpperCase(), date, timeOfDay: `${hour}:${minute}:00` };
}

function identify(file) {
  const { about, rowTags, surveyors } = file;
  const named = readFileName(file.fileName);
  const zone = file.zone || file.importedAt.slice(19);
  const madeAt = about?.madeAt ?? (named.date && `${named.date}T${named.timeOfDay}${zone}`);
  const looksCombined = surveyors.length > 1 && !rowTags.includes(named.tag);
  return {
    ...file,
    tag: about?.tag ?? named.tag ?? (rowTags.length === 1 ? rowTags[0] : ""),
    role: about?.role ?? (looksCombined ? "officer" : "surveyor"),
    madeAt,
    // To the minute, which is all that a name gives.
    time: madeAt
      ? Math.floor(Date.parse(madeAt) / MINUTE_MS) * MINUTE_MS
      : (file.lastSurveyed ?? 0),
    number: about?.number ?? null,
  };
}

/** A restored phone's earlier tags are the same sender. A file from nobody known stands alone. */
function withSenders(files) {
  const links = files.flatMap(({ tag, about }) =>
    (about?.earlierTags ?? []).map((earlier) => [tag, earlier]),
  );
  const phones = linkedGroups(links.flat(), links).map((tags) => tags.sort());
  const senders = new Map(phones.flatMap((tags) => tags.map((tag) => [tag, tags[0]])));
  const phoneOf = ({ tag, seq }) => senders.get(tag) ?? (tag || `file ${seq}`);
  const stated = new Set(
    files.filter(({ about }) => about).map((file) => `${phoneOf(file)} ${file.role}`),
  );
  const hasBothRoles = (phone) => ROLES.codes.every((role) => stated.has(`${phone} ${role}`));
  return files.map((file) => ({
    ...file,
    sender: hasBothRoles(phoneOf(file)) ? `${phoneOf(file)} ${file.role}` : phoneOf(file),
  }));
}

/** For one sender's files of one minute, in order of arrival. */
function withArrivals(files) {
  let highestNumber = 0;
  return files.map((file) => {
    const first = files.find(({ number }) => number === file.number);
    const cameAt = Date.parse(first.importedAt);
    highestNumber = Math.max(highestNumber, file.number ?? 0);
    return {
      ...file,
      cameAt,
      firstSeq: first.seq,
      hasWrongClock: file.time > cameAt + DAY_MS,
      // A CSV has no number, so it ties with the workbooks before it, and arrival decides.
      tieBreak: file.number ?? highestNumber,
    };
  });
}

const EARLIEST_FIRST = compareBy(
  (file) => !file.hasWrongClock,
  (file) => file.time,
  (file) => file.tieBreak,
  (file) => file.seq,
);

/** Takes the files in order of arrival, and gives them earliest first, each with its `sender` and `rank`. */
export function rankFiles(received) {
  const files = withSenders(received.map(identify));
  return [...groupBy(files, ({ sender, time }) => `${sender} ${time}`).values()]
    .flatMap(withArrivals)
    .sort(EARLIEST_FIRST)
    .map((file, rank) => ({ ...file, rank }));
}

/** How many exports after `other` a file was made. Null unless one phone numbered both. */
export const exportsBetween = (other, file) =>
  file.tag === other.tag && file.number !== null && other.number !== null
    ? file.number - other.number
    : null;

/** Each sender's latest workbook of everything, and the latest for each place since then. */
export const latestWorkbooks = (files) =>
  [
    ...groupBy(
      files.filter(({ about }) => about),
      ({ sender }) => sender,
    ).values(),
  ].flatMap((own) => {
    const since = Math.max(
      0,
      own.findLastIndex(({ about }) => !about.place),
    );
    return [...new Map(own.slice(since).map((file) => [file.about.place, file])).values()];
  });

const NAMED_SURVEYORS = 2;

export function senderNameOf({ about, surveyors }) {
  const named = surveyors.filter(Boolean);
  const more = named.length - NAMED_SURVEYORS;
  return (
    about?.name ||
    named.slice(0, NAMED_SURVEYORS).join(", ") + (more > 0 ? ` and ${formatCount(more)} more` : "")
  );
}
