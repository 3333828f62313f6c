import { useAsk, useRunJob, useServices } from "../../hooks/useApp.js";
import { usePagedQuery } from "../../hooks/usePagedQuery.js";
import { useQuery } from "../../hooks/useQuery.js";
import { countOfChildren } from "../../utils/text.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { Wrap } from "../Layout.js";
import { Footer, Screen } from "../Screen.js";
import { Text } from "../Text.js";
import { VirtualList } from "../VirtualList.js";

/**
 * Questions of one `kind`, answered one by one or all at once. Each of `verdicts` has its button
 * for `one` and for `all`, and `decide(verdict, seq)` stores it.
 */
export function QuestionList({ kind, title, icon, intro, read, verdicts, decide, cardOf }) {
  const ask = useAsk();
  const query = usePagedQuery(read);
  const count = useQuery(useServices().decisions.openCounts).data?.[kind] ?? 0;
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
    <Screen title={title} subtitle={`${countOfChildren(count)} to decide`} icon={icon} hue="amber">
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
