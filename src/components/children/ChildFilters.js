import { READY_LISTS } from "../../config/childLists.js";
import { filterLabels, HEADINGS } from "../../domain/tables/headings.js";
import { useProfile } from "../../hooks/useApp.js";
import { useNameOptions } from "../../hooks/useNameOptions.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
import { FilterBar } from "../ui/FilterBar.js";
import { Pill } from "../ui/Pill.js";

const OFFERED = [
  "status",
  "ageBand",
  "gender",
  "block",
  "village",
  "surveyor",
  "reason",
  "specialNeeds",
  "disability",
  "community",
  "religion",
  "motherTongue",
  "school",
  "class",
  "age",
];
const FOR_OFFICERS = ["block", "surveyor"];

// What must go with a filter when it changes.
const COMPANIONS = { block: { blockName: null }, surveyor: { devices: null } };

export function ChildFilters({ filter, openedWith, onChange }) {
  const isOfficer = useProfile().role === "officer";
  const nameOptions = useNameOptions();
  const labels = filterLabels(filter);
  const cleared = (name) => ({ [name]: null, ...COMPANIONS[name] });

  const filters = OFFERED.filter((name) => isOfficer || !FOR_OFFICERS.includes(name)).map(
    (name) => ({
      title: HEADINGS[name].title,
      shown: labels.find((each) => each.name === name)?.label,
      getOptions: () =>
        HEADINGS[name].options ??
        nameOptions(name, name === "block" ? {} : { block: filter.block }),
      onChoose: (option) =>
        onChange({ ...cleared(name), ...(option && (option.filter ?? { [name]: option.code })) }),
    }),
  );

  // The list that the screen opened with comes first, so that it is never at work out of sight.
  const pills = orderedFirst(READY_LISTS.options, ({ code }) => code === openedWith.list).map(
    ({ code, label }) => (
      <Pill
        key={code}
        small
        role="checkbox"
        label={label}
        chosen={filter.list === code}
        onPress={() => onChange({ list: filter.list === code ? null : code })}
      />
    ),
  );

  return (
    <FilterBar
      searchLabel="Search by child's name"
      onSearch={(search) => onChange({ search })}
      filters={filters}
      on={labels.map(({ name, label }) => ({ label, onRemove: () => onChange(cleared(name)) }))}
      pills={pills}
    />
  );
}
