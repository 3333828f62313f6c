import { HOUSEHOLD_STATES } from "../../config/answers.js";
import { useServices } from "../../hooks/useApp.js";
import { useFirstRead } from "../../hooks/useRead.js";
import { dotted } from "../../utils/text.js";
import { ChildDetails, HouseholdDetails } from "../children/RecordCards.js";
import { Loaded } from "../ui/Loaded.js";
import { Notice } from "../ui/Notice.js";
import { Screen, Scroll } from "../ui/Screen.js";

function Child({ id, isFirst }) {
  return (
    <Loaded query={useFirstRead(useServices().lists.child, id)}>
      {({ row }) => (
        <>
          {isFirst && <HouseholdDetails row={row} />}
          <ChildDetails row={row} />
        </>
      )}
    </Loaded>
  );
}

/** A household that cannot be changed, as its file has it. */
export const HouseholdView = ({ household }) => (
  <Screen
    title="Household"
    subtitle={dotted(HOUSEHOLD_STATES.labelOf(household.state), household.blockName)}
    icon="lock-closed"
    hue="teal"
  >
    <Scroll>
      <Notice
        hue="teal"
        icon="lock-closed"
        text={`${household.state === "exported" ? "Exported and locked" : "This survey is over"}. This record is read-only.`}
      />
      {household.children.map(({ id }, place) => (
        <Child key={id} id={id} isFirst={place === 0} />
      ))}
    </Scroll>
  </Screen>
);
