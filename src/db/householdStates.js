import { listChildren } from "./children.js";
import { findHousehold, findNumberHolder, firstFreeNumber, updateHousehold } from "./households.js";
import { listUnfinished } from "./unfinishedChildren.js";
import { childSchema, typedChild } from "../schemas/child.js";
import { householdSchema, typedHousehold } from "../schemas/household.js";
import { parseOrRefuse } from "../schemas/rules.js";
import { timestampOf, todayOf } from "../utils/dates.js";
import { AppError } from "../utils/errors.js";
import { numbersBeside } from "../utils/householdNumbers.js";

// A household's changes of state, for use inside a transaction.

export const NO_VISIT_OUTCOME = { visitOutcome: null, visitNote: "" };

export async function findEditable(sql, id) {
  const household = await findHousehold(sql, id);
  if (!household) throw new AppError("not_found", "This household has been deleted.");
  if (household.state === "exported") {
    throw new AppError("read_only", "This household is exported and locked. It cannot be changed.");
  }
  return household;
}

/** Any edit returns a household to draft. */
export const applyEdit = (sql, clock, id, changes) =>
  updateHousehold(sql, id, {
    ...changes,
    state: "draft",
    completedAt: null,
    exportedSinceCompletion: false,
    updatedAt: timestampOf(clock),
  });

/** Who else in the household's block has `number`, and a free one to use. Null if nobody has. */
export async function findNumberClash(sql, household, number) {
  const holder = number !== "" && (await findNumberHolder(sql, household, number));
  if (!holder) return null;
  const freeNumber = await firstFreeNumber(sql, household, numbersBeside(number));
  const whose = [holder.headName || "a draft with no name", holder.village]
    .filter(Boolean)
    .join(", ");
  const advice = freeNumber ? `${freeNumber} is free` : "Use another number";
  return { freeNumber, message: `Number ${holder.householdNo} belongs to ${whose}. ${advice}` };
}

export async function requireNoneUnfinished(sql, id) {
  if ((await listUnfinished(sql, id)).length > 0) {
    throw new AppError("invalid", "Finish or discard the unfinished child first.");
  }
}

export async function complete(sql, clock, id) {
  const household = await findEditable(sql, id);
  if (household.state === "completed") return;

  const children = await listChildren(sql, id);
  parseOrRefuse(householdSchema(children.length), typedHousehold(household));
  const clash = await findNumberClash(sql, household, household.householdNo);
  if (clash) throw new AppError("number_taken", clash.message);
  await requireNoneUnfinished(sql, id);
  if (children.length === 0) throw new AppError("invalid", "Add at least one child first.");
  const schema = childSchema(todayOf(clock));
  for (const child of children) parseOrRefuse(schema, typedChild(child), `${child.name}: `);

  const now = timestampOf(clock);
  await updateHousehold(sql, id, {
    ...NO_VISIT_OUTCOME,
    state: "completed",
    completedAt: now,
    updatedAt: now,
  });
}
