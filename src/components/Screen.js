import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header } from "./Header.js";
import { Column, Fill, Wrap } from "./Layout.js";

const FILL = { flex: 1 };

const FooterBar = styled(YStack, {
  backgroundColor: "$surface",
  borderTopWidth: 1,
  borderColor: "$hairline",
});

/** The main buttons, pinned above the keyboard. */
export const Footer = ({ children }) => (
  <FooterBar>
    <Column>
      <Wrap paddingHorizontal="$gutter" paddingVertical={10}>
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

/** Holds its children clear of the keyboard and the home bar. */
export function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
      {children(bottom)}
    </KeyboardAvoidingView>
  );
}

/** A header over `children`, which are a `Scroll` or a list, and perhaps a `Footer`. */
export const Screen = ({ header, children, ...headerProps }) => (
  <AboveKeyboard>
    {(bottom) => (
      <Fill backgroundColor="$page" paddingBottom={bottom}>
        {header ?? <Header {...headerProps} />}
        {children}
      </Fill>
    )}
  </AboveKeyboard>
);
