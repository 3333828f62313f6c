import { YStack } from "@tamagui/stacks";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { CheckBeforeSending } from "../../../src/components/export/CheckBeforeSending.js";
import { PastExport } from "../../../src/components/export/PastExport.js";
import { OfficerScope, SurveyorScope } from "../../../src/components/export/Scopes.js";
import { Announced } from "../../../src/components/ui/Announced.js";
import { Button, IconButton } from "../../../src/components/ui/Button.js";
import { Card, RowGroup } from "../../../src/components/ui/Card.js";
import { HEADER_TEXT_GROWTH } from "../../../src/components/ui/Header.js";
import { Fill } from "../../../src/components/ui/Layout.js";
import { Loaded, ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { PillGroup } from "../../../src/components/ui/Pill.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { Switch } from "../../../src/components/ui/Switch.js";
import { Text } from "../../../src/components/ui/Text.js";
import { EXPORT_FORMATS } from "../../../src/config/exportChoices.js";
import { ROUTES } from "../../../src/config/routes.js";
import { countsText } from "../../../src/domain/wording.js";
import { useProfile, useServices } from "../../../src/hooks/useApp.js";
import { lowStorageText, useAskToFinalise, useExport } from "../../../src/hooks/useExport.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useOpenQuestionsCheck } from "../../../src/hooks/useOpenQuestions.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { useSurvey } from "../../../src/hooks/useSurvey.js";
import { useToday } from "../../../src/hooks/useToday.js";
import { formatCount } from "../../../src/utils/text.js";

const LATEST_EXPORTS = { offset: 0, limit: 3 };

const Counts = ({ preview: { fromDrafts, sentBefore, ...counts } }) => (
  <YStack>
    <Text kind="name">
      {countsText(counts) +
        (fromDrafts > 0 ? `, of whom ${formatCount(fromDrafts)} from drafts` : "")}
    </Text>
    {sentBefore > 0 && (
      <Text kind="meta">{`${formatCount(sentBefore)} sent before, ${formatCount(counts.householdCount - sentBefore)} new or changed`}</Text>
    )}
  </YStack>
);

function leftBehindText({ hasRemoved, hasFollowUps } = {}) {
  const lost = [hasRemoved && "what you deleted", hasFollowUps && "your follow-up"].filter(Boolean);
  return (
    lost.length > 0 && `CSV leaves behind ${lost.join(" and ")}. Choose Excel to send everything.`
  );
}

function madeText(log) {
  const made = ["File made", log.lockedCount > 0 && "locked", log.handedOver === "saved" && "saved"]
    .filter(Boolean)
    .join(" and ");
  return `✓ ${made}: ${countsText(log)}.${log.canBeLocked > 0 ? " They stay Completed until you finalise." : ""}`;
}

function PastExports({ logs }) {
  const go = useGo();
  return (
    <RowGroup title="Past exports">
      {logs.length === 0 && (
        <Text kind="note" padding={14} paddingTop={0}>
          No exports yet. Each one will be listed here.
        </Text>
      )}
      {logs.map((log) => (
        <PastExport key={log.id} log={log} />
      ))}
      {logs.length === LATEST_EXPORTS.limit && (
        <Button kind="quiet" label="All past exports" onPress={() => go.to(ROUTES.pastExports)} />
      )}
    </RowGroup>
  );
}

export default function Export() {
  const { exports, rowFiles } = useServices();
  const isOfficer = useProfile().role === "officer";
  const [today, survey] = [useToday(), useSurvey()];
  const [handOver, askToFinalise, passesOpenQuestions] = [
    useExport(),
    useAskToFinalise(),
    useOpenQuestionsCheck(),
  ];
  const opensOnAll = useLocalSearchParams().scope === "all" || isOfficer;
  const [records, narrow] = useFilter({
    scope: opensOnAll ? "all" : "new",
    fromDate: today,
    toDate: today,
  });
  const [format, setFormat] = useState("xlsx");
  const [finalise, setFinalise] = useState(false);
  const [made, setMade] = useState(null);
  const preview = useRead(exports.preview, records);
  const history = useRead(exports.history, LATEST_EXPORTS);
  const lowStorage = useRead(rowFiles.lowStorage);
  const formatProblem =
    format === "xlsx" ? preview.data?.worksheetProblem : leftBehindText(preview.data);
  const [latest] = history.data ?? [];
  const isStillTrue =
    made?.records === records && made.id === latest?.id && latest.changedSince === 0;
  const Scope = isOfficer ? OfficerScope : SurveyorScope;

  async function exportFile(way) {
    if (isOfficer && !(await passesOpenQuestions())) return;
    const toLock = finalise ? (await exports.preview(records)).canBeLocked : 0;
    if (toLock > 0 && !(await askToFinalise(toLock))) return;
    const onMade = ({ id }) => setMade({ id, records });
    await handOver((progress) => exports.create({ ...records, format, finalise }, progress), {
      way,
      isLocked: toLock > 0,
      onMade,
    });
  }

  return (
    <Screen
      title="Export"
      subtitle={survey.name ?? (isOfficer ? "One combined file" : "Hand over your survey")}
      icon="share-social"
      hue="teal"
    >
      <Scroll>
        <ReadFailure query={survey.query} what="The survey" />
        <ReadFailure query={lowStorage} what="The free space" />
        {lowStorage.data != null && <Notice hue="amber" text={lowStorageText(lowStorage.data)} />}
        <Card title="Records">
          <Scope request={records} onChange={narrow} />
          <Loaded query={preview}>{(data) => <Counts preview={data} />}</Loaded>
        </Card>
        <Card title="Format" note={EXPORT_FORMATS.withCode(format).hint}>
          <PillGroup
            label="Format"
            options={EXPORT_FORMATS.options}
            value={format}
            onChange={setFormat}
          />
          {formatProblem && (
            <Notice
              hue="amber"
              text={formatProblem}
              onPress={() => setFormat(format === "csv" ? "xlsx" : "csv")}
            />
          )}
          {!isOfficer && (
            <Switch
              label="Finalise (lock exported records)"
              note={finalise ? "This cannot be undone" : undefined}
              value={finalise}
              onChange={setFinalise}
            />
          )}
        </Card>
        {preview.data && <CheckBeforeSending preview={preview.data} />}
        <Text kind="note">
          Export and back up often: this phone holds the only copy. Open the file and check it
          before you submit it.
        </Text>
        <Loaded query={history}>{(logs) => <PastExports logs={logs} />}</Loaded>
      </Scroll>
      <Footer>
        {isStillTrue && (
          <Announced
            width="100%"
            hue="green"
            numberOfLines={3}
            maxFontSizeMultiplier={HEADER_TEXT_GROWTH}
            message={madeText(latest)}
          />
        )}
        <IconButton
          kind="outline"
          icon="folder-open"
          label="Save to a folder"
          onPress={() => exportFile("saved")}
        />
        <Fill>
          <Button
            icon="share-social"
            label={finalise ? "Export and lock" : "Export and share"}
            onPress={() => exportFile("shared")}
          />
        </Fill>
      </Footer>
    </Screen>
  );
}
