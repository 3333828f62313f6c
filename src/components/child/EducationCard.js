import { useState } from "react";
import { EDUCATION_STATUSES, SCHOOL_TYPES } from "../../config/answers.js";
import { MAX_CHILD_AGE, SCHOOL_CLASS } from "../../config/limits.js";
import { firstOfJanuaryAtAge } from "../../domain/schemas/birthDate.js";
import { earliestLeavingYear, highestClassAt, reasonsOffered } from "../../domain/schemas/child.js";
import { useBirth } from "../../hooks/useBirth.js";
import { useValue } from "../../hooks/useForm.js";
import { yearOf } from "../../utils/dates.js";
import { PillField, SheetField } from "../form/ChoiceFields.js";
import { completions, Offers } from "../form/Offers.js";
import { TextField } from "../form/TextField.js";
import { Card } from "../ui/Card.js";
import { Chip, Chips } from "../ui/Pill.js";

/** The numbers `from` to `to`. A chosen one outside them stays in view, beside its error. */
function NumberField({ from, to, ...field }) {
  const value = useValue(field.name);
  const allowed = Array.from({ length: Math.max(0, to - from + 1) }, (_, step) => from + step);
  const numbers = [...new Set(value === null ? allowed : [...allowed, value])].sort(
    (a, b) => a - b,
  );
  return (
    <PillField
      required
      options={numbers.map((code) => ({ code, label: String(code) }))}
      {...field}
    />
  );
}

function Enrolled({ schools }) {
  const { age } = useBirth();
  const names = schools.map(({ name }) => name);
  const typeOf = (label) => schools.find(({ name, type }) => name === label && type)?.type;
  const offers = (values) =>
    completions("schoolName", values, names).map(({ label, fills }) => ({
      label,
      fills: { ...fills, schoolType: typeOf(label) ?? values.schoolType },
    }));
  return (
    <>
      <TextField
        name="schoolName"
        label="School name"
        required
        below={<Offers from={offers} on="schoolName" />}
      />
      <PillField name="schoolType" label="School type" options={SCHOOL_TYPES.options} />
      <NumberField
        name="currentClass"
        label="Class"
        from={SCHOOL_CLASS.min}
        to={highestClassAt(age)}
      />
    </>
  );
}

function Dropout() {
  const { age, dob, today } = useBirth();
  // No rule ties the last class to the age, so the unlikely ones are one tap further away.
  const [showsAll, setShowsAll] = useState(false);
  const highest = highestClassAt(showsAll ? null : age);
  const more = highest < SCHOOL_CLASS.max && (
    <Chips>
      <Chip label="A higher class" onPress={() => setShowsAll(true)} />
    </Chips>
  );
  return (
    <>
      <NumberField
        name="lastClass"
        label="Last class attended"
        from={SCHOOL_CLASS.min}
        to={highest}
        below={more}
      />
      <NumberField
        name="leftYear"
        label="Year of leaving"
        from={earliestLeavingYear(dob ?? firstOfJanuaryAtAge(MAX_CHILD_AGE, today))}
        to={yearOf(today)}
      />
    </>
  );
}

function Reason({ status, mostUsed }) {
  const { age } = useBirth();
  const [chosen, lastClass] = [useValue("reason"), useValue("lastClass")];
  return (
    <SheetField
      name="reason"
      label="Reason"
      required
      options={reasonsOffered({ status, age, lastClass, chosen })}
      mostUsed={mostUsed}
    />
  );
}

export function EducationCard({ suggestions }) {
  const status = useValue("educationStatus");
  return (
    <Card title="Education">
      <PillField
        name="educationStatus"
        label="Education status"
        required
        options={EDUCATION_STATUSES.options}
      />
      {status === "enrolled" && <Enrolled schools={suggestions.schools} />}
      {status === "dropout" && <Dropout />}
      {status !== null && status !== "enrolled" && (
        <Reason status={status} mostUsed={suggestions.reasons} />
      )}
    </Card>
  );
}
