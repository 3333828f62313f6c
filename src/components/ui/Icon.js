import Ionicons from "@expo/vector-icons/Ionicons";
import { styled, View } from "@tamagui/core";
import { COLORS, HUES } from "../../theme/colors.js";
import { byHue } from "../../theme/index.js";

export const Icon = ({ name, size = 20, hue = "slate", color = HUES[hue].fill }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

const Square = styled(View, {
  width: 34,
  height: 34,
  borderRadius: "$row",
  alignItems: "center",
  justifyContent: "center",
  variants: { hue: byHue((hue) => ({ backgroundColor: `$${hue}Fill` })) },
});

export const HueIcon = ({ name, hue }) => (
  <Square hue={hue}>
    <Icon name={name} size={18} color={COLORS.surface} />
  </Square>
);
