import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { ActivityIndicator } from "react-native";
import { useSession } from "../../hooks/useApp.js";
import { COLORS } from "../../theme/colors.js";
import { messageOf, reportCodeOf } from "../../utils/errors.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { ErrorText } from "./ErrorText.js";
import { Text } from "./Text.js";

export const Busy = () => (
  <View padding={32}>
    <ActivityIndicator size="large" color={COLORS.primary} aria-label="Loading" />
  </View>
);

const DAMAGED =
  "Part of the stored data is damaged. Files and backups that you shared are safe. Export what still opens, then set this data aside and restore a backup.";

const codeOf = ({ name, error }) => `Code: ${name} ${reportCodeOf(error)}`;

function Failed({ query }) {
  const { error, retry } = query;
  const setAside = useSession((session) => session.setAside);
  const isDamaged = error.code === "unreadable";
  return (
    <EmptyState
      icon="alert-circle"
      hue="red"
      title="This could not be opened"
      text={isDamaged ? DAMAGED : messageOf(error)}
    >
      <Text kind="meta" textAlign="center">
        {codeOf(query)}
      </Text>
      <Button label="Try again" onPress={retry} />
      {isDamaged && <Button kind="outline" label="Set aside and start again" onPress={setAside} />}
    </EmptyState>
  );
}

/** For a read that its screen can stand without. It draws nothing unless the read has failed. */
export const ReadFailure = ({ query, what }) =>
  query.error && (
    <YStack gap={4} padding={8}>
      <ErrorText message={`${what} could not be read. ${messageOf(query.error)}`} />
      <Text kind="meta">{codeOf(query)}</Text>
      <Button kind="outline" label="Try again" onPress={query.retry} />
    </YStack>
  );

/** Draws a query's busy and failed states, and hands its data to `children`. */
export function Loaded({ query, children }) {
  if (query.error) return <Failed query={query} />;
  return query.data === undefined ? <Busy /> : children(query.data);
}
