import { ROUTES } from "../../config/routes.js";
import { countOfChildren } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useBackup } from "../../hooks/useBackup.js";
import { useGo } from "../../hooks/useGo.js";
import { useRead } from "../../hooks/useRead.js";
import { countOf } from "../../utils/text.js";
import { RowGroup } from "../ui/Card.js";
import { ListRow } from "../ui/ListRow.js";
import { ReadFailure } from "../ui/Loaded.js";

function useSafetyTasks({ hasRecoveryCode = true, isDue, dateNotice: wrongDate } = {}) {
  const [go, backUp] = [useGo(), useBackup()];
  return {
    urgent: [wrongDate && { text: wrongDate, icon: "time", hue: "red" }],
    later: [
      !hasRecoveryCode && {
        text: isDue ? "Make a recovery code, then back up" : "Make a recovery code",
        icon: "key",
        hue: "slate",
        onPress: () => go.to(ROUTES.recovery),
      },
      hasRecoveryCode &&
        isDue && { text: "No backup for a week. Back up now", icon: "archive", onPress: backUp },
    ],
  };
}

function useFollowUpTasks({ due, unsent, unfinishedFor } = {}) {
  const go = useGo();
  return [
    unfinishedFor && {
      text: "Continue the follow-up",
      icon: "create",
      hue: "slate",
      onPress: () => go.to(ROUTES.followUp, { id: unfinishedFor }),
    },
    unsent > 0 && {
      text: `${countOf(unsent, "follow-up entry", "follow-up entries")} not yet sent`,
      icon: "share-social",
      hue: "teal",
      onPress: () => go.to(ROUTES.export, { scope: "all" }),
    },
    due > 0 && {
      text: `${countOfChildren(due)} due for follow-up`,
      icon: "footsteps",
      hue: "blue",
      onPress: () => go.toChildren({ list: "due" }),
    },
  ];
}

/** All that waits, in one card: the role's own `tasks`, as `{ text, icon, hue, onPress }`, and both roles' ones. */
export function ToDo({ tasks, followUp, children }) {
  const status = useRead(useServices().backups.status);
  const safety = useSafetyTasks(status.data);
  const all = [
    ...safety.urgent,
    ...tasks,
    ...useFollowUpTasks(followUp.data),
    ...safety.later,
  ].filter(Boolean);
  return (
    <RowGroup title="To do">
      {all.map(({ text, hue = "amber", ...row }) => (
        <ListRow key={text} title={text} hue={hue} {...row} />
      ))}
      {all.length === 0 && status.data && followUp.data && (
        <ListRow icon="checkmark" hue="green" title="Nothing is waiting" />
      )}
      {children}
      <ReadFailure query={followUp} what="Follow-up" />
      <ReadFailure query={status} what="The state of your backups" />
    </RowGroup>
  );
}
