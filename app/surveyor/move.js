import { useState } from "react";
import { AreaPicker } from "../../src/components/area/AreaPicker.js";
import { useVillageFilter } from "../../src/components/households/HouseholdFilters.js";
import { HouseholdRow } from "../../src/components/households/HouseholdRow.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { FilterBar } from "../../src/components/ui/FilterBar.js";
import { Wrap } from "../../src/components/ui/Layout.js";
import { Chip } from "../../src/components/ui/Pill.js";
import { Footer, Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { EVERY_ROW } from "../../src/config/limits.js";
import { areaOf } from "../../src/domain/areas.js";
import { useProfile, useServices } from "../../src/hooks/useApp.js";
import { useMove } from "../../src/hooks/useMove.js";
import { useRead } from "../../src/hooks/useRead.js";
import { countOf, dotted, formatCount } from "../../src/utils/text.js";
import { toggled } from "../../src/utils/toggled.js";

export default function Move() {
  const { householdList } = useServices();
  const [area, setArea] = useState(areaOf(useProfile()));
  const [village, setVillage] = useState(null);
  const [search, setSearch] = useState("");
  const [ticked, setTicked] = useState([]);
  const query = useRead(householdList.list, EVERY_ROW, {
    group: "editable",
    village,
    search,
    outside: area,
  });
  const movable = query.data?.map(({ id }) => id) ?? [];
  const chosen = movable.filter((id) => ticked.includes(id));
  const move = useMove();
  const byVillage = useVillageFilter(village, setVillage);

  function renderRow(household) {
    const { id, householdNo, blockName } = household;
    const isChosen = chosen.includes(id);
    return (
      <HouseholdRow
        household={household}
        role="checkbox"
        aria-checked={isChosen}
        icon={isChosen ? "checkbox" : "square-outline"}
        hue={isChosen ? "green" : "slate"}
        lines={[
          dotted(householdNo && `No. ${householdNo}`, household.village),
          `Now in ${blockName}`,
        ]}
        onPress={() => setTicked(toggled(ticked, id))}
      />
    );
  }

  const header = (
    <>
      <Card title="Move to">
        <AreaPicker area={area} onChange={setArea} />
      </Card>
      <Wrap rowGap={0}>
        {movable.length > 0 && (
          <Chip
            label={`Choose all ${formatCount(movable.length)}`}
            onPress={() => setTicked(movable)}
          />
        )}
        {chosen.length > 0 && <Chip label="Clear" onPress={() => setTicked([])} />}
      </Wrap>
    </>
  );

  return (
    <Screen title="Move to another block" icon="swap-horizontal">
      <FilterBar
        searchLabel="Search by head or number"
        onSearch={setSearch}
        filters={[byVillage.filter]}
        on={byVillage.chips}
      />
      <VirtualList
        query={query}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={header}
        empty={
          <EmptyState
            icon="home"
            title="None to move there"
            text="Choose the block that your households belong in. Exported ones cannot be moved."
          />
        }
      />
      <Footer>
        <Button
          grow
          label={`Move ${countOf(chosen.length, "household")}`}
          disabled={chosen.length === 0 || !area.blockCode}
          onPress={() => move(chosen, area).then((isMoved) => isMoved && setTicked([]))}
        />
      </Footer>
    </Screen>
  );
}
