import { AppError } from "./errors.js";

/**
 * Long work awaits the returned function between its pieces: it reports how far the work is,
 * lets the screen draw, and throws once the user has cancelled.
 */
export function createCheckpoint(clock, { signal, onProgress } = {}) {
  return async (done, total, detail) => {
    onProgress?.({ done, total, detail });
    await clock.yieldToScreen();
    if (signal?.aborted) throw new AppError("cancelled", "Cancelled.");
  };
}

/** Runs a generator to its result, awaiting `between(value)` for each value that it yields. */
export async function inSteps(steps, between) {
  let step;
  while (!(step = steps.next()).done) await between(step.value);
  return step.value;
}
