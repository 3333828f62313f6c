import { styled } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";

export const Row = styled(XStack, { alignItems: "center", gap: 10 });

/** Side by side while they fit, which large text changes. */
export const Wrap = styled(XStack, { flexWrap: "wrap", columnGap: 8, rowGap: 8 });

/** Takes the room that its neighbours leave. */
export const Fill = styled(YStack, { flex: 1, minWidth: 0, minHeight: 0 });

/** Keeps lines short on a tablet. */
export const Column = styled(YStack, { width: "100%", maxWidth: "$content", alignSelf: "center" });
