import { QuestionList } from "../../src/components/compile/QuestionList.js";
import { SideBySide } from "../../src/components/compile/SideBySide.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Text } from "../../src/components/ui/Text.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useRead } from "../../src/hooks/useRead.js";

const ANSWERS = {
  decline: {
    one: "Keep old",
    all: "Keep all old",
    effect: "The records that you count stay as they are.",
  },
  accept: {
    one: "Accept",
    all: "Accept all",
    effect: "The new version of each takes the place of the old.",
  },
};

const bodyOf = ({ current, row, fileName }) => (
  <>
    {current.state === "removed" && (
      <Notice text="This child was removed, and has been sent again. Accept to count the child." />
    )}
    <SideBySide titles={["Old", "New"]} rows={[current, row]} always={["SurveyedAt"]} />
    <Text kind="meta">{`New in ${fileName}`}</Text>
  </>
);

export default function ChangedRecords() {
  return (
    <QuestionList
      which={{ kind: "changed" }}
      counts={useRead(useServices().decisions.waiting)}
      countIn={({ changed }) => changed}
      title="Changed records"
      icon="git-compare"
      intro="These children came again with other answers. The old record counts until you accept the new."
      answers={ANSWERS}
      bodyOf={bodyOf}
    />
  );
}
