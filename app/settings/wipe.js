import { AccessForm } from "../../src/components/access/AccessForm.js";
import { CurrentPinField } from "../../src/components/access/PinFields.js";
import { Card } from "../../src/components/Card.js";
import { TextField } from "../../src/components/form/TextField.js";
import { Notice } from "../../src/components/Notice.js";
import { Screen } from "../../src/components/Screen.js";
import { useSession } from "../../src/hooks/useApp.js";
import { WIPE_WORD } from "../../src/schemas/access.js";

export default function Wipe() {
  const wipe = useSession((session) => session.wipe);
  return (
    <Screen title="Wipe all data" icon="trash" hue="red">
      <AccessForm danger parts={["currentPin", "wipeWord"]} button="Wipe everything" onValid={wipe}>
        <Notice
          hue="red"
          text="This deletes every household, child and imported file on this phone, with your profile and PIN. It cannot be undone. Export or back up first."
        />
        <Card hue="red">
          <CurrentPinField />
          <TextField
            name="word"
            label={`Type ${WIPE_WORD} to confirm`}
            required
            keyboard="capitals"
          />
        </Card>
      </AccessForm>
    </Screen>
  );
}
