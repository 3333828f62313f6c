import { createStore } from "zustand";
import { messageOf } from "../utils/errors.js";

/** Refusals that only say what to do first. */
const GUIDANCE = ["invalid", "no_room", "number_taken", "nothing_to_export", "too_long"];

export const createDialogStore = ({ haptics }) =>
  createStore((set, get) => ({
    open: [],

    /** Resolves true for `yes`, false for `no`, the code of one of `choices`, and null when the dialog is only closed. */
    ask: ({ no = "Cancel", ...question }) =>
      new Promise((resolve) => {
        const dialog = {
          ...question,
          no,
          answer(value) {
            set({ open: get().open.filter((other) => other !== dialog) });
            resolve(value);
          },
        };
        set({ open: [...get().open, dialog] });
      }),

    tell: (title, message) => get().ask({ title, message, yes: "OK", no: null }),

    showFailure(error) {
      haptics.error();
      get().tell(GUIDANCE.includes(error.code) ? "Not yet" : "That did not work", messageOf(error));
    },

    closeAll: () => get().open.forEach(({ answer }) => answer(null)),
  }));
