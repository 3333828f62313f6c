import { useSyncExternalStore } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

function subscribe(listener) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const currentHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

export const useIsKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());

/**
 * How much of the screen's bottom the keyboard or the home bar covers. KeyboardAvoidingView would
 * miss a keyboard that is already open as the next form comes up.
 */
export function useBottomCover({ isOverTabs } = {}) {
  const homeBar = useSafeAreaInsets().bottom;
  const keyboard = useSyncExternalStore(subscribe, currentHeight);
  if (isOverTabs && keyboard === 0) return 0;
  // Android measures its keyboard from the top of the navigation bar, iOS from the screen's edge.
  return Platform.OS === "android" ? keyboard + homeBar : Math.max(keyboard, homeBar);
}
