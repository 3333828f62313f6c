import { TamaguiProvider } from "@tamagui/core";
import { useFonts } from "expo-font";
import { useState } from "react";
import { ScrollView } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { Button } from "../../src/components/ui/Button.js";
import { Heading, Text } from "../../src/components/ui/Text.js";
import { AppContext } from "../../src/hooks/useApp.js";
import { createDialogStore } from "../../src/store/dialog.store.js";
import { HUES } from "../../src/theme/colors.js";
import { FONT_FILES } from "../../src/theme/fonts.js";
import { theme } from "../../src/theme/index.js";
import { CONTRACT } from "../../test/contract/index.js";
import { BY_HAND } from "./byHand.js";

const outcomeOf = (promise) =>
  promise.then(
    (result) => ({ passed: true, detail: JSON.stringify(result) }),
    (error) => ({ passed: false, detail: [error.message, error.cause?.message].join(" ") }),
  );

const Outcome = ({ name, passed, detail }) => (
  <Text color={(passed ? HUES.green : HUES.red).ink}>
    {passed ? "Pass" : "Fail"}: {name}
    {detail && `\n${detail}`}
  </Text>
);

function Contract({ device }) {
  const [outcomes, setOutcomes] = useState(null);
  const running = outcomes !== null && outcomes.length < CONTRACT.length;
  const failed = outcomes?.filter(({ passed }) => !passed).length;

  async function run() {
    setOutcomes([]);
    for (const { part, name, expectOf } of CONTRACT) {
      const outcome = { name: `${part}, ${name}`, ...(await outcomeOf(expectOf(device))) };
      setOutcomes((earlier) => [...earlier, outcome]);
    }
  }
  return (
    <>
      <Button label="Run the checks" disabled={running} onPress={run} />
      {outcomes && (
        <Heading>
          {running ? "Running…" : `${outcomes.length - failed} passed, ${failed} failed`}
        </Heading>
      )}
      {outcomes?.map((outcome) => (
        <Outcome key={outcome.name} {...outcome} />
      ))}
    </>
  );
}

function CallButton({ label, call }) {
  const [outcome, setOutcome] = useState(null);
  return (
    <>
      <Button kind="outline" label={label} onPress={() => outcomeOf(call()).then(setOutcome)} />
      {outcome && <Outcome name={label} {...outcome} />}
    </>
  );
}

/** Tries a device's calls without starting the app, so no survey data or key is opened. */
export function DeviceCheck({ device }) {
  useFonts(FONT_FILES);
  const [forButtons] = useState(() => ({ dialogs: createDialogStore(device) }));
  const { Host } = device.datePicker;
  return (
    <AppContext value={forButtons}>
      <TamaguiProvider config={theme} defaultTheme="light">
        <SafeAreaProvider>
          <SafeAreaView style={{ flex: 1 }}>
            <ScrollView contentContainerStyle={{ padding: 16, gap: 12 }}>
              <Heading>Device check</Heading>
              <Contract device={device} />
              <Heading>Try and watch</Heading>
              {Object.entries(BY_HAND).map(([label, call]) => (
                <CallButton key={label} label={label} call={() => call(device)} />
              ))}
            </ScrollView>
          </SafeAreaView>
          <Host />
        </SafeAreaProvider>
      </TamaguiProvider>
    </AppContext>
  );
}
