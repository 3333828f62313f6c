import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { CONTRACT } from "../contract/index.js";
import { installNativeModules, rootComponentOf } from "../stand-ins/native/index.js";
import { scratchFolder } from "../support/phone.js";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The preset resolves the Android picker, which is no view.
jest.mock("@react-native-community/datetimepicker", () => "DateWheel");

const native = installNativeModules(scratchFolder());
const Root = rootComponentOf(() => require("../../dev/device-check/index.js"));

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const see = (text) => screen.findByText(text, {}, { timeout: 30_000 });

test("the device check lists what passed and what failed", async () => {
  native.ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error("Could not decrypt"));
  render(<Root />);
  press("Run the checks");
  await see(`${CONTRACT.length - 1} passed, 1 failed`);
  await see(/^Fail: secrets, .*Could not decrypt/);
});

test("on iOS a date is picked in a sheet, and closing the sheet picks none", async () => {
  render(<Root />);
  jest.replaceProperty(Platform, "OS", "ios");
  press("Pick a date");
  fireEvent(screen.UNSAFE_getByType("DateWheel"), "valueChange", {}, new Date(2015, 2, 4, 23, 59));
  press("Done");
  await see(/"2015-03-04"/);

  press("Pick a date");
  press("Close");
  await see(/Pick a date null/);
  expect(screen.queryByText("Choose a date")).toBeNull();
});
