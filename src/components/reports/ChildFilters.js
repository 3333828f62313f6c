import { EDUCATION_STATUSES, GENDERS, SPECIAL_NEEDS } from "../../config/answers.js";
import { AGE_BANDS, READY_LISTS } from "../../config/childLists.js";
import { REASONS } from "../../config/reasons.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { useFetchKept } from "../../hooks/useRead.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
import { dotted } from "../../utils/text.js";
import { FilterBar } from "../ui/FilterBar.js";
import { FilterPill } from "../ui/FilterPill.js";
import { asOptions, blockOption } from "../ui/options.js";
import { Pill, PillStrip } from "../ui/Pill.js";

/** The filters that open a sheet. Each has its `options` at hand, or can `load` its names. */
function useChoices(filter, blocks = []) {
  const { lists } = useServices();
  const isOfficer = useProfile().role === "officer";
  const fetchKept = useFetchKept();
  const inBlock = { block: filter.block };
  return [
    { name: "status", label: "Status", options: EDUCATION_STATUSES.options },
    { name: "ageBand", label: "Age", options: AGE_BANDS.options },
    { name: "gender", label: "Gender", options: GENDERS.options },
    { name: "reason", label: "Reason", options: REASONS.options },
    { name: "village", label: "Village", load: () => fetchKept(lists.villages, inBlock) },
    isOfficer && { name: "block", label: "Block", options: blocks.map(blockOption) },
    isOfficer && {
      name: "surveyor",
      label: "Surveyor",
      load: () => fetchKept(lists.surveyors, inBlock),
    },
  ]
    .filter(Boolean)
    .map((choice) => ({
      ...choice,
      shown: choice.options
        ? choice.options.find(({ code }) => code === filter[choice.name])?.label
        : filter[choice.name] || undefined,
    }));
}

/** What a filtered list is called, on the screen and on paper. */
export function useListTitle(filter, blocks) {
  const narrowing = useChoices(filter, blocks).map(({ shown }) => shown);
  return (
    dotted(
      READY_LISTS.labelOf(filter.list),
      filter.specialNeeds && SPECIAL_NEEDS.label,
      ...narrowing,
      filter.search && `"${filter.search}"`,
    ) || "All children"
  );
}

/** Those that the screen opened with come first, so that no filter is at work out of sight. */
export function ChildFilters({ filter, blocks, openedWith, onChange }) {
  const choices = orderedFirst(useChoices(filter, blocks), ({ name }) => name in openedWith);
  const toggle = (name, code) => onChange({ [name]: filter[name] === code ? null : code });
  return (
    <FilterBar searchLabel="Search by child's name" onSearch={(search) => onChange({ search })}>
      <PillStrip>
        {orderedFirst(READY_LISTS.options, ({ code }) => code === openedWith.list).map(
          ({ code, label }) => (
            <Pill
              key={code}
              role="checkbox"
              label={label}
              chosen={filter.list === code}
              onPress={() => toggle("list", code)}
            />
          ),
        )}
      </PillStrip>
      <PillStrip>
        <Pill
          small
          role="checkbox"
          label={SPECIAL_NEEDS.label}
          chosen={Boolean(filter.specialNeeds)}
          onPress={() => toggle("specialNeeds", "yes")}
        />
        {choices.map(({ name, label, shown, options, load }) => (
          <FilterPill
            key={name}
            label={label}
            value={filter[name]}
            shown={options ? (shown ?? label) : shown}
            getOptions={async () => options ?? asOptions(await load())}
            onChange={(code) =>
              onChange({ [name]: code, ...(name === "surveyor" && { device: null }) })
            }
          />
        ))}
      </PillStrip>
    </FilterBar>
  );
}
