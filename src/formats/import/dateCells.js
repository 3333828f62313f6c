import { timestampOf, yearOf } from "../../utils/dates.js";
import { valueText } from "./cellText.js";
import { resolveDate } from "./dateOrder.js";
import { dateParts } from "./dateParts.js";

// Our own spelling, on a day that every year has. The rest takes the long way.
const SURE_DATE =
  "20\\d\\d-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)";
const OUR_DATE = new RegExp(`^${SURE_DATE}$`);
const OUR_TIMESTAMP = new RegExp(
  `^${SURE_DATE}T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\+0\\d:[0-5]\\d$`,
);

/** Readers that give a cell in our own spelling, or null. `doubtAbout` says if the order is why. */
export function createDateReaders({ today, utcOffsetMinutes, order }) {
  const thisYear = yearOf(today);

  function read(cell) {
    const parts = dateParts(valueText(cell), thisYear);
    if (!parts) return {};
    const { date, doubt } = resolveDate(parts, order);
    return { date, doubt, time: parts.time };
  }

  return {
    date(cell) {
      if (OUR_DATE.test(cell)) return cell;
      const { date, time } = read(cell);
      // Midnight moved into another zone may now stand on the day before.
      return date && (time.seconds === 0 || time.offset === undefined) ? date : null;
    },

    timestamp(cell) {
      if (OUR_TIMESTAMP.test(cell)) return cell;
      if (valueText(cell) === "") return "";
      const { date, time } = read(cell);
      if (!date) return null;
      const offset = time.offset ?? utcOffsetMinutes;
      const instant = Date.parse(`${date}T00:00:00Z`) + (time.seconds - offset * 60) * 1000;
      // We never write Z, so a tool has moved this time out of the zone of the survey.
      return timestampOf(
        { utcOffsetMinutes: () => (time.isUtc ? utcOffsetMinutes : offset) },
        instant,
      );
    },

    doubtAbout: (cell) => read(cell).doubt,
  };
}
