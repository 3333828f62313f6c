import { useState } from "react";
import { CheckBeforeSending } from "../../../src/components/export/CheckBeforeSending.js";
import { PastExport } from "../../../src/components/export/PastExport.js";
import { OfficerScope, SurveyorScope } from "../../../src/components/export/Scopes.js";
import { Announced } from "../../../src/components/ui/Announced.js";
import { Button } from "../../../src/components/ui/Button.js";
import { Card } from "../../../src/components/ui/Card.js";
import { Loaded, ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { PillGroup } from "../../../src/components/ui/Pill.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { Switch } from "../../../src/components/ui/Switch.js";
import { Heading, Text } from "../../../src/components/ui/Text.js";
import { EXPORT_FORMATS } from "../../../src/config/exportChoices.js";
import { ROUTES } from "../../../src/config/routes.js";
import { countsText } from "../../../src/domain/wording.js";
import { useProfile, useServices } from "../../../src/hooks/useApp.js";
import { lowStorageText, useExport } from "../../../src/hooks/useExport.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useOpenQuestionsCheck } from "../../../src/hooks/useOpenQuestions.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { useToday } from "../../../src/hooks/useToday.js";
import { formatCount } from "../../../src/utils/text.js";

const LATEST_EXPORTS = { offset: 0, limit: 3 };

const Counts = ({ preview }) => (
  <Notice
    hue={preview.childCount > 0 ? "teal" : "slate"}
    icon="document-text"
    text={
      countsText(preview) +
      (preview.fromDrafts > 0 ? `, of whom ${formatCount(preview.fromDrafts)} from drafts` : "")
    }
  />
);

const madeText = (file) =>
  `✓ File made: ${countsText(file)}.${file.staysOpen ? " They stay Completed until you finalise." : ""}`;

function PastExports() {
  const go = useGo();
  return (
    <Loaded query={useRead(useServices().exports.history, LATEST_EXPORTS)}>
      {(logs) => (
        <>
          <Heading>Past exports</Heading>
          {logs.length === 0 && (
            <Text kind="note">No exports yet. Each one will be listed here.</Text>
          )}
          {logs.map((log) => (
            <PastExport key={log.id} log={log} />
          ))}
          {logs.length === LATEST_EXPORTS.limit && (
            <Button
              kind="quiet"
              label="All past exports"
              onPress={() => go.to(ROUTES.pastExports)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

export default function Export() {
  const { exports, rowFiles } = useServices();
  const isOfficer = useProfile().role === "officer";
  const today = useToday();
  const share = useExport();
  const passesOpenQuestions = useOpenQuestionsCheck();
  const [records, narrow] = useFilter({
    scope: isOfficer ? "all" : "new",
    fromDate: today,
    toDate: today,
    blockKey: null,
  });
  const [format, setFormat] = useState("csv");
  const [finalise, setFinalise] = useState(false);
  const preview = useRead(exports.preview, records);
  const lowStorage = useRead(rowFiles.lowStorage);
  const tooManyRows = format === "xlsx" && preview.data?.worksheetProblem;
  const scope = { request: records, onChange: narrow };
  const [made, setMade] = useState(null);

  async function exportFile() {
    if (isOfficer && !(await passesOpenQuestions())) return;
    setMade(null);
    const file = await share((progress) =>
      exports.create({ ...records, format, finalise }, progress),
    );
    setMade(file && { ...file, records, staysOpen: !isOfficer && !finalise });
  }

  return (
    <Screen
      title="Export"
      subtitle={isOfficer ? "One combined file" : "Hand over your survey"}
      icon="share-social"
      hue="teal"
    >
      <Scroll>
        <ReadFailure query={lowStorage} what="The free space" />
        {lowStorage.data != null && <Notice hue="amber" text={lowStorageText(lowStorage.data)} />}
        <Card title="Records" hue="teal">
          {isOfficer ? <OfficerScope {...scope} /> : <SurveyorScope {...scope} />}
          <Loaded query={preview}>{(data) => <Counts preview={data} />}</Loaded>
        </Card>
        <Card title="Format" hue="teal">
          <PillGroup
            label="Format"
            options={EXPORT_FORMATS.options}
            value={format}
            onChange={setFormat}
          />
          <Text kind="note" marginTop={-10}>
            {EXPORT_FORMATS.withCode(format).hint}
          </Text>
          {tooManyRows && <Notice hue="red" text={tooManyRows} onPress={() => setFormat("csv")} />}
          {!isOfficer && (
            <Switch
              label="Finalise (lock exported records)"
              value={finalise}
              onChange={setFinalise}
            />
          )}
        </Card>
        {preview.data && <CheckBeforeSending preview={preview.data} />}
        <Notice text="Export and back up often: this phone holds the only copy. Open the file and check it before you submit it." />
        <PastExports />
      </Scroll>
      <Footer>
        {made?.records === records && (
          <Announced width="100%" hue="green" message={madeText(made)} />
        )}
        {finalise && (
          <Announced
            width="100%"
            hue="amber"
            message="This cannot be undone: locked households can never be edited or deleted."
          />
        )}
        <Button
          grow
          icon="share-social"
          label={finalise ? "Export and lock" : "Export and share"}
          onPress={exportFile}
        />
      </Footer>
    </Screen>
  );
}
