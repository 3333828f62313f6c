import { useState } from "react";
import { EmptyState } from "../../src/components/EmptyState.js";
import { ListCard } from "../../src/components/ListCard.js";
import { Screen } from "../../src/components/Screen.js";
import { Tabs } from "../../src/components/Tabs.js";
import { VirtualList } from "../../src/components/VirtualList.js";
import { countsText } from "../../src/components/wording.js";
import { ROUTES } from "../../src/config/routes.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useQuery } from "../../src/hooks/useQuery.js";
import { formatDate } from "../../src/utils/dates.js";
import { dotted, NOT_GIVEN } from "../../src/utils/text.js";

const TABS = [
  { code: "surveyor", label: "By surveyor" },
  { code: "village", label: "By village" },
];

const FILTERS = {
  surveyor: ({ name, within }) => ({ surveyor: name, device: within }),
  village: ({ name, within }) => ({ village: name, block: within }),
};

function ReporterList({ by }) {
  const query = useQuery(useServices().compile.reporters, by);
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
      <Tabs label="Group" options={TABS} value={by} onChange={setBy} />
      <ReporterList key={by} by={by} />
    </Screen>
  );
}
