import { foldName } from "../../domain/names.js";
import { useComputed, useFormActions } from "../../hooks/useForm.js";
import { Chip, Chips } from "../ui/Pill.js";

const MOST_OFFERS = 4;

/** Chips that spare typing. `from(values)` gives `[{ label, fills }]`, where `fills` are field values. */
export function Offers({ from }) {
  const { change, getValues } = useFormActions();
  const labelsOf = (values) =>
    from(values)
      .slice(0, MOST_OFFERS)
      .map(({ label, spokenAs }) => [label, spokenAs ?? label]);
  const chips = useComputed(labelsOf);

  const take = (place) => change(from(getValues())[place].fills);

  return (
    chips.length > 0 && (
      <Chips>
        {chips.map(([label, spokenAs], place) => (
          <Chip key={label} label={label} spokenAs={spokenAs} onPress={() => take(place)} />
        ))}
      </Chips>
    )
  );
}

/** Offers for the field `name`, from `earlier` entries that hold what is typed so far. */
export function completions(name, values, earlier) {
  const typed = foldName(values[name]);
  if (earlier.includes(values[name])) return [];
  return [...new Set(earlier)]
    .filter((entry) => entry !== "" && foldName(entry).includes(typed))
    .map((entry) => ({ label: entry, fills: { [name]: entry } }));
}
