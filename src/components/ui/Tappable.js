import { Pressable } from "react-native";
import { useTap } from "../../hooks/useTap.js";

export const PRESSED = { opacity: 0.65 };

export function Tappable({ onPress, role = "button", label, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={useTap(onPress)}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...rest}
    />
  );
}
