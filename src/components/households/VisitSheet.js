import { useEffect } from "react";
import { VISIT_OUTCOMES } from "../../config/answers.js";
import { visitSchema } from "../../domain/schemas/household.js";
import { useForm } from "../../hooks/useForm.js";
import { PillField } from "../form/ChoiceFields.js";
import { Form, Submit } from "../form/Form.js";
import { TextField } from "../form/TextField.js";
import { Button } from "../ui/Button.js";
import { Sheet } from "../ui/Sheet.js";

export function VisitSheet({ visit: { visitOutcome, visitNote }, onMark, onClose }) {
  const form = useForm(visitSchema, { visitOutcome, visitNote });
  // A note such as "back after 5 pm" belongs to the outcome that it was written for.
  useEffect(
    () =>
      form.onChange((values) => {
        if (
          visitNote !== "" &&
          values.visitNote === visitNote &&
          values.visitOutcome !== visitOutcome
        )
          form.change({ visitNote: "" });
      }),
    [form, visitNote, visitOutcome],
  );
  function mark(visit) {
    onClose();
    return onMark(visit);
  }
  const buttons = (
    <>
      {visitOutcome && (
        <Button grow kind="outline" label="Remove the mark" onPress={() => mark(null)} />
      )}
      <Submit label="Mark this house" onValid={mark} />
    </>
  );
  return (
    <Sheet atTop title="Mark this visit" onClose={onClose}>
      <Form form={form} buttons={buttons}>
        <PillField
          name="visitOutcome"
          label="What happened"
          required
          options={VISIT_OUTCOMES.options}
        />
        <TextField
          name="visitNote"
          label="Note"
          keyboard="sentence"
          placeholder="Such as: back after 5 pm"
          onDone={mark}
        />
      </Form>
    </Sheet>
  );
}
