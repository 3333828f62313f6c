import { YStack } from "@tamagui/stacks";
import { useEffect } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import { useJobs, useSession } from "../../hooks/useApp.js";
import { Bar } from "../ui/Bar.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Column, Fill } from "../ui/Layout.js";
import { Text } from "../ui/Text.js";

function Progress() {
  const { title, percent, detail, cancel } = useJobs((jobs) => jobs.running) ?? {};
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return undefined;
    // The back button must not leave the screen under the work, nor throw the work away.
    return BackHandler.addEventListener("hardwareBackPress", () => true).remove;
  }, []);
  return (
    <YStack
      role="dialog"
      aria-modal
      aria-label={title}
      position="absolute"
      inset={0}
      padding={24}
      justifyContent="center"
      backgroundColor="$scrim"
    >
      <Column maxWidth={420}>
        <Card title={title}>
          <YStack
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            gap={6}
          >
            <Bar done={percent} whole={100} />
            <Text kind="meta">{detail ? `${percent}% · ${detail}` : `${percent}%`}</Text>
          </YStack>
          <Button kind="outline" label="Cancel" onPress={cancel} />
        </Card>
      </Column>
    </YStack>
  );
}

/** Covers the app during long work. It is no Modal, since iOS drops a share sheet opened as one closes. */
export function JobCover({ children }) {
  const isRunning = useJobs((jobs) => jobs.running !== null);
  const isLocked = useSession((session) => session.status === "locked");
  const isCovered = isRunning && !isLocked;
  return (
    <Fill>
      <Fill aria-hidden={isCovered} collapsable={false}>
        {children}
      </Fill>
      {isCovered && <Progress />}
    </Fill>
  );
}
