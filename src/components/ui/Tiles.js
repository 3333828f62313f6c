import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import { onTwoLines } from "../../domain/wording.js";
import { byHue } from "../../theme/index.js";
import { formatCount } from "../../utils/text.js";
import { CardFrame } from "./Card.js";
import { HueIcon } from "./Icon.js";
import { Wrap } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Face = styled(CardFrame, {
  flexGrow: 1,
  gap: 4,
  variants: { tint: byHue((hue) => ({ backgroundColor: `$${hue}Tint` })) },
});

const HALF_GAP = 4;

export const TileGrid = styled(XStack, { flexWrap: "wrap", margin: -HALF_GAP });

const Tile = ({ label, hue, across, onPress, ...face }) => (
  <Tappable
    label={label}
    onPress={onPress}
    style={{ flexGrow: 1, minWidth: `${99.9 / across}%`, maxWidth: "100%", padding: HALF_GAP }}
  >
    <Face hue={hue} tint={hue} paddingHorizontal={across > 2 ? 8 : 14} {...face} />
  </Tappable>
);

/** A figure that opens the list it counts. `across` of them fill a row, fewer in large text. */
export const CountTile = ({ label, count, icon, hue, across = 2, onPress }) => (
  <Tile
    label={`${label}: ${formatCount(count)}`}
    hue={hue}
    across={across}
    onPress={onPress}
    flexDirection="column-reverse"
  >
    <Text kind="meta">{label}</Text>
    <Wrap rowGap={4} flexDirection={across > 2 ? "column" : "row"}>
      <HueIcon name={icon} hue={hue} />
      <Text kind="figure" hue={hue}>
        {formatCount(count)}
      </Text>
    </Wrap>
  </Tile>
);

export const ShortcutTile = ({ label, icon, hue, onPress }) => (
  <Tile label={label} hue={hue} across={3} onPress={onPress} minHeight={92} alignItems="center">
    <HueIcon name={icon} hue={hue} />
    <Text kind="tag" color="$text" textAlign="center">
      {onTwoLines(label)}
    </Text>
  </Tile>
);
