import { realTime } from "../../../src/device/clock.js";

// Node has no screen, and a timer's wait would be counted in every measurement.
const yieldToScreen = async () => {};

export const createRunningClock = () => ({ ...realTime, yieldToScreen });

/** A clock that stands still until it is set or advanced. */
export function createStoppedClock(start) {
  let now, offset;
  let elapsed = 0;
  const clock = {
    now: () => now,
    utcOffsetMinutes: () => offset,
    monotonic: () => elapsed,
    yieldToScreen,
    /** As a user sets the phone's clock and zone: no time passes. */
    set(timestamp) {
      now = Date.parse(timestamp);
      offset = (Date.parse(`${timestamp.slice(0, 19)}Z`) - now) / 60_000;
    },
    advance(milliseconds) {
      now += milliseconds;
      elapsed += milliseconds;
    },
  };
  clock.set(start);
  return clock;
}
