import { useRef, useState } from "react";
import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CodeField, CurrentPinField } from "../../src/components/account/PinFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { ReadFailure } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Footer, Screen, Scroll } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { useAsk, useServices, useTell } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useLeaveGuard } from "../../src/hooks/useLeaveGuard.js";
import { useFirstRead } from "../../src/hooks/useRead.js";

function AskPin({ onOffer }) {
  const { access } = useServices();
  const hasCode = useFirstRead(access.hasRecoveryCode);
  const submit = async ({ currentPin }) => onOffer(await access.offerRecoveryCode(currentPin));
  return (
    <AccessForm parts={["currentPin"]} button="Show the code" onValid={submit}>
      <Notice
        icon="key"
        text="A recovery code resets a forgotten PIN, and opens your backups on a new phone. Have pen and paper ready."
      />
      <ReadFailure query={hasCode} what="Whether you have a code" />
      {hasCode.data && (
        <Notice
          hue="amber"
          text="The old code will no longer reset your PIN. Every backup that you have made still needs the old code, so make a new one afterwards."
        />
      )}
      <Card>
        <CurrentPinField onDone={submit} />
      </Card>
    </AccessForm>
  );
}

const ShowCode = ({ code, onWritten }) => (
  <>
    <Scroll>
      <Card title="Write this down" note="Once you have confirmed it, it is never shown again.">
        <Text kind="figure" hue="teal" textAlign="center" letterSpacing={2}>
          {code.replaceAll("-", " ")}
        </Text>
      </Card>
      <Notice
        hue="amber"
        text="Keep it away from the phone. Anyone who has it can open your survey."
      />
    </Scroll>
    <Footer>
      <Button grow label="I have written it down" onPress={onWritten} />
    </Footer>
  </>
);

function TypeBack({ offer, onConfirmed, onLookAgain }) {
  const tell = useTell();
  const go = useGo();
  async function confirm({ code }) {
    await offer.confirm(code);
    onConfirmed();
    go.back();
    await tell(
      "Your recovery code is ready",
      "Make a new backup now, in Settings. It opens only backups made from now on.",
    );
  }
  return (
    <AccessForm parts={["code"]} button="Confirm the code" onValid={confirm}>
      <Card title="Type it back" note="From your paper, to be sure that it is right.">
        <CodeField autoFocus onDone={confirm} />
      </Card>
      <Button kind="quiet" label="Look at the code again" onPress={onLookAgain} />
    </AccessForm>
  );
}

export default function RecoveryCode() {
  const [offer, setOffer] = useState(null);
  const [isWritten, setIsWritten] = useState(false);
  const isConfirmed = useRef(false);
  const ask = useAsk();
  useLeaveGuard(
    () =>
      !offer ||
      isConfirmed.current ||
      ask({
        title: "This code does not work yet",
        message:
          "It counts only once you have typed it back. If you leave now, throw away what you wrote down.",
        yes: "Leave",
        no: "Stay",
      }),
  );
  return (
    <Screen title="Recovery code" icon="key" hue="teal">
      {!offer && <AskPin onOffer={setOffer} />}
      {offer && !isWritten && <ShowCode code={offer.code} onWritten={() => setIsWritten(true)} />}
      {isWritten && (
        <TypeBack
          offer={offer}
          onConfirmed={() => (isConfirmed.current = true)}
          onLookAgain={() => setIsWritten(false)}
        />
      )}
    </Screen>
  );
}
