import { ROUTES } from "../../config/routes.js";
import { countOfChildren } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { openQuestions } from "../../hooks/useOpenQuestions.js";
import { useRead } from "../../hooks/useRead.js";
import { messageOf } from "../../utils/errors.js";
import { countOf } from "../../utils/text.js";
import { Notice } from "../ui/Notice.js";

export function CompileAlerts({ overview }) {
  const go = useGo();
  const query = useRead(useServices().possibleDuplicates.openCount);
  const { data: pairs, error } = query;
  const outside = overview.blocks.reduce(
    (sum, block) => sum + (block.isOutsideArea ? block.children : 0),
    0,
  );
  const alerts = [
    ...openQuestions({ ...overview, pairs }),
    error && { text: messageOf(error), route: ROUTES.duplicates, hue: "red" },
    pairs === null && {
      text: "Not yet searched for children counted twice.",
      route: ROUTES.duplicates,
      hue: "blue",
    },
    overview.cutShort > 0 && {
      text: `${countOf(overview.cutShort, "file")} cut short.`,
      route: ROUTES.files,
    },
    outside > 0 && {
      text: `${countOfChildren(outside)} from outside your area.`,
      route: ROUTES.blocks,
      hue: "blue",
    },
  ];
  return alerts
    .filter(Boolean)
    .map(({ text, route, hue = "amber" }) => (
      <Notice key={text} hue={hue} text={text} onPress={() => go.to(route)} />
    ));
}
