import { SideBySide } from "../../src/components/compile/SideBySide.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Details } from "../../src/components/ui/Details.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { Wrap } from "../../src/components/ui/Layout.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { useRunJob, useServices } from "../../src/hooks/useApp.js";
import { usePagedRead, useRead } from "../../src/hooks/useRead.js";
import { formatDate } from "../../src/utils/dates.js";
import { dotted } from "../../src/utils/text.js";

const ALWAYS_SHOWN = ["ChildName", "HeadName", "HouseholdNo", "SurveyorName"];

const parentsOf = (row) => [row.motherName, row.fatherName].filter(Boolean).join(", ");

function PairCard({ pair }) {
  const { decisions } = useServices();
  const { first, second } = pair;
  const ids = [first.ChildID, second.ChildID];
  return (
    <Card
      title={first.ChildName}
      note={dotted(first.Village, first.Gender, `born ${formatDate(first.DOB)}`)}
    >
      <SideBySide
        titles={["First", "Second"]}
        rows={[first, second]}
        always={ALWAYS_SHOWN}
        never={["HouseholdID", "DeviceTag"]}
      />
      <Details
        rows={[
          ["Parents of the first", parentsOf(first)],
          ["Parents of the second", parentsOf(second)],
        ]}
      />
      <Wrap>
        <Button
          grow
          kind="outline"
          label="Count only the first"
          onPress={() => decisions.decidePair(ids, second.ChildID)}
        />
        <Button
          grow
          kind="outline"
          label="Count only the second"
          onPress={() => decisions.decidePair(ids, first.ChildID)}
        />
      </Wrap>
      <Button
        kind="quiet"
        label="They are different children"
        onPress={() => decisions.decidePair(ids, null)}
      />
    </Card>
  );
}

function NoPairs() {
  const { possibleDuplicates } = useServices();
  const run = useRunJob();
  const openCount = useRead(possibleDuplicates.openCount);
  return (
    <Loaded query={openCount}>
      {(count) =>
        count === null ? (
          <EmptyState
            icon="search"
            title="Not yet searched"
            text="With this many children the search takes a while."
          >
            <Button
              label="Search now"
              onPress={() => run("Searching", possibleDuplicates.search)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="checkmark-done"
            hue="green"
            title="No likely pairs"
            text="No child seems to be counted twice."
          />
        )
      }
    </Loaded>
  );
}

export default function PossibleDuplicates() {
  const query = usePagedRead(useServices().possibleDuplicates.list);
  return (
    <Screen title="Same child twice" subtitle="Both count until you decide" icon="copy" hue="amber">
      <VirtualList
        areCards
        query={query}
        keyOf={({ first, second }) => first.ChildID + second.ChildID}
        renderRow={(pair) => <PairCard pair={pair} />}
        empty={<NoPairs />}
      />
    </Screen>
  );
}
