import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { createContext, use } from "react";
import { ScrollView } from "react-native";
import { useBottomCover } from "../../hooks/useKeyboard.js";
import { Header } from "./Header.js";
import { Column, Fill, Wrap } from "./Layout.js";

const FooterBar = styled(YStack, {
  backgroundColor: "$surface",
  borderTopWidth: 1,
  borderColor: "$hairline",
});

/** The main buttons, pinned above the keyboard. */
export const Footer = ({ children }) => (
  <FooterBar>
    <Column>
      <Wrap paddingHorizontal="$gutter" paddingVertical={8}>
        {children}
      </Wrap>
    </Column>
  </FooterBar>
);

export const Scroll = ({ children, ...rest }) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...rest}>
    <Column padding="$gutter" gap={12}>
      {children}
    </Column>
  </ScrollView>
);

export const OverTabs = createContext(false);

/** A header over `children`, which are a `Scroll` or a list, and perhaps a `Footer`. */
export function Screen({ header, children, ...headerProps }) {
  const isOverTabs = use(OverTabs);
  return (
    <Fill backgroundColor="$page" paddingBottom={useBottomCover({ isOverTabs })}>
      {header ?? <Header back={!isOverTabs} {...headerProps} />}
      {children}
    </Fill>
  );
}
