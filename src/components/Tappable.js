import { Pressable } from "react-native";
import { DOUBLE_TAP } from "../config/limits.js";
import { useAction } from "../hooks/useAction.js";

const PRESSED = { opacity: 0.65 };

// For the whole app, since the second tap lands on whatever the first has put under the finger.
let lastTap = {};

function isSecondOfDoubleTap({ pageX, pageY, timeStamp, timestamp = timeStamp } = {}) {
  const before = lastTap;
  lastTap = { pageX, pageY, timestamp };
  // A key or a screen reader presses at no place.
  return (
    pageY > 0 &&
    timestamp - before.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < DOUBLE_TAP.distance
  );
}

/** Under every control. A double tap acts once, a tap waits for the last one's work, and a failure is shown. */
export function Tappable({ onPress, role = "button", label, style, ...rest }) {
  const act = useAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => void (isSecondOfDoubleTap(event?.nativeEvent) || act())}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...rest}
    />
  );
}
