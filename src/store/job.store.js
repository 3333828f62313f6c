import { createStore } from "zustand";

/** Long work lives here and not in a screen, so that it outlasts the lock. */
export const createJobStore = (session, { appState }, dialogs) =>
  createStore((set, get) => ({
    running: null,

    /** Gives what `work({ signal, onProgress })` gives, or null if cancelled or another is running. */
    async run(title, work) {
      if (get().running) return null;
      const controller = new AbortController();
      const job = { title, cancel: () => controller.abort() };
      set({ running: job });
      // A sleeping phone may stop the work. The work goes on even if this fails.
      const keepAwake = (isOn) => appState.keepAwake(isOn).catch(dialogs.getState().showFailure);
      keepAwake(true);
      try {
        const onProgress = (progress) => set({ running: { ...job, ...progress } });
        return await work({ signal: controller.signal, onProgress });
      } catch (error) {
        if (error.code === "cancelled") return null;
        throw error;
      } finally {
        keepAwake(false);
        // What follows a job, such as a share sheet, must not open over the lock screen.
        await session.getState().untilUnlocked();
        set({ running: null });
      }
    },
  }));
