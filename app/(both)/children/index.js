import { useLocalSearchParams } from "expo-router";
import { IconButton } from "../../../src/components/Button.js";
import { EmptyState } from "../../../src/components/EmptyState.js";
import { ChildCard } from "../../../src/components/reports/ChildCard.js";
import { ChildFilters, useListTitle } from "../../../src/components/reports/ChildFilters.js";
import { OutputSheet } from "../../../src/components/reports/OutputSheet.js";
import { Screen } from "../../../src/components/Screen.js";
import { Text } from "../../../src/components/Text.js";
import { VirtualList } from "../../../src/components/VirtualList.js";
import { ROUTES } from "../../../src/config/routes.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { usePagedQuery } from "../../../src/hooks/usePagedQuery.js";
import { useQuery } from "../../../src/hooks/useQuery.js";
import { useSheet } from "../../../src/hooks/useSheet.js";
import { countOfChildren } from "../../../src/utils/text.js";

export default function Children() {
  const { lists } = useServices();
  const go = useGo();
  const openedWith = useLocalSearchParams();
  const [filter, narrow] = useFilter(openedWith);
  const query = usePagedQuery(lists.page, filter);
  const count = useQuery(lists.count, filter).data;
  const title = useListTitle(filter);
  const sheet = useSheet();

  return (
    <Screen
      title="Children"
      subtitle={title}
      icon="people"
      action={
        count > 0 && <IconButton icon="share-social" label="Share this list" onPress={sheet.open} />
      }
    >
      <ChildFilters filter={filter} openedWith={openedWith} onChange={narrow} />
      <VirtualList
        query={query}
        keyOf={(row) => row.ChildID}
        header={
          <Text kind="label">{count === undefined ? "Counting…" : countOfChildren(count)}</Text>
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
