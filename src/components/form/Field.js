import { useMemo } from "react";
import { View } from "react-native";
import { useError, useErrors, useFormActions } from "../../hooks/useForm.js";
import { ErrorText } from "../ui/ErrorText.js";
import { Text } from "../ui/Text.js";

const FRAME = { gap: 4 };

export const Label = ({ text, required }) => (
  <Text kind="label">
    {text}
    {required && (
      <Text kind="label" hue="red">
        {" "}
        *
      </Text>
    )}
  </Text>
);

/** A label, a control, its error, and any aids `below`. */
export function Field({ name, label, required, below, children }) {
  const { walker } = useFormActions();
  const error = useError(name);
  // After a pause, says quietly why Save is off, without calling an unfinished value wrong.
  const nudge = useErrors(
    (errorOf, { typingIn, hasPaused }) =>
      hasPaused && typingIn === name && errorOf(name).type === "partial" && errorOf(name).message,
  );
  const keepFrame = useMemo(() => walker.frameRef(name), [walker, name]);
  return (
    <View ref={keepFrame} collapsable={false} style={FRAME}>
      <Label text={label} required={required} />
      {children}
      {error && <ErrorText message={error} />}
      {nudge && <Text kind="note">{nudge}</Text>}
      {below}
    </View>
  );
}
