import { BlockTotals } from "../../src/components/compile/BlockTotals.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { ChoiceSheet } from "../../src/components/ui/ChoiceSheet.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListCard } from "../../src/components/ui/ListCard.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { blockOption } from "../../src/components/ui/options.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useRead } from "../../src/hooks/useRead.js";
import { useSheet } from "../../src/hooks/useSheet.js";

function Merges() {
  const { compile } = useServices();
  return (
    <Loaded query={useRead(compile.merges)}>
      {(merges) =>
        merges.map(({ ownKey, block, countsAs }) => (
          <ListCard
            key={ownKey}
            icon="git-merge"
            hue="blue"
            title={`${block} counts as ${countsAs}`}
          >
            <Button
              kind="outline"
              label="Take back"
              spokenAs={`Take back: ${block}`}
              onPress={() => compile.unmergeBlock(ownKey)}
            />
          </ListCard>
        ))
      }
    </Loaded>
  );
}

export default function Blocks() {
  const { compile } = useServices();
  const query = useRead(compile.blocks);
  const { shown: misspelt, open, close } = useSheet();

  const renderRow = (block) => (
    <Card hue={block.isOutsideArea ? "amber" : "blue"}>
      <BlockTotals block={block} />
      {query.data.length > 1 && (
        <Button
          kind="outline"
          label="Same as another block"
          spokenAs={`Same as another block: ${block.block}`}
          onPress={() => open(block)}
        />
      )}
    </Card>
  );

  return (
    <Screen title="Blocks" subtitle="One block, one row" icon="map">
      <VirtualList
        query={query}
        keyOf={({ blockKey }) => blockKey}
        renderRow={renderRow}
        header={
          <>
            <Text kind="note">
              Names that differ only in case or spacing already count together. Mark a misspelt
              block as the same as the right one.
            </Text>
            <Merges />
          </>
        }
        empty={
          <EmptyState icon="map" title="No blocks yet" text="Go back and tap Import CSV files." />
        }
      />
      {misspelt && (
        <ChoiceSheet
          title={`${misspelt.block} is the same as`}
          options={query.data
            .filter(({ blockKey }) => blockKey !== misspelt.blockKey)
            .map(blockOption)}
          onChoose={({ code }) => compile.mergeBlock(misspelt.blockKey, code)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
