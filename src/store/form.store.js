import { zodResolver } from "@hookform/resolvers/zod";
import { createFormControl } from "react-hook-form";
import { createStore } from "zustand";

const PAUSE_MS = 2500;

/** Refusals from a service that belong under a field. */
const FIELD_OF_REFUSAL = {
  wrong_pin: "currentPin",
  wrong_code: "code",
  number_taken: "householdNo",
};

/**
 * One form. react-hook-form holds and checks the values; they are mirrored here so that each part
 * selects only what it draws, and a key draws no other field again.
 */
export function createFormStore({ schema, defaultValues, walker, haptics }) {
  let resolver = zodResolver(schema, undefined, { mode: "sync" });
  const control = createFormControl({
    defaultValues,
    shouldFocusError: false,
    resolver: (...args) => resolver(...args),
  });
  const changeListeners = new Set();
  let pause;

  const store = createStore((set, get) => {
    function showFirstError() {
      set({ hasTried: true, typingIn: null });
      haptics.error();
      walker.revealFirstOf(get().errors);
    }

    return {
      values: defaultValues,
      errors: {},
      hasTried: false,
      typingIn: null,
      hasPaused: false,
      /** Counts the lockouts met, and says whether one is still running. */
      lockouts: 0,
      isWaiting: false,
      walker,
      getValues: () => get().values,

      change(changes) {
        const changed = Object.entries(changes).filter(
          ([name, value]) => get().values[name] !== value,
        );
        if (changed.length === 0) return;
        for (const [name, value] of changed) control.setValue(name, value);
        control.trigger();
        changeListeners.forEach((listener) => listener(get().values));
      },

      type(name, text) {
        set({ typingIn: name, hasPaused: false });
        clearTimeout(pause);
        pause = setTimeout(() => set({ hasPaused: true }), PAUSE_MS);
        get().change({ [name]: text });
      },

      stopTyping: () => set({ typingIn: null }),

      onChange(listener) {
        changeListeners.add(listener);
        return () => changeListeners.delete(listener);
      },

      checkAgainst(next) {
        resolver = zodResolver(next, undefined, { mode: "sync" });
        control.trigger();
      },

      reset(values) {
        control.reset(values);
        set({ values, errors: {}, hasTried: false });
      },

      /** Runs `work` on valid values, and says whether it went through. */
      async submit(work) {
        let wentThrough = false;
        try {
          await control.handleSubmit(async (values) => {
            await work(values);
            wentThrough = true;
          })();
        } catch (error) {
          const field = FIELD_OF_REFUSAL[error.code];
          const isLockedOut = error.code === "locked_out";
          if (!isLockedOut && !(field in defaultValues)) throw error;
          if ("currentPin" in defaultValues) control.setValue("currentPin", "");
          if (isLockedOut) set({ lockouts: get().lockouts + 1 });
          else control.setError(field, { type: "refused", message: error.message });
        }
        if (!wentThrough) showFirstError();
        return wentThrough;
      },
    };
  });

  control.subscribe({
    formState: { values: true, errors: true },
    callback: ({ values, errors }) =>
      store.setState({ values: { ...values }, errors: { ...errors } }),
  });
  return store;
}
