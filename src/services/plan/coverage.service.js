import { coverageOf, reminderText } from "../../domain/plan/coverage.js";
import { todayOf } from "../../utils/dates.js";
import { listPlannedPlaces } from "./plans.service.js";

/** Doors visited against doors expected, and who is to be reminded. */
export function createCoverageService({ device: { clock, sharing }, db, reporters }) {
  return {
    get: () =>
      db.read(async (sql) =>
        coverageOf({
          places: await listPlannedPlaces(sql),
          reported: await reporters.listAllReported(sql),
          senders: await reporters.listSenders(sql),
          today: todayOf(clock),
        }),
      ),

    shareReminder: (lines) => sharing.shareText(reminderText(lines, todayOf(clock))),
  };
}
