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
