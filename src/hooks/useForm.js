import { createContext, use, useEffect, useState } from "react";
import { useStore } from "zustand";
import { createFieldWalker } from "../store/fieldWalker.js";
import { createFormStore } from "../store/form.store.js";
import { useServices } from "./useApp.js";

export const FormContext = createContext(null);

/** Makes a form's store. `defaultValues` names the fields in the order that the screen has them. */
export function useForm(schema, defaultValues) {
  const { haptics } = useServices().device;
  const [form] = useState(() =>
    createFormStore({
      schema,
      defaultValues,
      haptics,
      walker: createFieldWalker(Object.keys(defaultValues)),
    }),
  );
  useEffect(() => form.getState().checkAgainst(schema), [form, schema]);
  return form;
}

export const useFormState = (select) => useStore(use(FormContext), select);

export const useValue = (name) => useFormState(({ values }) => values[name]);

/** The form's functions, which never change. */
export const useFormActions = () => use(FormContext).getState();

/** The field's error, once it is time to show it. */
export const useError = (name) =>
  useFormState(({ errors, hasTried, typingIn }) => {
    const { type, message } = errors[name] ?? {};
    const isEarly = (type === "missing" && !hasTried) || (type === "partial" && typingIn === name);
    return isEarly ? undefined : message;
  });
