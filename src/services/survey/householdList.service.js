import { EXPORT_REMINDER_DAYS } from "../../config/limits.js";
import { grandTotals } from "../../db/output/selection.js";
import { findShare } from "../../db/plan/plans.js";
import {
  countCompletedOn,
  countDoors,
  countHouseholds,
  countUnexportedSince,
  listHouseholds,
  listVillages,
} from "../../db/survey/householdList.js";
import { findHousehold } from "../../db/survey/households.js";
import { SURVEYED_ROWS } from "../../db/survey/surveyedRows.js";
import { listUnfinished } from "../../db/survey/unfinishedChildren.js";
import { countToConfirm } from "../../db/surveys/toConfirm.js";
import { villagesOf } from "../../domain/plan/plan.js";
import { DAY_MS, todayOf } from "../../utils/dates.js";

/** The form that was open when the app locked, or else the last draft still to be finished. */
async function findResumable(sql, openForm) {
  const open = openForm && (await findHousehold(sql, openForm.householdId));
  const [household] =
    open && open.state !== "exported"
      ? [open]
      : await listHouseholds(sql, { offset: 0, limit: 1 }, { group: "toFinish" });
  if (!household) return null;
  const childId =
    household === open ? openForm.childId : (await listUnfinished(sql, household.id)).at(-1)?.id;
  const { id, householdNo, headName } = household;
  return { id, householdNo, headName, childId };
}

async function listPlannedVillages(sql) {
  const villages = villagesOf((await findShare(sql))?.places ?? []);
  const doors = await countDoors(
    sql,
    villages.map(({ village }) => village),
  );
  return villages.map(({ village, expected }, at) => ({
    name: village,
    expected,
    done: doors[at],
  }));
}

/** The surveyor's households, taken together. */
export function createHouseholdListService({ device: { clock }, db }) {
  return {
    list: (page, filter) => db.read((sql) => listHouseholds(sql, page, filter ?? {})),
    counts: () => db.read(countHouseholds),
    villages: () => db.read(listVillages),

    overview: (openForm) =>
      db.read(async (sql) => ({
        households: await countHouseholds(sql),
        totals: await grandTotals(sql, SURVEYED_ROWS),
        completedToday: await countCompletedOn(sql, todayOf(clock)),
        overdue: await countUnexportedSince(sql, clock.now() - EXPORT_REMINDER_DAYS * DAY_MS),
        toConfirm: await countToConfirm(sql),
        villages: await listPlannedVillages(sql),
        resumable: await findResumable(sql, openForm),
      })),
  };
}
