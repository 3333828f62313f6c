import { useForm } from "../../hooks/useForm.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";
import { Form, Submit } from "./Form.js";
import { TextField } from "./TextField.js";

/** A sheet that asks for one typed answer. */
export function AskSheet({ title, note, schema, field, button, onAnswer, onClose }) {
  const form = useForm(schema, { [field.name]: "" });
  function finish(values) {
    onClose();
    return onAnswer(values);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Form form={form} buttons={<Submit label={button} onValid={finish} />}>
        <Text kind="note">{note}</Text>
        <TextField required autoFocus onDone={finish} {...field} />
      </Form>
    </Sheet>
  );
}
