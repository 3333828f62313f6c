import { followUpList } from "./list.js";
import { villageRegister } from "./register.js";
import { officerSummary } from "./summary.js";

/** Each is `(contents, { profile, now }) => ({ html, landscape })`. */
export const PAGES = { list: followUpList, register: villageRegister, summary: officerSummary };
