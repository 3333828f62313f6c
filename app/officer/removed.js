import { AbsentChild, QuestionList } from "../../src/components/compile/QuestionList.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useRead } from "../../src/hooks/useRead.js";

const ANSWERS = {
  decline: { one: "Keep", all: "Keep all", effect: "They stay in the totals." },
  accept: {
    one: "Remove",
    all: "Accept all",
    effect: "They leave the totals, except those marked as doubtful.",
    only: { isBeyondDoubt: true },
  },
};

const DOUBTS = {
  disputed: "Doubtful: another sender's latest file still has this child.",
  undated:
    "Doubtful: a file was renamed or wrongly dated, so it may be from before the child was recorded.",
};

const bodyOf = (question) => (
  <>
    {question.doubt && <Notice hue="amber" text={DOUBTS[question.doubt]} />}
    <AbsentChild {...question} />
  </>
);

export default function RemovedChildren() {
  return (
    <QuestionList
      which={{ kind: "removed" }}
      counts={useRead(useServices().decisions.waiting)}
      countIn={({ removed }) => removed}
      title="Removed"
      icon="person-remove"
      intro="The sender no longer counts these children. They count here until you decide."
      answers={ANSWERS}
      bodyOf={bodyOf}
    />
  );
}
