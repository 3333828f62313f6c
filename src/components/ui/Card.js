import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { Heading, Text } from "./Text.js";

export const CardFrame = styled(YStack, {
  padding: 14,
  gap: 14,
  borderRadius: "$tile",
  borderWidth: 1,
  borderColor: "$hairline",
  backgroundColor: "$surface",
  variants: { flush: { true: { padding: 0, gap: 0, overflow: "hidden" } } },
});

export const Card = ({ title, note, children }) => (
  <CardFrame>
    {Boolean(title) && (
      <YStack>
        <Heading>{title}</Heading>
        {Boolean(note) && <Text kind="meta">{note}</Text>}
      </YStack>
    )}
    {children}
  </CardFrame>
);

/** A card of `ListRow`s. */
export const RowGroup = ({ title, children }) => (
  <CardFrame flush>
    {title && (
      <Heading paddingHorizontal={14} paddingTop={10}>
        {title}
      </Heading>
    )}
    <YStack marginBottom={-1}>{children}</YStack>
  </CardFrame>
);
