import { SPECIAL_NEEDS, YES_NO } from "../../config/answers.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import { useFormActions, useValue } from "../../hooks/useForm.js";
import { PillField, SheetField } from "../form/ChoiceFields.js";
import { Card } from "../ui/Card.js";
import { Switch } from "../ui/Switch.js";

export function SpecialNeedsCard({ suggestions }) {
  const { change } = useFormActions();
  const isCwsn = useValue("isCwsn");
  return (
    <Card>
      <Switch
        label={SPECIAL_NEEDS.label}
        note="A child with a disability (CWSN)"
        value={isCwsn}
        onChange={(value) => change({ isCwsn: value })}
      />
      {isCwsn && (
        <>
          <SheetField
            name="disabilityType"
            label="Disability type"
            required
            options={DISABILITY_TYPES.options}
            mostUsed={suggestions.disabilityTypes}
          />
          <PillField name="hasCertificate" label="Certificate held" options={YES_NO.options} />
          <PillField name="receivingSupport" label="Receiving support" options={YES_NO.options} />
        </>
      )}
    </Card>
  );
}
