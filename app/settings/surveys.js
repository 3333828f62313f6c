import { Button } from "../../src/components/ui/Button.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Footer, Screen } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { VirtualList, withData } from "../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../src/config/routes.js";
import { useAsk, useProfile, useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { formatDate } from "../../src/utils/dates.js";

function SurveyRow({ survey: { seq, name, startedAt, isOpen, isLatest, canTakeBack } }) {
  const { surveys } = useServices();
  const isSurveyor = useProfile().role === "surveyor";
  const [ask, go] = [useAsk(), useGo()];
  const takeBack = async () =>
    (await ask({
      title: `Take back ${name}?`,
      message: "Nothing has been done in it. The survey before it runs again.",
      yes: "Take back",
    })) && surveys.takeBack(seq);
  return (
    <ListRow
      icon="albums"
      hue={isOpen ? "blue" : "slate"}
      title={name ?? "Your first survey"}
      lines={[startedAt && `Started ${formatDate(startedAt)}`]}
      badges={[isOpen && { label: "Open", hue: "blue" }]}
    >
      {!isOpen && (
        <Button
          kind="outline"
          label={`Open ${name}`}
          onPress={() => surveys.open(seq).then(go.home)}
        />
      )}
      {Boolean(isSurveyor && isOpen && isLatest && startedAt) && (
        <Button kind="outline" label="To confirm" onPress={() => go.to(ROUTES.toConfirm)} />
      )}
      {canTakeBack && <Button kind="outline" label={`Take back ${name}`} onPress={takeBack} />}
    </ListRow>
  );
}

export default function Surveys() {
  const query = useRead(useServices().surveys.list);
  const go = useGo();
  return (
    <Screen title="Surveys" icon="albums">
      <VirtualList
        query={withData(query, (surveys) => [...surveys].reverse())}
        keyOf={({ seq }) => seq}
        header={
          <Text kind="note">
            Start a new survey each year. The last one stays whole, and the new one starts from it.
          </Text>
        }
        renderRow={(survey) => <SurveyRow survey={survey} />}
      />
      <Footer>
        <Button
          grow
          icon="add"
          label="Start a new survey"
          onPress={() => go.to(ROUTES.newSurvey)}
        />
      </Footer>
    </Screen>
  );
}
