import { Button } from "../../../src/components/ui/Button.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../../src/components/ui/FilterBar.js";
import { ListRow } from "../../../src/components/ui/ListRow.js";
import { ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../../src/config/routes.js";
import { childrenToAsk } from "../../../src/domain/surveys/carryForward.js";
import { countOfChildren, numberText } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { usePagedRead, useRead } from "../../../src/hooks/useRead.js";
import { useToday } from "../../../src/hooks/useToday.js";
import { dotted, formatCount } from "../../../src/utils/text.js";

export default function ToConfirm() {
  const { toConfirm } = useServices();
  const [go, today] = [useGo(), useToday()];
  const [filter, narrow] = useFilter({ hasMovedAway: false, search: "" });
  const query = usePagedRead(toConfirm.list, filter);
  const counts = useRead(toConfirm.counts);
  const views = [
    [false, "To confirm", "waiting"],
    [true, "Moved away", "movedAway"],
  ].map(([code, label, count]) => ({
    code,
    label: counts.data ? `${label} ${formatCount(counts.data[count])}` : label,
  }));

  function renderRow(record) {
    const { id, headName, householdNo, village, habitation } = record;
    const row = {
      title: headName || "No name yet",
      lines: [
        dotted(numberText(householdNo), village, habitation),
        countOfChildren(childrenToAsk(record, today).length),
      ],
    };
    if (!filter.hasMovedAway)
      return <ListRow {...row} onPress={() => go.to(ROUTES.door, { id })} />;
    return (
      <ListRow {...row} hue="slate">
        <Button
          kind="outline"
          label="Still here"
          spokenAs={`Still here: ${row.title}`}
          onPress={() => toConfirm.markMovedAway(id, false)}
        />
      </ListRow>
    );
  }

  return (
    <Screen title="To confirm" subtitle="In house order" icon="checkbox">
      <FilterBar
        searchLabel="Search by head or number"
        onSearch={(search) => narrow({ search })}
        pills={pillsOf(views, filter.hasMovedAway, (hasMovedAway) => narrow({ hasMovedAway }))}
      />
      <ReadFailure query={counts} what="The counts" />
      <VirtualList
        query={query}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="checkmark-done"
            hue="green"
            title="None here"
            text="A family that is new to you starts from New household."
          />
        }
      />
    </Screen>
  );
}
