import { keepTypedAreas } from "../../db/account/profile.js";
import { inSameBlock } from "../../domain/areas.js";
import { numberKeyOf } from "../../domain/householdNumbers.js";
import { AppError } from "../../utils/errors.js";
import { findEditable, findNumberClash } from "./householdChecks.js";

/** Mends households that were entered under the wrong block. */
export function createMoveService({ db, householdStates }) {
  /** Those that would move, each with the `obstacle` to completing it again, if it was completed. */
  async function planMove(sql, ids, area) {
    const moving = [];
    const numbers = new Set();
    for (const id of ids) {
      const household = await findEditable(sql, id);
      if (inSameBlock(household, area)) continue;
      const moved = { ...household, ...area };
      const number = numberKeyOf(household.householdNo);
      const clash = numbers.has(number)
        ? { message: `Two of these are No. ${household.householdNo}` }
        : await findNumberClash(sql, moved, household.householdNo);
      if (clash) {
        const whose = household.headName || "the draft";
        throw new AppError(
          "number_taken",
          `Nothing was moved. In ${area.blockName}: ${clash.message}. Give ${whose} another number, then move again.`,
        );
      }
      if (number !== "") numbers.add(number);
      const wasCompleted = household.state === "completed";
      moving.push({
        id,
        headName: household.headName,
        wasCompleted,
        obstacle: wasCompleted ? await householdStates.obstacleTo(sql, moved) : null,
      });
    }
    return moving;
  }

  return {
    preview: (ids, area) => db.read((sql) => planMove(sql, ids, area)),

    /** Moves all or none, and completes again those that it can. Gives what `preview` does. */
    toBlock: (ids, { districtCode, districtName, blockCode, blockName }) =>
      db.write(async (sql) => {
        const area = { districtCode, districtName, blockCode, blockName };
        const moving = await planMove(sql, ids, area);
        for (const { id, wasCompleted, obstacle } of moving) {
          await householdStates.applyEdit(sql, id, area);
          if (wasCompleted && !obstacle) await householdStates.complete(sql, id);
        }
        await keepTypedAreas(sql, area);
        return moving;
      }),
  };
}
