import { Button } from "../../src/components/ui/Button.js";
import { Card, RowGroup } from "../../src/components/ui/Card.js";
import { Details } from "../../src/components/ui/Details.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { PillGroup } from "../../src/components/ui/Pill.js";
import { Footer, Screen, Scroll } from "../../src/components/ui/Screen.js";
import { numberText } from "../../src/domain/wording.js";
import { useRunJob, useServices, useSession, useTell } from "../../src/hooks/useApp.js";
import { useFileContents } from "../../src/hooks/useFileContents.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useReadWith } from "../../src/hooks/useRead.js";
import { countOf, dotted } from "../../src/utils/text.js";

const SURVEYS = [
  { code: false, label: "The running survey" },
  { code: true, label: "An earlier survey" },
];

function Preview({ contents, onChange }) {
  const { loading } = useServices();
  const load = useSession((session) => session.loadHouseholds);
  const [go, run, tell] = [useGo(), useRunJob(), useTell()];
  const query = useReadWith(
    { queryFn: () => loading.preview(contents) },
    loading.preview,
    contents.isEarlier,
  );

  async function loadAll() {
    const count = await run("Loading households", (progress) => load(contents, progress));
    if (count === null) return;
    go.home();
    await tell(
      `${countOf(count, "household")} loaded`,
      contents.isEarlier
        ? "They are on Home, to confirm at the door."
        : "They are under Households.",
    );
  }

  return (
    <Loaded query={query}>
      {({ completed, draft, toConfirm, known, childCount, clashes }) => (
        <>
          <Scroll>
            <Card title="These households are from">
              <PillGroup
                label="Survey"
                options={SURVEYS}
                value={contents.isEarlier}
                onChange={(isEarlier) => onChange({ ...contents, isEarlier })}
              />
            </Card>
            <Card title="What will come in">
              <Details
                rows={[
                  ["As completed", completed || null],
                  ["As drafts", draft || null],
                  ["To confirm", toConfirm || null],
                  ["Children", childCount],
                  ["Already here, left alone", known || null],
                ]}
              />
            </Card>
            {clashes.length > 0 && (
              <RowGroup title={`${countOf(clashes.length, "number")} already in use`}>
                {clashes.slice(0, 50).map(({ id, headName, householdNo, village }) => (
                  <ListRow
                    key={id}
                    hue="amber"
                    title={headName || "No name yet"}
                    lines={[
                      dotted(numberText(householdNo), village),
                      "It needs another number before it can be completed.",
                    ]}
                  />
                ))}
              </RowGroup>
            )}
          </Scroll>
          <Footer>
            <Button
              grow
              label={`Load ${countOf(completed + draft + toConfirm, "household")}`}
              disabled={completed + draft + toConfirm === 0}
              onPress={loadAll}
            />
          </Footer>
        </>
      )}
    </Loaded>
  );
}

export default function LoadHouseholds() {
  const { contents, setContents, pick } = useFileContents(useServices().loading.read);
  return (
    <Screen title="Load households" icon="download">
      {contents ? (
        <Preview contents={contents} onChange={setContents} />
      ) : (
        <Scroll>
          <EmptyState
            icon="document-text"
            title="Find the survey workbook"
            text="One that you exported, or that your officer made for your village. You will see what it holds first."
          >
            <Button label="Choose the file" onPress={pick} />
          </EmptyState>
        </Scroll>
      )}
    </Screen>
  );
}
