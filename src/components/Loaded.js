import { View } from "@tamagui/core";
import { ActivityIndicator } from "react-native";
import { useSession } from "../hooks/useApp.js";
import { COLORS } from "../theme/colors.js";
import { messageOf } from "../utils/errors.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";

export const Busy = () => (
  <View padding={32}>
    <ActivityIndicator size="large" color={COLORS.primary} aria-label="Loading" />
  </View>
);

const DAMAGED =
  "Part of the stored data is damaged. Files and backups that you shared are safe. Export what still opens, then set this data aside and restore a backup.";

function Failed({ error, retry }) {
  const setAside = useSession((session) => session.setAside);
  const isDamaged = error.code === "unreadable";
  return (
    <EmptyState
      icon="alert-circle"
      hue="red"
      title="This could not be opened"
      text={isDamaged ? DAMAGED : messageOf(error)}
    >
      <Button label="Try again" onPress={retry} />
      {isDamaged && <Button kind="outline" label="Set aside and start again" onPress={setAside} />}
    </EmptyState>
  );
}

/** Draws a query's busy and failed states, and hands its data to `children`. */
export function Loaded({ query, children }) {
  if (query.error) return <Failed error={query.error} retry={query.retry} />;
  return query.data === undefined ? <Busy /> : children(query.data);
}
