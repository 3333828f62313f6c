import { useLocalSearchParams } from "expo-router";
import { FileRow, needsLook } from "../../../src/components/compile/FileRow.js";
import { WaitingCard } from "../../../src/components/compile/WaitingCard.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { Text } from "../../../src/components/ui/Text.js";
import { VirtualList, withData } from "../../../src/components/ui/VirtualList.js";
import { countOfChildren } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { orderedFirst } from "../../../src/utils/orderedFirst.js";
import { sumBy } from "../../../src/utils/sum.js";
import { countOf } from "../../../src/utils/text.js";

function Summary({ files, elsewhere, isCancelled }) {
  const taken = files.filter(({ refusal }) => !refusal).length;
  const troubled = files.filter(needsLook).length;
  const others = countOf(elsewhere, "file");
  return (
    <>
      {isCancelled && (
        <Notice
          hue="amber"
          text={`Cancelled${elsewhere > 0 ? `, with ${others} not imported` : ""}. Pick them all again: no child is counted twice.`}
        />
      )}
      {!isCancelled && elsewhere > 0 && (
        <Notice
          text={`${others} went into another survey. Open that one in Settings to see the result.`}
        />
      )}
      {troubled > 0 && (
        <Notice hue="amber" text={`${countOf(troubled, "file")} with problems, listed first.`} />
      )}
      <WaitingCard />
      <Text kind="label">{`${countOfChildren(sumBy(files, ({ accepted }) => accepted))} added from ${countOf(taken, "file")}`}</Text>
    </>
  );
}

export default function PickResults() {
  const { from, elsewhere, cancelled } = useLocalSearchParams();
  const query = withData(useRead(useServices().receivedFiles.list), (all) =>
    orderedFirst(
      all.filter(({ seq }) => seq >= from),
      needsLook,
    ),
  );
  const files = query.data;
  return (
    <Screen title="Import results" icon="documents" hue="teal">
      <VirtualList
        query={query}
        keyOf={({ seq }) => seq}
        header={
          files && (
            <Summary files={files} elsewhere={Number(elsewhere)} isCancelled={Boolean(cancelled)} />
          )
        }
        renderRow={(file) => <FileRow file={file} />}
      />
    </Screen>
  );
}
