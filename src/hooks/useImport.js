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
    const added = await run("Importing", (progress) => imports.addPicked(picked, progress));
    if (added?.length === 1) go.to(ROUTES.fileResult, { seq: added[0] });
    // After Cancel the list shows which files had already gone in.
    else go.to(ROUTES.files, added ? { from: added[0] } : {});
  };
}
