import { styled } from "@tamagui/core";
import { byHue } from "../../theme/index.js";
import { Text } from "./Text.js";

const Tag = styled(Text, {
  paddingHorizontal: 8,
  borderRadius: "$row",
  borderWidth: 1,
  backgroundColor: "$surface",
  variants: { edge: byHue((hue) => ({ borderColor: `$${hue}Edge` })) },
});

export const Badge = ({ label, hue }) => (
  <Tag kind="tag" hue={hue} edge={hue}>
    {label}
  </Tag>
);
