import { AccessForm } from "../../src/components/account/AccessForm.js";
import { CurrentPinField } from "../../src/components/account/PinFields.js";
import { TextField } from "../../src/components/form/TextField.js";
import { Card } from "../../src/components/ui/Card.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { useProfile, useRunJob, useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useToday } from "../../src/hooks/useToday.js";
import { yearOf } from "../../src/utils/dates.js";

const WHAT_HAPPENS = {
  surveyor:
    "Your households come forward as a list to confirm at the door. The last survey can still be read and exported, but not changed.",
  officer:
    "The new survey starts with no files, and keeps your plan. You can still import late files into the last one.",
};

export default function NewSurvey() {
  const { surveys } = useServices();
  const { role } = useProfile();
  const [run, go, today] = [useRunJob(), useGo(), useToday()];
  async function start(answers) {
    if (
      await run("Starting the survey", (progress) =>
        surveys.start(answers, progress).then(() => true),
      )
    )
      go.home();
  }
  return (
    <Screen title="New survey" icon="albums">
      <AccessForm parts={["surveyName", "currentPin"]} button="Start the survey" onValid={start}>
        <Notice text={WHAT_HAPPENS[role]} />
        <Card>
          <TextField
            name="surveyName"
            label="Survey name"
            required
            keyboard="sentence"
            placeholder={`Such as ${yearOf(today)}`}
          />
          <CurrentPinField onDone={start} />
        </Card>
      </AccessForm>
    </Screen>
  );
}
