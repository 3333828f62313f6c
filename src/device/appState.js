import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Platform } from "react-native";

const FULL_BLUR = 1;

export const appState = {
  subscribe(listener) {
    let reported = AppState.currentState === "background" ? "background" : "active";
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS passes through "inactive" and back for a call or a notification, without leaving.
      if (state === reported || (state !== "active" && state !== "background")) return;
      reported = state;
      listener(state);
    });
    return () => subscription.remove();
  },

  keepAwake: (isOn) => (isOn ? activateKeepAwakeAsync : deactivateKeepAwake)("job"),

  // Android's flag goes with its window, and the library ignores a key that it has seen before.
  hideFromSwitcher: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : preventScreenCaptureAsync(randomUUID()),
};
