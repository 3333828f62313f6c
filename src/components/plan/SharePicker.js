import { useMemo, useState } from "react";
import { foldName, searched } from "../../domain/names.js";
import { surveyorsOf, villagesOf } from "../../domain/plan/plan.js";
import { useSession } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { groupBy } from "../../utils/groupBy.js";
import { countOf, dotted } from "../../utils/text.js";
import { toggled } from "../../utils/toggled.js";
import { Button } from "../ui/Button.js";
import { EmptyState } from "../ui/EmptyState.js";
import { FilterBar, pillsOf } from "../ui/FilterBar.js";
import { ListRow } from "../ui/ListRow.js";
import { Footer } from "../ui/Screen.js";
import { VirtualList } from "../ui/VirtualList.js";
import { PlanProblems } from "./PlanPreview.js";

const villageNames = (places) =>
  villagesOf(places)
    .map(({ village }) => village)
    .join(", ");

const CHOICES = {
  names: ({ places }) =>
    surveyorsOf(places).map(({ name, block, places: own }) => ({
      title: name,
      lines: [dotted(block, villageNames(own))],
      block,
      surveyor: name,
    })),
  villages: ({ places }) =>
    villagesOf(places).map(({ block, village }) => ({
      title: village,
      lines: [block],
      block,
      village,
    })),
  blocks: ({ places }) =>
    Array.from(groupBy(places, ({ block }) => foldName(block)).values(), ([{ block }]) => ({
      title: `${block} block`,
      lines: [],
      block,
    })),
};

const VIEWS = [
  { code: "names", label: "Find my name" },
  { code: "villages", label: "Pick villages" },
  { code: "blocks", label: "Only my block" },
];

/** A surveyor picks their own name in a plan, or their villages, or only their block. */
export function SharePicker({ plan, problems }) {
  const takeShare = useSession((session) => session.takePlanShare);
  const go = useGo();
  const [view, setView] = useState(
    () =>
      (plan.places.some(({ surveyor }) => surveyor) && "names") ||
      (plan.places.some(({ village }) => village) ? "villages" : "blocks"),
  );
  const [search, setSearch] = useState("");
  const [ticked, setTicked] = useState([]);
  const choices = useMemo(() => CHOICES[view](plan), [plan, view]);
  const take = (choice) => takeShare(plan, choice).then(go.home);

  function renderRow(choice) {
    const { title, lines, block, surveyor } = choice;
    if (view !== "villages")
      return <ListRow title={title} lines={lines} onPress={() => take({ block, surveyor })} />;
    const isTicked = ticked.includes(choice);
    // One surveyor works in one block at a time.
    const tick = () =>
      setTicked(
        toggled(
          ticked.filter((other) => other.block === block),
          choice,
        ),
      );
    return (
      <ListRow
        title={title}
        lines={lines}
        role="checkbox"
        aria-checked={isTicked}
        icon={isTicked ? "checkbox" : "square-outline"}
        hue={isTicked ? "green" : "slate"}
        onPress={tick}
      />
    );
  }

  function changeView(code) {
    setView(code);
    setTicked([]);
  }

  return (
    <>
      <FilterBar
        searchLabel="Search the plan"
        onSearch={setSearch}
        pills={pillsOf(VIEWS, view, changeView)}
      />
      <VirtualList
        query={{
          data: searched(choices, search, ({ title, lines }) => `${title} ${lines}`),
          criteria: view + search,
        }}
        header={problems?.length > 0 && <PlanProblems problems={problems} />}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="search"
            title="Nothing matches"
            text="Try another spelling, or another of the choices above."
          />
        }
      />
      {ticked.length > 0 && (
        <Footer>
          <Button
            grow
            label={`Take ${countOf(ticked.length, "village")}`}
            onPress={() =>
              take({ block: ticked[0].block, villages: ticked.map(({ village }) => village) })
            }
          />
        </Footer>
      )}
    </>
  );
}
