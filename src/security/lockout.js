import pLimit from "p-limit";
import { ATTEMPTS_BEFORE_LOCKOUT, LOCKOUT_MS } from "../config/limits.js";
import { AppError } from "../utils/errors.js";
import { countOf } from "../utils/text.js";

const WRONG_ATTEMPTS = "wrong-attempts";

const lockedOut = (waitMs) =>
  new AppError(
    "locked_out",
    `Too many wrong attempts. Try again in ${Math.ceil(waitMs / 1000)} s.`,
  );

/** One count for every place that asks for a PIN or the recovery code. */
export function createLockout({ device: { secrets, clock } }) {
  const inTurn = pLimit(1);
  // The wall clock plays no part, so a restart starts the wait again.
  let waitingSince = clock.monotonic();

  const wrongAttempts = async () => Number(await secrets.get(WRONG_ATTEMPTS));
  const waitAfter = (attempts) =>
    attempts < ATTEMPTS_BEFORE_LOCKOUT
      ? 0
      : Math.max(0, LOCKOUT_MS - (clock.monotonic() - waitingSince));
  const clear = () => secrets.remove(WRONG_ATTEMPTS);

  return {
    clear,
    waitMs: async () => waitAfter(await wrongAttempts()),

    /** Resolves if `isRight()` does. `wrong` is the code and the words of the refusal. */
    attempt: (isRight, wrong) =>
      inTurn(async () => {
        const before = await wrongAttempts();
        if (waitAfter(before) > 0) throw lockedOut(waitAfter(before));
        const isAccepted = await isRight();
        // Counted even when right, so a phone that cannot count tells nothing about the guess.
        await secrets.set(WRONG_ATTEMPTS, String(before + 1));
        if (isAccepted) return clear();
        waitingSince = clock.monotonic();
        const left = ATTEMPTS_BEFORE_LOCKOUT - before - 1;
        if (left <= 0) throw lockedOut(LOCKOUT_MS);
        throw new AppError(wrong.code, `${wrong.message} ${countOf(left, "try", "tries")} left.`);
      }),
  };
}
