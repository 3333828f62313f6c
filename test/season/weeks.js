import assert from "node:assert";
import { decideSome } from "./deciding.js";
import { followUpSome } from "./followUp.js";
import { sendersTo } from "./model.js";
import { deliverLate, exportFile, noteEvent, sendCarelessly, takeIn } from "./sending.js";
import { markComplete, restoreOnNewPhone, surveySome, WRONG_CLOCK_AHEAD } from "./surveying.js";
import { checkExactly } from "./totals.js";
import { DAY } from "./world.js";

const ROUNDS_A_WEEK = 2;
const WORK_A_ROUND = 9;

async function playRound(world) {
  const { random, blocks, district } = world;
  for (const sender of [...world.surveyors(), ...blocks]) {
    if (random.chance(4) && noteEvent(world, "restores")) await restoreOnNewPhone(world, sender);
  }
  const anyClock = () => (random.chance(10) ? WRONG_CLOCK_AHEAD : 0);
  for (const surveyor of world.surveyors()) {
    surveyor.clockAhead = anyClock();
    for (let done = 0; done < WORK_A_ROUND; done++) {
      world.pass();
      await surveySome(world, surveyor);
    }
    await followUpSome(world, surveyor);
    await sendCarelessly(world, surveyor);
  }
  for (const officer of [...blocks, district]) {
    await deliverLate(world, officer, 40);
    await decideSome(world, officer);
    await followUpSome(world, officer);
    if (!officer.sendsTo) continue;
    // Only while sending: two clocks that are wrong alike look right to each other.
    officer.clockAhead = anyClock();
    await sendCarelessly(world, officer);
    officer.clockAhead = 0;
  }
}

/** With every clock right, each sender sends All records, and each officer accepts what is asked. */
async function sendEverything(world) {
  for (const person of world.people) person.clockAhead = 0;
  for (const officer of [...world.blocks, world.district]) {
    await deliverLate(world, officer, 100);
    const files = [];
    for (const sender of sendersTo(world, officer))
      files.push(await exportFile(world, sender, { format: world.isCsvOnly ? "csv" : "xlsx" }));
    await takeIn(world, officer, files.filter(Boolean));
    if (world.isCsvOnly) continue;
    await officer.services.decisions.accept({ kind: "removed" });
    await checkExactly(world, officer);
    const stillTold = (await officer.services.reporters.withProblems()).filter(({ tag }) =>
      files.some((file) => tag && file?.name.includes(tag)),
    );
    assert.deepEqual(stillTold, []);
  }
}

export async function playWeeks(world, weeks) {
  for (let round = 0; round < weeks * ROUNDS_A_WEEK; round++) {
    await playRound(world);
    world.pass(3 * DAY);
  }
  for (const surveyor of world.surveyors()) {
    surveyor.clockAhead = 0;
    world.pass();
    for (const household of surveyor.year.households) await markComplete(surveyor, household);
    await checkExactly(world, surveyor);
  }
  await sendEverything(world);
  const { files, ...events } = world.counts;
  const { children } = await world.district.services.reports.totals();
  return `${children} children at the district after ${files} files (${Object.entries(events)
    .map(([name, count]) => `${count} ${name}`)
    .join(", ")})`;
}
