import { registerRootComponent } from "expo";
import { Appearance } from "react-native";
import { App } from "./App.js";
import { createPhoneDevice } from "./src/device/index.js";

// Android's own dialogs would otherwise follow the phone into dark mode.
Appearance.setColorScheme("light");

const device = createPhoneDevice();

registerRootComponent(() => <App device={device} />);
