import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { byHue } from "../../theme/index.js";
import { Heading, Text } from "./Text.js";

export const CardFrame = styled(YStack, {
  padding: 14,
  gap: 14,
  borderRadius: "$tile",
  borderWidth: 1,
  borderTopWidth: 3,
  borderColor: "$hairline",
  backgroundColor: "$surface",
  variants: { hue: byHue((hue) => ({ borderTopColor: `$${hue}Edge` })) },
});

export const Card = ({ title, note, hue = "blue", children }) => (
  <CardFrame hue={hue}>
    {title && <Heading>{title}</Heading>}
    {note && (
      <Text kind="meta" marginTop={-12}>
        {note}
      </Text>
    )}
    {children}
  </CardFrame>
);
