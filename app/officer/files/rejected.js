import { useLocalSearchParams } from "expo-router";
import { EmptyState } from "../../../src/components/EmptyState.js";
import { Notice } from "../../../src/components/Notice.js";
import { Screen } from "../../../src/components/Screen.js";
import { Text } from "../../../src/components/Text.js";
import { VirtualList } from "../../../src/components/VirtualList.js";
import { rejectionLine } from "../../../src/formats/importReport.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { usePagedQuery } from "../../../src/hooks/usePagedQuery.js";

export default function RejectedRows() {
  const { seq, reason } = useLocalSearchParams();
  const query = usePagedQuery(useServices().imports.rejections, { seq: Number(seq), reason });
  return (
    <Screen title="Rejected rows" icon="alert-circle" hue="red">
      <VirtualList
        query={query}
        keyOf={([line]) => line}
        header={<Notice hue="red" text={reason} />}
        renderRow={(rejection) => <Text>{rejectionLine(rejection)}</Text>}
        empty={<EmptyState icon="checkmark-done" hue="green" title="No rejected rows" />}
      />
    </Screen>
  );
}
