import { createRandom } from "../../dev/sample/random.js";
import { createServices } from "../../src/services/index.js";
import { createNodeDevice } from "../stand-ins/node/index.js";
import { makeFallible } from "../support/fallible.js";
import { countTargets, interrupt } from "./interrupt.js";
import { judge } from "./judge.js";
import { emptyPhone } from "./model.js";
import { planStep } from "./steps/index.js";

const FIRST_DAY = "2027-01-02T09:00:00+05:30";
const MINUTE_MS = 60_000;
const MOST_INTERRUPTED_TRIES = 6;

function seededPhone(folder, random) {
  const device = createNodeDevice({ folder, now: FIRST_DAY });
  device.crypto.uuid = random.uuid;
  device.crypto.randomBytes = async (length) =>
    Uint8Array.from({ length }, () => random.between(0, 255));
  return makeFallible({ folder, device, services: createServices(device) });
}

const tally = (counts, name) => (counts[name] = (counts[name] ?? 0) + 1);

/**
 * Does random work on a phone in `folder` until it has been interrupted `interruptions` times or
 * something is lost. `tamper(phone)` lets a test plant a fault.
 */
export async function soak({ folder, seed, interruptions, tamper }) {
  const random = createRandom(seed);
  const phone = seededPhone(folder, random);
  const world = { phone, random, model: emptyPhone(), backup: null };
  const report = { interruptions: 0, steps: 0, byKind: {}, byStep: {}, trail: [], loss: null };
  const targets = new Map();

  async function ready(step) {
    // So that no two files get the same name.
    phone.device.clock.advance(MINUTE_MS);
    await step.beforeEachTry?.();
    return async () => step.run(phone.services);
  }

  async function tryInterrupted(step) {
    const { kind, count } = random.pick(targets.get(step.name));
    const place = random.between(0, count - 1);
    const outcome = await interrupt(phone, random, { kind, place }, await ready(step));
    report.trail.push(`${step.name}: ${outcome.struck ?? "not reached"} (call ${place})`);
    if (outcome.struck) {
      report.interruptions++;
      tally(report.byKind, kind);
      tally(report.byStep, step.name);
    } else if (outcome.error) throw outcome.error;
    return judge(world, step, outcome);
  }

  async function take(step) {
    const tries = targets.has(step.name) ? random.between(0, MOST_INTERRUPTED_TRIES) : 0;
    for (let tried = 0; tried < tries; tried++) if (await tryInterrupted(step)) return;
    report.trail.push(step.name);
    targets.set(step.name, await countTargets(phone, await ready(step)));
    await judge(world, step, { isConfirmed: true });
  }

  try {
    tamper?.(phone);
    await phone.services.session.start();
    for (; report.interruptions < interruptions; report.steps++) {
      // The sample children would outgrow the survey in a long run.
      if (!world.model.data) phone.device.clock.set(FIRST_DAY);
      await take(await planStep(world));
    }
  } catch (error) {
    report.loss = error;
  }
  await phone.kill();
  return report;
}
