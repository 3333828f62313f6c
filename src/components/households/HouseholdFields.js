import { memo } from "react";
import { COMMUNITIES, RELIGIONS } from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { MOTHER_TONGUES } from "../../config/languages.js";
import { foldName } from "../../domain/names.js";
import { mendedHeadName, mendedNumber } from "../../domain/schemas/household.js";
import { useValue } from "../../hooks/useForm.js";
import { PillField, SheetField } from "../form/ChoiceFields.js";
import { completions, MendedOffer, Offers } from "../form/Offers.js";
import { TextField } from "../form/TextField.js";
import { Card } from "../ui/Card.js";
import { NumberClash } from "./NumberClash.js";

function OtherField({ of, label }) {
  const isOther = useValue(of) === OTHER;
  return isOther && <TextField name={`${of}Other`} label={label} required />;
}

const habitationsOf = (village, places) =>
  places
    .filter((place) => foldName(place.village) === foldName(village))
    .map(({ habitation }) => habitation);

export const HouseholdFields = memo(function HouseholdFields({
  id,
  suggestions: { places, motherTongues },
}) {
  const villages = [...new Set(places.map(({ village }) => village))];
  return (
    <>
      <Card title="Address">
        <TextField
          name="village"
          label="Village or ward"
          required
          below={
            <Offers on="village" from={(values) => completions("village", values, villages)} />
          }
        />
        <TextField
          name="habitation"
          label="Habitation"
          below={
            <Offers
              on={["village", "habitation"]}
              from={(values) =>
                completions("habitation", values, habitationsOf(values.village, places))
              }
            />
          }
        />
        <TextField
          name="householdNo"
          label="Household number"
          required
          keyboard="capitals"
          below={
            <>
              <MendedOffer name="householdNo" mend={mendedNumber} />
              <NumberClash id={id} />
            </>
          }
        />
      </Card>
      <Card title="Family">
        <TextField
          name="headName"
          label="Head of household"
          required
          below={<MendedOffer name="headName" mend={mendedHeadName} />}
        />
        <TextField name="memberCount" label="Number of members" required keyboard="digits" />
        <PillField name="religion" label="Religion" required options={RELIGIONS.options} />
        <OtherField of="religion" label="Other religion" />
        <PillField name="community" label="Community" required options={COMMUNITIES.options} />
        <OtherField of="community" label="Other community" />
        <SheetField
          name="motherTongue"
          label="Mother tongue"
          required
          options={MOTHER_TONGUES.options}
          mostUsed={motherTongues}
        />
        <OtherField of="motherTongue" label="Other mother tongue" />
      </Card>
    </>
  );
});
