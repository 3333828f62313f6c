import { Buffer } from "node:buffer";
import fs from "node:fs";
import { setImmediate as nextTurn } from "node:timers/promises";

const NEVER = () => new Promise(() => {});
const TAKES_SPACE = /\.(set|run|exec|copyTo|write|openWriter|makeFolder)$/;

const anyCall = () => true;
const writesFile = ({ name }) => name === "writer.write" || name === "connection.copyTo";
const takesSpace = ({ name, args }) => TAKES_SPACE.test(name) && args[0] !== "ROLLBACK";

async function writeHalf({ name, args, proceed }) {
  const [data] = args;
  if (name === "writer.write") {
    args[0] = data.slice(0, data.length >> 1);
    await proceed();
    return Buffer.byteLength(data);
  }
  await proceed();
  return fs.truncateSync(data, fs.statSync(data).size >> 1);
}

/** `hits` says which calls a kind can strike, and `lingers` which of those after it fail as well. */
const KINDS = {
  throw: {
    hits: anyCall,
    strike: (call) => call.fail("error"),
    lingers: (random) => random.chance(25),
  },
  "full disk": { hits: takesSpace, strike: (call) => call.fail("disk_full"), lingers: () => true },
  "half-written": {
    hits: writesFile,
    makesTheCall: true,
    // Half of them say nothing, so only the app's own check can tell.
    async strike(call, { random, die }) {
      const result = await writeHalf(call);
      return random.chance(50) ? die() : result;
    },
  },
  killed: { hits: anyCall, strike: (_call, { die }) => die() },
};

/** Runs `work` undisturbed, and counts the calls that each kind could have struck. */
export async function countTargets({ faults }, work) {
  const calls = [];
  const stop = faults.intercept((call) => {
    calls.push(call);
    return call.proceed();
  });
  await work().finally(stop);
  return Object.entries(KINDS)
    .map(([kind, { hits }]) => ({ kind, count: calls.filter(hits).length }))
    .filter(({ count }) => count > 0);
}

/** Runs `work` with one interruption at the `place`-th call that `kind` can strike. */
export async function interrupt({ faults }, random, { kind, place }, work) {
  const { hits, strike, lingers, makesTheCall } = KINDS[kind];
  const takesEffect = !makesTheCall && random.chance(50);
  const outcome = { struck: null, isDead: false, isConfirmed: false, error: null };
  let isOver = false;
  let onDeath;
  const death = new Promise((resolve) => (onDeath = resolve));

  function die() {
    outcome.isDead = true;
    onDeath();
    return NEVER();
  }

  const stop = faults.intercept(async (call) => {
    if (outcome.isDead) return NEVER();
    // With hardly any cache a transaction spills into the file, as a large one does on a phone.
    if (kind === "killed" && call.args[0] === "BEGIN IMMEDIATE")
      call.args[0] = "PRAGMA cache_size = 1; BEGIN IMMEDIATE";
    if (isOver || !hits(call) || place-- > 0) return call.proceed();
    if (outcome.struck) {
      isOver = !lingers?.(random);
      return isOver ? call.proceed() : strike(call);
    }
    outcome.struck = `${kind} ${takesEffect ? "after" : "at"} ${call.name}`;
    if (takesEffect) await call.proceed();
    return strike(call, { random, die });
  });

  const ending = work().then(
    () => (outcome.isConfirmed = true),
    (error) => (outcome.error = error),
  );
  await Promise.race([ending, death]);
  // Calls made side by side with the struck one meet the same fate.
  await nextTurn();
  stop();
  return outcome;
}
