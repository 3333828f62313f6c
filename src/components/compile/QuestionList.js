import { countOfChildren } from "../../domain/wording.js";
import { useAsk, useRunJob, useServices } from "../../hooks/useApp.js";
import { usePagedRead, useRead } from "../../hooks/useRead.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { EmptyState } from "../ui/EmptyState.js";
import { Wrap } from "../ui/Layout.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Footer, Screen } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { VirtualList } from "../ui/VirtualList.js";

/**
 * Questions of one `kind`, answered one by one or all at once. Each of `verdicts` has its button
 * for `one` and for `all`, and `decide(verdict, seq)` stores it.
 */
export function QuestionList({ kind, title, icon, intro, read, verdicts, decide, cardOf }) {
  const ask = useAsk();
  const query = usePagedRead(read);
  const counts = useRead(useServices().decisions.openCounts);
  const count = counts.data?.[kind];
  const run = useRunJob();

  async function decideAll({ verdict, all, effect }) {
    if (
      !(await ask({ title: `${all}?`, message: `${countOfChildren(count)}: ${effect}`, yes: all }))
    )
      return;
    await run("Deciding", (progress) => decide(verdict, null, progress));
  }

  function renderRow(question) {
    const { name, body, note } = cardOf(question);
    return (
      <Card title={name} note={note} hue="amber">
        {body}
        <Wrap>
          {verdicts.map(({ verdict, one }) => (
            <Button
              key={verdict}
              grow
              kind="outline"
              label={one}
              spokenAs={`${one}: ${name}`}
              onPress={() => decide(verdict, question.seq)}
            />
          ))}
        </Wrap>
      </Card>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={counts.data && `${countOfChildren(count)} to decide`}
      icon={icon}
      hue="amber"
    >
      <ReadFailure query={counts} what="The count" />
      <VirtualList
        query={query}
        keyOf={({ seq }) => seq}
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
          {verdicts.map((choice) => (
            <Button
              key={choice.verdict}
              grow
              label={choice.all}
              onPress={() => decideAll(choice)}
            />
          ))}
        </Footer>
      )}
    </Screen>
  );
}
