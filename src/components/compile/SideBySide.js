import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { COLUMNS } from "../../domain/columns.js";
import { shownCell } from "../../domain/wording.js";
import { Row } from "../ui/Layout.js";
import { Text } from "../ui/Text.js";

const Line = styled(YStack, {
  paddingHorizontal: 8,
  paddingVertical: 4,
  borderRadius: "$row",
  variants: { differs: { true: { backgroundColor: "$amberTint" } } },
});

/** Two rows: every column in which they differ, marked, and those named in `always`. */
export function SideBySide({ titles, rows, always, never = [] }) {
  const lines = COLUMNS.filter(({ name }) => name !== "ChildID" && !never.includes(name))
    .map((column) => ({ column, cells: rows.map((row) => shownCell(row, column)) }))
    .map((line) => ({ ...line, differs: line.cells[0] !== line.cells[1] }))
    .filter(({ column, differs }) => differs || always.includes(column.name));
  return (
    <YStack gap={2}>
      <Row paddingHorizontal={8}>
        {titles.map((title) => (
          <Text key={title} kind="label" hue="blue" flex={1}>
            {title}
          </Text>
        ))}
      </Row>
      {lines.map(({ column, cells, differs }) => (
        <Line key={column.name} differs={differs} accessible>
          <Text kind="tag" hue={differs ? "amber" : undefined}>
            {differs ? `${column.label} · differs` : column.label}
          </Text>
          <Row alignItems="flex-start">
            {cells.map((cell, side) => (
              <Text key={side} kind="note" color="$text" flex={1}>
                {(column.kind === "id" ? cell.slice(0, 8) : cell) || "–"}
              </Text>
            ))}
          </Row>
        </Line>
      ))}
    </YStack>
  );
}
