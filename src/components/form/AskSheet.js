import { useEffect } from "react";
import { useForm } from "../../hooks/useForm.js";
import { Sheet } from "../ui/Sheet.js";
import { Text } from "../ui/Text.js";
import { Form, Submit } from "./Form.js";
import { TextField } from "./TextField.js";

// Android opens no keyboard for an input that takes focus before its Modal has.
const FOCUS_AFTER_MS = 200;

/** A sheet that asks for one typed answer. */
export function AskSheet({ title, note, schema, field, button, onAnswer, onClose }) {
  const form = useForm(schema, { [field.name]: "" });
  useEffect(() => {
    const timer = setTimeout(() => form.walker.focus(field.name), FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [form, field.name]);

  function finish(values) {
    onClose();
    return onAnswer(values);
  }
  return (
    <Sheet atTop title={title} onClose={onClose}>
      <Form form={form} buttons={<Submit label={button} onValid={finish} />}>
        <Text kind="note">{note}</Text>
        <TextField required onDone={finish} {...field} />
      </Form>
    </Sheet>
  );
}
