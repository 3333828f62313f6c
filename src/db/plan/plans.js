import { firstJson } from "../core/sql.js";

export const findPlan = (sql, role) =>
  firstJson(sql, "SELECT plan FROM plans WHERE role = ?", [role]);

export const findShare = (sql) => firstJson(sql, "SELECT share FROM plans WHERE role = 'surveyor'");

export const putPlan = (sql, role, plan, share = null) =>
  sql.run("INSERT OR REPLACE INTO plans VALUES (?, ?, ?)", [
    role,
    JSON.stringify(share),
    JSON.stringify(plan),
  ]);

export const deletePlan = (sql, role) => sql.run("DELETE FROM plans WHERE role = ?", [role]);
