import { Keyboard } from "react-native";
import { MAX_CHILD_AGE } from "../../config/limits.js";
import {
  ageSchema,
  asTypedDate,
  firstOfJanuaryAtAge,
  withSlashes,
} from "../../domain/schemas/birthDate.js";
import { useServices } from "../../hooks/useApp.js";
import { useBirth } from "../../hooks/useBirth.js";
import { useFormActions } from "../../hooks/useForm.js";
import { useSheet } from "../../hooks/useSheet.js";
import { countOf } from "../../utils/text.js";
import { AskSheet } from "../form/AskSheet.js";
import { Field } from "../form/Field.js";
import { FieldInput } from "../form/TextField.js";
import { Announced } from "../ui/Announced.js";
import { IconButton } from "../ui/Button.js";
import { Fill, Row, Wrap } from "../ui/Layout.js";
import { Chip } from "../ui/Pill.js";

function PickButton() {
  const { datePicker } = useServices().device;
  const { change } = useFormActions();
  const { dob, today } = useBirth();
  async function pick() {
    Keyboard.dismiss();
    const min = firstOfJanuaryAtAge(MAX_CHILD_AGE + 1, today);
    const date = await datePicker.pick({ value: dob ?? today, min, max: today, startOnYear: !dob });
    if (date) change({ dob: asTypedDate(date) });
  }
  return <IconButton icon="calendar-outline" label="Pick from a calendar" onPress={pick} />;
}

function AgeLine() {
  const { change } = useFormActions();
  const { age, today } = useBirth();
  const sheet = useSheet();
  return (
    <Wrap alignItems="center" justifyContent="space-between" rowGap={0}>
      <Chip label="Date not known" onPress={sheet.open} />
      {age !== null && <Announced hue="blue" message={`Age: ${countOf(age, "year")}`} />}
      {sheet.shown && (
        <AskSheet
          title="Date not known"
          note="The date of birth becomes the 1 January that gives this age."
          schema={ageSchema}
          field={{ name: "age", label: "Age in years", keyboard: "digits" }}
          button="Use this age"
          onAnswer={(answer) =>
            change({ dob: asTypedDate(firstOfJanuaryAtAge(Number(answer.age), today)) })
          }
          onClose={sheet.close}
        />
      )}
    </Wrap>
  );
}

// Text that changes under the caret throws it to the end, so an edit in the middle is left alone.
const shapeDate = (text, before) =>
  text.startsWith(before) || !text.includes("/") ? withSlashes(text) : text;

const FIELD = { name: "dob", label: "Date of birth", required: true };

export const BirthDateField = () => (
  <Field {...FIELD} below={<AgeLine />}>
    <Row>
      <Fill>
        <FieldInput {...FIELD} keyboard="digits" placeholder="DD/MM/YYYY" shape={shapeDate} />
      </Fill>
      <PickButton />
    </Row>
  </Field>
);
