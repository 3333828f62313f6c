import fs from "node:fs";
import path from "node:path";
import { act, fireEvent, renderRouter, screen, waitFor, within } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { AppProvider } from "../../src/components/shell/AppProvider.js";
import { unlock } from "./flows.js";

/** How long a person looks at what they have typed. */
export const GLANCE_MS = 200;
const PATIENCE = { timeout: 2000, interval: 250 };

/** Lets the app's timers run for that long, on a phone whose clock moves with them. */
const passTime = (device, milliseconds) =>
  act(async () => {
    device.clock.advance(milliseconds);
    await jest.advanceTimersByTimeAsync(milliseconds);
  });

/** A person at the Android app, with the same verbs as `browserUser.js` so that both share `flows.js`. */
function createScreenUser(device) {
  const settle = () => passTime(device, 0);
  const shownTexts = () =>
    screen.queryAllByText(/\w/).map(({ props }) =>
      [props.children]
        .flat()
        .filter((part) => typeof part !== "object")
        .join(""),
    );
  const until = (what, find) =>
    waitFor(() => {
      const found = find();
      if (!found)
        throw new Error(
          `Expected ${what}. The screen shows: ${shownTexts().join(" | ").replaceAll("\n", " ")}`,
        );
      return found;
    }, PATIENCE);

  const controlsIn = (scope, name) =>
    scope
      .queryAllByLabelText(name)
      .filter(({ props }) => props.accessible && props.role !== "group");
  const control = (name) => until(`a control "${name}"`, () => controlsIn(screen, name).at(-1));
  const input = (label) =>
    until(`an input "${label}"`, () =>
      screen.queryAllByLabelText(label).findLast(({ type }) => type === "TextInput"),
    );
  const optionsOf = (group, name) =>
    screen.queryAllByLabelText(group).flatMap((each) => controlsIn(within(each), name));

  async function fire(element, ...event) {
    const target = await element;
    await act(async () => fireEvent(target, ...event));
    await settle();
  }
  const tap = (name) => fire(control(name), "press");

  return {
    control,
    input,
    fire,
    tap,
    choose: (group, name) =>
      fire(
        until(`"${name}" in "${group}"`, () => optionsOf(group, name).at(-1)),
        "press",
      ),
    type: (label, text) =>
      fire(input(label), "changeText", text).then(() =>
        act(() => jest.advanceTimersByTimeAsync(GLANCE_MS)),
      ),
    valueOf: async (label) => (await input(label)).props.value,
    see: (text) => until(`the text "${text}"`, () => screen.queryAllByText(text)[0]),
    seeNo: (text) => until(`no text "${text}"`, () => screen.queryAllByText(text).length === 0),
    seeControl: control,
    labelsLike: (name) =>
      controlsIn(screen, name).map(({ props }) => props.accessibilityLabel ?? props["aria-label"]),
    optionsOf: (group) =>
      [...new Set(optionsOf(group, /./))]
        .filter(({ props }) => props.role === "radio")
        .map(({ props }) => props.accessibilityLabel),
    wait: (milliseconds) => passTime(device, milliseconds),

    async seeDetails(details) {
      for (const line of Object.entries(details).map((pair) => pair.join(": "))) {
        await until(line, () => screen.queryAllByLabelText(line)[0]);
      }
    },

    async pressBackButton() {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
      await settle();
    },

    async doubleTap(name) {
      const target = await control(name);
      await act(async () => [1, 2].forEach(() => fireEvent.press(target)));
      await settle();
    },

    async receive(share) {
      const before = device.sharing.shared.length;
      await share();
      const { uri } = await until("a shared file", () => device.sharing.shared[before]);
      return { name: path.basename(uri), content: fs.readFileSync(uri) };
    },

    async pickFiles(name, files) {
      device.filePicker.willPick(files);
      await tap(name);
    },

    async shareToApp(files) {
      await act(() => device.sharedFiles.arrive(files));
      await settle();
    },

    /** Puts the app in the background while `meanwhile` happens. */
    async leaveApp(meanwhile) {
      await act(() => device.appState.changeTo("background"));
      await meanwhile();
      await act(() => device.appState.changeTo("active"));
      await settle();
    },
  };
}

/** A cold start of the real routes on a phone of `phone.js`. Its own `services` can look on. */
export async function startApp({ device }, initialUrl = "/") {
  if (!screen.isDetached) screen.unmount();
  const newProcess = { ...device };
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AppProvider device={newProcess}>{children}</AppProvider>,
  });
  await passTime(device, 0);
  return createScreenUser(device);
}

export async function openApp(phone) {
  const user = await startApp(phone);
  await unlock(user);
  return user;
}
