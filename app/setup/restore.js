import { useState } from "react";
import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CodeField, NewPinFields } from "../../src/components/account/PinFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListCard } from "../../src/components/ui/ListCard.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { useRunJob, useServices, useSession } from "../../src/hooks/useApp.js";
import { dotted, formatBytes } from "../../src/utils/text.js";

export default function Restore() {
  const { filePicker } = useServices().device;
  const restore = useSession((session) => session.restore);
  const run = useRunJob();
  const [file, setFile] = useState(null);

  async function choose() {
    const [picked] = await filePicker.pick({ multiple: false });
    if (picked) setFile(picked);
  }
  const submit = (answers) => run("Restoring", (progress) => restore(file, answers, progress));

  return (
    <Screen title="Restore a backup" icon="archive" hue="teal">
      {file ? (
        <AccessForm parts={["code", "newPin", "pinAgain"]} button="Restore" onValid={submit}>
          <ListCard
            icon="document-lock"
            hue="teal"
            title={file.name}
            lines={[dotted(formatBytes(file.size), "Tap to choose another")]}
            onPress={choose}
          />
          <Card>
            <CodeField />
            <NewPinFields onDone={submit} />
          </Card>
        </AccessForm>
      ) : (
        <Scroll>
          <EmptyState
            icon="document-lock"
            hue="teal"
            title="Find your backup file"
            text="Its name starts with backup and ends in .dehleez. You will also need the recovery code that it was made with."
          >
            <Button label="Choose the file" onPress={choose} />
          </EmptyState>
        </Scroll>
      )}
    </Screen>
  );
}
