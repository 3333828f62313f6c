import { useLocalSearchParams } from "expo-router";
import { ChildDetails, HouseholdDetails } from "../../../src/components/reports/RecordCards.js";
import { Button } from "../../../src/components/ui/Button.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { Loaded } from "../../../src/components/ui/Loaded.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { ROUTES } from "../../../src/config/routes.js";
import { useAsk, useProfile, useServices } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useRead } from "../../../src/hooks/useRead.js";

function LeaveOutButtons({ row }) {
  const { decisions } = useServices();
  const ask = useAsk();
  const go = useGo();
  async function leaveOut(kind, id) {
    const message = `This ${kind} will be in no total, list or combined file. You can take that back under Left out.`;
    if (!(await ask({ title: `Leave out this ${kind}?`, message, yes: "Leave out" }))) return;
    await decisions.leaveOut({ kind, id });
    go.back();
  }
  return (
    <>
      <Button
        kind="outline"
        label="Leave out this child"
        onPress={() => leaveOut("child", row.ChildID)}
      />
      <Button
        kind="outline"
        label="Leave out this household"
        onPress={() => leaveOut("household", row.HouseholdID)}
      />
    </>
  );
}

export default function ChildRecord() {
  const { id } = useLocalSearchParams();
  const query = useRead(useServices().lists.child, id);
  const isOfficer = useProfile().role === "officer";
  const go = useGo();
  return (
    <Screen title="Child's record" icon="person">
      <Loaded query={query}>
        {(row) =>
          row ? (
            <Scroll>
              <ChildDetails row={row} />
              <HouseholdDetails row={row} />
              {isOfficer && <LeaveOutButtons row={row} />}
            </Scroll>
          ) : (
            <EmptyState
              icon="person"
              title="This child is no longer counted"
              text="Go back to the list."
            />
          )
        }
      </Loaded>
      {query.data && !isOfficer && (
        <Footer>
          <Button
            grow
            label="Open household"
            onPress={() => go.to(ROUTES.householdForm, { id: query.data.HouseholdID })}
          />
        </Footer>
      )}
    </Screen>
  );
}
