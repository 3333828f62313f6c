export const clock = {
  now: () => Date.now(),
  utcOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
  monotonic: () => performance.now(),
  // A timer, since React Native's setImmediate runs before the screen gets its turn.
  yieldToScreen: () => new Promise((resolve) => setTimeout(resolve)),
};
