import { styled } from "@tamagui/core";
import { byHue } from "../../theme/index.js";
import { Text } from "./Text.js";

const Tag = styled(Text, {
  paddingHorizontal: 8,
  borderRadius: "$row",
  paddingVertical: 1,
  variants: { tint: byHue((hue) => ({ backgroundColor: `$${hue}Tint` })) },
});

export const Badge = ({ label, hue }) => (
  <Tag kind="tag" hue={hue} tint={hue}>
    {label}
  </Tag>
);
