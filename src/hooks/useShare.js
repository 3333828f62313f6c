import { useRunJob, useServices } from "./useApp.js";

/** Runs `write(progress)` as a job, then offers its file to the share sheet. */
export function useShare() {
  const { outbox } = useServices();
  const run = useRunJob();
  return async (title, write) => {
    const file = await run(title, write);
    if (file) await outbox.share(file);
  };
}
