import { isWeb } from "@tamagui/core";
import { useRef } from "react";
import { DOUBLE_TAP } from "../config/limits.js";
import { TOUCH_SIZE } from "../theme/index.js";
import { useAction } from "./useAction.js";

// For the whole app, since the second tap lands on whatever the first has put under the finger.
let lastTap = {};

const distance = (one, other) => Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);

function isSecondOfDoubleTap({ pageX, pageY, timeStamp, timestamp = timeStamp } = {}) {
  const before = lastTap;
  lastTap = { pageX, pageY, timestamp };
  // A key or a screen reader presses at no place.
  return (
    pageY > 0 &&
    timestamp - before.timestamp < DOUBLE_TAP.ms &&
    distance(lastTap, before) < DOUBLE_TAP.distance
  );
}

/** Under every control. A double tap acts once, a tap waits for the last one's work, and a failure is shown. */
export function useTap(work) {
  const act = useAction(work);
  return (event) => void (isSecondOfDoubleTap(event?.nativeEvent) || act());
}

const ACTIVATE = [{ name: "activate" }];

/**
 * The props that give a Tamagui control `useTap`. On a phone Tamagui hears no screen reader, and
 * takes a finger that has slid away for a tap.
 */
export function useTamaguiTap(work) {
  const tap = useTap(work);
  const start = useRef({});
  if (isWeb) return { onPress: tap };
  return {
    accessible: true,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: () => tap(),
    onPressIn: ({ nativeEvent }) => void (start.current = { ...nativeEvent }),
    onPress: (event) =>
      distance(start.current, event?.nativeEvent ?? {}) > TOUCH_SIZE || tap(event),
  };
}
