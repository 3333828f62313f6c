import { useFocusEffect } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import { messageOf } from "../utils/errors.js";
import { useAsk, useServices, useSession } from "./useApp.js";
import { useLeaveGuard } from "./useLeaveGuard.js";

export function useSaveState(select) {
  const { autosave } = useServices();
  return useSyncExternalStore(autosave.subscribe, () => select(autosave.state()));
}

/**
 * Holds every way out of a form until what was typed is saved and `mayLeave()` agrees. It also
 * notes the form as open, for Home to offer after the lock.
 */
export function useSaveOnLeaving({ householdId, childId }, mayLeave = () => true) {
  const { autosave } = useServices();
  const ask = useAsk();
  const setOpenForm = useSession((session) => session.setOpenForm);

  useFocusEffect(
    useCallback(() => setOpenForm({ householdId, childId }), [setOpenForm, householdId, childId]),
  );

  useLeaveGuard(async () => {
    await autosave.flushAndRetry();
    const { error } = autosave.state();
    const isAgreed = error
      ? await ask({
          title: "Not saved yet",
          message: `${messageOf(error)} Dehleez keeps trying, but what you last typed is lost if the app closes first.`,
          yes: "Leave anyway",
          no: "Stay",
        })
      : await mayLeave();
    if (isAgreed) setOpenForm(null);
    return isAgreed;
  });
}
