import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useRef, useState } from "react";
import { PillField } from "../../../src/components/form/ChoiceFields.js";
import { Field } from "../../../src/components/form/Field.js";
import { Form, Submit } from "../../../src/components/form/Form.js";
import { completions, Offers } from "../../../src/components/form/Offers.js";
import { Opened } from "../../../src/components/form/Opened.js";
import { TextField } from "../../../src/components/form/TextField.js";
import { SaveFailure } from "../../../src/components/households/SaveState.js";
import { Card } from "../../../src/components/ui/Card.js";
import { DateSelect } from "../../../src/components/ui/DateSelect.js";
import { Screen } from "../../../src/components/ui/Screen.js";
import { ageOn } from "../../../src/domain/age.js";
import { classForAge, followUpSchema } from "../../../src/domain/followUps.js";
import { HEADINGS } from "../../../src/domain/tables/headings.js";
import { useAsk, useServices } from "../../../src/hooks/useApp.js";
import { useForm, useFormActions, useValue } from "../../../src/hooks/useForm.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useLeaveGuard } from "../../../src/hooks/useLeaveGuard.js";
import { useToday } from "../../../src/hooks/useToday.js";

const CLASSES = HEADINGS.class.options.map(({ code }) => ({ code: Number(code), label: code }));

function Fields({ outcomes, schools, today }) {
  const { change } = useFormActions();
  const [outcome, date] = [useValue("outcome"), useValue("date")];
  const names = schools.map(({ name }) => name);
  return (
    <Card>
      <PillField name="outcome" label="What happened" required options={outcomes} />
      {outcome === "admitted" && (
        <>
          <TextField
            name="school"
            label="School name"
            required
            below={<Offers on="school" from={(values) => completions("school", values, names)} />}
          />
          <PillField name="class" label="Class" required options={CLASSES} />
        </>
      )}
      {outcome && (
        <TextField
          name="note"
          label={outcome === "moved_away" ? "Where to" : "Note"}
          keyboard="sentence"
        />
      )}
      <Field name="date" label="Date" required>
        <DateSelect
          label="Date"
          value={date}
          max={today}
          onChange={(day) => change({ date: day })}
        />
      </Field>
    </Card>
  );
}

function EntryForm({ opened: { row, outcomes, schools, typed } }) {
  const { device, followUps } = useServices();
  const [go, ask, today] = [useGo(), useAsk(), useToday()];
  const [id] = useState(() => device.crypto.uuid());
  const childId = row.ChildID;
  const isHandedOver = useRef(false);
  const form = useForm(
    useMemo(() => followUpSchema(today, row.SurveyedAt), [today, row.SurveyedAt]),
    typed ?? {
      outcome: null,
      school: "",
      class: classForAge(ageOn(row.DOB, today)),
      note: "",
      date: today,
    },
  );
  useEffect(
    () => form.onChange((values) => followUps.keepTyped(childId, values)),
    [form, followUps, childId],
  );

  useLeaveGuard(async () => {
    const question = {
      title: "Leave without saving?",
      message: "This entry will be lost.",
      yes: "Leave",
      no: "Stay",
    };
    const mayLeave =
      isHandedOver.current || form.getValues("outcome") === null || (await ask(question));
    if (mayLeave) followUps.keepTyped(childId, null);
    return mayLeave;
  });

  async function save(values) {
    // From here a failed save is kept and tried again, so leaving loses nothing.
    isHandedOver.current = true;
    await followUps.add({ id, childId }, values);
    go.back();
  }

  return (
    <Screen title="Add follow-up" subtitle={row.ChildName} icon="footsteps">
      <Form
        form={form}
        buttons={
          <>
            <SaveFailure />
            <Submit label="Save" onValid={save} />
          </>
        }
      >
        <Fields outcomes={outcomes} schools={schools} today={today} />
      </Form>
    </Screen>
  );
}

export default function AddFollowUp() {
  const { id } = useLocalSearchParams();
  return (
    <Opened service={useServices().followUps} args={[id]} title="Add follow-up" icon="footsteps">
      {(opened) => <EntryForm opened={opened} />}
    </Opened>
  );
}
