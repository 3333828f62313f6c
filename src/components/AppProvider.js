import { TamaguiProvider } from "@tamagui/core";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppContext } from "../hooks/useApp.js";
import { createServices } from "../services/index.js";
import { createDialogStore } from "../store/dialog.store.js";
import { createJobStore } from "../store/job.store.js";
import { createSessionStore } from "../store/session.store.js";
import { theme } from "../theme/index.js";

function createApp(device) {
  const services = createServices(device);
  const dialogs = createDialogStore(device);
  const session = createSessionStore(services, dialogs);
  return { services, dialogs, session, jobs: createJobStore(session) };
}

export function AppProvider({ device, children }) {
  const [app] = useState(() => createApp(device));
  return (
    <AppContext value={app}>
      <TamaguiProvider config={theme} defaultTheme="light">
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </TamaguiProvider>
    </AppContext>
  );
}
