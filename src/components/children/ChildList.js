import { useLocalSearchParams } from "expo-router";
import { ROUTES } from "../../config/routes.js";
import { listTitle } from "../../domain/tables/headings.js";
import { countOfChildren } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useFilter } from "../../hooks/useFilter.js";
import { useGo } from "../../hooks/useGo.js";
import { usePagedRead, useRead } from "../../hooks/useRead.js";
import { useSheet } from "../../hooks/useSheet.js";
import { OutputSheet } from "../reports/OutputSheet.js";
import { IconButton } from "../ui/Button.js";
import { EmptyState } from "../ui/EmptyState.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Screen } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { VirtualList } from "../ui/VirtualList.js";
import { ChildFilters } from "./ChildFilters.js";
import { ChildRow } from "./ChildRow.js";

export function ChildList() {
  const { lists } = useServices();
  const go = useGo();
  const openedWith = JSON.parse(useLocalSearchParams().filter ?? "{}");
  const [filter, narrow] = useFilter(openedWith);
  const query = usePagedRead(lists.page, filter);
  const count = useRead(lists.count, filter);
  const sheet = useSheet();
  const counted = (
    <Text kind="label">{count.data === undefined ? "Counting…" : countOfChildren(count.data)}</Text>
  );

  return (
    <Screen
      title="Children"
      subtitle={listTitle(filter)}
      icon="people"
      action={
        count.data > 0 && (
          <IconButton icon="share-social" label="Share this list" onPress={sheet.open} />
        )
      }
    >
      <ChildFilters filter={filter} openedWith={openedWith} onChange={narrow} />
      <VirtualList
        query={query}
        keyOf={(row) => row.ChildID}
        header={count.error ? <ReadFailure query={count} what="The count" /> : counted}
        renderRow={(row) => (
          <ChildRow row={row} onPress={() => go.to(ROUTES.childRecord, { id: row.ChildID })} />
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
          page={{ kind: "list", filter }}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
