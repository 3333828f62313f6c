import { HOUSEHOLD_STATES, VISIT_OUTCOMES } from "../../config/answers.js";
import { countOfChildren } from "../../domain/wording.js";
import { formatTimestamp } from "../../utils/dates.js";
import { dotted } from "../../utils/text.js";
import { ListRow } from "../ui/ListRow.js";

export function HouseholdRow({ household, ...card }) {
  const { householdNo, headName, village, childCount, visitNote, updatedAt } = household;
  const state = HOUSEHOLD_STATES.withCode(household.state);
  const outcome = VISIT_OUTCOMES.withCode(household.visitOutcome);
  return (
    <ListRow
      title={headName || "No name yet"}
      icon={headName ? undefined : "home"}
      hue={(outcome ?? state).hue}
      lines={[
        dotted(householdNo && `No. ${householdNo}`, village, countOfChildren(childCount)),
        visitNote,
        `Saved ${formatTimestamp(updatedAt)}`,
      ]}
      badges={[outcome?.code !== "no_children" && state, outcome]}
      {...card}
    />
  );
}
