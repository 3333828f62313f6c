import { createStore } from "zustand";

const CHECK_AFTER_MS = 120;
const PAUSE_MS = 2500;

/** Where a form is being typed in, which decides when an error is shown. */
export function createTypingStore(check) {
  let timer;
  return createStore((set, get) => ({
    hasTried: false,
    typingIn: null,
    hasPaused: false,

    /** The check comes a moment later, so that nothing delays the letter. */
    noteKey(name) {
      set({ typingIn: name, hasPaused: false });
      clearTimeout(timer);
      timer = setTimeout(() => {
        check();
        timer = setTimeout(() => set({ hasPaused: true }), PAUSE_MS);
      }, CHECK_AFTER_MS);
    },

    stop() {
      clearTimeout(timer);
      if (get().typingIn !== null) set({ typingIn: null });
    },
  }));
}
