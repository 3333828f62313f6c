import { router } from "expo-router";
import { ChildCounts } from "../../../src/components/home/ChildCounts.js";
import { Dashboard } from "../../../src/components/home/Dashboard.js";
import { ToDo } from "../../../src/components/home/ToDo.js";
import { NewHouseholdButton } from "../../../src/components/households/NewHouseholdButton.js";
import { DoorsDone } from "../../../src/components/plan/DoorsDone.js";
import { Card, CardFrame } from "../../../src/components/ui/Card.js";
import { CountCell, CountCells } from "../../../src/components/ui/CountCell.js";
import { Wrap } from "../../../src/components/ui/Layout.js";
import { Loaded } from "../../../src/components/ui/Loaded.js";
import { Notice } from "../../../src/components/ui/Notice.js";
import { Heading, Text } from "../../../src/components/ui/Text.js";
import { HOUSEHOLD_STATES } from "../../../src/config/answers.js";
import { EXPORT_REMINDER_DAYS } from "../../../src/config/limits.js";
import { ROUTES } from "../../../src/config/routes.js";
import { NO_HOUSEHOLDS, numberText } from "../../../src/domain/wording.js";
import { useServices, useSession } from "../../../src/hooks/useApp.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useNewHousehold } from "../../../src/hooks/useNewHousehold.js";
import { useRead, useReadWith } from "../../../src/hooks/useRead.js";
import { useSurvey } from "../../../src/hooks/useSurvey.js";
import { countOf, dotted, formatCount } from "../../../src/utils/text.js";

function useTasks({ resumable, households, toConfirm }) {
  const go = useGo();
  function resume() {
    go.to(ROUTES.householdForm, { id: resumable.id });
    if (resumable.childId)
      router.navigate({
        pathname: ROUTES.childForm,
        params: { householdId: resumable.id, id: resumable.childId },
      });
  }
  return [
    resumable && {
      text: "Continue",
      icon: "create",
      hue: "slate",
      lines: [dotted(numberText(resumable.householdNo), resumable.headName || "No name yet")],
      onPress: resume,
    },
    toConfirm.waiting > 0 && {
      text: `${countOf(toConfirm.waiting, "household")} to confirm`,
      icon: "checkbox",
      hue: "blue",
      onPress: () => go.to(ROUTES.toConfirm),
    },
    households.toRevisit > 0 && {
      text: `${countOf(households.toRevisit, "house")} to visit again`,
      icon: "walk",
      onPress: () => go.to(ROUTES.households, { group: "toRevisit" }),
    },
  ];
}

function HouseholdCounts({ households, completedToday }) {
  const go = useGo();
  return (
    <CardFrame padding={12} gap={8}>
      <Wrap justifyContent="space-between" alignItems="center" rowGap={0}>
        <Heading>Households</Heading>
        <Text kind="meta">{`${formatCount(completedToday)} completed today`}</Text>
      </Wrap>
      <CountCells>
        {HOUSEHOLD_STATES.options.map(({ code, label, hue }) => (
          <CountCell
            key={code}
            label={label}
            hue={hue}
            count={households[code]}
            onPress={() => go.to(ROUTES.households, { group: code })}
          />
        ))}
      </CountCells>
      {households.all === 0 && <Text kind="note">{NO_HOUSEHOLDS}</Text>}
    </CardFrame>
  );
}

function Overview({ overview, isOver }) {
  const [go, startHousehold] = [useGo(), useNewHousehold()];
  const followUp = useRead(useServices().followUps.summary);
  const tasks = useTasks(overview);
  const { overdue, totals, villages } = overview;
  const backToRunning = {
    text: "This survey is over. Open the running one",
    icon: "albums",
    hue: "blue",
    onPress: () => go.to(ROUTES.surveys),
  };
  return (
    <>
      {overdue > 0 && (
        <Notice
          hue="amber"
          text={`${countOf(overdue, "completed household")} not exported for ${EXPORT_REMINDER_DAYS} days or more.`}
          onPress={() => go.to(ROUTES.export)}
        />
      )}
      <ChildCounts totals={totals} />
      <HouseholdCounts {...overview} />
      {villages.length > 0 && !isOver && (
        <Card title="Your villages" note="Tap one to start at its next door.">
          {villages.map((village) => (
            <DoorsDone
              key={village.name}
              name={village.name}
              line={village}
              onPress={() => startHousehold(village.name)}
            />
          ))}
        </Card>
      )}
      <ToDo tasks={isOver ? [backToRunning] : tasks} followUp={followUp} />
    </>
  );
}

export default function SurveyorHome() {
  const { overview: read } = useServices().householdList;
  const getOpenForm = useSession((session) => session.getOpenForm);
  const query = useReadWith({ queryFn: () => read(getOpenForm()) }, read);
  const survey = useSurvey();
  return (
    <Dashboard survey={survey} action={!survey.isOver && <NewHouseholdButton />}>
      <Loaded query={query}>
        {(overview) => <Overview overview={overview} isOver={survey.isOver} />}
      </Loaded>
    </Dashboard>
  );
}
