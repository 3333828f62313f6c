import { useState } from "react";
import { cellText, filterOfCell } from "../../domain/tables/fillTable.js";
import { useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { useKeptRead } from "../../hooks/useRead.js";
import { formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { CardFrame } from "../ui/Card.js";
import { pillsOf } from "../ui/FilterBar.js";
import { Grid } from "../ui/Grid.js";
import { Loaded } from "../ui/Loaded.js";
import { PillStrip } from "../ui/Pill.js";
import { Heading, Text } from "../ui/Text.js";

const ROWS_AT_A_TIME = 12;

function Table({ table }) {
  const go = useGo();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const [named, total] = [table.rows.slice(0, -1), table.rows.at(-1)];
  if (named.length === 0)
    return (
      <Text kind="note" padding={14} paddingTop={0}>
        No such children are recorded.
      </Text>
    );
  const rows = [...named.slice(0, shown), total].map((row) => ({
    // A village leads, with its block under it.
    labels: "village" in row.filter ? [...row.labels].reverse() : row.labels,
    texts: row.values.map(cellText),
    isShaded: row === total,
    onPress: (at) => go.toChildren(filterOfCell(table, row, table.columns[at])),
  }));
  return (
    <>
      <Grid
        title={table.title}
        corner={table.headings.join(", ")}
        headings={table.columns.map(({ label }) => label)}
        rows={rows}
      />
      {named.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${formatCount(named.length - shown)} left)`}
          onPress={() => setShown(shown + 2 * ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

/** One family of `tables`, with a pill for each where there are several. */
export function TableCard({ tables, scope = {} }) {
  const [code, setCode] = useState(tables[0].code);
  const query = useKeptRead(useServices().reports.table, code, scope);
  return (
    <CardFrame flush>
      <Heading paddingHorizontal={14} paddingTop={12} paddingBottom={tables.length > 1 ? 0 : 10}>
        {tables[0].family}
      </Heading>
      {tables.length > 1 && (
        <PillStrip>
          {pillsOf(
            tables.map((table) => ({ code: table.code, label: table.choice })),
            code,
            setCode,
          )}
        </PillStrip>
      )}
      <Loaded query={query}>{(table) => <Table key={code} table={table} />}</Loaded>
    </CardFrame>
  );
}
