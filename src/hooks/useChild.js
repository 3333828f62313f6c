import { useEffect, useMemo } from "react";
import { ROUTES } from "../config/routes.js";
import { childSchema } from "../domain/schemas/child.js";
import { useAsk, useServices } from "./useApp.js";
import { useSaveOnLeaving } from "./useAutosave.js";
import { useForm } from "./useForm.js";
import { useGo } from "./useGo.js";
import { useToday } from "./useToday.js";

/** The child form's state and actions. `opened` is from `children.open`. */
export function useChild(householdId, id, opened) {
  const { children } = useServices();
  const go = useGo();
  const ask = useAsk();
  const today = useToday();
  const child = useMemo(() => ({ householdId, id }), [householdId, id]);

  const form = useForm(
    useMemo(() => childSchema(today), [today]),
    opened.typed,
  );
  useEffect(
    () => form.onChange((typed) => children.keepSoon(child, typed)),
    [form, children, child],
  );
  useSaveOnLeaving({ householdId, childId: id });

  return {
    form,

    async save(values) {
      await children.save(child, values);
      go.back();
    },

    async saveAndAdd(values) {
      await children.save(child, values);
      try {
        go.insteadTo(ROUTES.childForm, { householdId, id: await children.reserve(householdId) });
      } catch (error) {
        // This child is saved, and the household is where the member count is raised.
        go.back();
        throw error;
      }
    },

    async remove() {
      const message = "The child and everything typed here will be deleted. This cannot be undone.";
      if (!(await ask({ title: "Delete this child?", message, yes: "Delete", danger: true })))
        return;
      await children.remove(child);
      go.back();
    },
  };
}
