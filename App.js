import { ExpoRoot } from "expo-router";
import { AppProvider } from "./src/components/shell/AppProvider.js";

const routes = require.context("./app");

/** The whole app, on the device that its entry hands in. */
export function App({ device }) {
  return (
    <AppProvider device={device}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
