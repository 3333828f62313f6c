import { TamaguiProvider } from "@tamagui/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { AppContext } from "../../hooks/useApp.js";
import { createServices } from "../../services/index.js";
import { createDialogStore } from "../../store/dialog.store.js";
import { createIncomingStore } from "../../store/incoming.store.js";
import { createJobStore } from "../../store/job.store.js";
import { createReads } from "../../store/reads.js";
import { createSessionStore } from "../../store/session.store.js";
import { theme } from "../../theme/index.js";

function createApp(device) {
  const services = createServices(device);
  const dialogs = createDialogStore(device);
  const reads = createReads(services);
  const session = createSessionStore(services, dialogs, reads);
  return {
    services,
    reads,
    dialogs,
    session,
    jobs: createJobStore(session, device, dialogs),
    incoming: createIncomingStore(services),
  };
}

// Android can mount the app again in a living process, which must not open the database twice.
const apps = new WeakMap();

function appOn(device) {
  if (!apps.has(device)) apps.set(device, createApp(device));
  return apps.get(device);
}

export function AppProvider({ device, children }) {
  const app = appOn(device);
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.reads.client}>
        <TamaguiProvider config={theme} defaultTheme="light">
          {children}
        </TamaguiProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
