import { useServices } from "../../hooks/useApp.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
import { formatCount } from "../../utils/text.js";
import { toggled } from "../../utils/toggled.js";
import { FilterBar, pillsOf } from "../ui/FilterBar.js";

const GROUPS = {
  all: "All",
  draft: "Draft",
  completed: "Completed",
  exported: "Exported",
  toFinish: "To finish",
  toRevisit: "To revisit",
  noChildren: "No children",
};

const CHILD_KINDS = {
  dropout: "Has dropout",
  neverEnrolled: "Has never enrolled",
  specialNeeds: "Has special needs",
};

/** The filter by village, for a `FilterBar`, and its chip while it is on. */
export function useVillageFilter(village, onChange) {
  const { householdList } = useServices();
  return {
    filter: {
      title: "Village",
      shown: village,
      getOptions: async () =>
        (await householdList.villages()).map((name) => ({ code: name, label: name })),
      onChoose: (option) => onChange(option?.code ?? null),
    },
    chips: village ? [{ label: village, onRemove: () => onChange(null) }] : [],
  };
}

export function HouseholdFilters({ filter, openedOn, counts, onChange }) {
  const byVillage = useVillageFilter(filter.village, (village) => onChange({ village }));
  const byChildren = {
    title: "Kind of child",
    shown: filter.has.map((kind) => CHILD_KINDS[kind]).join(", "),
    getOptions: () => Object.entries(CHILD_KINDS).map(([code, label]) => ({ code, label })),
    onChoose: (option) =>
      onChange({ has: option ? [...new Set([...filter.has, option.code])] : [] }),
  };
  const groups = orderedFirst(
    Object.entries(GROUPS),
    ([group]) => group === "all" || group === openedOn,
  ).map(([code, label]) => ({
    code,
    label: counts ? `${label} ${formatCount(counts[code])}` : label,
  }));
  return (
    <FilterBar
      searchLabel="Search by head or number"
      onSearch={(search) => onChange({ search })}
      filters={[byVillage.filter, byChildren]}
      on={[
        ...byVillage.chips,
        ...filter.has.map((kind) => ({
          label: CHILD_KINDS[kind],
          onRemove: () => onChange({ has: toggled(filter.has, kind) }),
        })),
      ]}
      pills={pillsOf(groups, filter.group, (group) => onChange({ group }))}
    />
  );
}
