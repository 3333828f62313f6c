import { useState } from "react";
import { OutputSheet } from "../../src/components/reports/OutputSheet.js";
import { Bar } from "../../src/components/ui/Bar.js";
import { Button } from "../../src/components/ui/Button.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { FilterBar, pillsOf } from "../../src/components/ui/FilterBar.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Footer, Screen } from "../../src/components/ui/Screen.js";
import { Text } from "../../src/components/ui/Text.js";
import { VirtualList, withData } from "../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../src/config/routes.js";
import { searched } from "../../src/domain/names.js";
import { awaitedOf, doorsText, needsChasing, silenceText } from "../../src/domain/plan/coverage.js";
import { NOT_GIVEN } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useKeptRead } from "../../src/hooks/useRead.js";
import { useSheet } from "../../src/hooks/useSheet.js";
import { useToday } from "../../src/hooks/useToday.js";
import { compareBy } from "../../src/utils/compare.js";
import { formatCount } from "../../src/utils/text.js";

const VIEWS = [
  { code: "surveyors", label: "By surveyor" },
  { code: "villages", label: "By village" },
  { code: "blocks", label: "By block" },
];

const STATUSES = ["nothing", "quiet", "working", "done"];

function CoverageRow({ line, hasPlan }) {
  const go = useGo();
  const isOutside = hasPlan && !line.isPlanned;
  return (
    <ListRow
      title={line.name || NOT_GIVEN}
      hue={needsChasing(line) ? "amber" : "blue"}
      lines={[line.within, doorsText(line)]}
      badges={[
        needsChasing(line) && { label: silenceText(line), hue: "amber" },
        line.status === "done" && { label: "Done", hue: "green" },
        isOutside && { label: "Not in the plan", hue: "slate" },
      ]}
      onPress={isOutside && line.blockKey ? () => go.to(ROUTES.places) : undefined}
    >
      {line.expected !== null && <Bar done={line.done} whole={line.expected} />}
    </ListRow>
  );
}

function Lines({ query }) {
  const { coverage } = useServices();
  const [by, setBy] = useState(awaitedOf(query.data).by);
  const [search, setSearch] = useState("");
  const paper = useSheet();
  const lines = [...query.data[by]].sort(
    compareBy(
      ({ status }) => STATUSES.indexOf(status),
      ({ key }) => key,
    ),
  );
  const awaited = lines.filter(needsChasing);
  const hasPlan = lines.some(({ isPlanned }) => isPlanned);
  return (
    <>
      <FilterBar
        searchLabel="Search by name"
        onSearch={setSearch}
        pills={pillsOf(VIEWS, by, setBy)}
      />
      <VirtualList
        query={withData(
          query,
          () => searched(lines, search, ({ name, within = "" }) => `${name} ${within}`),
          by + search,
        )}
        keyOf={({ key }) => key}
        header={
          <Text kind="label">{`${formatCount(awaited.length)} of ${formatCount(lines.length)} to remind`}</Text>
        }
        renderRow={(line) => <CoverageRow line={line} hasPlan={hasPlan} />}
        empty={
          <EmptyState icon="map" title="Nothing here" text="Make a plan, or import some files." />
        }
      />
      {awaited.length > 0 && (
        <Footer>
          <Button grow kind="outline" icon="print" label="Print" onPress={paper.open} />
          <Button
            grow
            icon="share-social"
            label="Share as message"
            onPress={() => coverage.shareReminder(awaited)}
          />
        </Footer>
      )}
      {paper.shown && (
        <OutputSheet
          title="Files awaited"
          page={{ kind: "awaited", lines: awaited }}
          onClose={paper.close}
        />
      )}
    </>
  );
}

export default function Coverage() {
  const query = useKeptRead(useServices().coverage.get, useToday());
  return (
    <Screen title="Coverage" subtitle={query.data && doorsText(query.data.all)} icon="map">
      <Loaded query={query}>{() => <Lines query={query} />}</Loaded>
    </Screen>
  );
}
