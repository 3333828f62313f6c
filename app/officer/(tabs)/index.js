import { ChildCounts } from "../../../src/components/home/ChildCounts.js";
import { Dashboard } from "../../../src/components/home/Dashboard.js";
import { ToDo } from "../../../src/components/home/ToDo.js";
import { DoorsDone } from "../../../src/components/plan/DoorsDone.js";
import { TableCard } from "../../../src/components/reports/TableCard.js";
import { Button } from "../../../src/components/ui/Button.js";
import { CardFrame, RowGroup } from "../../../src/components/ui/Card.js";
import { ListRow } from "../../../src/components/ui/ListRow.js";
import { Loaded, ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Text } from "../../../src/components/ui/Text.js";
import { OFFICER_MENU } from "../../../src/config/menus.js";
import { ROUTES } from "../../../src/config/routes.js";
import { awaitedOf } from "../../../src/domain/plan/coverage.js";
import { tableWithCode } from "../../../src/domain/tables/definitions.js";
import { countOfChildren } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useImport } from "../../../src/hooks/useImport.js";
import { openQuestions } from "../../../src/hooks/useOpenQuestions.js";
import { useKeptRead, useRead } from "../../../src/hooks/useRead.js";
import { useSurvey } from "../../../src/hooks/useSurvey.js";
import { useToday } from "../../../src/hooks/useToday.js";
import { sumBy } from "../../../src/utils/sum.js";
import { countOf } from "../../../src/utils/text.js";

function Tasks({ overview, coverage }) {
  const { followUps, places, possibleDuplicates, reporters } = useServices();
  const go = useGo();
  const problems = useKeptRead(reporters.withProblems);
  const merging = useKeptRead(places.list);
  const pairs = useKeptRead(possibleDuplicates.openCount);
  const followUp = useKeptRead(followUps.summary, useToday());
  const outside = sumBy(overview.blocks, (block) => (block.isOutsideArea ? block.children : 0));
  const toMerge =
    merging.data &&
    new Set(
      [...merging.data.likely.map(({ from }) => from), ...merging.data.outsidePlan].map(
        ({ key }) => key,
      ),
    ).size;
  const awaited = coverage && awaitedOf(coverage);
  const tasks = [
    ...openQuestions({ ...overview, pairs: pairs.data }),
    problems.data?.length > 0 && {
      text: `Files from ${countOf(problems.data.length, "sender")} do not add up`,
      icon: "alert",
      route: ROUTES.reporters,
    },
    awaited?.count > 0 && {
      text: `${countOf(awaited.count, awaited.noun)} to remind`,
      icon: "notifications",
      route: ROUTES.coverage,
    },
    pairs.data === null && {
      text: "Search for children counted twice",
      icon: "search",
      hue: "blue",
      route: ROUTES.duplicates,
    },
    outside > 0 && {
      text: `${countOfChildren(outside)} from outside your area`,
      icon: "map",
      hue: "blue",
      route: ROUTES.places,
    },
    toMerge > 0 && {
      text: `${countOf(toMerge, "place")} may need merging`,
      icon: "git-merge",
      hue: "blue",
      route: ROUTES.places,
    },
  ];
  return (
    <ToDo
      followUp={followUp}
      tasks={tasks
        .filter(Boolean)
        .map(({ route, ...task }) => ({ ...task, onPress: () => go.to(route) }))}
    >
      <ReadFailure query={problems} what="Who has reported" />
      <ReadFailure query={merging} what="The places" />
      <ReadFailure query={pairs} what="The children counted twice" />
    </ToDo>
  );
}

function Overview({ overview }) {
  const go = useGo();
  const coverage = useKeptRead(useServices().coverage.get, useToday());
  return (
    <>
      <ChildCounts totals={overview.totals} />
      {overview.files === 0 && <Text kind="note">No files yet — tap Import files.</Text>}
      <Tasks overview={overview} coverage={coverage.data} />
      <ReadFailure query={coverage} what="Coverage" />
      {coverage.data?.blocks.length > 0 && (
        <CardFrame paddingVertical={8}>
          <DoorsDone
            name="Coverage"
            line={coverage.data.all}
            onPress={() => go.to(ROUTES.coverage)}
          />
        </CardFrame>
      )}
      <RowGroup>
        {OFFICER_MENU.map(({ route, ...row }) => (
          <ListRow key={route} {...row} onPress={() => go.to(route)} />
        ))}
      </RowGroup>
      {overview.blocks.length > 0 && <TableCard tables={[tableWithCode("blocks")]} />}
    </>
  );
}

export default function Compile() {
  const query = useRead(useServices().compile.overview);
  const importFiles = useImport();
  return (
    <Dashboard
      survey={useSurvey()}
      action={<Button grow icon="download" label="Import files" onPress={importFiles} />}
    >
      <Loaded query={query}>{(overview) => <Overview overview={overview} />}</Loaded>
    </Dashboard>
  );
}
