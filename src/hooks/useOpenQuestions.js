import { ROUTES } from "../config/routes.js";
import { countOfChildren } from "../domain/wording.js";
import { countOf } from "../utils/text.js";
import { useAsk, useServices } from "./useApp.js";
import { useGo } from "./useGo.js";

/** What is waiting for the officer's decision, as `[{ text, route }]`. */
export const openQuestions = ({ changed, removed, missing, pairs }) =>
  [
    changed > 0 && {
      text: `${countOf(changed, "changed record")} to decide`,
      icon: "git-compare",
      route: ROUTES.changed,
    },
    removed > 0 && {
      text: `${countOfChildren(removed)} removed by the sender`,
      icon: "person-remove",
      route: ROUTES.removed,
    },
    missing > 0 && {
      text: `${countOfChildren(missing)} missing from a later file`,
      icon: "help",
      route: ROUTES.missing,
    },
    pairs > 0 && {
      text: `${countOfChildren(pairs)} may be counted twice`,
      icon: "copy",
      route: ROUTES.duplicates,
    },
  ].filter(Boolean);

/** Before a combined export, points at what is still open. Resolves true if the export goes on. */
export function useOpenQuestionsCheck() {
  const { decisions, possibleDuplicates } = useServices();
  const ask = useAsk();
  const go = useGo();
  return async () => {
    const open = openQuestions({
      ...(await decisions.waiting()),
      pairs: await possibleDuplicates.openCount(),
    });
    if (open.length === 0) return true;
    const decidesFirst = await ask({
      title: "Some decisions are still open",
      message: [
        ...open.map(({ text }) => text),
        "The file will hold them as they are counted now.",
      ].join("\n"),
      yes: "Decide first",
      no: "Export anyway",
    });
    if (decidesFirst) go.to(open[0].route);
    return decidesFirst === false;
  };
}
