import { useCallback } from "react";
import { useFirstRead } from "../../hooks/useQuery.js";
import { Fill } from "../Layout.js";
import { Busy, Loaded } from "../Loaded.js";
import { Screen } from "../Screen.js";

/** Reads what a form starts with from `service`, and only then draws it, so that it is drawn once. */
export function Opened({ service, args, title, icon, children }) {
  const read = useCallback(
    async (...given) => ({
      ...(await service.open(...given)),
      suggestions: await service.suggestions(),
    }),
    [service],
  );
  const query = useFirstRead(read, ...args);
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
