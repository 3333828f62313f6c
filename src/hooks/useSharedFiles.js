import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { ROUTES } from "../config/routes.js";
import { useAction } from "./useAction.js";
import { useIncoming, useJobs, useRunJob, useServices } from "./useApp.js";

/** Opens Received when another app has shared files, once the app is unlocked and at rest. */
export function useSharedFiles() {
  const { sharedFiles } = useServices().device;
  const takeShared = useIncoming((incoming) => incoming.takeShared);
  const isBusy = useJobs((jobs) => jobs.running !== null);
  const run = useRunJob();
  const receive = useEffectEvent(
    useAction(async () => {
      if (isBusy || !sharedFiles.areWaiting()) return;
      if (await run("Opening the files", (progress) => takeShared(progress).then(() => true)))
        router.navigate(ROUTES.received);
    }),
  );
  useEffect(() => {
    receive();
    return sharedFiles.subscribe(() => receive());
  }, [sharedFiles, isBusy]);
}
