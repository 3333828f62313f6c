import { zodResolver } from "@hookform/resolvers/zod";
import { createFormControl } from "react-hook-form";
import { createStore } from "zustand";

const CHECK_AFTER_MS = 120;
const PAUSE_MS = 2500;

/** Refusals from a service that belong under a field. */
const FIELD_OF_REFUSAL = {
  wrong_pin: "currentPin",
  wrong_code: "code",
  number_taken: "householdNo",
};

/**
 * One form. react-hook-form checks and submits it; its values and errors stand here, so that each
 * part selects only what it draws and a key draws no other field again.
 */
export function createFormStore({ schema, defaultValues, walker, haptics }) {
  let resolver = zodResolver(schema, undefined, { mode: "sync" });
  const control = createFormControl({
    defaultValues,
    shouldFocusError: false,
    resolver: (...args) => resolver(...args),
  });
  const changeListeners = new Set();
  let timer;

  const store = createStore((set, get) => {
    function take(changes, typing) {
      const values = { ...get().values, ...changes };
      const isChanged = Object.keys(changes).some((name) => values[name] !== get().values[name]);
      set({ values, ...typing });
      if (isChanged) changeListeners.forEach((listener) => listener(values));
    }

    function handOver() {
      for (const [name, value] of Object.entries(get().values)) {
        if (control.getValues(name) !== value) control.setValue(name, value);
      }
    }

    function check() {
      handOver();
      return control.trigger();
    }

    function showFirstError(errors) {
      set({ hasTried: true, typingIn: null });
      haptics.error();
      walker.revealFirstOf(errors);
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
        take(changes, { typingIn: null });
        check();
      },

      /** A field with no error is checked a moment later, so that nothing delays its letter. */
      type(name, text) {
        take({ [name]: text }, { typingIn: name, hasPaused: false });
        if (name in get().errors) check();
        clearTimeout(timer);
        timer = setTimeout(() => {
          check();
          timer = setTimeout(() => set({ hasPaused: true }), PAUSE_MS);
        }, CHECK_AFTER_MS);
      },

      stopTyping() {
        if (get().typingIn === null) return;
        check();
        set({ typingIn: null });
      },

      onChange(listener) {
        changeListeners.add(listener);
        return () => changeListeners.delete(listener);
      },

      checkAgainst(next) {
        resolver = zodResolver(next, undefined, { mode: "sync" });
        check();
      },

      reset(values) {
        control.reset(values);
        set({ values, errors: {}, hasTried: false });
      },

      /** Runs `work` on valid values and gives its result, or else shows the errors and gives false. */
      async submit(work) {
        clearTimeout(timer);
        handOver();
        let result = false;
        try {
          await control.handleSubmit(async (values) => {
            result = await work(values);
          }, showFirstError)();
        } catch (error) {
          const field = FIELD_OF_REFUSAL[error.code];
          const isLockedOut = error.code === "locked_out";
          if (!isLockedOut && !(field in defaultValues)) throw error;
          if ("currentPin" in defaultValues) take({ currentPin: "" });
          if (isLockedOut) set({ lockouts: get().lockouts + 1 });
          else control.setError(field, { type: "refused", message: error.message });
          showFirstError(get().errors);
        }
        return result;
      },
    };
  });

  control.subscribe({
    formState: { errors: true },
    callback: ({ errors }) => store.setState({ errors: { ...errors } }),
  });
  return store;
}
