export const realTime = {
  now: () => Date.now(),
  utcOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
  monotonic: () => performance.now(),
};

// A timer waits for the next frame, so a turn after every small step would take longer than the work.
const MS_BETWEEN_TURNS = 80;

/**
 * Only a timer gives the screen its turn, but timers stop in the background. There nothing is
 * drawn, so long work goes on without them.
 */
export function createClock(appState) {
  const waiting = new Set();
  let inBackground = false;
  let lastTurn = -Infinity;

  function resume() {
    lastTurn = realTime.monotonic();
    waiting.forEach((resolve) => resolve());
    waiting.clear();
  }
  appState.subscribe((state) => {
    inBackground = state === "background";
    resume();
  });
  return {
    ...realTime,
    async yieldToScreen() {
      if (inBackground || realTime.monotonic() - lastTurn < MS_BETWEEN_TURNS) return;
      setTimeout(resume);
      await new Promise((resolve) => waiting.add(resolve));
    },
  };
}
