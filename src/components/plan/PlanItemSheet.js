import { SCHOOL_TYPES } from "../../config/answers.js";
import { planPlaceSchema, planSchoolSchema, typedPlanPlace } from "../../domain/plan/plan.js";
import { useServices } from "../../hooks/useApp.js";
import { useForm } from "../../hooks/useForm.js";
import { PillField } from "../form/ChoiceFields.js";
import { Form, Submit } from "../form/Form.js";
import { completions, Offers } from "../form/Offers.js";
import { TextField } from "../form/TextField.js";
import { Button } from "../ui/Button.js";
import { Sheet } from "../ui/Sheet.js";

const offersFrom = (name, items) => (
  <Offers
    on={name}
    from={(values) =>
      completions(
        name,
        values,
        items.map((item) => item[name]),
      )
    }
  />
);

const PlaceFields = ({ plan }) => (
  <>
    <TextField name="block" label="Block name" required below={offersFrom("block", plan.places)} />
    <TextField name="village" label="Village or ward" />
    <TextField name="habitation" label="Habitation" />
    <TextField name="surveyor" label="Surveyor" below={offersFrom("surveyor", plan.places)} />
    <TextField name="expected" label="Households expected" keyboard="digits" />
  </>
);

const SchoolFields = ({ plan }) => (
  <>
    <TextField name="name" label="School name" required />
    <PillField name="type" label="School type" options={SCHOOL_TYPES.options} />
    <TextField name="village" label="Village or ward" below={offersFrom("village", plan.places)} />
  </>
);

const KINDS = {
  places: {
    noun: "village",
    schema: planPlaceSchema,
    typed: typedPlanPlace,
    Fields: PlaceFields,
    verb: "setPlace",
  },
  schools: {
    noun: "school",
    schema: planSchoolSchema,
    typed: ({ name = "", type = null, village = "" }) => ({ name, type, village }),
    Fields: SchoolFields,
    verb: "setSchool",
  },
};

/** Edits the `item` at the place `at` of a plan's places or schools, or adds one where that is null. */
export function PlanItemSheet({ plan, kind, at, item, onClose }) {
  const { noun, schema, typed, Fields, verb } = KINDS[kind];
  const store = useServices().plans[verb];
  const form = useForm(schema, typed(item));
  const save = (values) => store(at, values).then(onClose);
  const buttons = (
    <>
      {at !== null && <Button grow kind="quietDanger" label="Delete" onPress={() => save(null)} />}
      <Submit label="Save" onValid={save} />
    </>
  );
  return (
    <Sheet atTop title={`${at === null ? "Add a" : "Edit the"} ${noun}`} onClose={onClose}>
      <Form form={form} buttons={buttons}>
        <Fields plan={plan} />
      </Form>
    </Sheet>
  );
}
