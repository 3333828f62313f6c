import { useLocalSearchParams } from "expo-router";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { Text } from "../../../src/components/ui/Text.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { rejectionLine } from "../../../src/formats/importReport.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { usePagedRead } from "../../../src/hooks/useRead.js";

export default function RejectedRows() {
  const { seq, reason } = useLocalSearchParams();
  const query = usePagedRead(useServices().receivedFiles.rejections, { seq: Number(seq), reason });
  return (
    <Screen title="Rejected rows" icon="alert-circle" hue="red">
      <VirtualList
        query={query}
        areCards
        header={<Notice hue="red" text={reason} />}
        renderRow={(rejection) => <Text>{rejectionLine(rejection)}</Text>}
        empty={<EmptyState icon="checkmark-done" hue="green" title="No rejected rows" />}
      />
    </Screen>
  );
}
