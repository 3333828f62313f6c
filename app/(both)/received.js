import { Button } from "../../src/components/ui/Button.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Footer, Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../src/config/routes.js";
import { useIncoming, useProfile } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useImport } from "../../src/hooks/useImport.js";
import { countOf } from "../../src/utils/text.js";

/** What each kind of file is, and where it goes for each role. */
const KINDS = {
  plan: {
    label: "A plan",
    icon: "clipboard",
    surveyor: ["Open the plan", ROUTES.openPlan],
    officer: ["Read the plan", ROUTES.openPlan],
  },
  backup: {
    label: "A backup",
    icon: "archive",
    surveyor: ["Restore it", ROUTES.restoreOver],
    officer: ["Restore it", ROUTES.restoreOver],
  },
  survey: {
    label: "A survey file",
    icon: "document-text",
    surveyor: ["Load its households", ROUTES.load],
  },
};

function ReceivedRow({ file }) {
  const { role } = useProfile();
  const choose = useIncoming((incoming) => incoming.choose);
  const go = useGo();
  const problem =
    file.refusal ??
    (file.kind === "survey" &&
      file.namesChildren === false &&
      "This is no survey file, plan or backup.");
  if (problem) return <ListRow icon="alert" hue="red" title={file.name} lines={[problem]} />;
  const { label, icon, [role]: [action, route] = [] } = KINDS[file.kind];
  function open() {
    choose(file);
    go.insteadTo(route);
  }
  return (
    <ListRow
      icon={icon}
      hue="teal"
      title={file.name}
      lines={[
        label,
        file.kind === "survey" && role === "surveyor" && "It is for an officer's Compile screen.",
      ]}
    >
      {action && file.format !== "zip" && <Button kind="outline" label={action} onPress={open} />}
    </ListRow>
  );
}

export default function Received() {
  const { files, finishWith } = useIncoming((incoming) => incoming);
  const isOfficer = useProfile().role === "officer";
  const [go, importFiles] = [useGo(), useImport()];
  const toImport = files.filter(({ kind }) => isOfficer && kind === "survey");
  const discard = () => finishWith(files).then(go.back);
  const importAll = () =>
    importFiles(toImport, go.insteadTo).finally(() =>
      finishWith(files.filter(({ kind }) => (kind ?? "survey") === "survey")),
    );
  return (
    <Screen
      title="Shared with Dehleez"
      subtitle={countOf(files.length, "file")}
      icon="download"
      hue="teal"
    >
      <VirtualList
        query={{ data: files }}
        renderRow={(file) => <ReceivedRow file={file} />}
        empty={
          <EmptyState
            icon="download"
            hue="teal"
            title="No files are waiting"
            text="In WhatsApp, choose a file, tap Share and then Dehleez."
          />
        }
      />
      {files.length > 0 && (
        <Footer>
          <Button grow kind="outline" label="Discard" onPress={discard} />
          {toImport.length > 0 && (
            <Button grow label={`Import ${countOf(toImport.length, "file")}`} onPress={importAll} />
          )}
        </Footer>
      )}
    </Screen>
  );
}
