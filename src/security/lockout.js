import pLimit from "p-limit";
import { ATTEMPTS_BEFORE_LOCKOUT, LOCKOUT_MS } from "../config/limits.js";
import { AppError } from "../utils/errors.js";
import { countOf } from "../utils/text.js";
import { removeSecret } from "./removeSecret.js";

const counterOf = (id) => `wrong-attempts-${id}`;

const lockedOut = (waitMs) =>
  new AppError(
    "locked_out",
    `Too many wrong attempts. Try again in ${Math.ceil(waitMs / 1000)} s.`,
  );

/**
 * One count for every place that asks for a database's PIN or recovery code. Each database has its
 * own, or someone who starts empty could clear the count with a PIN of their own between guesses.
 */
export function createLockout({ device: { secrets, clock } }) {
  const inTurn = pLimit(1);
  // The wall clock plays no part, so a restart starts the wait again.
  let waitingSince = clock.monotonic();

  const wrongAttempts = async (id) => Number(await secrets.get(counterOf(id)));
  const waitAfter = (attempts) =>
    attempts < ATTEMPTS_BEFORE_LOCKOUT
      ? 0
      : Math.max(0, LOCKOUT_MS - (clock.monotonic() - waitingSince));

  return {
    forget: (id) => removeSecret(secrets, counterOf(id)),
    waitMs: async (id) => waitAfter(await wrongAttempts(id)),

    /** Resolves if `isRight()` does. `wrong` is the code and the words of the refusal. */
    attempt: (id, isRight, wrong) =>
      inTurn(async () => {
        const before = await wrongAttempts(id);
        if (waitAfter(before) > 0) throw lockedOut(waitAfter(before));
        const isAccepted = await isRight();
        // Counted even when right, so a phone that cannot count tells nothing about the guess.
        await secrets.set(counterOf(id), String(before + 1));
        if (isAccepted) return secrets.set(counterOf(id), "0");
        waitingSince = clock.monotonic();
        const left = ATTEMPTS_BEFORE_LOCKOUT - before - 1;
        if (left <= 0) throw lockedOut(LOCKOUT_MS);
        throw new AppError(wrong.code, `${wrong.message} ${countOf(left, "try", "tries")} left.`);
      }),
  };
}
