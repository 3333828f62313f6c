import { router } from "expo-router";
import { BACKUP_REMINDER_DAYS } from "../../config/limits.js";
import { ROUTES } from "../../config/routes.js";
import { useGo } from "../../hooks/useGo.js";
import { countOf, dotted } from "../../utils/text.js";
import { SaveFailure } from "../households/SaveState.js";
import { ListCard } from "../ui/ListCard.js";
import { Notice } from "../ui/Notice.js";

/** What a surveyor should see first: the form to continue, and what is waiting. */
export function SurveyorAlerts({ overview: { resumable, overdue, households } }) {
  const go = useGo();

  function resume() {
    go.to(ROUTES.householdForm, { id: resumable.id });
    if (resumable.childId)
      router.navigate({
        pathname: ROUTES.childForm,
        params: { householdId: resumable.id, id: resumable.childId },
      });
  }

  return (
    <>
      <SaveFailure />
      {overdue > 0 && (
        <Notice
          hue="amber"
          text={`${countOf(overdue, "completed household")} not exported for ${BACKUP_REMINDER_DAYS} days or more. Export now to keep a copy.`}
          onPress={() => go.to(ROUTES.export)}
        />
      )}
      {resumable && (
        <ListCard
          icon="create"
          hue="slate"
          title="Continue"
          lines={[
            dotted(
              resumable.householdNo && `No. ${resumable.householdNo}`,
              resumable.headName || "No name yet",
            ),
          ]}
          onPress={resume}
        />
      )}
      {households.toRevisit > 0 && (
        <Notice
          hue="amber"
          icon="walk"
          text={`${countOf(households.toRevisit, "house")} to visit again.`}
          onPress={() => go.to(ROUTES.households, { group: "toRevisit" })}
        />
      )}
    </>
  );
}
