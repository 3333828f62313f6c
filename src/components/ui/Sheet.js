import { styled } from "@tamagui/core";
import { Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomCover } from "../../hooks/useKeyboard.js";
import { IconButton } from "./Button.js";
import { Column, Fill, Row } from "./Layout.js";
import { Footer } from "./Screen.js";
import { Heading } from "./Text.js";

const Panel = styled(Column, {
  flexShrink: 1,
  overflow: "hidden",
  backgroundColor: "$surface",
  borderTopLeftRadius: "$tile",
  borderTopRightRadius: "$tile",
  variants: {
    tall: { true: { height: "88%" } },
    atTop: { true: { width: "94%", borderRadius: "$tile" } },
  },
});

/**
 * A bottom sheet, open for as long as it is mounted. The platform's Modal gives it Android's back
 * button and keeps focus and the screen reader inside. One that is typed into stands `atTop`, since
 * Android may not report a keyboard that opens over a Modal.
 */
export function Sheet({ title, tall, atTop, footer, onClose, children }) {
  const clearance = useSafeAreaInsets().top + 16;
  const bottom = useBottomCover();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* The panel comes first, so that focus starts in it and not on the backdrop. */}
      <Fill
        backgroundColor="$scrim"
        flexDirection={atTop ? "column" : "column-reverse"}
        paddingTop={clearance}
      >
        <Panel tall={tall} atTop={atTop} paddingBottom={atTop ? 0 : bottom}>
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
          style={{ flexGrow: 1, minHeight: atTop ? bottom : 0 }}
        />
      </Fill>
    </Modal>
  );
}
