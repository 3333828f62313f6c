import { breakDown } from "../db/breakdowns.js";
import { rememberedRead } from "../db/remembered.js";
import { sourceOf } from "../db/rowSource.js";
import { grandTotals } from "../db/selection.js";

/** The report's figures, one table at a time so that a district's first ones show at once. */
export function createReportService({ db }) {
  return {
    totals: () => db.read(async (sql) => grandTotals(sql, await sourceOf(sql))),
    by: (grouping) =>
      rememberedRead(db, { grouping }, async (sql) =>
        breakDown(sql, await sourceOf(sql), grouping),
      ),
  };
}
