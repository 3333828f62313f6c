import assert from "node:assert";
import { EVERY_ROW } from "../../src/config/limits.js";
import { isNotAtSchool, shouldCount, withAllBelow } from "./model.js";
import { DAY } from "./world.js";

const STAGE_AFTER = {
  admitted: "in_school",
  attending: "in_school",
  training: "learning",
  open_schooling: "learning",
  moved_away: "closed",
  not_traced: "closed",
  died: "closed",
  declines: "pending",
  left_again: "pending",
};
const STAGES = [...new Set(Object.values(STAGE_AFTER))];
// The first few of a list, so that several phones write about one child.
const FIRST_FEW = { offset: 0, limit: 6 };

/** Adds a few entries on one phone, and now and then takes one back, whoever made it. */
export async function followUpSome(world, { services: { followUps, lists }, year, clockAhead }) {
  const { random } = world;
  for (const { ChildID: childId, SurveyedAt } of clockAhead
    ? []
    : await lists.page(FIRST_FEW, { list: "out_of_school" })) {
    const recordedAt = world.pass();
    const date = new Date(Date.parse(recordedAt.slice(0, 10)) - random.between(0, 4) * DAY)
      .toISOString()
      .slice(0, 10);
    const { entries, outcomes } = await followUps.timeline(childId);
    const standing = entries.filter(({ isTakenBack }) => !isTakenBack);
    if (standing.length > 0 && random.chance(8)) {
      const { id } = random.pick(standing);
      await followUps.takeBack(id);
      year.takenBack.add(id);
    } else if (date >= SurveyedAt.slice(0, 10) && random.chance(30)) {
      const entry = {
        id: random.uuid(),
        childId,
        date,
        recordedAt,
        outcome: random.chance(25) ? "admitted" : random.pick(outcomes).code,
      };
      await followUps.add(entry, { ...entry, school: "High School", class: 4 });
      year.entries.push(entry);
    }
  }
}

function stateOf(entries, today) {
  const sorted = entries.toSorted((a, b) =>
    a.date + a.recordedAt < b.date + b.recordedAt ? -1 : 1,
  );
  const deciding = sorted.findLast(({ outcome }) => outcome in STAGE_AFTER);
  const stage = STAGE_AFTER[deciding?.outcome] ?? "pending";
  const isOld = ({ date }) => Date.parse(today) - Date.parse(date) >= 30 * DAY;
  const isDue =
    stage === "pending"
      ? sorted.length === 0 || isOld(sorted.at(-1))
      : deciding.outcome === "admitted" && isOld(deciding);
  return { stage, isDue };
}

export async function checkFollowUp(world) {
  const today = world.pass(15 * DAY).slice(0, 10);
  let line;
  for (const person of world.people.toReversed()) {
    const years = withAllBelow(world, person).map(({ year }) => year);
    const all = years.flatMap(({ entries }) => entries);
    const standing = all.filter(({ id }) => !years.some(({ takenBack }) => takenBack.has(id)));
    const children = shouldCount(world, person)
      .filter(isNotAtSchool)
      .map(({ id }) => ({
        id,
        ...stateOf(
          standing.filter(({ childId }) => childId === id),
          today,
        ),
      }));

    async function requireListed(filter, isIn) {
      const listed = await person.services.lists.page(EVERY_ROW, filter);
      assert.deepEqual(
        listed.map(({ ChildID }) => ChildID).sort(),
        children
          .filter(isIn)
          .map(({ id }) => id)
          .sort(),
        `${person.name}'s list of ${Object.values(filter)} differs`,
      );
      return listed.length;
    }
    await requireListed({ list: "due" }, ({ isDue }) => isDue);
    const funnel = [children.length];
    for (const stage of STAGES)
      funnel.push(
        await requireListed({ list: "out_of_school", stage }, (child) => child.stage === stage),
      );
    assert.deepEqual(
      (await person.services.reports.table("funnel_gender")).rows.at(-1).values,
      funnel,
    );
    line = `${all.length} entries (${all.length - standing.length} taken back), ${funnel[1]} of ${funnel[0]} children back in school`;
  }
  return line;
}
