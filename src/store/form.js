import { zodResolver } from "@hookform/resolvers/zod";
import { createFormControl } from "react-hook-form";
import { createFieldWalker } from "./fieldWalker.js";
import { createTypingStore } from "./typing.store.js";

/**
 * What a form does, on top of the values and errors that react-hook-form holds in `methods`.
 * `fieldOf(error)` names the field under which a service's refusal belongs, if any.
 */
export function createForm({ schema, defaultValues, haptics, fieldOf }) {
  // Not useForm, which draws the whole form a second time as it opens.
  const methods = createFormControl({
    defaultValues,
    resolver: (...args) => zodResolver(schema, undefined, { mode: "sync" })(...args),
    // The actions below choose the moment of each check.
    reValidateMode: "onSubmit",
    shouldFocusError: false,
  });
  const { getFieldState, getValues, handleSubmit, setError, setValue, trigger } = methods;
  const walker = createFieldWalker(Object.keys(getValues()));
  const typing = createTypingStore(trigger);
  const listeners = new Set();
  const announceChange = () => listeners.forEach((listener) => listener(getValues()));

  function showFirstError(errors) {
    typing.setState({ hasTried: true });
    haptics.error();
    walker.revealFirstOf(errors);
  }

  return {
    methods,
    typing,
    walker,
    getValues,

    checkAgainst(next) {
      schema = next;
      trigger();
    },

    /** For answers that are tapped and not typed. */
    change(changes) {
      const changed = Object.entries(changes).filter(([name, value]) => getValues(name) !== value);
      for (const [name, value] of changed) setValue(name, value);
      typing.getState().stop();
      if (changed.length > 0) announceChange();
      trigger();
    },

    noteKey(name) {
      typing.getState().noteKey(name);
      announceChange();
      if (getFieldState(name).invalid) trigger();
    },

    stopTyping() {
      if (typing.getState().typingIn === null) return;
      typing.getState().stop();
      trigger();
    },

    /** Hears the user's changes, but no reset. */
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    reset(values) {
      methods.reset(values);
      typing.setState({ hasTried: false });
    },

    /** Runs `work` on valid values and gives its result, or else shows the errors and gives false. */
    async submit(work) {
      typing.getState().stop();
      let result = false;
      try {
        await handleSubmit(async (values) => {
          result = await work(values);
        }, showFirstError)();
      } catch (error) {
        const name = fieldOf?.(error);
        if (!(name in getValues())) throw error;
        setError(name, { type: "refused", message: error.message });
        showFirstError({ [name]: error });
      }
      return result;
    },
  };
}
