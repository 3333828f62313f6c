import { useEffect } from "react";
import { useStore } from "zustand";
import { CurrentPinField } from "../../src/components/access/PinFields.js";
import { ProfileFields } from "../../src/components/access/ProfileFields.js";
import { Card } from "../../src/components/Card.js";
import { Form, Submit } from "../../src/components/form/Form.js";
import { Screen } from "../../src/components/Screen.js";
import { useAsk, useProfile, useServices, useSession } from "../../src/hooks/useApp.js";
import { useForm } from "../../src/hooks/useForm.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useLeaveGuard } from "../../src/hooks/useLeaveGuard.js";
import { accessSchema } from "../../src/schemas/access.js";
import { cleanText } from "../../src/utils/text.js";

const SAME_ROLE = accessSchema("profile");
const OTHER_ROLE = accessSchema("profile", "currentPin");

export default function EditProfile() {
  const { name, designation, role } = useProfile();
  const editProfile = useSession((session) => session.editProfile);
  const { profile } = useServices();
  const ask = useAsk();
  const go = useGo();
  const form = useForm(SAME_ROLE, { name, designation, role, currentPin: "" });
  const changesRole = useStore(form, ({ values }) => values.role !== role);
  useEffect(
    () => form.getState().checkAgainst(changesRole ? OTHER_ROLE : SAME_ROLE),
    [form, changesRole],
  );

  useLeaveGuard(async () => {
    const [typed, saved] = [form.getState().values, await profile.get()];
    const isSaved = ["name", "designation"].every(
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
      <Form form={form} buttons={<Submit label="Save" onValid={save} />}>
        <Card>
          <ProfileFields />
        </Card>
        {changesRole && (
          <Card
            title="Changing your role"
            note="Nothing is deleted. Your present work shows again when you change back."
            hue="amber"
          >
            <CurrentPinField onDone={save} />
          </Card>
        )}
      </Form>
    </Screen>
  );
}
