import { foldName } from "../../domain/names.js";
import { useComputed, useFormActions } from "../../hooks/useForm.js";
import { memoize } from "../../utils/memoize.js";
import { Chip, Chips } from "../ui/Pill.js";

const MOST_OFFERS = 4;

/** Chips that spare typing. `from(values)` gives `[{ label, fills }]`, where `fills` are field values. It reads the fields `on`. */
export function Offers({ from, on }) {
  const { change, getValues } = useFormActions();
  const labelsOf = (values) =>
    from(values)
      .slice(0, MOST_OFFERS)
      .map(({ label, spokenAs }) => [label, spokenAs ?? label]);
  const chips = useComputed(labelsOf, on);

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

const foldEntry = memoize(foldName);

/** Offers for the field `name`, from `earlier` entries that hold what is typed so far. A plan can give thousands. */
export function completions(name, values, earlier) {
  if (earlier.includes(values[name]) && values[name] !== "") return [];
  const typed = foldName(values[name]);
  const found = new Set();
  for (const entry of earlier) {
    if (entry !== "" && foldEntry(entry).includes(typed) && found.add(entry).size === MOST_OFFERS)
      break;
  }
  return Array.from(found, (entry) => ({ label: entry, fills: { [name]: entry } }));
}

/** Offers the field's text as `mend` puts it right. */
export function MendedOffer({ name, mend }) {
  function offers(values) {
    const mended = mend(values[name]);
    return mended ? [{ label: `Use ${mended}`, fills: { [name]: mended } }] : [];
  }
  return <Offers from={offers} on={name} />;
}
