import { AccessForm } from "../../src/components/account/AccessForm.js";
import { Explanation } from "../../src/components/account/Failure.js";
import { Lockout } from "../../src/components/account/Lockout.js";
import { CodeField, NewPinFields } from "../../src/components/account/PinFields.js";
import { Card } from "../../src/components/ui/Card.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { useServices, useSession } from "../../src/hooks/useApp.js";
import { useFirstRead } from "../../src/hooks/useRead.js";

const WITHOUT_A_CODE = {
  title: "This phone has no recovery code",
  happened: "Only the PIN opens this survey. Nobody can reset it, not even your department.",
  safe: "Your records stay on the phone however many times you try. Files that you shared are safe with those who have them.",
  remedy:
    "Keep trying the PINs that you use. Reinstalling lets you start again, but destroys every record on this phone.",
};

export default function ForgotPin() {
  const hasCode = useFirstRead(useServices().access.hasRecoveryCode);
  const resetPin = useSession((session) => session.resetPin);
  return (
    <Screen title="Forgot PIN" icon="key">
      <Loaded query={hasCode}>
        {(exists) =>
          exists ? (
            <AccessForm
              parts={["code", "newPin", "pinAgain"]}
              isATry
              button="Set new PIN"
              onValid={resetPin}
            >
              <Notice text="Type the recovery code that you wrote down. Your records stay as they are." />
              <Card>
                <CodeField below={<Lockout />} />
                <NewPinFields onDone={resetPin} />
              </Card>
            </AccessForm>
          ) : (
            <Scroll>
              <Explanation {...WITHOUT_A_CODE} />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
