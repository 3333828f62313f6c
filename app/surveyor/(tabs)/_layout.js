import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";
import { TABS } from "../../../src/config/menus.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useRead } from "../../../src/hooks/useRead.js";

// Home reads the same, and shows a failure.
export default function SurveyorTabs() {
  const { followUps, householdList } = useServices();
  const households = useRead(householdList.counts);
  const followUp = useRead(followUps.summary);
  return (
    <RoleTabs
      tabs={TABS.surveyor}
      badges={{
        households: households.data?.draft,
        children: followUp.data?.hasStarted && followUp.data.due,
      }}
    />
  );
}
