import { ROUTES } from "../config/routes.js";
import { useAsk, useRunJob, useServices, useTell } from "./useApp.js";
import { useGo } from "./useGo.js";

/** Makes a backup, and counts it only once it has left the app. */
export function useBackup() {
  const { access, backups, outbox } = useServices();
  const [ask, tell, run, go] = [useAsk(), useTell(), useRunJob(), useGo()];

  async function isShared(file) {
    await outbox.share(file);
    return ask({
      title: "Did the backup go?",
      message:
        "Dehleez cannot see whether it was sent. It keeps you safe only once it is off this phone.",
      yes: "Yes, it went",
      no: "No",
    });
  }

  return async () => {
    if (!(await access.hasRecoveryCode())) return go.to(ROUTES.recovery);
    const way = await ask({
      title: "Back up now",
      message:
        "Send the backup to yourself, or save it to a memory card. Only your recovery code opens it.",
      choices: [
        { code: "shared", label: "Share the backup" },
        { code: "saved", label: "Save to a folder" },
      ],
    });
    const file = way && (await run("Backing up", backups.create));
    if (!file || !(await (way === "saved" ? outbox.saveToFolder(file) : isShared(file))))
      return undefined;
    await backups.noteKept(way);
    return (
      way === "saved" &&
      tell(
        "Backup saved",
        `${file.fileName} is in the folder that you chose. Keep a copy away from this phone too.`,
      )
    );
  };
}
