import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { FailureScreen } from "../src/components/account/Failure.js";
import { DialogHost } from "../src/components/shell/DialogHost.js";
import { JobCover } from "../src/components/shell/JobCover.js";
import { SCREEN_OPTIONS } from "../src/components/shell/PlainStack.js";
import { useHome, useServices, useSession } from "../src/hooks/useApp.js";
import { useStartUp } from "../src/hooks/useStartUp.js";

function Routes() {
  const home = useHome();
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="index" />
      {["setup", "lock", "surveyor", "officer"].map((folder) => (
        <Stack.Protected key={folder} guard={home === folder}>
          <Stack.Screen name={folder} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={home !== "setup" && home !== "lock"}>
        <Stack.Screen name="(both)" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const isReady = useStartUp();
  const failure = useSession((session) => session.failure);
  const start = useSession((session) => session.start);
  if (!isReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      <JobCover>
        {failure ? <FailureScreen code={failure.code} onRetry={start} /> : <Routes />}
      </JobCover>
      <DialogHost />
      <DatePickerHost />
    </>
  );
}

function DatePickerHost() {
  const { Host } = useServices().device.datePicker;
  const isUnlocked = useSession((session) => session.status === "unlocked");
  return Host && isUnlocked ? <Host /> : null;
}

export const ErrorBoundary = ({ retry }) => <FailureScreen code="drawing" onRetry={retry} />;
