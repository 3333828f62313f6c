import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGo } from "../hooks/useGo.js";
import { IconButton } from "./Button.js";
import { IconSquare } from "./Icon.js";
import { Column, Fill } from "./Layout.js";
import { Text } from "./Text.js";

const Bar = styled(YStack, {
  backgroundColor: "$surface",
  borderBottomWidth: 1,
  borderColor: "$hairline",
});

export function HeaderBar({ children }) {
  return (
    <Bar paddingTop={useSafeAreaInsets().top}>
      <Column
        flexDirection="row"
        alignItems="center"
        gap={10}
        paddingHorizontal="$gutter"
        paddingVertical={8}
      >
        {children}
      </Column>
    </Bar>
  );
}

// The header never scrolls away, so in the largest text it would leave a form no room.
export const HEADER_TEXT_GROWTH = 1.3;

export function Header({ title, subtitle, icon, hue = "blue", back = true, action }) {
  const go = useGo();
  return (
    <HeaderBar>
      {back && <IconButton icon="arrow-back" label="Back" onPress={go.back} />}
      <IconSquare name={icon} hue={hue} />
      <Fill>
        <Text
          kind="title"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_TEXT_GROWTH}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text kind="meta" numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {action}
    </HeaderBar>
  );
}
