import pLimit from "p-limit";

const AFTER_TYPING_MS = 1000;
const AT_LEAST_EVERY_MS = 10_000;
const RETRY_MS = 5000;

// No retry can mend these, and one left waiting would hold up every other form.
const isFinal = ({ code }) => code === "not_found" || code === "read_only";

/**
 * Saves what is being typed. It lives outside the screens, so a save that fails is still tried again
 * after the form has closed or the app has locked.
 */
export function createAutosaveService() {
  const inTurn = pLimit(1);
  const pending = new Map();
  const retired = new Set();
  const unsavedForms = new Map();
  const listeners = new Set();
  let state = { status: "idle" };
  let soon = null;
  let latest = null;

  function report(status, error) {
    if (status === state.status && error?.message === state.error?.message) return;
    state = { status, error };
    listeners.forEach((listener) => listener());
  }

  function stopTimers() {
    clearTimeout(soon);
    clearTimeout(latest);
    latest = null;
  }

  function saveIn(milliseconds) {
    clearTimeout(soon);
    soon = setTimeout(flushAndRetry, milliseconds);
  }

  const isRetrying = () => state.status === "failed" && !isFinal(state.error);

  /** Gives the errors of the saves that were still wanted. A failure holds no other household back. */
  async function savePending() {
    const errors = [];
    const failed = new Set();
    for (const [id, entry] of pending) {
      // A household that could not be stored is not a deleted one, so what belongs to it waits too.
      if (failed.has(entry.householdId)) continue;
      try {
        await entry.save();
      } catch (error) {
        if (pending.has(id)) errors.push(error);
        if (!isFinal(error)) {
          failed.add(id);
          continue;
        }
      }
      if (pending.get(id) === entry) pending.delete(id);
    }
    return errors;
  }

  /** A failure goes into the state, which the screens show. */
  const flushAndRetry = () =>
    inTurn(async () => {
      stopTimers();
      if (pending.size === 0) return state.status === "failed" ? report("idle") : undefined;
      const errors = await savePending();
      const passing = errors.find((error) => !isFinal(error));
      if (passing) saveIn(RETRY_MS);
      if (errors.length > 0) return report("failed", passing ?? errors[0]);
      return report(pending.size === 0 ? "saved" : "waiting");
    });

  /** `save` replaces any that is waiting for the same household or child. */
  function schedule({ id, householdId = id }, save) {
    if (retired.has(id) || retired.has(householdId)) return;
    pending.set(id, { householdId, save });
    if (!isRetrying()) report("waiting");
    saveIn(AFTER_TYPING_MS);
    latest ??= setTimeout(flushAndRetry, AT_LEAST_EVERY_MS);
  }

  function dropWhere(isDropped) {
    for (const [id, entry] of pending) if (isDropped(id, entry)) pending.delete(id);
    if (pending.size > 0) return;
    stopTimers();
    report("idle");
  }

  /** Forgets what is waiting for a child, or for a household and its children. */
  const drop = (dropped) =>
    dropWhere((id, { householdId }) => dropped === id || dropped === householdId);

  return {
    flushAndRetry,
    schedule,
    drop,
    /** What is typed in forms that store nothing until Save, so that it outlasts the lock. */
    unsavedForms,

    async flush() {
      await flushAndRetry();
      if (isRetrying()) throw state.error;
    },

    /** `drop`, and then `clear()`. If that fails, the form still shows its typing, so it waits again. */
    async dropAndClear(dropped, clear) {
      const before = [...pending];
      drop(dropped);
      const forgotten = before.filter(([id]) => !pending.has(id));
      try {
        await clear();
      } catch (error) {
        for (const [id, { householdId, save }] of forgotten)
          if (!pending.has(id)) schedule({ id, householdId }, save);
        throw error;
      }
    },

    dropAll() {
      retired.clear();
      unsavedForms.clear();
      dropWhere(() => true);
    },

    /** Takes no more saves for a deleted child or household, such as one from its closing form. */
    retire(id) {
      retired.add(id);
      drop(id);
    },

    isWaiting: (id) => pending.has(id),

    /** `status` is "idle", "waiting", "saved" or "failed". */
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
