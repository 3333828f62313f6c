export const realTime = {
  now: () => Date.now(),
  utcOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
  monotonic: () => performance.now(),
};

/**
 * Only a timer gives the screen its turn, but timers stop in the background. There nothing is
 * drawn, so long work goes on without them.
 */
export function createClock(appState) {
  const waiting = new Set();
  let inBackground = false;
  function resume() {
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
      if (inBackground) return;
      setTimeout(resume);
      await new Promise((resolve) => waiting.add(resolve));
    },
  };
}
