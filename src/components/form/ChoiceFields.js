import { Keyboard } from "react-native";
import { useError, useFormActions, useValue } from "../../hooks/useForm.js";
import { useSheet } from "../../hooks/useSheet.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { Chip, Chips, PillGroup } from "../ui/Pill.js";
import { Select } from "../ui/Select.js";
import { Field } from "./Field.js";

const MOST_USED_CHIPS = 3;

/** Few options, all in view. */
export function PillField({ options, ...field }) {
  const { change } = useFormActions();
  const value = useValue(field.name);
  function choose(code) {
    Keyboard.dismiss();
    // A second tap takes back an answer that was never required.
    change({ [field.name]: code === value && !field.required ? null : code });
  }
  return (
    <Field {...field}>
      <PillGroup label={field.label} options={options} value={value} onChange={choose} />
    </Field>
  );
}

/** Many options, in a sheet. The `mostUsed` codes come first and the top few are one tap away. */
export function SheetField({ options, mostUsed = [], ...field }) {
  const { name, label } = field;
  const { change } = useFormActions();
  const value = useValue(name);
  const isInvalid = useError(name) !== undefined;
  const sheet = useSheet();
  const choose = ({ code }) => change({ [name]: code });
  const usual = mostUsed.flatMap((used) => options.filter(({ code }) => code === used));

  const chips = value === null && usual.length > 0 && (
    <Chips>
      {usual.slice(0, MOST_USED_CHIPS).map((option) => (
        <Chip key={option.code} label={option.label} onPress={() => choose(option)} />
      ))}
    </Chips>
  );
  return (
    <Field {...field} below={chips}>
      <Select
        label={label}
        text={options.find(({ code }) => code === value)?.label}
        invalid={isInvalid}
        onPress={sheet.open}
      />
      {sheet.shown && (
        <ChoiceSheet
          title={label}
          options={[...new Set([...usual, ...options])]}
          value={value}
          onChoose={choose}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
