import { countOf } from "../utils/text.js";
import { useAsk, useServices, useTell } from "./useApp.js";

/** Moves households to an area, and then offers to complete them again together. */
export function useMove() {
  const { moves } = useServices();
  const ask = useAsk();
  const tell = useTell();
  return async (ids, area) => {
    const { count, wereCompleted } = await moves.toBlock(ids, area);
    const title = `${countOf(count, "household")} moved`;
    if (wereCompleted.length === 0)
      return tell(title, `Those that you chose are in ${area.blockName}.`);
    const message = `A move is an edit, so ${countOf(wereCompleted.length, "completed household")} went back to draft.`;
    if (!(await ask({ title, message, yes: "Complete again", no: "Leave as drafts" }))) return null;
    const problems = await moves.completeAgain(wereCompleted);
    return (
      problems.length > 0 &&
      tell(`${countOf(problems.length, "household")} still in draft`, problems.join("\n"))
    );
  };
}
