import { useState } from "react";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListCard } from "../../src/components/ui/ListCard.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { ViewPills } from "../../src/components/ui/ViewPills.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../src/config/routes.js";
import { countsText, NOT_GIVEN } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { formatDate } from "../../src/utils/dates.js";
import { dotted } from "../../src/utils/text.js";

const TABS = [
  { code: "surveyor", label: "By surveyor" },
  { code: "village", label: "By village" },
];

const FILTERS = {
  surveyor: ({ name, within }) => ({ surveyor: name, device: within }),
  village: ({ name, within }) => ({ village: name, block: within }),
};

function ReporterList({ by }) {
  const query = useRead(useServices().compile.reporters, by);
  const go = useGo();
  const renderRow = (row) => (
    <ListCard
      hue="blue"
      title={dotted(row.name || NOT_GIVEN, row.shownWithin)}
      lines={[
        countsText({ householdCount: row.households, childCount: row.children }),
        row.lastSurveyedOn ? `Last survey ${formatDate(row.lastSurveyedOn)}` : "Only drafts",
      ]}
      onPress={() => go.to(ROUTES.children, FILTERS[by](row))}
    />
  );
  return (
    <VirtualList
      query={query}
      keyOf={({ name, within }) => `${name} ${within}`}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="walk"
          title="Nobody has reported yet"
          text="Go back and tap Import CSV files."
        />
      }
    />
  );
}

export default function Reporters() {
  const [by, setBy] = useState("surveyor");
  return (
    <Screen title="Who has reported" icon="walk">
      <ViewPills label="Group" options={TABS} value={by} onChange={setBy} />
      <ReporterList key={by} by={by} />
    </Screen>
  );
}
