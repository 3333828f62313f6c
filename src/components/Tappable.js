import { Pressable } from "react-native";
import { useAction } from "../hooks/useAction.js";

const PRESSED = { opacity: 0.65 };

/** Under every control. A tap is ignored while the last one is at work, and a failure is shown. */
export function Tappable({ onPress, role = "button", label, style, ...rest }) {
  const act = useAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => void act()}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...rest}
    />
  );
}
