import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";

export function ErrorText({ message }) {
  // A browser speaks an alert by itself; a phone has to be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Row gap={6}>
      <Icon name="alert-circle" size={16} hue="red" />
      <Text role="alert" kind="note" hue="red">
        {message}
      </Text>
    </Row>
  );
}
