import { TamaguiProvider } from "@tamagui/core";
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

// Android can mount the app again in a living process, which must not open the database twice.
const apps = new WeakMap();

function appOn(device) {
  if (!apps.has(device)) apps.set(device, createApp(device));
  return apps.get(device);
}

export function AppProvider({ device, children }) {
  return (
    <AppContext value={appOn(device)}>
      <TamaguiProvider config={theme} defaultTheme="light">
        {children}
      </TamaguiProvider>
    </AppContext>
  );
}
