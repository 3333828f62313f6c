import { useLocalSearchParams } from "expo-router";
import { ChildDetails, HouseholdDetails } from "../../../src/components/children/RecordCards.js";
import { Timeline } from "../../../src/components/followUps/Timeline.js";
import { SaveFailure } from "../../../src/components/households/SaveState.js";
import { Button } from "../../../src/components/ui/Button.js";
import { RowGroup } from "../../../src/components/ui/Card.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { ListRow } from "../../../src/components/ui/ListRow.js";
import { Loaded } from "../../../src/components/ui/Loaded.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Footer, Screen, Scroll } from "../../../src/components/ui/Screen.js";
import { ROUTES } from "../../../src/config/routes.js";
import { addressOf } from "../../../src/domain/wording.js";
import { useAsk, useProfile, useServices } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useRead } from "../../../src/hooks/useRead.js";
import { dotted } from "../../../src/utils/text.js";

function LeaveOutButtons({ row }) {
  const { decisions } = useServices();
  const ask = useAsk();
  const go = useGo();
  async function leaveOut(kind, id) {
    const message = `This ${kind} will be in no total, list or combined file. You can take that back under Decisions.`;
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

function DroppedDuplicates({ childId }) {
  const go = useGo();
  return (
    <Loaded query={useRead(useServices().decisions.droppedFor, childId)}>
      {(rows) =>
        rows.length > 0 && (
          <RowGroup title="Also recorded as">
            {rows.map((row) => (
              <ListRow
                key={row.ChildID}
                hue="slate"
                title={row.ChildName}
                lines={[addressOf(row), dotted(row.Status, row.SurveyorName)]}
                badges={[
                  { label: "Dropped as a duplicate", hue: "slate" },
                  row.hasChange && { label: "A change is waiting", hue: "amber" },
                ]}
                onPress={row.hasChange ? () => go.to(ROUTES.changed) : undefined}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

function Record({ row, earlier }) {
  const isOfficer = useProfile().role === "officer";
  const go = useGo();
  if (!row && !earlier)
    return (
      <EmptyState
        icon="person"
        title="This child is no longer counted"
        text="Go back to the list."
      />
    );
  return (
    <>
      <Scroll>
        <SaveFailure />
        {row ? (
          <Timeline childId={row.ChildID} />
        ) : (
          <Notice text="This is the last survey's record. The child has not been found again." />
        )}
        <ChildDetails row={row ?? earlier} />
        {row && earlier && (
          <Notice
            icon="time"
            text={`In the last survey: ${dotted(earlier.Status, earlier.Class && `Class ${earlier.Class}`, earlier.School, earlier.Reason)}`}
          />
        )}
        <HouseholdDetails row={row ?? earlier} />
        {row && isOfficer && (
          <>
            <DroppedDuplicates childId={row.ChildID} />
            <LeaveOutButtons row={row} />
          </>
        )}
      </Scroll>
      {row && !isOfficer && (
        <Footer>
          <Button
            grow
            label="Open household"
            onPress={() => go.to(ROUTES.householdForm, { id: row.HouseholdID })}
          />
        </Footer>
      )}
    </>
  );
}

export default function ChildRecord() {
  const query = useRead(useServices().lists.child, useLocalSearchParams().id);
  return (
    <Screen title="Child's record" subtitle={query.data?.row?.ChildName} icon="person">
      <Loaded query={query}>{(record) => <Record {...record} />}</Loaded>
    </Screen>
  );
}
