import { useServices } from "../../hooks/useApp.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
import { formatCount } from "../../utils/text.js";
import { toggled } from "../../utils/toggled.js";
import { FilterBar } from "../ui/FilterBar.js";
import { FilterPill } from "../ui/FilterPill.js";
import { asOptions } from "../ui/options.js";
import { Pill, PillStrip } from "../ui/Pill.js";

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

export function HouseholdFilters({ filter, openedOn, counts, onChange }) {
  const { householdList } = useServices();
  return (
    <FilterBar searchLabel="Search by head or number" onSearch={(search) => onChange({ search })}>
      <PillStrip>
        {orderedFirst(
          Object.entries(GROUPS),
          ([group]) => group === "all" || group === openedOn,
        ).map(([group, label]) => (
          <Pill
            key={group}
            label={counts ? `${label} ${formatCount(counts[group])}` : label}
            chosen={filter.group === group}
            onPress={() => onChange({ group })}
          />
        ))}
      </PillStrip>
      <PillStrip>
        <FilterPill
          label="Village"
          value={filter.village}
          getOptions={async () => asOptions(await householdList.villages())}
          onChange={(village) => onChange({ village })}
        />
        {Object.entries(CHILD_KINDS).map(([kind, label]) => (
          <Pill
            key={kind}
            small
            role="checkbox"
            label={label}
            chosen={filter.has.includes(kind)}
            onPress={() => onChange({ has: toggled(filter.has, kind) })}
          />
        ))}
      </PillStrip>
    </FilterBar>
  );
}
