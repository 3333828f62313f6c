import { listChildren } from "../../db/survey/children.js";
import { findHousehold, findNumberOwner, firstFreeNumber } from "../../db/survey/households.js";
import { listUnfinished } from "../../db/survey/unfinishedChildren.js";
import { isLatestSurveyOpen } from "../../db/surveys/surveys.js";
import { numberClashText, numbersInstead } from "../../domain/householdNumbers.js";
import { AppError } from "../../utils/errors.js";

export async function requireRunningSurvey(sql) {
  if (!(await isLatestSurveyOpen(sql))) {
    throw new AppError(
      "read_only",
      "This survey is over. You can read and export it, but not change it.",
    );
  }
}

export async function findEditable(sql, id) {
  await requireRunningSurvey(sql);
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
  const freeNumber = await firstFreeNumber(
    sql,
    household,
    numbersInstead(number, household.village ?? "", owner.village),
  );
  return { freeNumber, message: numberClashText(owner, freeNumber) };
}

export async function requireNoneUnfinished(sql, id) {
  if ((await listUnfinished(sql, id)).length > 0) {
    throw new AppError("invalid", "Finish or discard the unfinished child first.");
  }
}

export async function findWithChildren(sql, id) {
  const household = await findHousehold(sql, id);
  return (
    household && {
      ...household,
      children: await listChildren(sql, id),
      unfinished: await listUnfinished(sql, id),
    }
  );
}
