import { useState } from "react";
import { ROUTES } from "../../config/routes.js";
import {
  useAsk,
  useIncoming,
  useProfile,
  useRunJob,
  useServices,
  useSession,
  useTell,
} from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { dotted, formatBytes } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { Card, RowGroup } from "../ui/Card.js";
import { EmptyState } from "../ui/EmptyState.js";
import { ListRow } from "../ui/ListRow.js";
import { Notice } from "../ui/Notice.js";
import { Screen, Scroll } from "../ui/Screen.js";
import { AccessForm } from "./AccessForm.js";
import { CodeField, CurrentPinField, NewPinFields } from "./PinFields.js";

/** A workbook holds households but no PIN, drafts or settings, so it is loaded and not restored. */
function useOfferToLoad(isSetUp) {
  const choose = useIncoming((incoming) => incoming.choose);
  const role = useProfile()?.role;
  const [ask, tell, go] = [useAsk(), useTell(), useGo()];
  const title = "This is a survey file, not a backup";
  return async (file) => {
    if (!isSetUp)
      return tell(
        title,
        "Its households can still be loaded. Go back and set up the app, then choose Load households in Settings.",
      );
    if (role === "officer")
      return tell(title, "Tap Import files on Compile to count its children.");
    if (
      !(await ask({
        title,
        message: "Its households can be loaded beside those that you have.",
        yes: "Load its households",
      }))
    )
      return undefined;
    choose(file);
    return go.insteadTo(ROUTES.load);
  };
}

/** On a phone that `isSetUp`, the present data is set aside, which takes its PIN. */
export function RestoreScreen({ isSetUp }) {
  const { inbox } = useServices();
  const { chosen, finishWith } = useIncoming((incoming) => incoming);
  const restore = useSession((session) => session.restore);
  const [run, tell, go, offerToLoad] = [useRunJob(), useTell(), useGo(), useOfferToLoad(isSetUp)];
  const [file, setFile] = useState(chosen?.kind === "backup" ? chosen : null);

  async function choose() {
    const picked = await inbox.pick();
    const [found] =
      (picked.length > 0 &&
        (await run("Opening the file", (progress) => inbox.identify(picked, progress)))) ||
      [];
    if (!found) return undefined;
    if (found.kind === "backup") return setFile(found);
    if (found.kind === "survey" && found.namesChildren) return offerToLoad(found);
    await inbox.release(picked);
    return tell(
      "This is not a whole backup",
      "It is cut short, damaged or another kind of file. A backup's name starts with backup.",
    );
  }

  async function submit(answers) {
    const isDone = await run("Restoring", (progress) =>
      restore(file, answers, progress).then(() => true),
    );
    if (!isDone) return;
    await finishWith([file]);
    if (isSetUp) go.home();
  }

  return (
    <Screen title="Restore a backup" icon="archive" hue="teal">
      {file ? (
        <AccessForm
          parts={[...(isSetUp ? ["currentPin"] : []), "code", "newPin", "pinAgain"]}
          button="Restore"
          onValid={submit}
        >
          <RowGroup>
            <ListRow
              icon="document-lock"
              hue="teal"
              title={file.name}
              lines={[dotted(formatBytes(file.size), "Tap to choose another")]}
              onPress={choose}
            />
          </RowGroup>
          {isSetUp && (
            <Notice
              hue="amber"
              text="The backup takes the place of your present data, which is set aside under Storage used. Nothing is deleted."
            />
          )}
          <Card>
            {isSetUp && <CurrentPinField label="Current PIN" />}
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
            text="Its name starts with backup. You will also need the recovery code that it was made with."
          >
            <Button label="Choose the file" onPress={choose} />
          </EmptyState>
        </Scroll>
      )}
    </Screen>
  );
}
