import { ChildCounts } from "../../src/components/home/ChildCounts.js";
import { Dashboard } from "../../src/components/home/Dashboard.js";
import { SurveyorAlerts } from "../../src/components/home/SurveyorAlerts.js";
import { NewHouseholdButton } from "../../src/components/households/NewHouseholdButton.js";
import { Wrap } from "../../src/components/ui/Layout.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Heading, Text } from "../../src/components/ui/Text.js";
import { CountTile, TileGrid } from "../../src/components/ui/Tiles.js";
import { HOUSEHOLD_STATES } from "../../src/config/answers.js";
import { ROUTES } from "../../src/config/routes.js";
import { NO_HOUSEHOLDS } from "../../src/domain/wording.js";
import { useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useReadWith } from "../../src/hooks/useRead.js";
import { formatCount } from "../../src/utils/text.js";

function Overview({ overview }) {
  const go = useGo();
  const { households, totals, completedToday } = overview;
  return (
    <>
      <SurveyorAlerts overview={overview} />
      {households.all === 0 && <Notice hue="slate" icon="home" text={NO_HOUSEHOLDS} />}
      <Wrap justifyContent="space-between" alignItems="center" rowGap={0}>
        <Heading>Households</Heading>
        <Text kind="label" hue="green">
          {formatCount(completedToday)} completed today
        </Text>
      </Wrap>
      <TileGrid>
        {HOUSEHOLD_STATES.options.map(({ code, ...tile }) => (
          <CountTile
            key={code}
            {...tile}
            across={3}
            count={households[code]}
            onPress={() => go.to(ROUTES.households, { group: code })}
          />
        ))}
      </TileGrid>
      <ChildCounts totals={totals} />
    </>
  );
}

export default function SurveyorHome() {
  const { overview: read } = useServices().householdList;
  const getOpenForm = useSession((session) => session.getOpenForm);
  const query = useReadWith({ queryFn: () => read(getOpenForm()) }, read);
  return (
    <Dashboard action={<NewHouseholdButton />}>
      <Loaded query={query}>{(overview) => <Overview overview={overview} />}</Loaded>
    </Dashboard>
  );
}
