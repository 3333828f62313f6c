import { areaOf, inSameBlock } from "../domain/areas.js";
import { countOf } from "../utils/text.js";
import { useAsk, useProfile, useServices, useSession, useTell } from "./useApp.js";

function warningsOf(moving) {
  const stuck = moving.filter(({ obstacle }) => obstacle);
  const again = moving.filter(({ wasCompleted }) => wasCompleted).length - stuck.length;
  return [
    again > 0 &&
      `${countOf(again, "completed household")} will be completed again, so the survey date becomes today.`,
    ...stuck.map(
      ({ headName, obstacle }) => `The household of ${headName} will be a draft. ${obstacle}`,
    ),
    "Export them again, so that your officer counts them in the right block.",
  ].filter(Boolean);
}

/** Moves households to an area, and then offers to make it the active one. */
export function useMove() {
  const { moves } = useServices();
  const active = areaOf(useProfile());
  const chooseArea = useSession((session) => session.chooseArea);
  const [ask, tell] = [useAsk(), useTell()];
  return async (ids, area) => {
    const planned = await moves.preview(ids, area);
    if (
      !(await ask({
        title: `Move to ${area.blockName}?`,
        message: warningsOf(planned).join("\n\n"),
        yes: "Move",
      }))
    )
      return false;
    const title = `${countOf((await moves.toBlock(ids, area)).length, "household")} moved`;
    const message = `New households still go into ${active.blockName}. Should they go into ${area.blockName} too?`;
    if (inSameBlock(area, active))
      await tell(title, `Those that you chose are in ${area.blockName}.`);
    else if (
      await ask({ title, message, yes: `Use ${area.blockName}`, no: `Keep ${active.blockName}` })
    )
      await chooseArea(area);
    return true;
  };
}
