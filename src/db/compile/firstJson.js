import { firstValue } from "../sql.js";

/** Many values cross from SQLite far quicker as one JSON text than as rows. */
export const firstJson = async (sql, query, params) =>
  JSON.parse(await firstValue(sql, query, params));
