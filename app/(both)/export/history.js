import { PastExport } from "../../../src/components/export/PastExport.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { usePagedRead } from "../../../src/hooks/useRead.js";

export default function ExportHistory() {
  const query = usePagedRead(useServices().exports.history);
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
