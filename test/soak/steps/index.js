import { ACCESS_STEPS } from "./access.js";
import { DATABASE_STEPS } from "./databases.js";
import { FILE_STEPS } from "./files.js";
import { SURVEY_STEPS } from "./survey.js";
import { YEAR_STEPS } from "./year.js";

/**
 * Each plans one thing that a user does, or gives nothing when it cannot be done now. A plan has
 *   `run(services)`, the work that gets interrupted, and `apply(model)`, what it should change;
 *   `beforeEachTry()`, what must happen first, such as picking a file;
 *   `carryOn(services)`, what the user taps after a failure that leaves no other screen;
 *   `check(phone)`, what else must hold once it has taken effect.
 */
const STEPS = { ...DATABASE_STEPS, ...ACCESS_STEPS, ...SURVEY_STEPS, ...FILE_STEPS, ...YEAR_STEPS };

const WEIGHTS = {
  "choose area": 20,
  complete: 8,
  "save child": 4,
  export: 4,
  import: 3,
  "new household": 2,
  undo: 2,
  "follow-up": 4,
  "take an entry back": 3,
  reopen: 2,
};
const DRAW = Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));

export async function planStep(world) {
  for (;;) {
    const name = world.random.pick(DRAW);
    const plan = await STEPS[name](world);
    if (plan) return { name, ...plan };
  }
}
