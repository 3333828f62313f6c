import { AccessForm } from "../../src/components/account/AccessForm.js";
import { BrandHeader } from "../../src/components/account/Brand.js";
import { CurrentPinField } from "../../src/components/account/PinFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { ROUTES } from "../../src/config/routes.js";
import { useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";

export default function Lock() {
  const go = useGo();
  const unlock = useSession((session) => session.unlock);
  const submit = ({ currentPin }) => unlock(currentPin);
  return (
    <Screen header={<BrandHeader />}>
      <AccessForm parts={["currentPin"]} button="Unlock" onValid={submit}>
        <EmptyState
          icon="lock-closed"
          title="Enter your PIN"
          text="The survey on this phone is locked."
        />
        <Card>
          <CurrentPinField autoFocus onDone={submit} />
        </Card>
        <Button kind="quiet" label="Forgot PIN" onPress={() => go.to(ROUTES.forgotPin)} />
      </AccessForm>
    </Screen>
  );
}
