import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./Text.js";

/** Text that a screen reader speaks as it appears. A browser goes by the role; a phone has to be asked. */
export function Announced({ message, role = "status", ...text }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role={role} kind="label" {...text}>
      {message}
    </Text>
  );
}
