import { breakDown } from "../../db/output/breakdowns.js";
import { sourceOf } from "../../db/output/rowSource.js";
import { grandTotals } from "../../db/output/selection.js";

/** The report's figures, one table at a time so that a district's first ones show at once. */
export function createReportService({ db }) {
  return {
    totals: () => db.read(async (sql) => grandTotals(sql, await sourceOf(sql))),
    by: (grouping) => db.read(async (sql) => breakDown(sql, await sourceOf(sql), grouping)),
  };
}
