import { useLocalSearchParams } from "expo-router";
import { ChildCard } from "../../../src/components/reports/ChildCard.js";
import { ChildFilters, useListTitle } from "../../../src/components/reports/ChildFilters.js";
import { OutputSheet } from "../../../src/components/reports/OutputSheet.js";
import { IconButton } from "../../../src/components/ui/Button.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { Text } from "../../../src/components/ui/Text.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../../src/config/routes.js";
import { countOfChildren } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { usePagedRead, useRead } from "../../../src/hooks/useRead.js";
import { useSheet } from "../../../src/hooks/useSheet.js";

export default function Children() {
  const { compile, lists } = useServices();
  const go = useGo();
  const openedWith = useLocalSearchParams();
  const [filter, narrow] = useFilter(openedWith);
  const query = usePagedRead(lists.page, filter);
  const count = useRead(lists.count, filter);
  const blocks = useRead(compile.blocks);
  const title = useListTitle(filter, blocks.data);
  const sheet = useSheet();

  return (
    <Screen
      title="Children"
      subtitle={title}
      icon="people"
      action={
        count.data > 0 && (
          <IconButton icon="share-social" label="Share this list" onPress={sheet.open} />
        )
      }
    >
      <ChildFilters
        filter={filter}
        blocks={blocks.data}
        openedWith={openedWith}
        onChange={narrow}
      />
      <ReadFailure query={blocks} what="The blocks" />
      <VirtualList
        query={query}
        keyOf={(row) => row.ChildID}
        header={
          count.error ? (
            <ReadFailure query={count} what="The count" />
          ) : (
            <Text kind="label">
              {count.data === undefined ? "Counting…" : countOfChildren(count.data)}
            </Text>
          )
        }
        renderRow={(row) => (
          <ChildCard row={row} onPress={() => go.to(ROUTES.childRecord, { id: row.ChildID })} />
        )}
        empty={
          <EmptyState
            icon="search"
            title="No children here"
            text="Take a filter off, or try another spelling."
          />
        }
      />
      {sheet.shown && (
        <OutputSheet
          title="Share this list"
          page={{ kind: "list", filter, title }}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
