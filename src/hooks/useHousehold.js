import { useEffect, useMemo, useState } from "react";
import { ROUTES } from "../config/routes.js";
import { BLANK_HOUSEHOLD, householdSchema } from "../domain/schemas/household.js";
import { cleanText } from "../utils/text.js";
import { useAsk, useServices, useTell } from "./useApp.js";
import { useSaveOnLeaving } from "./useAutosave.js";
import { useSentWarning } from "./useDeleteHousehold.js";
import { useForm } from "./useForm.js";
import { useGo } from "./useGo.js";
import { useReadWith } from "./useRead.js";

/** What the form shows besides its fields, which a save of those fields leaves the same. */
function savedPartsOf(household) {
  const {
    state = "draft",
    visitOutcome = null,
    visitNote = "",
    children = [],
    unfinished = [],
  } = household ?? {};
  return { state, visitOutcome, visitNote, children, unfinished };
}

/** The household form's state and actions. `opened` is from `households.open`. */
export function useHousehold(id, opened) {
  const { households, children, device } = useServices();
  const go = useGo();
  const tell = useTell();
  const ask = useAsk();
  const sentWarning = useSentWarning();

  const atOpening = savedPartsOf(opened.household);
  const query = useReadWith(
    { initialData: opened.household, select: savedPartsOf },
    households.get,
    id,
  );
  const saved = query.data;
  const [wasCompleted, setWasCompleted] = useState(atOpening.state === "completed");

  const childCount = saved.children.length;
  const form = useForm(
    useMemo(() => householdSchema(childCount), [childCount]),
    opened.typed,
    ({ code }) => code === "number_taken" && "householdNo",
  );
  useEffect(() => form.onChange((typed) => households.saveSoon(id, typed)), [form, households, id]);

  const saveNow = () => households.saveDraft(id, form.getValues());

  const openChild = (childId) => go.to(ROUTES.childForm, { householdId: id, id: childId });

  async function addChild() {
    await saveNow();
    openChild(await children.reserve(id));
  }

  async function markVisit(visit) {
    const { householdNo, headName } = form.getValues();
    if (visit && cleanText(householdNo + headName + visit.visitNote) === "") {
      return tell(
        "Which house is it?",
        "Enter its number or a note, so that you can find it again.",
      );
    }
    households.saveSoon(id, form.getValues());
    return households.markVisit(id, visit);
  }

  async function askAboutChildren() {
    const hasChildren = await ask({
      title: "No child is recorded",
      message: "A household needs at least one child to be complete.",
      yes: "Add child",
      no: "No children here",
    });
    if (hasChildren) await addChild();
    if (hasChildren === false) await markVisit({ visitOutcome: "no_children", visitNote: "" });
    return false;
  }

  const complete = () =>
    form.submit(async () => {
      if (childCount + saved.unfinished.length === 0) return askAboutChildren();
      await saveNow();
      await households.complete(id);
      device.haptics.success();
      setWasCompleted(true);
      return true;
    });

  useSaveOnLeaving({ householdId: id }, async () => {
    if (!opened.household) await households.dropIfUntouched(id, opened.typed);
    if (!wasCompleted || (await households.get(id))?.state !== "draft") return true;
    const answer = await ask({
      title: "Mark complete again?",
      message:
        "Your change made this household a draft. It is left out of new exports until it is complete.",
      yes: "Mark complete",
      no: "Leave as draft",
    });
    return answer ? complete() : answer === false;
  });

  return {
    form,
    query,
    saved,
    isReopened: wasCompleted && saved.state === "draft",
    complete,
    openChild,

    addChild,
    markVisit,

    async reset() {
      const message = `Every field and every child of this household will be cleared. It stays as an empty draft.${await sentWarning(id)}`;
      if (!(await ask({ title: "Reset this form?", message, yes: "Reset", danger: true }))) return;
      await households.reset(id);
      form.reset(BLANK_HOUSEHOLD);
      setWasCompleted(false);
    },
  };
}
