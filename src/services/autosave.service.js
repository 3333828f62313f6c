import pLimit from "p-limit";

const AFTER_TYPING_MS = 1000;
const AT_LEAST_EVERY_MS = 10_000;
const RETRY_MS = 5000;

/**
 * Saves what is being typed. It lives outside the screens, so a save that fails is still tried again
 * after the form has closed or the app has locked.
 */
export function createAutosaveService() {
  const inTurn = pLimit(1);
  const pending = new Map();
  const listeners = new Set();
  let state = { status: "idle" };
  let soon = null;
  let latest = null;

  function report(status, error) {
    if (status === state.status) return;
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

  /** A failure goes into the state, which the screens show. */
  const flushAndRetry = () =>
    inTurn(async () => {
      stopTimers();
      if (pending.size === 0) return;
      try {
        for (const [id, entry] of pending) {
          await entry.save();
          if (pending.get(id) === entry) pending.delete(id);
        }
        report(pending.size === 0 ? "saved" : "waiting");
      } catch (error) {
        if (pending.size === 0) return;
        report("failed", error);
        saveIn(RETRY_MS);
      }
    });

  function dropWhere(isDropped) {
    for (const [id, entry] of pending) if (isDropped(id, entry)) pending.delete(id);
    if (pending.size > 0) return;
    stopTimers();
    report("idle");
  }

  return {
    flushAndRetry,

    /** `save` replaces any that is waiting for the same household or child. */
    schedule({ id, householdId = id }, save) {
      pending.set(id, { householdId, save });
      if (state.status !== "failed") report("waiting");
      saveIn(AFTER_TYPING_MS);
      latest ??= setTimeout(flushAndRetry, AT_LEAST_EVERY_MS);
    },

    async flush() {
      await flushAndRetry();
      if (state.status === "failed") throw state.error;
    },

    /** Forgets what is waiting for a child, or for a household and its children. */
    drop: (dropped) =>
      dropWhere((id, { householdId }) => dropped === id || dropped === householdId),
    dropAll: () => dropWhere(() => true),

    /** `status` is "idle", "waiting", "saved" or "failed". */
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
