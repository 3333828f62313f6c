import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { FONT_FILES } from "../theme/fonts.js";
import { useDialogs, useServices, useSession } from "./useApp.js";

SplashScreen.preventAutoHideAsync();

/** Opens the database and loads the fonts behind the splash screen. True once there is a screen to show. */
export function useStartUp() {
  const { appLifecycle } = useServices();
  const start = useSession((session) => session.start);
  const lock = useSession((session) => session.lock);
  const showFailure = useDialogs((dialogs) => dialogs.showFailure);
  const hasStarted = useSession((session) => session.status !== "starting");
  const [hasFonts, fontFailure] = useFonts(FONT_FILES);
  const isReady = hasStarted && (hasFonts || fontFailure !== null);

  useEffect(() => {
    if (!hasStarted) start();
  }, [hasStarted, start]);
  useEffect(
    () => appLifecycle.watch({ onLock: lock, onFailure: showFailure }),
    [appLifecycle, lock, showFailure],
  );
  // Nothing watches the time while the app is unmounted. After a crash, this also closes that screen.
  useEffect(() => lock, [lock]);
  useEffect(() => {
    if (fontFailure) showFailure(fontFailure);
  }, [fontFailure, showFailure]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
