import { QuestionList } from "../../src/components/compile/QuestionList.js";
import { SideBySide } from "../../src/components/compile/SideBySide.js";
import { addressOf } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";

const VERDICTS = [
  {
    verdict: "keep",
    one: "Keep old",
    all: "Keep all old",
    effect: "the records that you hold stay as they are.",
  },
  {
    verdict: "replace",
    one: "Replace",
    all: "Replace all",
    effect: "the newest version of each takes the place of the old.",
  },
];

const cardOf = ({ held, offered, fileName }) => ({
  name: held.ChildName,
  note: `${addressOf(held)}\nNew in ${fileName}`,
  body: <SideBySide titles={["Old", "New"]} rows={[held, offered]} always={["SurveyedAt"]} />,
});

export default function ChangedRecords() {
  const { decisions } = useServices();
  return (
    <QuestionList
      kind="changed"
      title="Changed records"
      icon="git-compare"
      intro="These children came again with other answers. The old record counts until you replace it."
      read={decisions.changes}
      decide={decisions.decideChange}
      verdicts={VERDICTS}
      cardOf={cardOf}
    />
  );
}
