import { useLocalSearchParams } from "expo-router";
import { blocksText } from "../../../src/components/compile/FileRow.js";
import { WaitingCard } from "../../../src/components/compile/WaitingCard.js";
import { Button } from "../../../src/components/ui/Button.js";
import { Card } from "../../../src/components/ui/Card.js";
import { Details } from "../../../src/components/ui/Details.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { Loaded } from "../../../src/components/ui/Loaded.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { Text } from "../../../src/components/ui/Text.js";
import { ROUTES } from "../../../src/config/routes.js";
import { CUT_SHORT, rejectionLine, WRONG_CLOCK } from "../../../src/formats/importReport.js";
import { useAsk, useRunJob, useServices } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useFirstRead, useRead } from "../../../src/hooks/useRead.js";
import { useShare } from "../../../src/hooks/useShare.js";
import { formatTimestamp } from "../../../src/utils/dates.js";
import { countOf, formatCount } from "../../../src/utils/text.js";

const FIRST_REJECTIONS = { offset: 0, limit: 5 };

function ReasonCard({ seq, reason, count }) {
  const query = useFirstRead(useServices().receivedFiles.rejections, FIRST_REJECTIONS, {
    seq,
    reason,
  });
  const go = useGo();
  return (
    <Card title={`${countOf(count, "row")} rejected`} note={reason}>
      <Loaded query={query}>
        {(rejections) => <Text>{rejections.map(rejectionLine).join("\n")}</Text>}
      </Loaded>
      {count > FIRST_REJECTIONS.limit && (
        <Button
          kind="quiet"
          label={`All ${countOf(count, "row")}`}
          onPress={() => go.to(ROUTES.rejectedRows, { seq, reason })}
        />
      )}
    </Card>
  );
}

function Result({ file }) {
  const { imports, receivedFiles } = useServices();
  const ask = useAsk();
  const go = useGo();
  const run = useRunJob();
  const share = useShare();

  async function undo() {
    const message =
      "Everything will be as if this file had never been imported. A child that another file also brought stays.";
    if (
      !file.refusal &&
      !(await ask({ title: "Undo this import?", message, yes: "Undo", danger: true }))
    )
      return;
    const isUndone = await run("Undoing the import", (progress) =>
      imports.undo(file.seq, progress).then(() => true),
    );
    if (isUndone) go.back();
  }

  const counts = [
    ["Rows accepted", formatCount(file.accepted)],
    ["Duplicates skipped", formatCount(file.duplicates)],
    ["Rows rejected", formatCount(file.rejected)],
  ];
  return (
    <>
      <Scroll>
        {file.isStillCutShort && <Notice hue="amber" text={CUT_SHORT} />}
        {file.hasWrongClock && <Notice hue="amber" text={WRONG_CLOCK} />}
        {file.refusal && <Notice hue="red" text={`Refused. ${file.refusal}`} />}
        <Card title={file.fileName}>
          <Details
            rows={[
              ["From", file.senders],
              ["Block", blocksText(file.blocks)],
              ["Made", file.madeAt && formatTimestamp(file.madeAt)],
              ["Received", formatTimestamp(file.importedAt)],
              ...(file.refusal ? [] : counts),
            ]}
          />
        </Card>
        <WaitingCard />
        {file.reasons.map((group) => (
          <ReasonCard key={group.reason} seq={file.seq} {...group} />
        ))}
      </Scroll>
      <Footer>
        <Button
          grow
          kind="outline"
          label={file.refusal ? "Remove from list" : "Undo import"}
          onPress={undo}
        />
        <Button
          grow
          label="Share result"
          onPress={() =>
            share("Writing the result", (progress) => receivedFiles.writeResult(file.seq, progress))
          }
        />
      </Footer>
    </>
  );
}

export default function FileResult() {
  const { seq } = useLocalSearchParams();
  const query = useRead(useServices().receivedFiles.get, Number(seq));
  return (
    <Screen title="Import result" icon="document-text" hue="teal">
      <Loaded query={query}>
        {(file) =>
          file ? (
            <Result file={file} />
          ) : (
            <EmptyState icon="arrow-undo" hue="teal" title="This import has been undone" />
          )
        }
      </Loaded>
    </Screen>
  );
}
