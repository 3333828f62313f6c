import { listChildren } from "../../db/survey/children.js";
import { updateHousehold } from "../../db/survey/households.js";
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
  return {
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
    },
  };
}
