import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { FileCard } from "../../../src/components/compile/FileCard.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { Text } from "../../../src/components/ui/Text.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { countOfChildren } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { orderedFirst } from "../../../src/utils/orderedFirst.js";
import { countOf } from "../../../src/utils/text.js";

const needsLook = ({ refusal, cutShort, rejected }) => Boolean(refusal || cutShort || rejected);

function Summary({ files, skipped }) {
  const accepted = files.reduce((sum, file) => sum + file.accepted, 0);
  const troubled = files.filter(needsLook).length;
  return (
    <>
      {skipped > 0 && (
        <Notice
          hue="amber"
          text={`Cancelled, with ${countOf(skipped, "file")} not imported. Pick them all again: no child is counted twice.`}
        />
      )}
      {troubled > 0 && (
        <Notice hue="amber" text={`${countOf(troubled, "file")} with problems, listed first.`} />
      )}
      <Text kind="label">
        {countOfChildren(accepted)} added from {countOf(files.length, "file")}
      </Text>
    </>
  );
}

export default function PickResults() {
  const { from, picked } = useLocalSearchParams();
  const query = useRead(useServices().receivedFiles.list, EVERY_ROW, Number(from));
  const files = query.data && orderedFirst(query.data, needsLook);
  // Later undos are not cancelled files.
  const [skipped, setSkipped] = useState(null);
  if (files && skipped === null) setSkipped(Number(picked) - files.length);
  return (
    <Screen title="Import results" icon="documents" hue="teal">
      <VirtualList
        query={{ ...query, data: files }}
        keyOf={({ seq }) => seq}
        header={files && <Summary files={files} skipped={skipped} />}
        renderRow={(file) => <FileCard file={file} />}
      />
    </Screen>
  );
}
