import { GENDERS } from "../../config/answers.js";
import { familyNameOf, isHeadAParent } from "../../domain/familyNames.js";
import { PillField } from "../form/ChoiceFields.js";
import { Offers } from "../form/Offers.js";
import { TextField } from "../form/TextField.js";
import { Card } from "../ui/Card.js";
import { BirthDateField } from "./BirthDateField.js";

/** Offers the head's family name after a first name and, for a parent, the head's whole name. */
function NameField({ headName, mayBeHead, ...field }) {
  const { name, label } = field;
  const familyName = familyNameOf(headName);

  function offers(values) {
    const typed = values[name].trim();
    if (typed === "") {
      return mayBeHead && headName !== "" && !isHeadAParent(headName, values)
        ? [{ label: headName, spokenAs: `${label} is ${headName}`, fills: { [name]: headName } }]
        : [];
    }
    if (!familyName || /\s/.test(typed)) return [];
    return [
      {
        label: `+ ${familyName}`,
        spokenAs: `${label} ends in ${familyName}`,
        fills: { [name]: `${typed} ${familyName}` },
      },
    ];
  }

  return (
    <TextField
      {...field}
      below={<Offers from={offers} on={mayBeHead ? ["motherName", "fatherName"] : name} />}
    />
  );
}

export const IdentityCard = ({ headName, isNew }) => (
  <Card title="Who">
    <NameField name="name" label="Child's name" required autoFocus={isNew} headName={headName} />
    <BirthDateField />
    <PillField name="gender" label="Gender" required options={GENDERS.options} />
    <NameField name="motherName" label="Mother's name" headName={headName} mayBeHead />
    <NameField name="fatherName" label="Father's name" headName={headName} mayBeHead />
  </Card>
);
