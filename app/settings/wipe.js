import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CurrentPinField, WipeWordField } from "../../src/components/account/PinFields.js";
import { Card } from "../../src/components/ui/Card.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { useSession } from "../../src/hooks/useApp.js";

export default function Wipe() {
  const wipe = useSession((session) => session.wipe);
  return (
    <Screen title="Wipe all data" icon="trash" hue="red">
      <AccessForm danger parts={["currentPin", "wipeWord"]} button="Wipe everything" onValid={wipe}>
        <Notice
          hue="red"
          text="This deletes every household, child and imported file on this phone, with your profile and PIN. It cannot be undone. Export or back up first."
        />
        <Card>
          <CurrentPinField />
          <WipeWordField />
        </Card>
      </AccessForm>
    </Screen>
  );
}
