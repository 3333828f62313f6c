import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";

/** `parts` are `[{ hue, value }]`, drawn as shares of `whole`. One `isRelative` to the longest has no track. */
export const Bar = ({ parts, whole, isRelative }) => (
  <XStack
    aria-hidden
    height={10}
    gap={1}
    borderRadius={5}
    overflow="hidden"
    backgroundColor={isRelative ? "transparent" : "$hairline"}
  >
    {parts
      .filter(({ value }) => value > 0)
      .map(({ hue, value }) => (
        <View
          key={hue}
          width={`${(100 * value) / whole}%`}
          minWidth={2}
          flexShrink={1}
          backgroundColor={`$${hue}Edge`}
        />
      ))}
  </XStack>
);
