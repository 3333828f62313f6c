import { filterLabels, HEADINGS } from "../../domain/tables/headings.js";
import { useProfile } from "../../hooks/useApp.js";
import { useNameOptions } from "../../hooks/useNameOptions.js";
import { useSheet } from "../../hooks/useSheet.js";
import { dotted } from "../../utils/text.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { Select } from "../ui/Select.js";

const KINDS = [
  { code: null, label: "All records" },
  { code: "block", label: "One block" },
  { code: "village", label: "One village" },
  { code: "surveyor", label: "One surveyor", onlyFor: "officer" },
];

/** Chooses a `scope`: everything, or the filter of one block, village or surveyor. */
export function ScopeSelect({ scope, onChange }) {
  const { role } = useProfile();
  const [kinds, names, nameOptions] = [useSheet(), useSheet(), useNameOptions()];
  const chooseKind = async ({ code }) =>
    code
      ? names.open({ title: HEADINGS[code].title, options: await nameOptions(code) })
      : onChange({});
  return (
    <>
      <Select
        label="Scope"
        text={
          dotted(
            ...filterLabels(scope)
              .map(({ label }) => label)
              .reverse(),
          ) || KINDS[0].label
        }
        onPress={kinds.open}
      />
      {kinds.shown && (
        <ChoiceSheet
          title="Scope"
          options={KINDS.filter(({ onlyFor = role }) => onlyFor === role)}
          onChoose={chooseKind}
          onClose={kinds.close}
        />
      )}
      {names.shown && (
        <ChoiceSheet
          {...names.shown}
          onChoose={({ filter }) => onChange(filter)}
          onClose={names.close}
        />
      )}
    </>
  );
}
