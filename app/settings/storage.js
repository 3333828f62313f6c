import { useState } from "react";
import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CurrentPinField } from "../../src/components/account/PinFields.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Details } from "../../src/components/ui/Details.js";
import { ListCard } from "../../src/components/ui/ListCard.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useFirstRead } from "../../src/hooks/useRead.js";
import { formatTimestamp } from "../../src/utils/dates.js";
import { formatBytes } from "../../src/utils/text.js";

function TryAgain({ id }) {
  const reopen = useSession((session) => session.reopen);
  const go = useGo();
  async function submit({ currentPin }) {
    await reopen(id, currentPin);
    go.home();
  }
  return (
    <AccessForm parts={["currentPin"]} setAsideId={id} button="Open the old data" onValid={submit}>
      <Notice text="If it opens, it takes the place of your present data, which is set aside in turn. Nothing is deleted." />
      <Card>
        <CurrentPinField label="PIN of the old data" onDone={submit} />
      </Card>
    </AccessForm>
  );
}

const Usage = ({ storage: { usedBytes, freeBytes, setAside }, onTry }) => (
  <Scroll>
    <Card hue="slate">
      <Details
        rows={[
          ["Survey data, encrypted", formatBytes(usedBytes)],
          ["Free on this phone", formatBytes(freeBytes)],
        ]}
      />
    </Card>
    {setAside.map(({ id, bytes, lastSavedAt }) => (
      <ListCard
        key={id}
        icon="archive"
        hue="amber"
        title="Data set aside"
        lines={[`Last saved ${formatTimestamp(lastSavedAt)}`, formatBytes(bytes)]}
      >
        <Button kind="outline" label="Try it again" onPress={() => onTry(id)} />
      </ListCard>
    ))}
  </Scroll>
);

export default function Storage() {
  const query = useFirstRead(useServices().session.storage);
  const [triedId, setTriedId] = useState(null);
  return (
    <Screen title="Storage used" icon="server" hue="slate">
      {triedId ? (
        <TryAgain id={triedId} />
      ) : (
        <Loaded query={query}>{(storage) => <Usage storage={storage} onTry={setTriedId} />}</Loaded>
      )}
    </Screen>
  );
}
