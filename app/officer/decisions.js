import { Button } from "../../src/components/ui/Button.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { DECISIONS } from "../../src/config/decisions.js";
import { addressOf, NOT_GIVEN } from "../../src/domain/wording.js";
import { useAsk, useRunJob, useServices } from "../../src/hooks/useApp.js";
import { usePagedRead } from "../../src/hooks/useRead.js";
import { formatDate } from "../../src/utils/dates.js";
import { countOf, dotted, formatCount } from "../../src/utils/text.js";

const placeName = ({ village, block }) => (village ?? block) || NOT_GIVEN;

function titleOf({ kind, row, from, into }) {
  if (kind === "merge") return `${placeName(from)} counts as ${placeName(into)}`;
  return (kind === "leave_out_household" ? row.HeadName : row.ChildName) || "No name";
}

function DecisionRow({ decision }) {
  const { decisions } = useServices();
  const [ask, run] = [useAsk(), useRunJob()];
  const { seq, kind, row, decidedAt, batch, batchSize } = decision;
  const title = titleOf(decision);

  async function takeBack() {
    const which =
      batchSize > 1
        ? await ask({
            title: "Take back",
            message: `You decided this together with ${countOf(batchSize - 1, "other")}.`,
            choices: [
              { code: "one", label: "Only this one" },
              { code: "all", label: `All ${formatCount(batchSize)}` },
            ],
          })
        : "one";
    if (which)
      await run("Taking back", (progress) =>
        decisions.takeBack(which === "all" ? { batch } : { seq }, progress),
      );
  }

  return (
    <ListRow
      hue="slate"
      title={title}
      lines={[
        dotted(DECISIONS.labelOf(kind), decidedAt && formatDate(decidedAt)),
        row && addressOf(row),
      ]}
    >
      <Button
        kind="neutral"
        label="Take back"
        spokenAs={`Take back: ${title}`}
        onPress={takeBack}
      />
    </ListRow>
  );
}

export default function Decisions() {
  return (
    <Screen title="Decisions" subtitle="The latest first" icon="checkmark-done" hue="slate">
      <VirtualList
        query={usePagedRead(useServices().decisions.list)}
        keyOf={({ seq }) => seq}
        renderRow={(decision) => <DecisionRow decision={decision} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing decided yet"
            text="All that you accept, keep, leave out or merge is listed here, to take back."
          />
        }
      />
    </Screen>
  );
}
