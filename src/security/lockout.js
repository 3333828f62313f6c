import pLimit from "p-limit";
import { ATTEMPTS_BEFORE_LOCKOUT, LOCKOUT_MS } from "../config/limits.js";
import { AppError, diskFullError } from "../utils/errors.js";
import { countOf } from "../utils/text.js";
import { ROOM_FOR_A_SECRET } from "./keyring.js";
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
export function createLockout({ device: { secrets, clock, files } }) {
  const inTurn = pLimit(1);
  // The wall clock plays no part, so a restart starts a wait again unless it was served.
  let waitingSince = clock.monotonic();

  async function findAttempts(id) {
    const [count, served] = ((await secrets.get(counterOf(id))) ?? "0").split(" ");
    const mustWait = count >= ATTEMPTS_BEFORE_LOCKOUT && !served;
    return {
      count: Number(count),
      mustWait,
      waitMs: mustWait ? Math.max(0, LOCKOUT_MS - (clock.monotonic() - waitingSince)) : 0,
    };
  }

  const store = (id, text) =>
    secrets.set(counterOf(id), text).catch(async (error) => {
      throw (await files.freeSpace()) < ROOM_FOR_A_SECRET ? diskFullError(error) : error;
    });

  return {
    forget: (id) => removeSecret(secrets, counterOf(id)),

    waitMs: (id) =>
      inTurn(async () => {
        const { count, mustWait, waitMs } = await findAttempts(id);
        if (mustWait && waitMs === 0) await store(id, `${count} served`);
        return waitMs;
      }),

    /** Resolves if `isRight()` does. `wrong` is the code and the words of the refusal. */
    attempt: (id, isRight, wrong) =>
      inTurn(async () => {
        const { count: before, waitMs } = await findAttempts(id);
        if (waitMs > 0) throw lockedOut(waitMs);
        const isAccepted = await isRight();
        // Counted even when right, so a phone that cannot count tells nothing about the guess.
        await store(id, String(before + 1));
        if (isAccepted) return store(id, "0");
        waitingSince = clock.monotonic();
        const left = ATTEMPTS_BEFORE_LOCKOUT - before - 1;
        if (left <= 0) throw lockedOut(LOCKOUT_MS);
        throw new AppError(wrong.code, `${wrong.message} ${countOf(left, "try", "tries")} left.`);
      }),
  };
}
