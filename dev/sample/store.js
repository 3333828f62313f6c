import { insertRecord, updateRecord } from "../../src/db/core/sql.js";

/** Puts sample households straight into a surveyor's database, with their own dates and states. */
export const storeHouseholds = (db, households) =>
  db.write(async (sql) => {
    for (const { children, state, completedAt, surveyorName, ...household } of households) {
      const saveOrder = Date.parse(household.updatedAt) / 1000;
      await insertRecord(sql, "households", { ...household, saveOrder });
      for (const child of children) await insertRecord(sql, "children", child);
      // Last, since an exported household takes no more children.
      await updateRecord(sql, "households", household.id, { state, completedAt });
    }
  });
