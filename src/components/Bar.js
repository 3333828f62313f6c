import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";

/** `parts` are `[{ hue, value }]`, drawn as shares of `whole`. The figures always stand beside it. */
export const Bar = ({ parts, whole }) => (
  <XStack
    aria-hidden
    height={10}
    gap={1}
    borderRadius={5}
    overflow="hidden"
    backgroundColor="$hairline"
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
