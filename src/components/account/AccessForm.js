import { useState } from "react";
import { accessSchema } from "../../domain/schemas/access.js";
import { useAccessForm } from "../../hooks/useAccessForm.js";
import { Form, Submit } from "../form/Form.js";

/** A form of the given `parts` of `accessSchema`, with one button. One that `isATry` waits out a lockout. */
export function AccessForm({
  parts,
  isATry = parts.includes("currentPin"),
  setAsideId,
  button,
  danger,
  onValid,
  children,
}) {
  const [schema] = useState(() => accessSchema(...parts));
  const blank = Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [name, field.parse(undefined)]),
  );
  const form = useAccessForm(schema, blank, setAsideId);
  return (
    <Form
      form={form}
      buttons={
        <Submit
          kind={danger ? "danger" : "primary"}
          label={button}
          disabled={isATry && form.lockout.data > 0}
          onValid={onValid}
        />
      }
    >
      {children}
    </Form>
  );
}
