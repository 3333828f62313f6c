import { use, useRef } from "react";
import { AppContext } from "./useApp.js";

/** Runs `work` unless it is still running, and shows its failure. */
export function useAction(work) {
  const { dialogs } = use(AppContext);
  const isRunning = useRef(false);
  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await work(...args);
    } catch (error) {
      dialogs.getState().showFailure(error);
    } finally {
      isRunning.current = false;
    }
  };
}
