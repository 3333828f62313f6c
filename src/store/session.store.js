import { createStore } from "zustand";

export const createSessionStore = (services, dialogs, reads) =>
  createStore((set, get, store) => {
    const { session, profile } = services;
    const enter = (status, details) =>
      set({ status, failure: null, loss: null, openForm: null, ...details });

    const thenUnlock =
      (work) =>
      async (...args) => {
        await work(...args);
        set({ status: "unlocked", profile: await profile.get() });
      };
    const thenReload =
      (work) =>
      async (...args) => {
        const result = await work(...args);
        set({ profile: await profile.get() });
        return result;
      };

    /** Whether `work` went through or failed, only a new start knows what a closed database left. */
    const startAfterClosing =
      (work) =>
      (...args) =>
        work(...args).finally(() => services.db.isOpen() || get().start());

    return {
      /** "starting", "failed", "setup", "locked" or "unlocked". */
      status: "starting",
      profile: null,
      failure: null,
      /** Why the app has started empty: "lost_key" or "damaged". */
      loss: null,
      /** The ids of the form in view, which Home offers to continue after the lock. */
      openForm: null,

      async start() {
        try {
          const { isSetUp, loss } = await session.start();
          enter(isSetUp ? "locked" : "setup", { loss });
        } catch (failure) {
          enter("failed", { failure });
        }
      },

      setUp: thenUnlock(session.setUp),
      restore: thenUnlock(services.backups.restore),
      unlock: thenUnlock(services.access.checkPin),
      resetPin: thenUnlock(services.access.resetPin),
      chooseArea: thenReload(profile.chooseArea),
      takePlanShare: thenReload(services.plans.takeShare),
      loadHouseholds: thenReload(services.loading.load),
      editProfile: thenReload(profile.edit),
      reopen: startAfterClosing(thenReload(session.reopen)),
      setOpenForm: (openForm) => set({ openForm }),
      // Home asks in this way, so that it is not drawn again under each form that opens.
      getOpenForm: () => get().openForm,

      lock() {
        if (get().status !== "unlocked") return;
        dialogs.getState().closeAll();
        set({ status: "locked" });
        reads.client.clear();
      },

      async untilUnlocked() {
        while (get().status === "locked") {
          let unsubscribe;
          await new Promise((resolve) => (unsubscribe = store.subscribe(resolve)));
          unsubscribe();
        }
      },

      async setAside() {
        await session.close();
        enter("setup", { loss: "damaged" });
      },

      wipe: startAfterClosing(session.wipe),
    };
  });
