import { registerRootComponent } from "expo";
import { createPhoneDevice } from "../../src/device/index.js";
import { DeviceCheck } from "./DeviceCheck.js";

const device = createPhoneDevice();

registerRootComponent(() => <DeviceCheck device={device} />);
