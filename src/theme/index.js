import { createFont, createTamagui } from "@tamagui/core";
import { COLORS, HUES } from "./colors.js";
import { FONT_FAMILIES } from "./fonts.js";

export const TOUCH_SIZE = 48;
const CONTENT_WIDTH = 720;

const hueTokens = Object.entries(HUES).flatMap(([hue, { tint, edge, fill, ink }]) => [
  [`${hue}Tint`, tint],
  [`${hue}Edge`, edge],
  [`${hue}Fill`, fill],
  [`${hue}Ink`, ink],
]);

const fonts = Object.entries(FONT_FAMILIES).map(([name, family]) => [
  name,
  createFont({ family, size: { true: 15 } }),
]);

export const theme = createTamagui({
  tokens: {
    color: { ...COLORS, ...Object.fromEntries(hueTokens) },
    radius: { row: 10, control: 12, card: 14, tile: 16, round: 24, true: 12 },
    size: { touch: TOUCH_SIZE, content: CONTENT_WIDTH, true: TOUCH_SIZE },
    space: { gutter: 16, true: 12 },
    zIndex: { true: 0 },
  },
  fonts: Object.fromEntries(fonts),
  themes: { light: { background: COLORS.page, color: COLORS.text } },
  settings: { defaultFont: "body", styleCompat: "react-native", defaultPosition: "relative" },
});

/** A `hue` variant for `styled()`. */
export const byHue = (styleOf) =>
  Object.fromEntries(Object.keys(HUES).map((hue) => [hue, styleOf(hue)]));
