import { IconButton } from "../../src/components/ui/Button.js";
import { ChoiceSheet } from "../../src/components/ui/ChoiceSheet.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../src/components/ui/FilterBar.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList, withData } from "../../src/components/ui/VirtualList.js";
import { ROLES, VISIT_OUTCOMES } from "../../src/config/answers.js";
import { defineCodeList } from "../../src/config/codeList.js";
import { PROBLEM_TEXTS } from "../../src/domain/compile/fileProblems.js";
import { searched } from "../../src/domain/names.js";
import { countsText, NOT_GIVEN } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useFilter } from "../../src/hooks/useFilter.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useKeptRead } from "../../src/hooks/useRead.js";
import { useSheet } from "../../src/hooks/useSheet.js";
import { compareBy } from "../../src/utils/compare.js";
import { formatDate } from "../../src/utils/dates.js";
import { countOf, dotted, formatCount } from "../../src/utils/text.js";

const VIEWS = defineCodeList([
  ["bySurveyor", "By surveyor", { noun: "sender" }],
  ["byVillage", "By village", { noun: "village" }],
]);

const ORDERS = defineCodeList([
  ["name", "By name", { keyOf: () => 0 }],
  ["fewest", "Fewest households first", { keyOf: ({ households }) => households }],
  ["oldest", "Longest silent first", { keyOf: (row) => row.lastFileOn || row.lastSurveyedOn }],
]);

const doorsOf = (doors) =>
  dotted(
    ...VISIT_OUTCOMES.options.map(
      ({ code, label }) => doors[code] > 0 && `${label}: ${formatCount(doors[code])}`,
    ),
  );

function ReporterRow({ row }) {
  const go = useGo();
  const filter = row.blockKey
    ? { village: row.name, block: row.blockKey, blockName: row.block }
    : { surveyor: row.name, devices: row.tags };
  const isOfficer = row.role === "officer";
  return (
    <ListRow
      hue={row.problem ? "amber" : "blue"}
      title={dotted(row.name || NOT_GIVEN, row.tag ?? row.block)}
      lines={[
        isOfficer
          ? ROLES.labelOf(row.role)
          : countsText({ householdCount: row.households, childCount: row.children }),
        doorsOf(row.doors),
        !isOfficer &&
          (row.lastSurveyedOn ? `Last survey ${formatDate(row.lastSurveyedOn)}` : "Only drafts"),
        row.lastFileOn && `Last file ${formatDate(row.lastFileOn)}`,
      ]}
      badges={[
        row.problem && { label: PROBLEM_TEXTS[row.problem.kind](row.problem), hue: "amber" },
      ]}
      onPress={row.children > 0 ? () => go.toChildren(filter) : undefined}
    />
  );
}

export default function Reporters() {
  const [{ view, order, search }, narrow] = useFilter({
    view: "bySurveyor",
    order: "name",
    search: "",
  });
  const sorting = useSheet();
  const byChoice = compareBy(
    ({ problem }) => !problem,
    ORDERS.withCode(order).keyOf,
    ({ name }) => name.toLowerCase(),
  );
  const query = withData(
    useKeptRead(useServices().reporters[view]),
    (rows) =>
      [...searched(rows, search, (row) => `${row.name} ${row.tag ?? row.block}`)].sort(byChoice),
    view + order + search,
  );
  return (
    <Screen
      title="Who has reported"
      subtitle={query.data && countOf(query.data.length, VIEWS.withCode(view).noun)}
      icon="walk"
      action={<IconButton icon="swap-vertical" label="Sort" onPress={sorting.open} />}
    >
      <FilterBar
        searchLabel="Search by name"
        onSearch={(text) => narrow({ search: text })}
        pills={pillsOf(VIEWS.options, view, (code) => narrow({ view: code }))}
      />
      <VirtualList
        query={query}
        renderRow={(row) => <ReporterRow row={row} />}
        empty={
          <EmptyState
            icon="walk"
            title="Nobody here"
            text="Import some files, or try another spelling."
          />
        }
      />
      {sorting.shown && (
        <ChoiceSheet
          title="Sort"
          options={ORDERS.options}
          value={order}
          onChoose={({ code }) => narrow({ order: code })}
          onClose={sorting.close}
        />
      )}
    </Screen>
  );
}
