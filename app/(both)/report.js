import { PrintButtons } from "../../src/components/reports/PrintButtons.js";
import { ReportTables } from "../../src/components/reports/ReportTables.js";
import { Bar } from "../../src/components/ui/Bar.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { ROUTES } from "../../src/config/routes.js";
import { countOfChildren } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { dotted, formatRate } from "../../src/utils/text.js";

function OutOfSchool({ totals: { outOfSchool, ofSchoolAge } }) {
  const go = useGo();
  return (
    <Card
      title="Out of school"
      note="Aged 6–18, dropped out or never enrolled, and neither past class 12 nor in another course."
      hue="red"
    >
      <Text kind="figure" hue="red">
        {dotted(countOfChildren(outOfSchool), formatRate(outOfSchool, ofSchoolAge))}
      </Text>
      <Bar parts={[{ hue: "red", value: outOfSchool }]} whole={ofSchoolAge} />
      <Text kind="note">Of {countOfChildren(ofSchoolAge)} aged 6–18.</Text>
      <Button
        kind="outline"
        label="See who they are"
        onPress={() => go.to(ROUTES.children, { list: "out_of_school" })}
      />
    </Card>
  );
}

export default function Report() {
  const query = useRead(useServices().reports.totals);
  return (
    <Screen
      title="Report"
      subtitle={query.data && countOfChildren(query.data.children)}
      icon="bar-chart"
      hue="teal"
    >
      <Loaded query={query}>
        {(totals) =>
          totals.children === 0 ? (
            <EmptyState
              icon="bar-chart"
              hue="teal"
              title="Nothing to report yet"
              text="The report fills in as children are recorded or imported."
            />
          ) : (
            <>
              <Scroll>
                <OutOfSchool totals={totals} />
                <ReportTables />
              </Scroll>
              <PrintButtons />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
