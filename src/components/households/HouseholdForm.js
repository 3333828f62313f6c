import { HOUSEHOLD_STATES, VISIT_OUTCOMES } from "../../config/answers.js";
import { ROUTES } from "../../config/routes.js";
import { useServices } from "../../hooks/useApp.js";
import { useDeleteHousehold } from "../../hooks/useDeleteHousehold.js";
import { useGo } from "../../hooks/useGo.js";
import { useHousehold } from "../../hooks/useHousehold.js";
import { useSheet } from "../../hooks/useSheet.js";
import { Form } from "../form/Form.js";
import { Announced } from "../ui/Announced.js";
import { Button } from "../ui/Button.js";
import { Wrap } from "../ui/Layout.js";
import { Loaded } from "../ui/Loaded.js";
import { Notice } from "../ui/Notice.js";
import { Screen } from "../ui/Screen.js";
import { ChildCards } from "./ChildCards.js";
import { HouseholdFields } from "./HouseholdFields.js";
import { SavedMark, SaveFailure } from "./SaveState.js";
import { VisitSheet } from "./VisitSheet.js";

function Buttons({ id, household: { saved, isReopened, complete } }) {
  const { crypto } = useServices().device;
  const go = useGo();
  const isCompleted = saved.state === "completed";
  const isDoneWith = isCompleted || (saved.visitOutcome !== null && saved.children.length === 0);
  const next = () => go.insteadTo(ROUTES.householdForm, { id: crypto.uuid(), after: id });
  return (
    <>
      <SaveFailure />
      {isCompleted && (
        <Announced width="100%" hue="green" message="✓ This household is complete." />
      )}
      {isReopened && (
        <Announced width="100%" hue="amber" message="Changed, so it is a draft again." />
      )}
      <Button grow kind="outline" label={isDoneWith ? "Done" : "Save draft"} onPress={go.back} />
      {isDoneWith ? (
        <Button key="next" grow label="Next household" onPress={next} />
      ) : (
        <Button key="complete" grow label="Mark complete" onPress={complete} />
      )}
    </>
  );
}

export function HouseholdForm({ id, opened }) {
  const household = useHousehold(id, opened);
  const { form, saved } = household;
  const go = useGo();
  const deleteHousehold = useDeleteHousehold();
  const visitSheet = useSheet();
  const outcome = VISIT_OUTCOMES.withCode(saved.visitOutcome);

  async function remove() {
    if (await deleteHousehold({ id, headName: form.getValues().headName })) go.back();
  }

  return (
    <Screen
      title="Household"
      subtitle={`${HOUSEHOLD_STATES.labelOf(saved.state)} · ${opened.blockName}`}
      icon="home"
      mark={<SavedMark />}
    >
      <Form form={form} buttons={<Buttons id={id} household={household} />}>
        <Notice
          hue={outcome?.hue ?? "slate"}
          icon="walk"
          text={
            outcome
              ? [outcome.label, saved.visitNote].filter(Boolean).join(": ")
              : "Nobody home, refused, no children?"
          }
          onPress={visitSheet.open}
        />
        <HouseholdFields id={id} suggestions={opened.suggestions} />
        <Loaded query={household.query}>
          {({ children, unfinished }) => (
            <ChildCards
              saved={children}
              unfinished={unfinished}
              onOpen={household.openChild}
              onAdd={household.addChild}
            />
          )}
        </Loaded>
        <Wrap>
          <Button grow kind="quietDanger" label="Reset form" onPress={household.reset} />

          <Button grow kind="quietDanger" label="Delete household" onPress={remove} />
        </Wrap>
      </Form>
      {visitSheet.shown && (
        <VisitSheet visit={saved} onMark={household.markVisit} onClose={visitSheet.close} />
      )}
    </Screen>
  );
}
