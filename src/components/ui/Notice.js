import { styled } from "@tamagui/core";
import { byHue } from "../../theme/index.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Frame = styled(Row, {
  minHeight: "$touch",
  paddingHorizontal: 12,
  paddingVertical: 10,
  borderRadius: "$row",
  borderWidth: 1,
  borderColor: "$hairline",
  variants: { hue: byHue((hue) => ({ backgroundColor: `$${hue}Tint` })) },
});

const ICONS = { amber: "warning", red: "alert-circle", green: "checkmark-circle" };

/** One sentence. With `onPress` it leads to the screen that mends it. */
export function Notice({ text, hue = "blue", icon = ICONS[hue] ?? "information-circle", onPress }) {
  const row = (
    <Frame hue={hue}>
      <Icon name={icon} hue={hue} />
      <Text kind="note" hue={hue} flex={1}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} hue={hue} />}
    </Frame>
  );
  return onPress ? (
    <Tappable label={text} onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    row
  );
}
