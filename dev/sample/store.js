import { updateInSurvey } from "../../src/db/core/openSurvey.js";
import { insertChild } from "../../src/db/survey/children.js";
import { insertHousehold } from "../../src/db/survey/households.js";

/** Puts sample households straight into a surveyor's database, with their own dates and states. */
export const storeHouseholds = (db, households) =>
  db.write(async (sql) => {
    for (const { children, state, completedAt, surveyorName, ...household } of households) {
      await insertHousehold(sql, {
        ...household,
        saveOrder: Date.parse(household.updatedAt) / 1000,
      });
      for (const child of children) await insertChild(sql, child);
      // Last, since an exported household takes no more children.
      const unsentSince = state === "completed" ? completedAt : null;
      await updateInSurvey(sql, "households", household.id, { state, completedAt, unsentSince });
    }
  });
