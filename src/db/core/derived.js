import { addMissingRowFacts } from "../compile/files.js";
import { markAllForRecount } from "../compile/marks.js";
import { recount } from "../compile/recount.js";
import { refreshVersionKeys } from "../compile/versions.js";
import { refreshChildKeys } from "../survey/children.js";
import { refreshHouseholdKeys } from "../survey/households.js";
import { listSurveys, withinSurvey } from "../surveys/surveys.js";

/**
 * Works out again all that follows from the stored records by this release's rules. It runs after
 * any migration, which therefore needs to hold no rule of its own.
 */
export async function refreshDerived(sql) {
  await refreshHouseholdKeys(sql);
  await refreshChildKeys(sql);
  for (const { seq } of await listSurveys(sql)) {
    await withinSurvey(sql, seq, async () => {
      await refreshVersionKeys(sql);
      await addMissingRowFacts(sql);
      await markAllForRecount(sql);
      await recount(sql);
    });
  }
}
