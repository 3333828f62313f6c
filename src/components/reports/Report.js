import { useState } from "react";
import { CHANGES_SINCE } from "../../config/childLists.js";
import { ROUTES } from "../../config/routes.js";
import { TABLES, tablesFor } from "../../domain/tables/definitions.js";
import { filterLabels } from "../../domain/tables/headings.js";
import { countOfChildren } from "../../domain/wording.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { asParam, useGo } from "../../hooks/useGo.js";
import { useKeptRead } from "../../hooks/useRead.js";
import { useSurvey } from "../../hooks/useSurvey.js";
import { groupBy } from "../../utils/groupBy.js";
import { dotted, formatCount } from "../../utils/text.js";
import { ChildCounts } from "../home/ChildCounts.js";
import { RowGroup } from "../ui/Card.js";
import { EmptyState } from "../ui/EmptyState.js";
import { ListRow } from "../ui/ListRow.js";
import { Loaded, ReadFailure } from "../ui/Loaded.js";
import { Screen, Scroll } from "../ui/Screen.js";
import { DaysChart } from "./DaysChart.js";
import { ScopeSelect } from "./ScopeSelect.js";
import { ShareReport } from "./ShareReport.js";
import { TableCard } from "./TableCard.js";

function Comparison({ scope }) {
  const query = useKeptRead(useServices().reports.comparison, scope);
  const go = useGo();
  if (query.error) return <ReadFailure query={query} what="The comparison with the last survey" />;
  return (
    query.data && (
      <RowGroup title={`Since ${query.data.name}`}>
        {CHANGES_SINCE.options.map(({ code, label, hue }) => (
          <ListRow
            key={code}
            icon="swap-vertical"
            hue={hue}
            title={`${label}: ${formatCount(query.data.counts[code])}`}
            onPress={() => go.toChildren({ ...scope, since: code })}
          />
        ))}
      </RowGroup>
    )
  );
}

function Tables({ scope }) {
  const { role, activeBlockCode } = useProfile();
  const go = useGo();
  const families = groupBy(tablesFor(role, true), ({ family }) => family);
  const leading = [TABLES[0].family, activeBlockCode || scope.block ? "Villages" : "Blocks"];
  return (
    <>
      {leading.map((family) => (
        <TableCard key={family} tables={families.get(family)} scope={scope} />
      ))}
      <RowGroup title="More tables">
        {[...families.keys()]
          .filter((family) => !leading.includes(family))
          .map((family) => (
            <ListRow
              key={family}
              icon={families.get(family)[0].isFollowUp ? "footsteps" : "grid"}
              hue="teal"
              title={family}
              onPress={() => go.to(ROUTES.table, { family, scope: asParam(scope) })}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function Report() {
  const [scope, setScope] = useState({});
  const query = useKeptRead(useServices().reports.totals, scope);
  const survey = useSurvey();
  const isEmpty = query.data?.children === 0;
  return (
    <Screen
      title="Report"
      subtitle={dotted(survey.name, query.data && countOfChildren(query.data.children))}
      icon="grid"
      hue="teal"
      action={query.data?.children > 0 && <ShareReport scope={scope} />}
    >
      <Scroll>
        {(!isEmpty || filterLabels(scope).length > 0) && (
          <ScopeSelect scope={scope} onChange={setScope} />
        )}
        <Loaded query={query}>
          {(totals) =>
            isEmpty ? (
              <EmptyState
                icon="grid"
                hue="teal"
                title="Nothing to report yet"
                text="The report fills in as children are recorded or imported."
              />
            ) : (
              <>
                <ReadFailure query={survey.query} what="The survey" />
                <ChildCounts totals={totals} scope={scope} />
                {survey.name && <Comparison scope={scope} />}
                <Tables scope={scope} />
                <DaysChart scope={scope} />
              </>
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
