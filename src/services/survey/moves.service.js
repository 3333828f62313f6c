import { inSameBlock } from "../../domain/areas.js";
import { AppError } from "../../utils/errors.js";
import { findEditable, findNumberClash } from "./householdChecks.js";

const RULE_BREACHES = ["invalid", "number_taken"];

/** Mends households that were entered under the wrong block. */
export function createMoveService({ db, householdStates }) {
  return {
    /** Moves all or none. Gives how many moved, and the ids of those that were completed. */
    toBlock: (ids, { districtCode, districtName, blockCode, blockName }) =>
      db.write(async (sql) => {
        const moved = [];
        for (const id of ids) {
          const household = await findEditable(sql, id);
          if (inSameBlock(household, { districtCode, blockCode })) continue;
          const clash = await findNumberClash(
            sql,
            { id, districtCode, blockCode },
            household.householdNo,
          );
          if (clash) {
            const whose = household.headName || "the draft";
            throw new AppError(
              "number_taken",
              `Nothing was moved. In ${blockName}: ${clash.message}. Give ${whose} another number, then move again.`,
            );
          }
          await householdStates.applyEdit(sql, id, {
            districtCode,
            districtName,
            blockCode,
            blockName,
          });
          moved.push(household);
        }
        return {
          count: moved.length,
          wereCompleted: moved.filter(({ state }) => state === "completed").map(({ id }) => id),
        };
      }),

    /** Completes those that pass every rule. Gives the reason for each that stays a draft. */
    completeAgain: (ids) =>
      db.write(async (sql) => {
        const problems = [];
        for (const id of ids) {
          await householdStates.complete(sql, id).catch((error) => {
            if (!RULE_BREACHES.includes(error.code)) throw error;
            problems.push(error.message);
          });
        }
        return problems;
      }),
  };
}
