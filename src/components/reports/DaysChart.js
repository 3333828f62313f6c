import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useServices } from "../../hooks/useApp.js";
import { useKeptRead } from "../../hooks/useRead.js";
import { addDays, formatDate } from "../../utils/dates.js";
import { formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { CardFrame } from "../ui/Card.js";
import { Details } from "../ui/Details.js";
import { Loaded } from "../ui/Loaded.js";
import { Heading, Text } from "../ui/Text.js";

const DAYS = 10;
const HEIGHT = 96;

/** The next round number at or above the tallest bar. */
function scaleFor(highest) {
  const step = 10 ** Math.floor(Math.log10(Math.max(1, highest)));
  return Math.ceil(highest / step) * step;
}

function Bars({ days }) {
  const counts = new Map(days.map(({ day, count }) => [day, count]));
  const shown = Array.from({ length: DAYS }, (_, at) =>
    addDays(days.at(-1).day, at + 1 - DAYS),
  ).map((day) => ({ day, count: counts.get(day) ?? 0 }));
  const top = scaleFor(Math.max(...shown.map(({ count }) => count)));
  return (
    <>
      <Text kind="meta">{`${formatDate(shown[0].day)} to ${formatDate(shown.at(-1).day)} · scale 0 to ${formatCount(top)}`}</Text>
      <ScrollView
        horizontal
        role="group"
        aria-label="Households by day"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, gap: 6, alignItems: "flex-end" }}
      >
        {shown.map(({ day, count }) => (
          <YStack
            key={day}
            flexGrow={1}
            minWidth={20}
            accessible
            role="img"
            aria-label={`${formatDate(day)}: ${count}`}
          >
            <Text kind="tag" textAlign="center">
              {formatCount(count)}
            </Text>
            <View
              height={(HEIGHT * count) / top}
              backgroundColor="$primary"
              borderTopLeftRadius={4}
              borderTopRightRadius={4}
            />
            <Text
              kind="tag"
              fontFamily="$body"
              textAlign="center"
              borderTopWidth={1}
              borderColor="$hint"
            >
              {Number(day.slice(8))}
            </Text>
          </YStack>
        ))}
      </ScrollView>
    </>
  );
}

export function DaysChart({ scope }) {
  const query = useKeptRead(useServices().reports.householdsByDay, scope);
  const [isTable, setIsTable] = useState(false);
  return (
    <CardFrame gap={6}>
      <Heading>Households completed by day</Heading>
      <Loaded query={query}>
        {(days) =>
          days.length === 0 ? (
            <Text kind="note">None is completed yet.</Text>
          ) : (
            <>
              {isTable ? (
                <Details
                  rows={[...days]
                    .reverse()
                    .map(({ day, count }) => [formatDate(day), formatCount(count)])}
                />
              ) : (
                <Bars days={days} />
              )}
              <Button
                kind="quiet"
                label={isTable ? "Show as a chart" : "Show every day as a table"}
                onPress={() => setIsTable(!isTable)}
              />
            </>
          )
        }
      </Loaded>
    </CardFrame>
  );
}
