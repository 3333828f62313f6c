import { YStack } from "@tamagui/stacks";
import { FAILURES } from "../../config/failures.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Footer, Screen, Scroll } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { BrandHeader } from "./Brand.js";

const QUESTIONS = { happened: "What happened", safe: "What is safe", remedy: "What to do" };

export const Explanation = ({ title, ...answers }) => (
  <Card title={title}>
    {Object.entries(QUESTIONS).map(([key, question]) => (
      <YStack key={key}>
        <Text kind="label">{question}</Text>
        <Text kind="note">{answers[key]}</Text>
      </YStack>
    ))}
  </Card>
);

export const FailureScreen = ({ code, onRetry }) => (
  <Screen header={<BrandHeader />}>
    <Scroll>
      <Explanation {...(FAILURES[code] ?? FAILURES.unknown)} />
    </Scroll>
    <Footer>
      <Button grow label="Try again" onPress={onRetry} />
    </Footer>
  </Screen>
);
