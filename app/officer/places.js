import { useState } from "react";
import { Button } from "../../src/components/ui/Button.js";
import { ChoiceSheet } from "../../src/components/ui/ChoiceSheet.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../src/components/ui/FilterBar.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList, withData } from "../../src/components/ui/VirtualList.js";
import { areaOf } from "../../src/domain/areas.js";
import { searched } from "../../src/domain/names.js";
import { blockKeyOf, isOutsideArea } from "../../src/domain/places.js";
import { NOT_GIVEN } from "../../src/domain/wording.js";
import { useProfile, useServices } from "../../src/hooks/useApp.js";
import { useKeptRead } from "../../src/hooks/useRead.js";
import { useSheet } from "../../src/hooks/useSheet.js";
import { orderedFirst } from "../../src/utils/orderedFirst.js";
import { countOf, dotted } from "../../src/utils/text.js";

const VIEWS = [
  { code: "blocks", label: "Blocks" },
  { code: "villages", label: "Villages" },
];

const nameOf = ({ village, block }) => (village ?? block) || NOT_GIVEN;
const within = (place) => ("village" in place ? place.block : place.district);

function PlaceList({ query }) {
  const { places } = useServices();
  const area = areaOf(useProfile());
  const { blocks, likely, outsidePlan } = query.data;
  const targets = new Map(likely.map(({ from, into }) => [from.key, into]));
  const unplanned = new Set(outsidePlan.map(({ key }) => key));
  const isDoubtful = (place) =>
    targets.has(place.key) ||
    unplanned.has(place.key) ||
    (!("village" in place) && isOutsideArea(place, area));
  const [view, setView] = useState(blocks.some(isDoubtful) ? "blocks" : "villages");
  const [search, setSearch] = useState("");
  const { shown: merging, open, close } = useSheet();
  const othersOf = (place) =>
    query.data[view].filter(
      (other) =>
        other.key !== place.key && (view === "blocks" || blockKeyOf(other) === blockKeyOf(place)),
    );

  function renderRow(place) {
    const [name, target] = [nameOf(place), targets.get(place.key)];
    return (
      <ListRow
        hue={isDoubtful(place) ? "amber" : "blue"}
        title={name}
        lines={[dotted(within(place), countOf(place.rows, "row"))]}
        badges={[
          isOutsideArea(place, area) && { label: "Outside your area", hue: "amber" },
          unplanned.has(place.key) && { label: "Not in the plan", hue: "amber" },
        ]}
      >
        {target && (
          <Button
            kind="outline"
            label={`Merge into ${nameOf(target)}`}
            spokenAs={`Merge into ${nameOf(target)}: ${name}`}
            onPress={() => places.merge(place, target)}
          />
        )}
        {place.rows > 0 && (
          <Button
            kind="neutral"
            label="Same as…"
            spokenAs={`Same as…: ${name}`}
            onPress={() => open(place)}
          />
        )}
      </ListRow>
    );
  }

  return (
    <>
      <FilterBar
        searchLabel="Search by name"
        onSearch={setSearch}
        pills={pillsOf(VIEWS, view, setView)}
      />
      <VirtualList
        query={withData(
          query,
          (data) => orderedFirst(searched(data[view], search, nameOf), isDoubtful),
          view + search,
        )}
        keyOf={({ key }) => key}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="map"
            title="No places here"
            text="They come with the files that you import."
          />
        }
      />
      {merging && (
        <ChoiceSheet
          title={`${nameOf(merging)} is the same as`}
          searchable
          options={orderedFirst(othersOf(merging), ({ isOwn }) => isOwn).map((place) => ({
            code: place.key,
            label: nameOf(place),
            hint: within(place),
            place,
          }))}
          onChoose={({ place }) => places.merge(merging, place)}
          onClose={close}
        />
      )}
    </>
  );
}

export default function Places() {
  const query = useKeptRead(useServices().places.list);
  return (
    <Screen title="Blocks and villages" subtitle="Merge the misspelt ones" icon="map">
      <Loaded query={query}>{() => <PlaceList query={query} />}</Loaded>
    </Screen>
  );
}
