import { useState } from "react";
import { useForm } from "../../hooks/useForm.js";
import { accessSchema } from "../../schemas/access.js";
import { Form, Submit } from "../form/Form.js";

/** A form of the given `parts` of `accessSchema`, with one button. */
export function AccessForm({ parts, button, danger, onValid, children }) {
  const [schema] = useState(() => accessSchema(...parts));
  const blank = Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [name, field.parse(undefined)]),
  );
  const form = useForm(schema, blank);
  return (
    <Form
      form={form}
      buttons={<Submit kind={danger ? "danger" : "primary"} label={button} onValid={onValid} />}
    >
      {children}
    </Form>
  );
}
