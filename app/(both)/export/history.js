import { EmptyState } from "../../../src/components/EmptyState.js";
import { PastExport } from "../../../src/components/export/PastExport.js";
import { Screen } from "../../../src/components/Screen.js";
import { VirtualList } from "../../../src/components/VirtualList.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { usePagedQuery } from "../../../src/hooks/usePagedQuery.js";

export default function ExportHistory() {
  const query = usePagedQuery(useServices().exports.history);
  return (
    <Screen title="Past exports" icon="time" hue="teal">
      <VirtualList
        query={query}
        keyOf={({ id }) => id}
        renderRow={(log) => <PastExport log={log} />}
        empty={
          <EmptyState
            icon="time"
            hue="teal"
            title="No exports yet"
            text="Go back to make the first."
          />
        }
      />
    </Screen>
  );
}
