import { AccessForm } from "../../src/components/account/AccessForm.js";
import { BrandHeader } from "../../src/components/account/Brand.js";
import { Explanation } from "../../src/components/account/Failure.js";
import { NewPinFields } from "../../src/components/account/PinFields.js";
import { ProfileFields } from "../../src/components/account/ProfileFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { LOSSES } from "../../src/config/failures.js";
import { ROUTES } from "../../src/config/routes.js";
import { useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";

export default function Setup() {
  const go = useGo();
  const setUp = useSession((session) => session.setUp);
  const loss = useSession((session) => session.loss);
  return (
    <Screen header={<BrandHeader title="Welcome to Dehleez" />}>
      <AccessForm parts={["profile", "newPin", "pinAgain"]} button="Continue" onValid={setUp}>
        {loss && <Explanation title="Dehleez has started empty" {...LOSSES[loss]} />}
        <Card title="About you">
          <ProfileFields />
        </Card>
        <Card title="Lock the app" note="Everything you record stays on this phone, encrypted.">
          <NewPinFields label="PIN" onDone={setUp} />
        </Card>
        <Button
          kind="quiet"
          icon="archive-outline"
          label="Restore a backup"
          onPress={() => go.to(ROUTES.restore)}
        />
      </AccessForm>
    </Screen>
  );
}
