import { ROUTES } from "../config/routes.js";
import { useRunJob, useServices } from "./useApp.js";
import { useGo } from "./useGo.js";

/** Picks files, imports them and shows their results. */
export function useImport() {
  const { imports } = useServices();
  const run = useRunJob();
  const go = useGo();
  return async () => {
    const picked = await imports.pick();
    if (picked.length === 0) return;
    const [latest] = await receivedFiles.list({ offset: 0, limit: 1 });
    const added = await run("Importing", (progress) => imports.addPicked(picked, progress));
    if (added?.length === 1) go.to(ROUTES.fileResult, { seq: added[0] });
    else go.to(ROUTES.pickResults, { from: (latest?.seq ?? 0) + 1, picked: picked.length });
  };
}
