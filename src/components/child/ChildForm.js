import { SavedBirth } from "../../hooks/useBirth.js";
import { useChild } from "../../hooks/useChild.js";
import { Form, Submit } from "../form/Form.js";
import { SavedMark, SaveFailure } from "../households/SaveState.js";
import { Button } from "../ui/Button.js";
import { Screen } from "../ui/Screen.js";
import { EducationCard } from "./EducationCard.js";
import { IdentityCard } from "./IdentityCard.js";
import { SpecialNeedsCard } from "./SpecialNeedsCard.js";

export function ChildForm({ householdId, id, opened }) {
  const { form, save, saveAndAdd, remove } = useChild(householdId, id, opened);
  const { headName, isSaved, suggestions, typed } = opened;
  const buttons = (
    <>
      <SaveFailure />
      <Submit kind="outline" label="Save and add another child" onValid={saveAndAdd} />
      <Submit label="Save" onValid={save} />
    </>
  );
  return (
    <Screen
      title={isSaved ? "Child" : "New child"}
      subtitle={headName || "New household"}
      icon="person"
      mark={<SavedMark word="Draft kept" />}
    >
      <Form form={form} buttons={buttons}>
        <SavedBirth value={opened.savedDob}>
          <IdentityCard headName={headName} isNew={typed.name === ""} />
          <EducationCard suggestions={suggestions} />
        </SavedBirth>
        <SpecialNeedsCard suggestions={suggestions} />
        <Button kind="quietDanger" label="Delete child" onPress={remove} />
      </Form>
    </Screen>
  );
}
