import assert from "node:assert";
import { shouldCount, withAllBelow } from "./model.js";
import { attachmentOf, inPurulia, pickOn } from "./world.js";

const EXPECTED_DOORS = 40;

const plannedFor = (world, officer) =>
  withAllBelow(world, officer).flatMap(({ name, block, villages = [] }) =>
    villages.map((village) => ({ block, village, surveyor: name })),
  );

const readOn = async (person, attachment) =>
  (await person.services.plans.read((await pickOn(person, [attachment]))[0])).plan;

/** Each officer reads an office's sheet. Surveyors get their area from their block's workbook. */
export async function handOutPlan(world) {
  for (const person of world.people) {
    const { plans, profile } = person.services;
    if (person.role === "officer") {
      await profile.chooseArea(inPurulia(person.block));
      const lines = plannedFor(world, person).map((place) =>
        [...Object.values(place), EXPECTED_DOORS].join(";"),
      );
      await plans.replace(
        await readOn(person, {
          name: "plan.csv",
          content: ["BLOCK;Name of village;Teacher;No. of households", ...lines].join("\n"),
        }),
      );
    } else {
      const workbook = attachmentOf(await person.sendsTo.services.plans.writeWorkbook());
      await plans.takeShare(await readOn(person, workbook), {
        block: person.block,
        surveyor: person.name,
      });
    }
  }
}

const VIEWS = {
  blocks: [({ block }) => block, ({ name }) => name],
  villages: [
    ({ block, village }) => `${village}, ${block}`,
    ({ name, within }) => `${name}, ${within}`,
  ],
};

export async function checkCoverage(world) {
  let coverage;
  for (const officer of [...world.blocks, world.district]) {
    const planned = plannedFor(world, officer);
    const doors = [
      ...new Map(shouldCount(world, officer).map((row) => [row.householdId, row])).values(),
      ...withAllBelow(world, officer).flatMap(({ year }) =>
        year.households.filter(({ isMarked }) => isMarked),
      ),
    ];
    coverage = await officer.services.coverage.get();
    for (const [view, [keyOf, keyOfLine]] of Object.entries(VIEWS)) {
      const countIn = (places, key) => places.filter((place) => keyOf(place) === key).length;
      const expected = [...new Set([...planned, ...doors].map(keyOf))].map(
        (key) => `${key}: ${countIn(doors, key)} of ${countIn(planned, key) * EXPECTED_DOORS}`,
      );
      const shown = coverage[view].filter(({ done, isPlanned }) => done > 0 || isPlanned);
      assert.deepEqual(
        shown.map((line) => `${keyOfLine(line)}: ${line.done} of ${line.expected ?? 0}`).sort(),
        expected.sort(),
      );
    }
    assert.deepEqual(
      coverage.surveyors
        .filter(({ status, isPlanned }) => isPlanned && status === "nothing")
        .map(({ name }) => name),
      withAllBelow(world, officer)
        .filter(({ isSilent }) => isSilent)
        .map(({ name }) => name),
    );
  }
  return `${coverage.all.done} of ${coverage.all.expected} doors, by village and block, and who has sent nothing`;
}
