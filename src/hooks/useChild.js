import { useEffect, useMemo } from "react";
import { ROUTES } from "../config/routes.js";
import { childSchema } from "../domain/schemas/child.js";
import { useAsk, useServices, useTell } from "./useApp.js";
import { useSaveOnLeaving } from "./useAutosave.js";
import { useSentWarning } from "./useDeleteHousehold.js";
import { useForm } from "./useForm.js";
import { useGo } from "./useGo.js";
import { useToday } from "./useToday.js";

/** The child form's state and actions. `opened` is from `children.open`. */
export function useChild(householdId, id, opened) {
  const { children } = useServices();
  const go = useGo();
  const ask = useAsk();
  const tell = useTell();
  const sentWarning = useSentWarning();
  const today = useToday();
  const child = useMemo(() => ({ householdId, id }), [householdId, id]);

  const form = useForm(
    useMemo(() => childSchema(today, opened.savedDob), [today, opened.savedDob]),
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
        if (error.code !== "no_room") throw error;
        await tell(`${values.name} is saved`, error.message);
      }
    },

    async remove() {
      const message = `The child and everything typed here will be deleted. This cannot be undone.${await sentWarning(id)}`;
      if (!(await ask({ title: "Delete this child?", message, yes: "Delete", danger: true })))
        return;
      await children.remove(child);
      go.back();
    },
  };
}
