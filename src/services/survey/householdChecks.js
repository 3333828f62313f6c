import { findHousehold, findNumberOwner, firstFreeNumber } from "../../db/survey/households.js";
import { listUnfinished } from "../../db/survey/unfinishedChildren.js";
import { numberClashText, numbersBeside } from "../../domain/householdNumbers.js";
import { AppError } from "../../utils/errors.js";

export async function findEditable(sql, id) {
  const household = await findHousehold(sql, id);
  if (!household) throw new AppError("not_found", "This household has been deleted.");
  if (household.state === "exported") {
    throw new AppError("read_only", "This household is exported and locked. It cannot be changed.");
  }
  return household;
}

/** Who else in the household's block has `number`, and a free one to use. Null if nobody has. */
export async function findNumberClash(sql, household, number) {
  const owner = number !== "" && (await findNumberOwner(sql, household, number));
  if (!owner) return null;
  const freeNumber = await firstFreeNumber(sql, household, numbersBeside(number));
  return { freeNumber, message: numberClashText(owner, freeNumber) };
}

export async function requireNoneUnfinished(sql, id) {
  if ((await listUnfinished(sql, id)).length > 0) {
    throw new AppError("invalid", "Finish or discard the unfinished child first.");
  }
}
