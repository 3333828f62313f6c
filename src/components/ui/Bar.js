import { View } from "@tamagui/core";

/** How much of `whole` is `done`. */
export const Bar = ({ done, whole, hue = "blue" }) => (
  <View
    aria-hidden
    width="100%"
    height={8}
    borderRadius={4}
    overflow="hidden"
    backgroundColor="$hairline"
  >
    <View
      height={8}
      width={`${Math.min(100, (100 * done) / whole || 0)}%`}
      backgroundColor={`$${hue}Edge`}
    />
  </View>
);
