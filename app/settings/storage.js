import { useState } from "react";
import { AccessForm } from "../../src/components/account/AccessForm.js";
import { Lockout } from "../../src/components/account/Lockout.js";
import {
  CodeField,
  CurrentPinField,
  NewPinFields,
  WipeWordField,
} from "../../src/components/account/PinFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card, RowGroup } from "../../src/components/ui/Card.js";
import { Details } from "../../src/components/ui/Details.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useFirstRead } from "../../src/hooks/useRead.js";
import { formatTimestamp } from "../../src/utils/dates.js";
import { formatBytes } from "../../src/utils/text.js";

const TAKES_ITS_PLACE =
  "If it opens, it takes the place of your present data, which is set aside in turn. Nothing is deleted.";

function TryAgain({ id }) {
  const reopen = useSession((session) => session.reopen);
  const go = useGo();
  const [usesCode, setUsesCode] = useState(false);
  const submit = (answers) => reopen(id, answers).then(go.home);
  return (
    <AccessForm
      key={usesCode}
      isATry
      parts={usesCode ? ["code", "newPin", "pinAgain"] : ["currentPin"]}
      setAsideId={id}
      button="Open the old data"
      onValid={submit}
    >
      <Notice text={TAKES_ITS_PLACE} />
      <Card>
        {usesCode ? (
          <>
            <CodeField below={<Lockout />} />
            <NewPinFields onDone={submit} />
          </>
        ) : (
          <CurrentPinField label="PIN of the old data" onDone={submit} />
        )}
      </Card>
      {!usesCode && (
        <Button kind="quiet" label="Use its recovery code" onPress={() => setUsesCode(true)} />
      )}
    </AccessForm>
  );
}

function Delete({ id, onDone }) {
  const { session } = useServices();
  return (
    <AccessForm
      danger
      parts={["currentPin", "wipeWord"]}
      button="Delete the old data"
      onValid={(answers) => session.deleteSetAside(id, answers).then(onDone)}
    >
      <Notice
        hue="red"
        text="This deletes the data that was set aside. It cannot be undone. Your present data stays."
      />
      <Card>
        <CurrentPinField />
        <WipeWordField />
      </Card>
    </AccessForm>
  );
}

function Usage({ onChoose }) {
  return (
    <Loaded query={useFirstRead(useServices().session.storage)}>
      {({ usedBytes, freeBytes, setAside }) => (
        <Scroll>
          <Card>
            <Details
              rows={[
                ["Survey data, encrypted", formatBytes(usedBytes)],
                ["Free on this phone", formatBytes(freeBytes)],
              ]}
            />
          </Card>
          {setAside.map(({ id, bytes, lastSavedAt }) => (
            <RowGroup key={id}>
              <ListRow
                icon="archive"
                hue="amber"
                title="Data set aside"
                lines={[`Last saved ${formatTimestamp(lastSavedAt)}`, formatBytes(bytes)]}
              >
                <Button
                  kind="outline"
                  label="Try it again"
                  onPress={() => onChoose({ id, Step: TryAgain })}
                />
                <Button
                  kind="quietDanger"
                  label="Delete it"
                  onPress={() => onChoose({ id, Step: Delete })}
                />
              </ListRow>
            </RowGroup>
          ))}
        </Scroll>
      )}
    </Loaded>
  );
}

export default function Storage() {
  const [{ id, Step }, setStep] = useState({});
  return (
    <Screen title="Storage used" icon="server" hue="slate">
      {Step ? <Step id={id} onDone={() => setStep({})} /> : <Usage onChoose={setStep} />}
    </Screen>
  );
}
