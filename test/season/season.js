import { checkFollowUp } from "./followUp.js";
import { playNextSurvey } from "./nextSurvey.js";
import { checkCoverage, handOutPlan } from "./plan.js";
import { playWeeks } from "./weeks.js";
import { createWorld } from "./world.js";

/** Plays a year and the next through the services, with a line for each check. Gives the first difference, or null. */
export async function playSeason({ print, weeks, ...options }) {
  const world = await createWorld(options);
  const parts = {
    totals: () => handOutPlan(world).then(() => playWeeks(world, weeks)),
    // CSV carries no doors, entries or removals, so nothing else would be exact.
    ...(!world.isCsvOnly && {
      plan: () => checkCoverage(world),
      "follow-up": () => checkFollowUp(world),
      "next survey": () => playNextSurvey(world, Math.ceil(weeks / 3)),
    }),
  };
  let name;
  try {
    for (name of Object.keys(parts)) print(`${name}: ${await parts[name]()}, 0 differences`);
    return null;
  } catch (difference) {
    print(`${name}: DIFFERENT. ${difference.message.split("\n")[0]}`);
    return difference;
  } finally {
    for (const { services } of world.people) await services.session.close();
  }
}
