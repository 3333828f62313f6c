import { EDUCATION_STATUSES, GENDERS } from "../../config/answers.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import { OUTCOMES } from "../../config/followUps.js";
import { REASONS } from "../../config/reasons.js";
import { ROUTES } from "../../config/routes.js";
import { useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { formatDate } from "../../utils/dates.js";
import { countOf, dotted } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { ListRow } from "../ui/ListRow.js";

const educationText = (typed) =>
  typed.educationStatus === "enrolled"
    ? dotted(`Class ${typed.currentClass}`, typed.schoolName)
    : dotted(EDUCATION_STATUSES.labelOf(typed.educationStatus), REASONS.labelOf(typed.reason));

const LOOKS = {
  likely: { hue: "blue" },
  toAnswer: { hue: "amber", label: "Ask again" },
  confirmed: { hue: "green", label: "Confirmed" },
  left: { hue: "slate", label: "Has left the household" },
};

export function ChildToConfirm({ householdId, child: { id, typed, age, followUp, state } }) {
  const { toConfirm } = useServices();
  const go = useGo();
  const child = { householdId, id };
  const name = typed.name || "No name yet";
  const look = LOOKS[state];
  const open = () => toConfirm.begin(householdId).then(() => go.to(ROUTES.childForm, child));
  const button = (label, kind, onPress) => (
    <Button kind={kind} label={label} spokenAs={`${label}: ${name}`} onPress={onPress} />
  );
  return (
    <ListRow
      title={name}
      hue={look.hue}
      lines={[
        dotted(
          GENDERS.labelOf(typed.gender),
          age !== null && countOf(age, "year"),
          typed.isCwsn && DISABILITY_TYPES.labelOf(typed.disabilityType),
        ),
        (state === "likely" || state === "confirmed") && educationText(typed),
        followUp &&
          `Follow-up: ${OUTCOMES.labelOf(followUp.outcome)}, ${formatDate(followUp.date)}`,
      ]}
      badges={[look.label && look]}
    >
      {state === "likely" && button("Right", "primary", () => toConfirm.confirmChild(child))}
      {state === "toAnswer"
        ? button("Answer", "primary", open)
        : state !== "left" && button("Change", "neutral", open)}
      {(state === "likely" || state === "toAnswer") &&
        button("Has left", "neutral", () => toConfirm.markLeft(child))}
      {state === "left" && button("Still here", "neutral", () => toConfirm.askAgain(child))}
    </ListRow>
  );
}
