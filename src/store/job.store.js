import { createStore } from "zustand";

/** Long work lives here and not in a screen, so that it outlasts the lock. */
export const createJobStore = (session, { appState }, dialogs) =>
  createStore((set, get) => ({
    running: null,

    /** Gives what `work({ signal, onProgress })` gives, or null if cancelled or another is running. */
    async run(title, work) {
      if (get().running) return null;
      const controller = new AbortController();
      const job = { title, percent: 0, cancel: () => controller.abort() };
      set({ running: job });
      // Work reports thousands of times, and each change here draws the screen again.
      function onProgress({ done = 0, total, detail }) {
        const percent = total ? Math.floor((100 * done) / total) : 0;
        const shown = get().running;
        if (percent !== shown.percent || detail !== shown.detail)
          set({ running: { ...job, percent, detail } });
      }
      // A sleeping phone may stop the work. The work goes on even if this fails.
      const keepAwake = (isOn) => appState.keepAwake(isOn).catch(dialogs.getState().showFailure);
      keepAwake(true);
      try {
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
