import { useState } from "react";
import { AccessForm } from "../../src/components/access/AccessForm.js";
import { CurrentPinField } from "../../src/components/access/PinFields.js";
import { Button } from "../../src/components/Button.js";
import { Card } from "../../src/components/Card.js";
import { Details } from "../../src/components/Details.js";
import { ListCard } from "../../src/components/ListCard.js";
import { Loaded } from "../../src/components/Loaded.js";
import { Notice } from "../../src/components/Notice.js";
import { Screen, Scroll } from "../../src/components/Screen.js";
import { useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useFirstRead } from "../../src/hooks/useQuery.js";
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
    <AccessForm parts={["currentPin"]} button="Open the old data" onValid={submit}>
      <Notice text="If it opens, it takes the place of your present data, which is set aside in turn. Nothing is deleted." />
      <Card>
        <CurrentPinField label="PIN of the old data" setAsideId={id} onDone={submit} />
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
