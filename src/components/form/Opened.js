import { useFirstRead } from "../../hooks/useRead.js";
import { Fill } from "../ui/Layout.js";
import { Busy, Loaded } from "../ui/Loaded.js";
import { Screen } from "../ui/Screen.js";

/** Reads what a form starts with from `service`, and only then draws it, so that it is drawn once. */
export function Opened({ service, args, title, icon, children }) {
  const query = useFirstRead(service.open, ...args);
  if (query.data) return children(query.data);
  return query.error ? (
    <Screen title={title} icon={icon}>
      <Loaded query={query} />
    </Screen>
  ) : (
    <Fill backgroundColor="$page" justifyContent="center">
      <Busy />
    </Fill>
  );
}
