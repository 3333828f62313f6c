import { Button } from "../../src/components/ui/Button.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListCard } from "../../src/components/ui/ListCard.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { addressOf } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { usePagedRead } from "../../src/hooks/useRead.js";

const KINDS = { child: "Child", household: "Whole household", gone: "Gone from the household" };

export default function LeftOut() {
  const { decisions } = useServices();
  const query = usePagedRead(decisions.leftOut);

  function renderRow({ kind, id, ...row }) {
    const name = (kind === "household" ? row.HeadName : row.ChildName) || "No name";
    return (
      <ListCard
        hue="amber"
        title={name}
        lines={[addressOf(row)]}
        badges={[{ label: KINDS[kind], hue: "amber" }]}
      >
        <Button
          kind="outline"
          label="Count again"
          spokenAs={`Count again: ${name}`}
          onPress={() => decisions.takeBack({ kind, id })}
        />
      </ListCard>
    );
  }

  return (
    <Screen title="Left out" subtitle="In no total, list or file" icon="remove-circle" hue="amber">
      <VirtualList
        query={query}
        keyOf={({ kind, id }) => kind + id}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="people"
            title="Nobody is left out"
            text="To leave out a child or a household, open the child's record from Children."
          />
        }
      />
    </Screen>
  );
}
