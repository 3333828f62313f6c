import { LOCK_AFTER_BACKGROUND_MS } from "../../config/limits.js";

const LAST_BACKGROUND_AT = "last-background-at";
const SWEEP_EVERY_MS = 5 * 60_000;

/** What happens as the app leaves the screen and comes back. */
export function createAppLifecycleService({
  device: { appState, clock, settings },
  autosave,
  outbox,
}) {
  let away = null;

  function leave() {
    away ??= {
      since: clock.monotonic(),
      leftAt: clock.now(),
      // Someone who leaves to free some space must not come back to the lock.
      noted: settings.set(LAST_BACKGROUND_AT, String(clock.now())).then(
        () => true,
        (error) => {
          if (error.code !== "disk_full") throw error;
          return false;
        },
      ),
    };
    return Promise.all([autosave.flushAndRetry(), away.noted]);
  }

  // The monotonic timer stops while a phone sleeps and the wall clock can be changed, so both count.
  const wasBrief = (since, leftAt) =>
    [clock.monotonic() - since, clock.now() - leftAt].every(
      (elapsed) => elapsed >= 0 && elapsed < LOCK_AFTER_BACKGROUND_MS,
    );

  async function comeBack(onLock) {
    if (!away) return;
    const { since, leftAt, noted } = away;
    away = null;
    let staysOpen = false;
    try {
      // From memory first: while storage answered, the last screen would be in view.
      if (wasBrief(since, leftAt)) {
        staysOpen =
          !(await noted) || wasBrief(since, Number(await settings.get(LAST_BACKGROUND_AT)));
      }
    } finally {
      if (!staysOpen) onLock();
    }
    await outbox.sweep();
  }

  return {
    /** Gives the function that stops watching. */
    watch({ onLock, onFailure }) {
      appState.hideFromSwitcher().catch(onFailure);
      const sweeper = setInterval(() => outbox.sweep().catch(onFailure), SWEEP_EVERY_MS);
      const unsubscribe = appState.subscribe((state) =>
        (state === "active" ? comeBack(onLock) : leave()).catch(onFailure),
      );
      return () => {
        clearInterval(sweeper);
        unsubscribe();
      };
    },
  };
}
