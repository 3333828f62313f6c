import { listChildren, updateChild } from "../../db/survey/children.js";
import { updateHousehold } from "../../db/survey/households.js";
import { recordedAge } from "../../domain/age.js";
import { requireDateSet } from "../../domain/phoneDate.js";
import { childSchema, typedChild } from "../../domain/schemas/child.js";
import {
  householdSchema,
  NO_VISIT_OUTCOME,
  typedHousehold,
} from "../../domain/schemas/household.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { findEditable, findNumberClash, requireNoneUnfinished } from "./householdChecks.js";

/** A household's changes of state. Each runs inside its caller's transaction. */
export function createHouseholdStateService({ device: { clock } }) {
  /** Throws the first rule that the household breaks, or else gives its children. */
  async function check(sql, household) {
    const today = todayOf(clock);
    requireDateSet(today);
    const children = await listChildren(sql, household.id);
    parseOrRefuse(householdSchema(children.length), typedHousehold(household));
    const clash = await findNumberClash(sql, household, household.householdNo);
    if (clash) throw new AppError("number_taken", clash.message);
    await requireNoneUnfinished(sql, household.id);
    if (children.length === 0) throw new AppError("invalid", "Add at least one child first.");
    for (const child of children)
      parseOrRefuse(childSchema(today, child.dob), typedChild(child), `${child.name}: `);
    return children;
  }

  return {
    /** Why the household could not be completed today. Null if it could. */
    obstacleTo: (sql, household) =>
      check(sql, household).then(
        () => null,
        (error) => {
          if (error.code !== "invalid" && error.code !== "number_taken") throw error;
          return error.message;
        },
      ),
    /** Any edit returns a household to draft. */
    applyEdit: (sql, id, changes) =>
      updateHousehold(sql, id, {
        ...changes,
        state: "draft",
        completedAt: null,
        exportedSinceCompletion: false,
        updatedAt: timestampOf(clock),
      }),

    async complete(sql, id) {
      const household = await findEditable(sql, id);
      if (household.state === "completed") return;

      const now = timestampOf(clock);
      for (const child of await check(sql, household)) {
        const ageYears = recordedAge(child.dob, now);
        if (ageYears !== child.ageYears) await updateChild(sql, child.id, { ...child, ageYears });
      }
      const unsentSince = household.unsentSince ?? now;
      await updateHousehold(sql, id, {
        ...NO_VISIT_OUTCOME,
        state: "completed",
        completedAt: now,
        updatedAt: now,
        unsentSince,
      });
    },
  };
}
