import { useEffect, useState } from "react";
import { CurrentPinField } from "../../src/components/account/PinFields.js";
import { ProfileFields } from "../../src/components/account/ProfileFields.js";
import { Form, Submit } from "../../src/components/form/Form.js";
import { Card } from "../../src/components/ui/Card.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { accessSchema } from "../../src/domain/schemas/access.js";
import { useAccessForm } from "../../src/hooks/useAccessForm.js";
import { useAsk, useProfile, useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useLeaveGuard } from "../../src/hooks/useLeaveGuard.js";
import { cleanText } from "../../src/utils/text.js";

const SAME_ROLE = accessSchema("profile");
const OTHER_ROLE = accessSchema("profile", "currentPin");

export default function EditProfile() {
  const { name, designation, role } = useProfile();
  const editProfile = useSession((session) => session.editProfile);
  const { profile } = useServices();
  const ask = useAsk();
  const go = useGo();
  const [chosenRole, setChosenRole] = useState(role);
  const changesRole = chosenRole !== role;
  const form = useAccessForm(changesRole ? OTHER_ROLE : SAME_ROLE, {
    name,
    designation,
    role,
    currentPin: "",
  });
  const { onChange } = form;
  useEffect(() => onChange((values) => setChosenRole(values.role)), [onChange]);

  useLeaveGuard(async () => {
    const [typed, saved] = [form.getValues(), await profile.get()];
    const isSaved = ["name", "designation", "role"].every(
      (field) => cleanText(typed[field]) === saved[field],
    );
    return (
      isSaved ||
      ask({
        title: "Leave without saving?",
        message: "Your changes will be lost.",
        yes: "Leave",
        no: "Stay",
      })
    );
  });

  async function save(answers) {
    await editProfile(answers);
    if (changesRole) go.home();
    else go.back();
  }

  return (
    <Screen title="Edit profile" icon="person">
      <Form
        form={form}
        buttons={
          <Submit label="Save" disabled={changesRole && form.lockout.data > 0} onValid={save} />
        }
      >
        <Card>
          <ProfileFields />
        </Card>
        {changesRole && (
          <Card
            title="Changing your role"
            note="Nothing is deleted. Your present work shows again when you change back."
          >
            <CurrentPinField onDone={save} />
          </Card>
        )}
      </Form>
    </Screen>
  );
}
