import { createStore } from "zustand";

/** Files that another app has shared, and the one `chosen` for the next screen. They outlast the lock. */
export const createIncomingStore = ({ inbox, device: { sharedFiles } }) =>
  createStore((set, get) => ({
    files: [],
    chosen: null,

    async takeShared(progress) {
      const taken = await sharedFiles.take();
      const files = await inbox.identify(taken, progress).catch(async (error) => {
        await inbox.release(taken);
        throw error;
      });
      set({ files: [...get().files, ...files] });
    },

    choose: (chosen) => set({ chosen }),

    /** The files have been used, or are not wanted. */
    async finishWith(done) {
      await inbox.release(done);
      const files = get().files.filter((file) => !done.includes(file));
      set({ files, chosen: null });
      if (files.length === 0) await sharedFiles.clear();
    },
  }));
