import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGo } from "../../hooks/useGo.js";
import { IconButton } from "./Button.js";
import { HueIcon } from "./Icon.js";
import { Column, Fill, Row } from "./Layout.js";
import { Text } from "./Text.js";

const Band = styled(YStack, {
  backgroundColor: "$surface",
  borderBottomWidth: 1,
  borderColor: "$hairline",
});

/** The white band at the top of a screen, which a list's filters continue. */
export const TopBar = (column) => (
  <Band>
    <Column paddingVertical={4} {...column} />
  </Band>
);

export const HeaderBar = ({ children }) => (
  <TopBar
    flexDirection="row"
    alignItems="center"
    gap={10}
    marginTop={useSafeAreaInsets().top}
    paddingHorizontal="$gutter"
    paddingVertical={8}
  >
    {children}
  </TopBar>
);

// The header never scrolls away, so in the largest text it would leave a form no room.
export const HEADER_TEXT_GROWTH = 1.3;

const BackButton = () => <IconButton icon="arrow-back" label="Back" onPress={useGo().back} />;

export function Header({ title, subtitle, mark, icon, hue = "blue", back = true, action }) {
  return (
    <HeaderBar>
      {back && <BackButton />}
      <HueIcon name={icon} hue={hue} />
      <Fill>
        <Text
          kind="title"
          role="heading"
          aria-level={1}
          numberOfLines={title.includes(" ") ? 2 : 1}
          maxFontSizeMultiplier={HEADER_TEXT_GROWTH}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Row justifyContent="space-between">
            <Text kind="meta" numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
              {subtitle}
            </Text>
            {mark}
          </Row>
        )}
      </Fill>
      {action}
    </HeaderBar>
  );
}
