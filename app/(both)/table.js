import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ShareReport } from "../../src/components/reports/ShareReport.js";
import { TableCard } from "../../src/components/reports/TableCard.js";
import { Card } from "../../src/components/ui/Card.js";
import { DateRange } from "../../src/components/ui/DateSelect.js";
import { PillGroup } from "../../src/components/ui/Pill.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { areaOf } from "../../src/domain/areas.js";
import { TABLES, tablesFor } from "../../src/domain/tables/definitions.js";
import { scopeTitle } from "../../src/domain/tables/headings.js";
import { useProfile } from "../../src/hooks/useApp.js";
import { useToday } from "../../src/hooks/useToday.js";
import { addDays } from "../../src/utils/dates.js";

const PERIODS = [
  { code: false, label: "So far" },
  { code: true, label: "A period" },
];
const QUARTER_DAYS = 91;

export default function OneTable() {
  const params = useLocalSearchParams();
  const profile = useProfile();
  const today = useToday();
  const [period, setPeriod] = useState(null);
  const tables = tablesFor(profile.role, true).filter(
    ({ family }) => family === (params.family ?? TABLES[0].family),
  );
  const scope = { ...JSON.parse(params.scope ?? "{}"), ...(period && { period }) };
  return (
    <Screen
      title="Report"
      subtitle={scopeTitle(scope, areaOf(profile))}
      icon="grid"
      hue="teal"
      action={<ShareReport scope={scope} />}
    >
      <Scroll>
        {tables[0].isFollowUp && (
          <Card>
            <PillGroup
              label="Period"
              options={PERIODS}
              value={period !== null}
              onChange={(hasOne) =>
                setPeriod(hasOne ? { from: addDays(today, -QUARTER_DAYS), to: today } : null)
              }
            />
            {period && <DateRange labels={["From", "Up to"]} {...period} onChange={setPeriod} />}
            {period && (
              <Text kind="meta">
                Each child stands as on the last day. Those settled before the first day are left
                out.
              </Text>
            )}
          </Card>
        )}
        <TableCard tables={tables} scope={scope} />
      </Scroll>
    </Screen>
  );
}
