import { useLocalSearchParams } from "expo-router";
import { EmptyState } from "../../../src/components/EmptyState.js";
import { dotted, ListCard } from "../../../src/components/ListCard.js";
import { Screen } from "../../../src/components/Screen.js";
import { VirtualList } from "../../../src/components/VirtualList.js";
import { ROUTES } from "../../../src/config/routes.js";
import { CUT_SHORT } from "../../../src/formats/importReport.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { usePagedQuery } from "../../../src/hooks/usePagedQuery.js";
import { formatTimestamp } from "../../../src/utils/dates.js";
import { countOf, formatCount } from "../../../src/utils/text.js";

function FileCard({ file, onPress }) {
  const problems = [
    file.refusal && { label: "Refused", hue: "red" },
    file.cutShort && { label: "Cut short", hue: "amber" },
    file.rejected && { label: `${formatCount(file.rejected)} rejected`, hue: "amber" },
    file.changed && { label: `${formatCount(file.changed)} changed`, hue: "amber" },
  ].filter(Boolean);
  const counts = dotted(
    `${formatCount(file.accepted)} accepted`,
    file.duplicates && countOf(file.duplicates, "duplicate"),
  );
  return (
    <ListCard
      icon="document-text"
      hue={problems[0]?.hue ?? "teal"}
      title={file.senders || file.fileName}
      lines={[
        file.cutShort && CUT_SHORT,
        file.refusal ?? counts,
        file.senders && file.fileName,
        formatTimestamp(file.importedAt),
      ]}
      badges={problems}
      onPress={onPress}
    />
  );
}

export default function FilesReceived() {
  const { from = 0 } = useLocalSearchParams();
  const query = usePagedQuery(useServices().imports.list, Number(from));
  const go = useGo();
  return (
    <Screen title={from ? "Import results" : "Files received"} icon="documents" hue="teal">
      <VirtualList
        query={query}
        keyOf={({ seq }) => seq}
        renderRow={(file) => (
          <FileCard file={file} onPress={() => go.to(ROUTES.fileResult, { seq: file.seq })} />
        )}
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
