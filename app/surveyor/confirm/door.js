import { useLocalSearchParams } from "expo-router";
import { ChildToConfirm } from "../../../src/components/surveys/ChildToConfirm.js";
import { Button } from "../../../src/components/ui/Button.js";
import { RowGroup } from "../../../src/components/ui/Card.js";
import { ListRow } from "../../../src/components/ui/ListRow.js";
import { Loaded } from "../../../src/components/ui/Loaded.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { ROUTES } from "../../../src/config/routes.js";
import { countOfChildren, numberText } from "../../../src/domain/wording.js";
import { useAsk, useServices } from "../../../src/hooks/useApp.js";
import { useSentWarning } from "../../../src/hooks/useDeleteHousehold.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useReadWith } from "../../../src/hooks/useRead.js";
import { dotted } from "../../../src/utils/text.js";

function Visit({ door: { household, children: listed, nextId } }) {
  const { children, device, households, toConfirm } = useServices();
  const [ask, go, sentWarning] = [useAsk(), useGo(), useSentWarning()];
  const { id, headName, householdNo, village, habitation, memberCount } = household;
  const count = (...states) => listed.filter(({ state }) => states.includes(state)).length;
  const toAsk = count("likely", "toAnswer");
  const onceBegun = (work) => () => toConfirm.begin(id).then(work);
  const goOn = () => (nextId ? go.insteadTo(ROUTES.door, { id: nextId }) : go.back());

  const finish = onceBegun(async () => {
    await (count("confirmed") > 0
      ? households.complete(id)
      : households.markVisit(id, { visitOutcome: "no_children", visitNote: "" }));
    await device.haptics.success();
    goOn();
  });

  async function markMovedAway() {
    const message = `It will be in no count of this survey. The last survey keeps it.${await sentWarning(id)}`;
    if (await ask({ title: "Has the whole family moved away?", message, yes: "Moved away" }))
      await toConfirm.markMovedAway(id).then(goOn);
  }

  return (
    <>
      <Scroll>
        <RowGroup>
          <ListRow
            icon="home"
            title={headName || "No name yet"}
            lines={[
              dotted(numberText(householdNo), village, habitation),
              dotted(memberCount && `${memberCount} members`, "Tap to change"),
            ]}
            onPress={onceBegun(() => go.to(ROUTES.householdForm, { id }))}
          />
        </RowGroup>
        <RowGroup title="Children">
          {listed.map((child) => (
            <ChildToConfirm key={child.id} householdId={id} child={child} />
          ))}
          <ListRow
            icon="person-add"
            title="Add child"
            onPress={onceBegun(async () =>
              go.to(ROUTES.childForm, { householdId: id, id: await children.reserve(id) }),
            )}
          />
        </RowGroup>
        <Button kind="quiet" label="The family has moved away" onPress={markMovedAway} />
      </Scroll>
      <Footer>
        <Button grow kind="outline" label="Skip" onPress={goOn} />
        <Button
          grow
          disabled={toAsk > 0}
          label={
            (toAsk > 0 && `${countOfChildren(toAsk)} to ask`) ||
            (count("confirmed") > 0 ? "Complete, next door" : "No children here")
          }
          onPress={finish}
        />
      </Footer>
    </>
  );
}

export default function Door() {
  const { id } = useLocalSearchParams();
  const query = useReadWith({ placeholderData: undefined }, useServices().toConfirm.door, id);
  return (
    <Screen title="At the door" subtitle="Ask about each child" icon="checkbox">
      <Loaded query={query}>{(door) => <Visit key={id} door={door} />}</Loaded>
    </Screen>
  );
}
