import { defineCodeList } from "./codeList.js";

/** What an officer can decide. The codes are stored. */
export const DECISIONS = defineCodeList([
  ["accept_change", "Change accepted"],
  ["keep_old", "Old record kept"],
  ["accept_removal", "Removal accepted"],
  ["keep_removed", "Kept, though removed"],
  ["drop_missing", "Dropped as missing"],
  ["keep_missing", "Kept, though missing"],
  ["leave_out_child", "Child left out"],
  ["leave_out_household", "Household left out"],
  ["same_child", "Dropped as a duplicate"],
  ["different_children", "Different children"],
  ["merge", "Merged"],
]);

/** The decisions that accept and decline each kind of question. */
export const ANSWERS = {
  changed: { accept: "accept_change", decline: "keep_old" },
  removed: { accept: "accept_removal", decline: "keep_removed" },
  missing: { accept: "drop_missing", decline: "keep_missing" },
};
