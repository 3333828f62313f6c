import { useState } from "react";
import { PlanItemSheet } from "../../src/components/plan/PlanItemSheet.js";
import { Button, IconButton } from "../../src/components/ui/Button.js";
import { ChoiceSheet } from "../../src/components/ui/ChoiceSheet.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../src/components/ui/FilterBar.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Footer, Screen } from "../../src/components/ui/Screen.js";
import { VirtualList, withData } from "../../src/components/ui/VirtualList.js";
import { SCHOOL_TYPES } from "../../src/config/answers.js";
import { ROUTES } from "../../src/config/routes.js";
import { searched } from "../../src/domain/names.js";
import { useAsk, useProfile, useServices, useTell } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { useShare } from "../../src/hooks/useShare.js";
import { useSheet } from "../../src/hooks/useSheet.js";
import { countOf, dotted, formatCount } from "../../src/utils/text.js";

const ROWS = {
  places: (place) => ({
    title: dotted(place.village || `${place.block} block`, place.habitation),
    lines: [
      dotted(
        place.village && place.block,
        place.surveyor && `${place.surveyor} (${place.prefix})`,
        place.expected !== null && countOf(place.expected, "household"),
      ),
    ],
  }),
  schools: (school) => ({
    title: school.name,
    lines: [dotted(SCHOOL_TYPES.labelOf(school.type), school.village)],
  }),
};

function useMore() {
  const { plans } = useServices();
  const [ask, tell, go] = [useAsk(), useTell(), useGo()];
  async function addFromFiles() {
    const before = await plans.get();
    await plans.addFromFiles();
    const { places, schools } = await plans.get();
    await tell(
      "Added from the files",
      `${countOf(places.length - before.places.length, "village")} and ${countOf(schools.length - before.schools.length, "school")} were new to the plan.`,
    );
  }
  const remove = async () =>
    (await ask({
      title: "Delete the plan?",
      message: "No record changes.",
      yes: "Delete",
      danger: true,
    })) && plans.remove();
  return [
    { code: "sheet", label: "Read the office's sheet", run: () => go.to(ROUTES.openPlan) },
    { code: "files", label: "Add from the files received", run: addFromFiles },
    { code: "delete", label: "Delete the plan", run: remove },
  ];
}

export default function Plan() {
  const { plans } = useServices();
  const { activeBlockName } = useProfile();
  const query = useRead(plans.get);
  const [kind, setKind] = useState("places");
  const [search, setSearch] = useState("");
  const [editing, menu, share, more] = [useSheet(), useSheet(), useShare(), useMore()];
  const plan = query.data;
  const views = [
    ["places", "Villages"],
    ["schools", "Schools"],
  ].map(([code, label]) => ({
    code,
    label: plan ? `${label} ${formatCount(plan[code].length)}` : label,
  }));
  const rowsOf = (data) =>
    searched(
      data[kind].map((item, at) => ({ item, at, ...ROWS[kind](item) })),
      search,
      ({ title, lines }) => `${title} ${lines}`,
    );
  const add = () =>
    editing.open({ at: null, item: { block: plan.places.at(-1)?.block ?? activeBlockName ?? "" } });

  return (
    <Screen
      title="Plan"
      subtitle="It names no child"
      icon="clipboard"
      action={<IconButton icon="ellipsis-vertical" label="More" onPress={menu.open} />}
    >
      <FilterBar
        searchLabel="Search the plan"
        onSearch={setSearch}
        pills={pillsOf(views, kind, setKind)}
      />
      <VirtualList
        query={withData(query, rowsOf, kind + search)}
        keyOf={({ at }) => at}
        renderRow={({ item, at, ...row }) => (
          <ListRow {...row} onPress={() => editing.open({ at, item })} />
        )}
        empty={
          <EmptyState
            icon="clipboard"
            title="Nothing planned here"
            text="Add rows one by one, or share the empty plan and fill it in with Excel."
          >
            {more.slice(0, 2).map(({ label, run }) => (
              <Button key={label} kind="outline" label={label} onPress={run} />
            ))}
          </EmptyState>
        }
      />
      {plan && (
        <Footer>
          <Button
            grow
            kind="outline"
            icon="add"
            label={kind === "places" ? "Add village" : "Add school"}
            onPress={add}
          />
          <Button
            grow
            icon="share-social"
            label="Share plan"
            onPress={() => share("Writing the plan", plans.writeWorkbook)}
          />
        </Footer>
      )}
      {menu.shown && (
        <ChoiceSheet
          title="Plan"
          options={more}
          onChoose={({ run }) => run()}
          onClose={menu.close}
        />
      )}
      {editing.shown && (
        <PlanItemSheet plan={plan} kind={kind} {...editing.shown} onClose={editing.close} />
      )}
    </Screen>
  );
}
