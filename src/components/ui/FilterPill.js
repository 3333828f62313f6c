import { useState } from "react";
import { NOT_GIVEN } from "../../domain/wording.js";
import { ChoiceSheet } from "./ChoiceSheet.js";
import { Pill } from "./Pill.js";

const ANY = { code: null, label: "All" };

/** A pill that opens a sheet of `getOptions()`. `shown` is the chosen option's label, if not its code. */
export function FilterPill({
  label,
  value = null,
  shown = value || NOT_GIVEN,
  getOptions,
  onChange,
}) {
  const [options, setOptions] = useState(null);
  const isSet = value !== null;
  return (
    <>
      <Pill
        small
        role="button"
        label={`${isSet ? shown : label} ▾`}
        spokenAs={`${label}: ${isSet ? shown : ANY.label}`}
        chosen={isSet}
        onPress={async () => setOptions(await getOptions())}
      />
      {options && (
        <ChoiceSheet
          title={label}
          options={[ANY, ...options]}
          value={value}
          onChoose={({ code }) => onChange(code)}
          onClose={() => setOptions(null)}
        />
      )}
    </>
  );
}
