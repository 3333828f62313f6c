import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../App.js";
import { createServices } from "../src/services/index.js";
import { createBrowserDevice, eraseBrowserDevice } from "../test/stand-ins/browser/index.js";
import { injectFaults } from "../test/stand-ins/faults.js";
import { DEMOS } from "./demo.js";
import { Desk } from "./Desk.js";

async function replaceStored(start, households) {
  await eraseBrowserDevice();
  const device = await createBrowserDevice();
  const services = createServices(device);
  await DEMOS[start]?.(services, households && Number(households));
  await services.session.close();
  window.location.replace("/");
}

async function run(call, fault) {
  const device = await createBrowserDevice();
  if (call) {
    window.faults = injectFaults(device);
    window.faults.failAlways(call, fault);
  }
  registerRootComponent(() => (
    <Desk>
      <App device={device} />
    </Desk>
  ));
}

// ?start=fresh, ?start=officer or ?start=surveyor&households=100 replaces what is stored.
// ?fail=database.open&as=disk_full makes that device call fail, to show its screen.
const query = Object.fromEntries(new URLSearchParams(window.location.search));
if (query.start) replaceStored(query.start, query.households);
else run(query.fail, query.as);
