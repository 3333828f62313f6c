import { YStack } from "@tamagui/stacks";
import { Wrap } from "./Layout.js";
import { Text } from "./Text.js";

/** `rows` are `[label, value]`. One with no value is left out. */
export const Details = ({ rows }) => (
  <YStack gap={8}>
    {rows
      .filter(([, value]) => value != null && value !== "")
      .map(([label, value]) => (
        <Wrap
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          justifyContent="space-between"
          alignItems="center"
          columnGap={16}
          rowGap={0}
        >
          <Text kind="note">{label}</Text>
          <Text kind="label">{value}</Text>
        </Wrap>
      ))}
  </YStack>
);
