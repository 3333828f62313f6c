import { addressOf, countOfChildren } from "../../domain/wording.js";
import { useAsk, useRunJob, useServices } from "../../hooks/useApp.js";
import { usePagedRead } from "../../hooks/useRead.js";
import { formatTimestamp } from "../../utils/dates.js";
import { countOf, dotted } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Details } from "../ui/Details.js";
import { EmptyState } from "../ui/EmptyState.js";
import { Wrap } from "../ui/Layout.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Notice } from "../ui/Notice.js";
import { Footer, Screen } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { VirtualList } from "../ui/VirtualList.js";

/**
 * The questions like `which`, answered one by one or all at once. `answers` has the button for `one`
 * and for `all`, and its `effect`, under "decline" and "accept".
 */
export function QuestionList({ which, counts, countIn, title, icon, intro, answers, bodyOf }) {
  const { decisions } = useServices();
  const [ask, run] = [useAsk(), useRunJob()];
  const query = usePagedRead(decisions.questions, which);
  const count = counts.data && countIn(counts.data);

  async function answerAll(answer) {
    const { all, effect, only } = answers[answer];
    if (
      await ask({
        title: `${all}?`,
        message: `${effect} You can take that back under Decisions.`,
        yes: all,
      })
    )
      await run("Deciding", (progress) => decisions[answer]({ ...which, ...only }, progress));
  }

  function renderRow(question) {
    const { current, keptInstead } = question;
    return (
      <Card title={current.ChildName} note={addressOf(current)}>
        {keptInstead && (
          <Notice
            text={`You dropped this record as a duplicate of ${keptInstead.ChildName} (${addressOf(keptInstead)}), who counts as ${keptInstead.Status}.`}
          />
        )}
        {bodyOf(question)}
        <Wrap>
          {Object.entries(answers).map(([answer, { one }]) => (
            <Button
              key={answer}
              grow
              kind="outline"
              label={one}
              spokenAs={`${one}: ${current.ChildName}`}
              onPress={() => decisions[answer]({ ...which, childId: current.ChildID })}
            />
          ))}
        </Wrap>
      </Card>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={counts.data && !counts.error && `${countOfChildren(count)} to decide`}
      icon={icon}
      hue="amber"
    >
      <ReadFailure query={counts} what="The count" />
      <VirtualList
        areCards
        query={query}
        keyOf={({ row }) => row.ChildID}
        renderRow={renderRow}
        header={count > 0 ? <Text kind="note">{intro}</Text> : null}
        empty={
          <EmptyState
            icon="checkmark-done"
            hue="green"
            title="Nothing to decide"
            text="Compile will tell you when a file brings a new question."
          />
        }
      />
      {count > 1 && (
        <Footer>
          {Object.entries(answers).map(([answer, { all }]) => (
            <Button
              key={answer}
              grow
              kind={answer === "accept" ? "primary" : "outline"}
              label={all}
              onPress={() => answerAll(answer)}
            />
          ))}
        </Footer>
      )}
    </Screen>
  );
}

export const AbsentChild = ({ row, fileName }) => (
  <Details
    rows={[
      ["Recorded as", dotted(row.Gender, countOf(Number(row.Age), "year"), row.Status)],
      ["Surveyed", row.SurveyedAt ? formatTimestamp(row.SurveyedAt) : "From a draft"],
      ["Surveyor", row.SurveyorName],
      ["Not in", fileName],
    ]}
  />
);
