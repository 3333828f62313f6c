import { useState } from "react";
import { areaOf, AreaPicker } from "../../../src/components/area/AreaPicker.js";
import { Button } from "../../../src/components/Button.js";
import { Card } from "../../../src/components/Card.js";
import { EmptyState } from "../../../src/components/EmptyState.js";
import { HouseholdCard } from "../../../src/components/households/HouseholdCard.js";
import { Wrap } from "../../../src/components/Layout.js";
import { dotted } from "../../../src/components/ListCard.js";
import { Chip } from "../../../src/components/Pill.js";
import { Footer, Screen } from "../../../src/components/Screen.js";
import { Heading } from "../../../src/components/Text.js";
import { VirtualList } from "../../../src/components/VirtualList.js";
import { useAsk, useProfile, useServices, useTell } from "../../../src/hooks/useApp.js";
import { usePagedQuery } from "../../../src/hooks/usePagedQuery.js";
import { countOf } from "../../../src/utils/text.js";
import { toggled } from "../../../src/utils/toggled.js";

function useMove() {
  const { moves } = useServices();
  const ask = useAsk();
  const tell = useTell();
  return async (ids, area) => {
    const { count, wereCompleted } = await moves.toBlock(ids, area);
    const title = `${countOf(count, "household")} moved`;
    if (wereCompleted.length === 0)
      return tell(title, `Those that you chose are in ${area.blockName}.`);
    const message = `A move is an edit, so ${countOf(wereCompleted.length, "completed household")} went back to draft.`;
    if (!(await ask({ title, message, yes: "Complete again", no: "Leave as drafts" }))) return null;
    const problems = await moves.completeAgain(wereCompleted);
    return (
      problems.length > 0 &&
      tell(`${countOf(problems.length, "household")} still in draft`, problems.join("\n"))
    );
  };
}

export default function Move() {
  const query = usePagedQuery(useServices().round.list, { group: "editable" });
  const [area, setArea] = useState(areaOf(useProfile()));
  const [chosen, setChosen] = useState([]);
  const move = useMove();

  function renderRow(household) {
    const { id, householdNo, village, blockName } = household;
    const isChosen = chosen.includes(id);
    return (
      <HouseholdCard
        household={household}
        role="checkbox"
        aria-checked={isChosen}
        icon={isChosen ? "checkbox" : "square-outline"}
        hue={isChosen ? "green" : "slate"}
        lines={[dotted(householdNo && `No. ${householdNo}`, village), `Now in ${blockName}`]}
        onPress={() => setChosen(toggled(chosen, id))}
      />
    );
  }

  async function moveChosen() {
    await move(chosen, area);
    setChosen([]);
  }

  const header = (
    <>
      <Card title="Move to">
        <AreaPicker area={area} onChange={setArea} />
      </Card>
      <Wrap justifyContent="space-between" alignItems="center">
        <Heading>Which households</Heading>
        <Chip label="Choose all shown" onPress={() => setChosen(query.data.map(({ id }) => id))} />
      </Wrap>
    </>
  );

  return (
    <Screen title="Move to another block" icon="swap-horizontal">
      <VirtualList
        query={query}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={header}
        empty={
          <EmptyState
            icon="home"
            title="Nothing to move"
            text="Draft and completed households can be moved. Exported ones cannot."
          />
        }
      />
      <Footer>
        <Button
          grow
          label={`Move ${countOf(chosen.length, "household")}`}
          disabled={chosen.length === 0 || !area.blockCode}
          onPress={moveChosen}
        />
      </Footer>
    </Screen>
  );
}
