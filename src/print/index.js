import { allTables } from "./allTables.js";
import { awaitedList } from "./awaited.js";
import { followUpList } from "./list.js";
import { villageRegister } from "./register.js";
import { onePageSummary } from "./summary.js";

/** Each is `(contents, { profile, now }) => ({ html, landscape })`. */
export const PAGES = {
  list: followUpList,
  register: villageRegister,
  summary: onePageSummary,
  tables: allTables,
  awaited: awaitedList,
};
