import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CurrentPinField, NewPinFields } from "../../src/components/account/PinFields.js";
import { Card } from "../../src/components/ui/Card.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { useServices, useTell } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";

export default function ChangePin() {
  const { access } = useServices();
  const tell = useTell();
  const go = useGo();

  async function change(answers) {
    await access.changePin(answers);
    go.back();
    await tell("PIN changed", "Use the new PIN from now on.");
  }

  return (
    <Screen title="Change PIN" icon="keypad" hue="teal">
      <AccessForm parts={["currentPin", "newPin", "pinAgain"]} button="Change PIN" onValid={change}>
        <Card>
          <CurrentPinField label="Current PIN" />
          <NewPinFields onDone={change} />
        </Card>
      </AccessForm>
    </Screen>
  );
}
