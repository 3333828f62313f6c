import { YStack } from "@tamagui/stacks";
import { useRunJob, useServices, useTell } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { openQuestions } from "../../hooks/useOpenQuestions.js";
import { useRead } from "../../hooks/useRead.js";
import { formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { RowGroup } from "../ui/Card.js";
import { ListRow } from "../ui/ListRow.js";
import { Loaded } from "../ui/Loaded.js";
import { Text } from "../ui/Text.js";

/** What an import has left for the officer to decide, as Compile has it. */
export function WaitingCard() {
  const { decisions } = useServices();
  const [go, run, tell] = [useGo(), useRunJob(), useTell()];

  async function acceptAll() {
    const count = await run("Accepting", decisions.acceptAll);
    if (count !== null)
      await tell(
        `${formatCount(count)} accepted`,
        "The totals now follow them. You can take any back under Decisions.",
      );
  }

  return (
    <Loaded query={useRead(decisions.waiting)}>
      {(waiting) =>
        openQuestions(waiting).length > 0 && (
          <RowGroup title="Waiting for you">
            {openQuestions(waiting).map(({ text, icon, route }) => (
              <ListRow
                key={route}
                icon={icon}
                hue="amber"
                title={text}
                onPress={() => go.to(route)}
              />
            ))}
            {waiting.acceptable > 0 && (
              <YStack padding={14} gap={6}>
                <Button label="Accept all" onPress={acceptAll} />
                <Text kind="meta">{`It takes the changes and the sure removals, ${formatCount(waiting.acceptable)} in all. It drops no child on a guess.`}</Text>
              </YStack>
            )}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
