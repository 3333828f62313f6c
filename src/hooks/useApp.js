import { createContext, use } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

export const useServices = () => use(AppContext).services;
export const useSession = (select) => useStore(use(AppContext).session, select);
export const useDialogs = (select) => useStore(use(AppContext).dialogs, select);
export const useJobs = (select) => useStore(use(AppContext).jobs, select);

export const useIncoming = (select) => useStore(use(AppContext).incoming, select);

export const useProfile = () => useSession((session) => session.profile);
export const useAsk = () => useDialogs((dialogs) => dialogs.ask);
export const useTell = () => useDialogs((dialogs) => dialogs.tell);
export const useRunJob = () => useJobs((jobs) => jobs.run);

/** Which of ROUTES is home just now. The root layout mounts no route that belongs to another. */
export const useHome = () =>
  useSession(({ status, profile }) => {
    if (status !== "unlocked") return status === "setup" ? "setup" : "lock";
    const area = profile.role === "officer" ? profile.activeDistrictCode : profile.activeBlockCode;
    return area ? profile.role : "area";
  });
