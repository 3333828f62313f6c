import { FileRow, needsLook } from "../../../src/components/compile/FileRow.js";
import { IconButton } from "../../../src/components/ui/Button.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../../src/components/ui/FilterBar.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { VirtualList, withData } from "../../../src/components/ui/VirtualList.js";
import { defineCodeList } from "../../../src/config/codeList.js";
import { foldName, searched } from "../../../src/domain/names.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useImport } from "../../../src/hooks/useImport.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { compareBy } from "../../../src/utils/compare.js";
import { countOf } from "../../../src/utils/text.js";

const ORDERS = defineCodeList([
  ["latest", "Latest first", { keyOf: () => 0 }],
  ["sender", "By sender", { keyOf: ({ senders }) => foldName(senders) }],
  ["problems", "Problems first", { keyOf: (file) => !needsLook(file) }],
]);

export default function FilesReceived() {
  const query = useRead(useServices().receivedFiles.list);
  const [{ order, search }, narrow] = useFilter({ order: "latest", search: "" });
  const importFiles = useImport();
  const shown = withData(
    query,
    (files) =>
      [
        ...searched(files, search, (file) => `${file.senders} ${file.blocks} ${file.fileName}`),
      ].sort(compareBy(ORDERS.withCode(order).keyOf, ({ seq }) => -seq)),
    order + search,
  );
  return (
    <Screen
      title="Files received"
      subtitle={shown.data && countOf(shown.data.length, "file")}
      icon="documents"
      hue="teal"
      action={<IconButton icon="download" label="Import more files" onPress={importFiles} />}
    >
      <FilterBar
        searchLabel="Search by sender or block"
        onSearch={(text) => narrow({ search: text })}
        pills={pillsOf(ORDERS.options, order, (code) => narrow({ order: code }))}
      />
      <VirtualList
        query={shown}
        keyOf={({ seq }) => seq}
        renderRow={(file) => <FileRow file={file} />}
        empty={
          search ? (
            <EmptyState icon="search" title="No file matches" text="Try another spelling." />
          ) : (
            <EmptyState
              icon="documents"
              hue="teal"
              title="No files yet"
              text="Share them to Dehleez from WhatsApp, or import them here."
            />
          )
        }
      />
    </Screen>
  );
}
