import { render, screen } from "@testing-library/react-native";
import { installNativeModules, rootComponentOf } from "../stand-ins/native/index.js";
import { scratchFolder } from "../support/phone.js";

const native = installNativeModules(scratchFolder());

// require.context is Metro's. Jest gives each module its own require, with this one prototype.
function loadEntry() {
  const everyRequire = Object.getPrototypeOf(require);
  everyRequire.context = require("expo-router/testing-library").getMockContext;
  try {
    require("../../index.js");
  } finally {
    delete everyRequire.context;
  }
}

test("the phone's entry boots on the real adapters and reaches first run", async () => {
  const Root = rootComponentOf(loadEntry);
  render(<Root />);
  expect(await screen.findByText("Welcome to Dehleez", {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(native.ExpoScreenCapture.preventScreenCapture).toHaveBeenCalled();
});
