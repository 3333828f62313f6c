import { GENDERS } from "../../config/answers.js";
import { Card } from "../Card.js";
import { PillField } from "../form/ChoiceFields.js";
import { Offers } from "../form/Offers.js";
import { TextField } from "../form/TextField.js";
import { BirthDateField } from "./BirthDateField.js";

// A woman's title, which stands where a family name would.
const NOT_HANDED_DOWN =
  /^(devi|kumari|bai|bibi|begum|khatun|khatoon|देवी|कुमारी|बाई|बेगम|खातून|দেবী|বিবি|বেগম|খাতুন)$/i;

/** Offers the head's family name after a first name and, for a parent, the head's whole name. */
function NameField({ headName, mayBeHead, ...field }) {
  const { name, label } = field;
  const [, ...laterNames] = headName.split(/\s+/);
  const familyName = laterNames.findLast((word) => !NOT_HANDED_DOWN.test(word));

  function offers(values) {
    const typed = values[name].trim();
    if (typed === "") {
      const isTaken = values.motherName === headName || values.fatherName === headName;
      return mayBeHead && !isTaken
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

  return <TextField {...field} below={<Offers from={offers} />} />;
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
