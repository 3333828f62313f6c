import { useState } from "react";
import { AGE_BANDS, OVER_AGE } from "../../config/childLists.js";
import { NOT_GIVEN } from "../../domain/wording.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { useKeptRead } from "../../hooks/useRead.js";
import { dotted, formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Loaded } from "../ui/Loaded.js";
import { Text } from "../ui/Text.js";
import { CountBar, RateBar, StatusBar } from "./ReportBars.js";

const ROWS_AT_A_TIME = 12;

const TABLES = [
  {
    grouping: "ageAndGender",
    title: "Status by age and gender",
    hue: "green",
    Line: StatusBar,
    nameOf: ({ name, within }) => dotted(AGE_BANDS.labelOf(name) ?? OVER_AGE.label, within),
  },
  { grouping: "community", title: "Status by community", hue: "green", Line: StatusBar },
  { grouping: "reason", title: "Why they are out of school", hue: "red", Line: CountBar },
  {
    grouping: "lastClass",
    title: "The class after which they left",
    note: "Dropouts who are out of school",
    hue: "amber",
    Line: CountBar,
    nameOf: ({ name }) => name && `Class ${name}`,
  },
  { grouping: "disability", title: "Disability types", hue: "violet", Line: CountBar },
  {
    grouping: "block",
    title: "Blocks by out-of-school rate",
    hue: "red",
    Line: RateBar,
    onlyFor: "officer",
    nameOf: ({ name, district }) => dotted(name, district),
  },
  {
    grouping: "village",
    title: "Villages by out-of-school rate",
    hue: "red",
    Line: RateBar,
    nameOf: ({ name, block }) => dotted(name || NOT_GIVEN, block),
  },
];

function Table({ grouping, title, note, hue, Line, nameOf = ({ name }) => name }) {
  const query = useKeptRead(useServices().reports.by, grouping);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Card title={title} note={note} hue={hue}>
      <Loaded query={query}>
        {(rows) => (
          <>
            {rows.length === 0 && <Text kind="note">No such children are recorded.</Text>}
            {rows.slice(0, shown).map((row) => (
              <Line
                key={`${row.name} ${row.within}`}
                name={nameOf(row) || NOT_GIVEN}
                row={row}
                rows={rows}
                hue={hue}
              />
            ))}
            {rows.length > shown && (
              <Button
                kind="quiet"
                label={`Show more (${formatCount(rows.length - shown)} left)`}
                onPress={() => setShown(2 * shown)}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}

export function ReportTables() {
  const { role } = useProfile();
  return TABLES.filter(({ onlyFor = role }) => onlyFor === role).map((table) => (
    <Table key={table.grouping} {...table} />
  ));
}
