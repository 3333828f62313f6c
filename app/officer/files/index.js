import { FileCard } from "../../../src/components/compile/FileCard.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { usePagedRead } from "../../../src/hooks/useRead.js";

export default function FilesReceived() {
  const query = usePagedRead(useServices().receivedFiles.list);
  return (
    <Screen title="Files received" icon="documents" hue="teal">
      <VirtualList
        query={query}
        keyOf={({ seq }) => seq}
        renderRow={(file) => <FileCard file={file} />}
        empty={
          <EmptyState
            icon="documents"
            hue="teal"
            title="No files yet"
            text="Go back and tap Import CSV files."
          />
        }
      />
    </Screen>
  );
}
