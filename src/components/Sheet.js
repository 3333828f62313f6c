import { styled } from "@tamagui/core";
import { Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button.js";
import { Column, Fill, Row } from "./Layout.js";
import { AboveKeyboard, Footer } from "./Screen.js";
import { Heading } from "./Text.js";

const Panel = styled(Column, {
  flexShrink: 1,
  overflow: "hidden",
  backgroundColor: "$surface",
  borderTopLeftRadius: "$tile",
  borderTopRightRadius: "$tile",
  variants: { tall: { true: { height: "88%" } } },
});

/**
 * A bottom sheet, open for as long as it is mounted. The platform's Modal gives it Android's back
 * button and keeps focus and the screen reader inside.
 */
export function Sheet({ title, tall, footer, onClose, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        {(bottom) => (
          // Reversed, so that focus starts in the panel and not on the backdrop above it.
          <Fill backgroundColor="$scrim" flexDirection="column-reverse">
            <Panel tall={tall} paddingBottom={bottom}>
              <Row paddingLeft="$gutter" paddingRight={8} paddingTop={8}>
                <Heading flex={1}>{title}</Heading>
                <IconButton kind="quiet" icon="close" label="Close" onPress={onClose} />
              </Row>
              {children}
              {footer && <Footer>{footer}</Footer>}
            </Panel>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={{ flexGrow: 1, minHeight: top + 16 }}
            />
          </Fill>
        )}
      </AboveKeyboard>
    </Modal>
  );
}
