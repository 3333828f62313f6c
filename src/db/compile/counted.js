export const hasDecision = (kind, id) =>
  `EXISTS (SELECT 1 FROM decisions WHERE kind = '${kind}' AND id = ${id})`;

const isLeftOut = (isGone) => `(${hasDecision("child", "child_id")}
  OR ${hasDecision("household", "household_id")} OR ${isGone} AND ${hasDecision("gone", "child_id")})`;

// While the record that was kept is left out, the other counts again, or the child would be lost.
const GIVES_WAY = `EXISTS (
  SELECT 1 FROM pair_verdicts CROSS JOIN imported_rows kept
  WHERE dropped_child = imported_rows.child_id AND child_id = iif(dropped_child = child_a, child_b, child_a)
    AND is_held AND NOT ${isLeftOut("is_gone")})`;

/** Whether a row of imported_rows is in the totals, given its standing. */
export const countsSql = (isHeld, isGone) =>
  `iif(${isHeld} AND NOT ${isLeftOut(isGone)} AND NOT ${GIVES_WAY}, 1, 0)`;
