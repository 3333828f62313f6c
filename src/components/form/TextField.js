import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { MAX_TEXT_LENGTH } from "../../config/limits.js";
import { useAction } from "../../hooks/useAction.js";
import { useError, useFormActions } from "../../hooks/useForm.js";
import { Input } from "../ui/Input.js";
import { Field } from "./Field.js";

const KEYBOARDS = {
  words: { autoCapitalize: "words" },
  sentence: { autoCapitalize: "sentences" },
  capitals: { autoCapitalize: "characters", autoCorrect: false },
  digits: { inputMode: "numeric" },
  pin: { inputMode: "numeric", secureTextEntry: true, autoCapitalize: "none", autoCorrect: false },
};

// Past every rule's limit, so that too long a text gets its error and is not cut in silence.
const LONGEST_INPUT = 2 * MAX_TEXT_LENGTH;

const asTyped = (text) => text;

/**
 * With `onDone`, the keyboard's action key submits the form; without, it moves on.
 * `shape(text, before)` tidies what is typed.
 */
export function FieldInput({
  name,
  required,
  keyboard = "words",
  shape = asTyped,
  onDone,
  ...input
}) {
  const { methods, noteKey, change, stopTyping, submit, walker } = useFormActions();
  const { value, onChange } = useController({ control: methods.control, name }).field;
  const error = useError(name);
  const [isFocused, setIsFocused] = useState(false);
  const keepInput = useMemo(() => walker.inputRef(name), [walker, name]);
  const finish = useAction(() => (onDone ? submit(onDone) : walker.moveOnFrom(name)));

  function type(text) {
    onChange(shape(text, value));
    noteKey(name);
  }

  function setFocus(hasFocus) {
    setIsFocused(hasFocus);
    walker.setFocused(hasFocus ? name : null);
    if (hasFocus) return;
    if (shape(value, "") !== value) change({ [name]: shape(value, "") });
    stopTyping();
  }

  return (
    <Input
      ref={keepInput}
      value={value}
      look={error ? "invalid" : isFocused && "focused"}
      aria-required={required}
      accessibilityHint={error ?? (required ? "Required" : undefined)}
      maxLength={LONGEST_INPUT}
      enterKeyHint={onDone ? "done" : "next"}
      // The phone reads the first of these and the browser the second.
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={type}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      onSubmitEditing={() => void finish()}
      {...KEYBOARDS[keyboard]}
      {...input}
    />
  );
}

export const TextField = ({ below, ...input }) => (
  <Field name={input.name} label={input.label} required={input.required} below={below}>
    <FieldInput {...input} />
  </Field>
);
