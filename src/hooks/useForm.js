import { createContext, use, useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useWatch } from "react-hook-form";
import { useStore } from "zustand";
import { createForm } from "../store/form.js";
import { useServices } from "./useApp.js";

export const FormContext = createContext(null);

/** `defaultValues` names the fields in the order that the screen has them. */
export function useForm(schema, defaultValues, fieldOf) {
  const { haptics } = useServices().device;
  const [form] = useState(() => createForm({ schema, defaultValues, haptics, fieldOf }));
  useEffect(() => form.checkAgainst(schema), [form, schema]);
  return form;
}

/** The form's functions, which never change. */
export const useFormActions = () => use(FormContext);

export const useValue = (name) =>
  useWatch({ control: useFormActions().methods.control, name, exact: true });

/** What `compute(values)` gives from the fields `names`. A key draws nothing unless it changes that. */
export function useComputed(compute, names) {
  const { methods, getValues } = useFormActions();
  const [name] = useState(names);
  useWatch({ control: methods.control, name, exact: true, compute: () => compute(getValues()) });
  // useWatch computes only when a value changes, and `compute` may depend on more.
  return compute(getValues());
}

export const useTyping = (select) => useStore(useFormActions().typing, select);

/** `select(errorOf)`. Each check covers the whole form, so useFormState would draw every field again. */
export function useErrors(select) {
  const { methods, typing } = useFormActions();
  const subscribe = useCallback(
    (callback) => {
      const stops = [
        methods.subscribe({ formState: { errors: true }, callback }),
        typing.subscribe(callback),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [methods, typing],
  );
  const errorOf = (name) => methods.getFieldState(name).error ?? {};
  return useSyncExternalStore(subscribe, () => select(errorOf, typing.getState()));
}

/** The field's error, once it is time to show it. */
export const useError = (name) =>
  useErrors((errorOf, { hasTried, typingIn }) => {
    const { type, message } = errorOf(name);
    const isEarly = (type === "missing" && !hasTried) || (type === "partial" && typingIn === name);
    return isEarly ? undefined : message;
  });
