import { ROLES } from "../../config/answers.js";
import { PillField } from "../form/ChoiceFields.js";
import { TextField } from "../form/TextField.js";

export const ProfileFields = () => (
  <>
    <TextField name="name" label="Name" required />
    <TextField
      name="designation"
      label="Designation"
      required
      keyboard="sentence"
      placeholder="Such as Assistant teacher"
    />
    <PillField name="role" label="Role" required options={ROLES.options} />
  </>
);
