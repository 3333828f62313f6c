import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { onTwoLines } from "../../domain/wording.js";
import { byHue, TOUCH_SIZE } from "../../theme/index.js";
import { formatCount } from "../../utils/text.js";
import { Wrap } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Face = styled(YStack, {
  flexGrow: 1,
  paddingVertical: 4,
  paddingHorizontal: 4,
  alignItems: "center",
  borderRadius: "$row",
  variants: { hue: byHue((hue) => ({ backgroundColor: `$${hue}Tint` })) },
});

export const CountCells = styled(Wrap, { columnGap: 6, rowGap: 6 });

const CELL = { flexGrow: 1, minWidth: "22%", minHeight: TOUCH_SIZE };

/** A figure that opens the list it counts. */
export const CountCell = ({ label, count, hue, onPress }) => (
  <Tappable label={`${label}: ${formatCount(count)}`} onPress={onPress} style={CELL}>
    <Face hue={hue} flexDirection="column-reverse" justifyContent="flex-end">
      <Text kind="tag" hue={hue} textAlign="center">
        {onTwoLines(label)}
      </Text>
      <Text kind="heading" hue={hue}>
        {formatCount(count)}
      </Text>
    </Face>
  </Tappable>
);
